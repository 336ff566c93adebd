import type { NumberRange } from '@/constants/limits';

import { clampToRange } from './range';

export interface SliderScale extends NumberRange {
  /** Defaults to 1. */
  step?: number;
  isLogarithmic?: boolean;
}

const ASSISTIVE_STEP_FRACTION = 0.05;

/** Where `value` lies along the slider, from 0 to 1. */
export function convertToFraction(value: number, scale: SliderScale): number {
  'worklet';
  const { min, max } = scale;
  const clamped = clampToRange(value, scale);
  if (min === max) return 0;
  return scale.isLogarithmic ? Math.log(clamped / min) / Math.log(max / min) : (clamped - min) / (max - min);
}

export function convertToValue(fraction: number, scale: SliderScale): number {
  'worklet';
  const { min, max, step = 1 } = scale;
  const value = scale.isLogarithmic ? min * (max / min) ** fraction : min + (max - min) * fraction;
  return clampToRange(Math.round(value / step) / (1 / step), scale);
}

/** The value after one swipe of a screen reader. */
export function stepValue(value: number, direction: 1 | -1, scale: SliderScale): number {
  const next = convertToValue(convertToFraction(value, scale) + direction * ASSISTIVE_STEP_FRACTION, scale);
  return next === value ? clampToRange(value + direction * (scale.step ?? 1), scale) : next;
}
