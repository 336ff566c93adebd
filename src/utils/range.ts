import type { NumberRange } from '@/constants/limits';

export function clampToRange(value: number, range: NumberRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}
