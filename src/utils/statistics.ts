/** Returns null for no values. */
export function getMedian(values: readonly number[]): number | null {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? null;
}
