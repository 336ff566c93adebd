import type { Pose } from './protocol/fields';

/** The phone in metres and scene axes, turned so that +Y is the top of the screen as it is shown. */
export interface TrackerSample extends Pose {
  /** Degrees by which the phone is turned counter-clockwise from portrait, as the screen has it. */
  screenRotation: number;
}

/** Why a world tracker's poses cannot be trusted at the moment. */
export type TrackingProblem =
  | 'initializing'
  | 'relocalizing'
  | 'excessiveMotion'
  | 'insufficientFeatures'
  | 'insufficientLight'
  | 'cameraUnavailable'
  | 'runaway';

/** Why there is no world tracking. */
export type TrackingLimit = 'unsupported' | 'cameraDenied' | 'notInstalled' | 'failed';

export type TrackerStatus =
  | { level: 'full'; problem: TrackingProblem | null }
  | { level: 'rotation'; limit: TrackingLimit }
  | { level: 'none' };

export interface TrackerListener {
  onSample(sample: TrackerSample): void;
  /** Samples before and after a change of status are not in the same space. */
  onStatus(status: TrackerStatus): void;
}

export interface MotionTracker {
  /** Starts at the best level that the phone allows, and returns the function that stops it. */
  start(listener: TrackerListener): () => void;
}
