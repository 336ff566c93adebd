/** Reads pairing links, and addresses as people type them. */
import { z } from 'zod';

import { PORT_RANGE } from '@/constants/limits';
import { DEFAULT_PORT } from '@/constants/link';

import { createNumberSchema, idSchema } from '../protocol/fields';
import { pairingKeySchema } from '../protocol/plugin-messages';

export interface LinkTarget {
  name: string;
  /** Host names or IP addresses, likeliest first. IPv6 addresses are in brackets. */
  addresses: string[];
  port: number;
  /** When known, no other desktop is answered. */
  desktopId?: string;
  /** The key from a pairing code. */
  key?: string;
}

export type AddressResult = { target: LinkTarget } | { field: 'address' | 'port'; error: string };

export const portSchema = createNumberSchema(PORT_RANGE).int();

const MAX_ADDRESSES = 32;
const pairingQuerySchema = z.object({
  addresses: z.array(z.string()).min(1).max(MAX_ADDRESSES),
  port: portSchema,
  key: pairingKeySchema,
  desktopId: idSchema,
  name: z.string(),
});

/** Returns null for anything but a whole pairing link. */
export function parsePairingLink(text: string): LinkTarget | null {
  const queryText = /^dollyhand:\/\/pair\/?\?(.*)$/i.exec(text.trim())?.[1];
  const query = new URLSearchParams(queryText);
  const result = pairingQuerySchema.safeParse({
    addresses: query.getAll('host').map(parseHostName),
    port: Number(query.get('port') ?? DEFAULT_PORT),
    key: query.get('key'),
    desktopId: query.get('id'),
    name: query.get('name') || query.get('host'),
  });
  return result.data ?? null;
}

/** A port inside `addressText` wins over `portText`. */
export function parseTypedAddress(addressText: string, portText: string): AddressResult {
  const text = addressText.normalize('NFKC').trim();
  if (/^dollyhand:\//i.test(text)) {
    const target = parsePairingLink(text);
    return target
      ? { target }
      : { field: 'address', error: 'Part of this pairing link is missing. Copy it again.' };
  }
  if (text === '') return { field: 'address', error: 'Enter the address that Blender shows under its code.' };

  const authority = text.replace(/^(ws|http):\/\//i, '').replace(/\/$/, '');
  const [, hostText = authority, ownPort] = /^([^:]*|\[.*\]):([^:/]*)$/.exec(authority) ?? [];
  const address = parseHostName(hostText.trim());
  if (address === null)
    return { field: 'address', error: 'That is not an address. It looks like 192.168.1.5.' };

  const typedPort = (ownPort || portText).normalize('NFKC').trim();
  const port = portSchema.safeParse(typedPort === '' ? DEFAULT_PORT : Number(typedPort));
  if (!port.success) {
    const error = `Port ${typedPort} is not a number from ${PORT_RANGE.min} to ${PORT_RANGE.max}.`;
    return { field: ownPort ? 'address' : 'port', error };
  }
  return { target: { name: address, addresses: [address], port: port.data } };
}

function parseHostName(text: string): string | null {
  let host = text.includes(':') && !text.startsWith('[') ? `[${text}]` : text;
  if (/^[\d.,]+$/.test(text)) {
    // The URL parser would read 192.168.1 as 192.168.0.1, and 010 as octal. Some keypads have only a comma.
    const parts = text.split(/[.,]/).filter(Boolean).map(Number);
    if (parts.length !== 4) return null;
    host = parts.join('.');
  }
  const hostname = URL.canParse(`ws://${host}`) ? new URL(`ws://${host}`).hostname.toLowerCase() : '';
  // The URL parser also accepts names such as `a..b`, on which Android's socket throws in native code.
  return hostname.startsWith('[') || z.hostname().safeParse(hostname).success ? hostname : null;
}
