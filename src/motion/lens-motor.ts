/** Within this ratio of its target, and this slow, the motor has arrived. */
const ARRIVAL_TOLERANCE = 2e-4;

/**
 * Drives a positive value to a target as a critically damped spring on its logarithm.
 * A zoom or a focus pull then looks even, and has no step in value or speed.
 */
export class LensMotor {
  private target: number | null = null;
  private logOffset = 0;
  private logSpeed = 0;

  /** The move is nine tenths done after about four times `responseSeconds`. */
  constructor(private readonly responseSeconds: number) {}

  get isMoving(): boolean {
    return this.logOffset !== 0 || this.logSpeed !== 0;
  }

  /** Null until a value has been set. */
  get value(): number | null {
    return this.target === null ? null : this.target * Math.exp(this.logOffset);
  }

  jumpTo(value: number | null): void {
    this.target = value;
    this.logOffset = this.logSpeed = 0;
  }

  moveTo(target: number): void {
    this.logOffset = Math.log((this.value ?? target) / target);
    this.target = target;
  }

  advance(seconds: number): void {
    const decay = Math.exp(-seconds / this.responseSeconds);
    const drift = (this.logSpeed + this.logOffset / this.responseSeconds) * seconds;
    this.logOffset = (this.logOffset + drift) * decay;
    this.logSpeed = (this.logSpeed - drift / this.responseSeconds) * decay;
    if (Math.hypot(this.logOffset, this.logSpeed * this.responseSeconds) < ARRIVAL_TOLERANCE)
      this.jumpTo(this.target);
  }
}
