/** The inertial sensors: attitude and user acceleration. */
import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import type { Quaternion } from '@/api/protocol/fields';
import { createRotation, multiplyRotations, rotateVector, X_AXIS, Y_AXIS, Z_AXIS } from '@/motion/rotation';
import { SensorClock } from '@/motion/sensor-clock';
import { getMonotonicSeconds } from '@/utils/clock';

export interface AttitudeReading {
  t: number;
  /** The device's own axes, in a world with Z up. */
  attitude: Quaternion;
  /** m/s², without gravity. */
  acceleration: number;
  screenRotation: number;
}

/** Android rounds the interval up to whole display frames, so 16 ms would give 40 Hz. The capture loop paces. */
const UPDATE_INTERVAL_MS = 8;
const IOS_SCREEN_ROTATIONS: Partial<Record<ScreenOrientation.Orientation, number>> = {
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 0,
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 90,
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 180,
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: 270,
};

/** Calls `onReading` until `signal` aborts. Resolves to whether the device has the sensors. */
export async function watchAttitude(
  onReading: (reading: AttitudeReading) => void,
  signal: AbortSignal,
): Promise<boolean> {
  if (!(await DeviceMotion.isAvailableAsync())) return false;
  // On iOS a measurement's `orientation` is the device's, which differs from the screen's under a lock.
  let screenOrientation = await ScreenOrientation.getOrientationAsync();
  if (signal.aborted) return true;
  const orientationSubscription = ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) => {
    screenOrientation = orientationInfo.orientation;
  });

  const clock = new SensorClock();
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const motionSubscription = DeviceMotion.addListener(({ rotation, acceleration, orientation }) => {
    // Android leaves out a sensor that has not reported yet.
    const t = rotation ? clock.convertTime(rotation.timestamp, getMonotonicSeconds()) : null;
    if (t === null) return;
    const attitude = multiplyRotations(
      createRotation(Z_AXIS, rotation.alpha),
      createRotation(X_AXIS, rotation.beta),
      createRotation(Y_AXIS, rotation.gamma),
    );
    onReading({
      t,
      attitude,
      acceleration: acceleration ? Math.hypot(acceleration.x, acceleration.y, acceleration.z) : Infinity,
      screenRotation:
        Platform.OS === 'ios'
          ? (IOS_SCREEN_ROTATIONS[screenOrientation] ?? inferScreenRotation(attitude))
          : orientation,
    });
  });
  signal.addEventListener('abort', () => {
    motionSubscription.remove();
    orientationSubscription.remove();
  });
  return true;
}

/** For when iOS calls the orientation unknown: a landscape screen has the device's upper long edge at its top. */
function inferScreenRotation(attitude: Quaternion): number {
  const { width, height } = Dimensions.get('window');
  if (width < height) return 0;
  return rotateVector(X_AXIS, attitude)[2] > 0 ? 90 : 270;
}
