import { quat } from 'gl-matrix';

import type { Quaternion } from '@/api/protocol/fields';

const EASING_SECONDS = 0.3;

/** The jump that a rotation of the screen would make in the picture, which is eased out instead. */
export interface ScreenTurn {
  startTime: number;
  /** From the camera's rotation after the turn to the one before it, in the camera's own axes. */
  offset: Quaternion;
}

/** Returns the part of the turn that remains at `time`, or null once it is over. */
export function getRemainingTurn({ startTime, offset }: ScreenTurn, time: number): Quaternion | null {
  const progress = (time - startTime) / EASING_SECONDS;
  if (progress >= 1) return null;
  const remaining: Quaternion = [0, 0, 0, 1];
  quat.slerp(remaining, remaining, offset, (1 + Math.cos(Math.PI * progress)) / 2);
  return remaining;
}
