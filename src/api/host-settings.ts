/** Settings that are saved for each host. */
import { z } from 'zod';

import { CAPTURE_FPS_RANGE, PERCENT_RANGE, POSITION_SCALE_RANGE, STREAM_FPS_RANGE } from '@/constants/limits';

import {
  channelSchema,
  createNumberSchema,
  keyPolicySchema,
  shadingSchema,
  streamQualitySchema,
  transformSchema,
} from './protocol/fields';

export const motionSettingsSchema = z.object({
  captureFps: createNumberSchema(CAPTURE_FPS_RANGE).int(),
  streamFps: createNumberSchema(STREAM_FPS_RANGE).int(),
  streamQuality: streamQualitySchema,
  stabilizer: createNumberSchema(PERCENT_RANGE).int(),
  positionScale: createNumberSchema(POSITION_SCALE_RANGE),
  lockX: z.boolean(),
  lockY: z.boolean(),
  lockZ: z.boolean(),
  lockRot: z.boolean(),
  keyPolicy: keyPolicySchema,
  levelHorizon: z.boolean(),
});

const markSchema = transformSchema.extend({
  id: z.string(),
  name: z.string(),
  focalMm: z.number().positive(),
});

export const toolSettingsSchema = z.object({
  sticks: z.boolean(),
  marks: z.array(markSchema),
  primes: z.boolean(),
  tapToFocus: z.boolean(),
  thirds: z.boolean(),
  centerMark: z.boolean(),
  safeAreas: z.boolean(),
  horizonGauge: z.boolean(),
  aspectMask: z.enum(['off', '2.39', '1.85', '16:9', '1:1', '9:16']),
  shading: shadingSchema,
  countdown: z.boolean(),
  speed: z.literal([1, 0.5, 0.25]),
  channels: z.array(channelSchema),
});

export type MotionSettings = z.infer<typeof motionSettingsSchema>;
export type ToolSettings = z.infer<typeof toolSettingsSchema>;
export type Mark = z.infer<typeof markSchema>;

export const DEFAULT_MOTION_SETTINGS: MotionSettings = {
  captureFps: 60,
  streamFps: 60,
  streamQuality: 'medium',
  stabilizer: 50,
  positionScale: 1,
  lockX: false,
  lockY: false,
  lockZ: false,
  lockRot: false,
  keyPolicy: 'replaceRange',
  levelHorizon: false,
};

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  sticks: false,
  marks: [],
  primes: false,
  tapToFocus: false,
  thirds: false,
  centerMark: false,
  safeAreas: false,
  horizonGauge: false,
  aspectMask: 'off',
  shading: 'solid',
  countdown: false,
  speed: 1,
  channels: ['position', 'rotation'],
};
