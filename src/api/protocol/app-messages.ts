/** Messages from the app to the plug-in. The add-on validates against JSON Schema generated from these. */
import { z } from 'zod';

import { CAPTURE_FPS_RANGE, MAX_TAKE_NAME_LENGTH, PERCENT_RANGE, STREAM_FPS_RANGE } from '@/constants/limits';

import {
  boundedNumberSchema,
  channelSchema,
  createNumberSchema,
  frameNumberSchema,
  idSchema,
  keyPolicySchema,
  shadingSchema,
  streamQualitySchema,
  transformSchema,
} from './fields';

/** Seconds on the phone's monotonic clock. */
const t = boundedNumberSchema;
const pixelCountSchema = createNumberSchema({ min: 1, max: 16_384 }).int();

const transportBase = z.object({ type: z.literal('transport') });
const transportSchema = z.discriminatedUnion('action', [
  transportBase.extend({ action: z.enum(['play', 'pause', 'start']) }),
  transportBase.extend({ action: z.literal('step'), by: frameNumberSchema }),
  transportBase.extend({ action: z.literal('scrub'), frame: frameNumberSchema }),
]);

const recordBase = z.object({ type: z.literal('record'), takeId: idSchema, t });
const recordSchema = z.discriminatedUnion('action', [
  recordBase.extend({
    action: z.literal('start'),
    keyPolicy: keyPolicySchema,
    channels: z.array(channelSchema).min(1).max(channelSchema.options.length),
    frame: frameNumberSchema.optional(),
    speed: createNumberSchema({ min: 0.05, max: 4 }).optional(),
  }),
  recordBase.extend({ action: z.literal('stop') }),
]);

const editTakeBase = z.object({ type: z.literal('edit-take'), takeId: idSchema });
const editTakeSchema = z.discriminatedUnion('action', [
  // `cue` prepares a retake: it reverts the take and returns to its source camera, first frame, pose and lens.
  editTakeBase.extend({ action: z.enum(['play', 'use', 'revert', 'cue']) }),
  editTakeBase.extend({ action: z.literal('smooth'), strength: createNumberSchema(PERCENT_RANGE) }),
  editTakeBase.extend({ action: z.literal('star'), starred: z.boolean() }),
  editTakeBase.extend({ action: z.literal('rename'), name: z.string().min(1).max(MAX_TAKE_NAME_LENGTH) }),
]);

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.int(),
    phoneId: idSchema,
    phoneName: z.string().max(200),
  }),
  z.object({ type: z.literal('auth'), proof: z.string().max(200).optional() }),
  z.object({ type: z.literal('heartbeat'), t }),
  z.object({
    type: z.literal('config'),
    captureFps: createNumberSchema(CAPTURE_FPS_RANGE),
    streamFps: createNumberSchema(STREAM_FPS_RANGE),
    streamQuality: streamQualitySchema,
    maxWidth: pixelCountSchema,
    maxHeight: pixelCountSchema,
    keyPolicy: keyPolicySchema.optional(),
    shading: shadingSchema.optional(),
    /** Keeps every frame at full size, however slow the drawing or the link. */
    fixedSize: z.boolean().optional(),
    /** Armed channels. The others play their own keys in the live picture. */
    channels: z.array(channelSchema).max(channelSchema.options.length).optional(),
  }),
  transformSchema.extend({ type: z.literal('pose'), t, epoch: z.int(), raw: transformSchema.optional() }),
  z.object({ type: z.literal('hold'), t, on: z.boolean() }),
  z.object({ type: z.literal('reset-origin') }),
  z.object({ type: z.literal('select-camera'), id: idSchema }),
  /** Adds a camera at the live pose and selects it. */
  z.object({ type: z.literal('create-camera') }),
  /** Moves the active camera to a world pose, as for a saved mark. */
  transformSchema.extend({
    type: z.literal('place-camera'),
    focalMm: boundedNumberSchema.positive().optional(),
  }),
  /** Returns the active camera to the pose and lens that it had before unrecorded moves. */
  z.object({ type: z.literal('restore-camera') }),
  transportSchema,
  /** Sets the in and out frames (Blender's preview range); null clears them. */
  z.object({
    type: z.literal('set-range'),
    range: z.object({ inFrame: frameNumberSchema, outFrame: frameNumberSchema }).nullable(),
  }),
  z.object({ type: z.literal('focal'), t, mm: boundedNumberSchema }),
  /** `distance` is in scene units. Turns the camera's depth of field on. */
  z.object({
    type: z.literal('focus'),
    t,
    distance: boundedNumberSchema.nonnegative(),
    fStop: boundedNumberSchema.positive(),
  }),
  /** `x` and `y` run from 0 to 1, from the picture's top left. */
  z.object({ type: z.literal('pick-focus'), x: z.number().min(0).max(1), y: z.number().min(0).max(1) }),
  recordSchema,
  z.object({ type: z.literal('take-ack'), takeId: idSchema }),
  editTakeSchema,
  z.object({ type: z.literal('get-take-path'), takeId: idSchema }),
  z.object({ type: z.literal('run-script'), runId: idSchema, id: idSchema }),
  z.object({ type: z.literal('frame-ack'), seq: z.int() }),
]);

export type AppMessage = z.infer<typeof appMessageSchema>;
export type AppMessageOf<Type extends AppMessage['type']> = Extract<AppMessage, { type: Type }>;
