import { z } from 'zod';

import { MAX_HOST_NAME_LENGTH } from '@/constants/limits';

import { motionSettingsSchema, toolSettingsSchema } from '../host-settings';
import { portSchema } from '../link/address';
import { frameNumberSchema, idSchema, keyPolicySchema } from '../protocol/fields';
import { scriptButtonSchema } from '../protocol/plugin-messages';
import { RecordTable } from './record-table';

const hostSchema = z.object({
  id: z.uuid(),
  desktopId: idSchema,
  name: z.string().min(1).max(MAX_HOST_NAME_LENGTH),
  /** The address that answered last. */
  address: z.string(),
  otherAddresses: z.array(z.string()),
  port: portSchema,
  lastUsedAt: z.iso.datetime().optional(),
  protocolVersion: z.int().optional(),
  settings: motionSettingsSchema,
  tools: toolSettingsSchema,
  scripts: z.array(scriptButtonSchema),
});

/** The phone's note of a take. The take itself is in the .blend file. */
const takeSchema = z.object({
  id: idSchema,
  hostId: z.uuid(),
  cameraName: z.string(),
  startFrame: frameNumberSchema,
  endFrame: frameNumberSchema,
  keyPolicy: keyPolicySchema,
  createdAt: z.iso.datetime(),
  label: z.string(),
  /** The label was changed while the take's file was not open, so the file has yet to get it. */
  hasUnsentLabel: z.boolean().optional(),
});

const preferenceSchema = z.object({ id: z.enum(['keepAwake', 'haptics']), value: z.boolean() });

export type Host = z.infer<typeof hostSchema>;
export type Take = z.infer<typeof takeSchema>;
export type PreferenceName = z.infer<typeof preferenceSchema>['id'];

export const hostTable = new RecordTable('host', hostSchema);
export const takeTable = new RecordTable('take', takeSchema);
export const preferenceTable = new RecordTable('preference', preferenceSchema);
