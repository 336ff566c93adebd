import { Platform } from 'react-native';

import type { Quaternion } from '@/api/protocol/fields';
import type { MotionTracker, TrackerListener, TrackerSample, TrackingLimit } from '@/api/tracker';
import {
  convertToSceneAxes,
  createRotation,
  multiplyRotations,
  RADIANS_PER_DEGREE,
  Z_AXIS,
} from '@/motion/rotation';
import { SensorClock } from '@/motion/sensor-clock';
import { WorldGuard } from '@/motion/world-guard';
import { getMonotonicSeconds } from '@/utils/clock';

import { getDollyTracker, type WorldFrame } from '../../modules/dolly-tracker/src';
import { watchAttitude } from './attitude';
import { prepareWorldTracking } from './world-availability';
import { runWorldSession } from './world-session';

/** The screen rotation at which ARKit's camera axes are upright. */
const ARKIT_SCREEN_ROTATION = 90;

/** World tracking where the phone allows it, else rotation from the inertial sensors, else nothing. */
export const phoneTracker: MotionTracker = {
  start(listener) {
    const controller = new AbortController();
    void runTracker(listener, controller.signal);
    return () => controller.abort();
  },
};

async function runTracker(listener: TrackerListener, signal: AbortSignal): Promise<void> {
  const guard = new WorldGuard(listener);
  let isRotationOnly = false;
  guard.reportLoss('initializing');

  const hasSensors = await watchAttitude(({ t, attitude, acceleration, screenRotation }) => {
    if (isRotationOnly)
      listener.onSample({ t, pos: [0, 0, 0], quat: turnUpright(attitude, screenRotation), screenRotation });
    else guard.addSensorReading(t, attitude, acceleration);
  }, signal).catch(() => false);
  const fallBack = (limit: TrackingLimit): void => {
    isRotationOnly = true;
    listener.onStatus(hasSensors ? { level: 'rotation', limit } : { level: 'none' });
  };

  const native = getDollyTracker();
  const limit = native && (await prepareWorldTracking(native).catch((): TrackingLimit => 'failed'));
  if (signal.aborted) return;
  if (!native || limit) return fallBack(limit ?? 'unsupported');

  let clock = new SensorClock();
  runWorldSession(
    native,
    {
      onFrame(frame) {
        const t = clock.convertTime(frame.time, getMonotonicSeconds());
        if (frame.state === 'limited')
          guard.reportLoss(frame.reason === 'none' ? 'initializing' : frame.reason);
        else if (t !== null) guard.addSample(convertWorldFrame(frame, t));
      },
      onInterruption() {
        clock = new SensorClock();
        guard.reportLoss('cameraUnavailable');
      },
      onFailure: () => fallBack('failed'),
    },
    signal,
  );
}

function convertWorldFrame({ position, quaternion, screenRotation }: WorldFrame, t: number): TrackerSample {
  const quat =
    Platform.OS === 'ios' ? turnUpright(quaternion, screenRotation - ARKIT_SCREEN_ROTATION) : quaternion;
  return { t, screenRotation, ...convertToSceneAxes({ pos: position, quat }) };
}

function turnUpright(rotation: Quaternion, screenDegrees: number): Quaternion {
  return multiplyRotations(rotation, createRotation(Z_AXIS, -screenDegrees * RADIANS_PER_DEGREE));
}
