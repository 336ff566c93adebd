/** Seconds on the monotonic clock that every `t` in the link protocol uses. */
export function getMonotonicSeconds(): number {
  return performance.now() / 1000;
}
