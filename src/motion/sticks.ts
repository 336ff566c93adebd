import type { RigStep } from './rig';
import { RADIANS_PER_DEGREE } from './rotation';

/** Each from -1 to 1. Positive is right, ahead, up, and a pan to the right. */
export interface StickInput {
  truck: number;
  dolly: number;
  crane: number;
  pan: number;
}

export const CENTERED_STICKS: StickInput = { truck: 0, dolly: 0, crane: 0, pan: 0 };

const METERS_PER_SECOND = 1.5;
const PAN_RADIANS_PER_SECOND = 45 * RADIANS_PER_DEGREE;
const EASING_SECONDS = 0.2;
const REST_THRESHOLD = 0.001;

export function easeSticks(current: StickInput, input: StickInput, seconds: number): StickInput {
  const easeAxis = (axis: keyof StickInput): number => {
    const remaining = (current[axis] - input[axis]) * Math.exp(-seconds / EASING_SECONDS);
    return Math.abs(remaining) < REST_THRESHOLD ? input[axis] : input[axis] + remaining;
  };
  return {
    truck: easeAxis('truck'),
    dolly: easeAxis('dolly'),
    crane: easeAxis('crane'),
    pan: easeAxis('pan'),
  };
}

/** Returns null while the sticks are at rest. */
export function getStickStep(sticks: StickInput, seconds: number): RigStep | null {
  if (Object.values(sticks).every((value) => value === 0)) return null;
  const meters = METERS_PER_SECOND * seconds;
  return {
    move: [sticks.truck * meters, sticks.dolly * meters, sticks.crane * meters],
    pan: -sticks.pan * PAN_RADIANS_PER_SECOND * seconds,
  };
}
