import type { TrackingLimit, TrackingProblem } from '@/api/tracker';

export const TRACKING_PROBLEM_TEXT: Record<TrackingProblem, string> = {
  initializing: 'Finding the room. Move the phone slowly.',
  relocalizing: 'Finding the room again. Move the phone slowly.',
  excessiveMotion: 'Slow down. The camera is held.',
  insufficientFeatures: 'Point at something with more detail. The camera is held.',
  insufficientLight: 'Too dark. The camera is held.',
  cameraUnavailable: 'Another app has the phone’s camera.',
  runaway: 'Tracking is drifting. The camera is held.',
};

export const TRACKING_LIMIT_TEXT: Record<TrackingLimit, string> = {
  unsupported: 'This phone can’t track its position.',
  cameraDenied: 'Tracking position needs the phone’s camera. Allow it in the phone’s settings.',
  notInstalled: 'Tracking position needs Google Play Services for AR. Install it from Google Play.',
  failed: 'Position tracking could not start. Close other camera apps, and connect again.',
};
