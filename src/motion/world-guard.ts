import type { Quaternion } from '@/api/protocol/fields';
import type { TrackerListener, TrackerSample, TrackingProblem } from '@/api/tracker';

import { JumpFilter } from './jump-filter';
import { RunawayDetector } from './runaway-detector';

/** Passes on a world tracker's samples only while they can be trusted, and says why when they cannot. */
export class WorldGuard {
  private problem: TrackingProblem | null | undefined;
  private jumpFilter = new JumpFilter();
  private readonly runawayDetector = new RunawayDetector();

  constructor(private readonly listener: TrackerListener) {}

  addSensorReading(time: number, attitude: Quaternion, acceleration: number): void {
    this.runawayDetector.addSensorReading(time, attitude, acceleration);
  }

  addSample(sample: TrackerSample): void {
    const pos = this.jumpFilter.filterPosition(sample.t, sample.pos);
    const speed = this.jumpFilter.getSpeed();
    const isRunningAway = speed !== null && this.runawayDetector.checkSpeed(sample.t, speed);
    this.setProblem(isRunningAway ? 'runaway' : null);
    if (!isRunningAway) this.listener.onSample({ ...sample, pos });
  }

  reportLoss(problem: TrackingProblem): void {
    this.jumpFilter = new JumpFilter();
    this.setProblem(problem);
  }

  private setProblem(problem: TrackingProblem | null): void {
    if (problem === this.problem) return;
    this.problem = problem;
    this.listener.onStatus({ level: 'full', problem });
  }
}
