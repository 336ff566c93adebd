import { quat, vec3 } from 'gl-matrix';

import type { Transform } from '@/api/protocol/fields';

function getAlpha(strength: number): number {
  return 1 - 0.95 * (strength / 100);
}

export function stabilizeTransform(previous: Transform, input: Transform, strength: number): Transform {
  if (strength === 0) return input;
  const result: Transform = { pos: [0, 0, 0], quat: [0, 0, 0, 1] };
  vec3.lerp(result.pos, previous.pos, input.pos, getAlpha(strength));
  quat.slerp(result.quat, previous.quat, input.quat, getAlpha(strength));
  quat.normalize(result.quat, result.quat);
  return result;
}

/** How far the output trails a steady move. */
export function getStabilizerLagMs(strength: number, captureFps: number): number {
  return ((1 / getAlpha(strength) - 1) * 1000) / captureFps;
}
