import type { Quaternion } from '@/api/protocol/fields';

import { measureAngle, RADIANS_PER_DEGREE } from './rotation';

const STILL_ACCELERATION = 0.3; // m/s²
const STILL_RADIANS = 2 * RADIANS_PER_DEGREE;
const MIN_STILL_SECONDS = 0.25;
const MAX_SENSOR_AGE_SECONDS = 0.25;
const RACING_SPEED = 0.6; // m/s
const SETTLED_SPEED = 0.2; // m/s
const SPEED_HISTORY_SECONDS = 1;

/**
 * Notices a world tracker whose position races away while the inertial sensors say that the phone is still.
 *
 * A steady glide feels still too, so the sign is a gain in speed that no measured acceleration explains.
 */
export class RunawayDetector {
  private stillSince: { time: number; attitude: Quaternion } | null = null;
  private sensorTime = -Infinity;
  private speeds: { time: number; speed: number }[] = [];
  private isRunningAway = false;

  addSensorReading(time: number, attitude: Quaternion, acceleration: number): void {
    this.sensorTime = time;
    const hasTurned = !this.stillSince || measureAngle(attitude, this.stillSince.attitude) > STILL_RADIANS;
    if (hasTurned || acceleration > STILL_ACCELERATION) this.stillSince = { time, attitude };
  }

  /** Returns whether the tracker has run away, given its `speed` in metres a second. */
  checkSpeed(time: number, speed: number): boolean {
    const stillTime =
      this.stillSince && time - this.sensorTime < MAX_SENSOR_AGE_SECONDS ? this.stillSince.time : time;
    const historyStart = Math.max(stillTime, time - SPEED_HISTORY_SECONDS);
    this.speeds = [...this.speeds.filter((entry) => entry.time >= historyStart), { time, speed }];
    const gain = speed - Math.min(...this.speeds.map((entry) => entry.speed));

    if (time - stillTime >= MIN_STILL_SECONDS && gain > RACING_SPEED) this.isRunningAway = true;
    if (speed < SETTLED_SPEED) this.isRunningAway = false;
    return this.isRunningAway;
  }
}
