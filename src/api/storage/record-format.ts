/** Every stored value is JSON with its format version beside it. See docs/stored-data.md. */
import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws for a record that is damaged, or of a newer format. */
export function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
