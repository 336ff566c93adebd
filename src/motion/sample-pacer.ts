/** A sample this early still counts, so that a source at the chosen rate loses none to jitter. */
const TOLERANCE_SECONDS = 0.006;

/** Picks samples from a faster source so that their mean rate is the chosen one. */
export class SamplePacer {
  private dueTime = -Infinity;

  acceptSample(time: number, fps: number): boolean {
    if (time < this.dueTime - TOLERANCE_SECONDS) return false;
    const interval = 1 / fps;
    this.dueTime = (time - this.dueTime > interval ? time : this.dueTime) + interval;
    return true;
  }
}
