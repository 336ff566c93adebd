/** Messages from the plug-in to the app. */
import { z } from 'zod';

import {
  boundedNumberSchema,
  channelSchema,
  frameNumberSchema,
  idSchema,
  keyPolicySchema,
  quaternionSchema,
  shadingSchema,
  streamQualitySchema,
  vector3Schema,
} from './fields';

const positiveNumberSchema = boundedNumberSchema.positive();

/** 16 bytes in hex. */
export const pairingKeySchema = z.string().regex(/^[0-9a-f]{32}$/i);

const sceneCameraSchema = z.object({
  id: idSchema,
  name: z.string(),
  focalMm: positiveNumberSchema,
  hasKeys: z.boolean(),
  /** For each channel whose keys would be overridden or lost on save, the reason; fit to show. */
  restrictions: z.partialRecord(channelSchema, z.string()).optional(),
  /** The phone moved it without recording, so `restore-camera` has an effect. */
  moved: z.boolean().optional(),
});

export const scriptButtonSchema = z.object({
  id: idSchema,
  label: z.string(),
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .optional(),
});

const shotSchema = z.object({
  name: z.string(),
  cameraId: idSchema,
  inFrame: frameNumberSchema,
  outFrame: frameNumberSchema,
});

const sceneTakeSchema = z.object({
  takeId: idSchema,
  cameraName: z.string(),
  startFrame: frameNumberSchema,
  endFrame: frameNumberSchema,
  keyPolicy: keyPolicySchema,
  ended: z.enum(['stop', 'end', 'interrupted']),
  name: z.string().optional(),
  channels: z.array(channelSchema).optional(),
  inUse: z.boolean().optional(),
  starred: z.boolean().optional(),
  /** Strength from 0 to 100; 0 is the take as it was shot. */
  smoothing: z.number().optional(),
});

export const pluginMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('challenge'),
    protocolVersion: z.int(),
    desktopId: idSchema,
    desktopName: z.string(),
    nonce: z.string().min(1),
  }),
  z.object({ type: z.literal('pending'), code: z.string() }),
  z.object({
    type: z.literal('welcome'),
    software: z.string(),
    maxCaptureFps: positiveNumberSchema,
    maxStreamFps: positiveNumberSchema,
    key: pairingKeySchema.optional(),
  }),
  z.object({
    type: z.literal('refused'),
    reason: z.enum(['version', 'unpaired', 'denied', 'expired', 'busy']),
  }),
  /** `busy` is true while the 3D package's main thread is not responding. */
  z.object({ type: z.literal('heartbeat'), t: boundedNumberSchema, busy: z.boolean().optional() }),
  z.object({
    type: z.literal('scene'),
    name: z.string(),
    frameStart: frameNumberSchema,
    frameEnd: frameNumberSchema,
    fps: positiveNumberSchema,
    unitScale: positiveNumberSchema,
    aspect: positiveNumberSchema,
    /** The in and out frames, while they are set. */
    range: z.object({ inFrame: frameNumberSchema, outFrame: frameNumberSchema }).optional(),
    /** One for each camera marker on the timeline. */
    shots: z.array(shotSchema).optional(),
  }),
  z.object({ type: z.literal('cameras'), activeId: idSchema.nullish(), cameras: z.array(sceneCameraSchema) }),
  /** The active camera's lens, on every change. `focusObject` names an object that overrides the distance. */
  z.object({
    type: z.literal('lens'),
    focalMm: positiveNumberSchema,
    focusDistance: boundedNumberSchema.nonnegative(),
    fStop: boundedNumberSchema.nonnegative(),
    focusObject: z.string().optional(),
  }),
  z.object({ type: z.literal('scripts'), scripts: z.array(scriptButtonSchema) }),
  z.object({
    type: z.literal('playback'),
    frame: frameNumberSchema,
    playing: z.boolean(),
    recording: z.boolean(),
    reviewing: z.boolean(),
  }),
  z.object({
    type: z.literal('origin'),
    epoch: z.int(),
    pos: vector3Schema,
    quat: quaternionSchema.refine((quat) => Math.hypot(...quat) > 1e-6, 'quat has zero length'),
  }),
  /** Header of the JPEG in the next binary message. `sceneFrame` is the scene frame that it shows. */
  z.object({
    type: z.literal('frame'),
    seq: z.int(),
    poseT: boundedNumberSchema.nullable(),
    width: z.int().positive(),
    height: z.int().positive(),
    sceneFrame: frameNumberSchema.optional(),
  }),
  z.object({
    type: z.literal('stream'),
    /** Frames a second that a perfect link would receive now; 0 while nothing changes. */
    drawFps: z.number().nonnegative(),
    /** The quality and shading in effect, which may differ from those in `config`. */
    quality: streamQualitySchema,
    shading: shadingSchema,
    /** Why there is no picture, or why the shading fell back; fit to show. */
    notice: z.string().optional(),
  }),
  sceneTakeSchema.extend({
    type: z.literal('take'),
    /** The `edit-take` action that this answers. Without one, it confirms a recording. */
    action: z.string().optional(),
    /** What became of hand-edited keys, or of a take that is not in the open file; fit to show. */
    notice: z.string().optional(),
  }),
  /** Every take in the open file, on every change. */
  z.object({ type: z.literal('takes'), takes: z.array(sceneTakeSchema) }),
  /** Positions before the stabilizer and as keyed, at the same instants; at most 600 of each. */
  z.object({
    type: z.literal('take-path'),
    takeId: idSchema,
    raw: z.array(vector3Schema),
    keyed: z.array(vector3Schema),
  }),
  /** Answers `pick-focus` with the depth along the lens axis in scene units, or null where nothing is. */
  z.object({
    type: z.literal('focus-picked'),
    distance: boundedNumberSchema.nonnegative().nullable(),
    objectName: z.string().optional(),
  }),
  z.object({
    type: z.literal('script-result'),
    runId: idSchema,
    ok: z.boolean(),
    error: z.string().nullish(),
  }),
  z.object({ type: z.literal('error'), code: z.string(), message: z.string(), takeId: idSchema.nullish() }),
]);

export type PluginMessage = z.infer<typeof pluginMessageSchema>;
export type PluginMessageOf<Type extends PluginMessage['type']> = Extract<PluginMessage, { type: Type }>;
export type SceneCamera = z.infer<typeof sceneCameraSchema>;
export type ScriptButton = z.infer<typeof scriptButtonSchema>;
export type Shot = z.infer<typeof shotSchema>;
export type SceneTake = z.infer<typeof sceneTakeSchema>;
