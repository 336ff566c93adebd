import { RADIANS_PER_DEGREE } from './rotation';

const EASING_SECONDS = 0.3;

/** Spreads the quarter turn that a rotation of the screen makes in the picture over a short time. */
export class ScreenTurnEasing {
  private screenRotation: number | null = null;
  private startDegrees = 0;
  private startTime = -Infinity;

  /** Returns the radians of roll that have not been eased out by `time`. */
  getRemainingRoll(screenRotation: number, time: number): number {
    if (this.screenRotation !== null && screenRotation !== this.screenRotation) {
      const degrees = this.getRemainingDegrees(time) + screenRotation - this.screenRotation;
      this.startDegrees = degrees - 360 * Math.round(degrees / 360);
      this.startTime = time;
    }
    this.screenRotation = screenRotation;
    return this.getRemainingDegrees(time) * RADIANS_PER_DEGREE;
  }

  private getRemainingDegrees(time: number): number {
    const progress = Math.min(1, (time - this.startTime) / EASING_SECONDS);
    return (this.startDegrees * (1 + Math.cos(Math.PI * progress))) / 2;
  }
}
