const MIN_STEP_SECONDS = 1e-6;

/** Puts a sensor's timestamps on the app's clock, keeping their spacing however late they are delivered. */
export class SensorClock {
  private offset = Infinity;
  private lastSensorTime = -Infinity;
  private lastTime = -Infinity;

  /** Returns null for a repeated timestamp. All values are in seconds. */
  convertTime(sensorTime: number, now: number): number | null {
    if (sensorTime <= this.lastSensorTime) return null;
    this.lastSensorTime = sensorTime;
    // The quickest delivery so far is the best estimate of the difference between the clocks.
    this.offset = Math.min(this.offset, now - sensorTime);
    this.lastTime = Math.max(this.lastTime + MIN_STEP_SECONDS, sensorTime + this.offset);
    return this.lastTime;
  }
}
