import { z } from 'zod';

import type { NumberRange } from '@/constants/limits';

/** Keeps coordinates and timestamps far from float32 overflow in the 3D package. */
const MAX_MAGNITUDE = 1e12;
/** Blender's own limit on frame numbers. */
const MAX_FRAME = 1_048_574;

export function createNumberSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export const boundedNumberSchema = createNumberSchema({ min: -MAX_MAGNITUDE, max: MAX_MAGNITUDE });
export const frameNumberSchema = createNumberSchema({ min: -MAX_FRAME, max: MAX_FRAME }).int();
export const idSchema = z.string().min(1).max(200);

/** Scene units, world space, right-handed, Z up. */
export const vector3Schema = z.tuple([boundedNumberSchema, boundedNumberSchema, boundedNumberSchema]);
/** `[x, y, z, w]`. The camera looks down its -Z, with +Y at the top of the picture. */
export const quaternionSchema = z.tuple([
  boundedNumberSchema,
  boundedNumberSchema,
  boundedNumberSchema,
  boundedNumberSchema,
]);
export const transformSchema = z.object({ pos: vector3Schema, quat: quaternionSchema });

export const keyPolicySchema = z.enum(['replaceRange', 'offsetExisting', 'newLayerCamera']);
export const streamQualitySchema = z.enum(['low', 'medium', 'high']);
export const shadingSchema = z.enum(['wireframe', 'solid', 'material', 'rendered']);
export const channelSchema = z.enum(['position', 'rotation', 'focal', 'focus']);

export type Vector3 = z.infer<typeof vector3Schema>;
export type Quaternion = z.infer<typeof quaternionSchema>;
export type Transform = z.infer<typeof transformSchema>;
export type KeyPolicy = z.infer<typeof keyPolicySchema>;
export type StreamQuality = z.infer<typeof streamQualitySchema>;
export type Shading = z.infer<typeof shadingSchema>;
export type Channel = z.infer<typeof channelSchema>;

export interface Pose extends Transform {
  /** Seconds on the phone's monotonic clock. */
  t: number;
}
