import { Camera } from 'expo-camera';

import type { TrackingLimit } from '@/api/tracker';

import type { DollyTrackerModule } from '../../modules/dolly-tracker/src';

// On Android each prompt sends the app to the background, and tracking starts again when it returns.
// Asked every time, a declined prompt would never stop coming back.
let hasAskedForCamera = false;
let hasAskedToInstall = false;

/** Asks for what world tracking needs. Resolves to what is still missing, or null if it can start. */
export async function prepareWorldTracking(native: DollyTrackerModule): Promise<TrackingLimit | null> {
  const availability = await native.getAvailability();
  if (availability === 'unsupported') return 'unsupported';
  if (!(await ensureCameraPermission())) return 'cameraDenied';
  if (availability === 'available') return null;
  if (!hasAskedToInstall) {
    hasAskedToInstall = true;
    await native.requestInstall();
  }
  return 'notInstalled';
}

async function ensureCameraPermission(): Promise<boolean> {
  const { granted } = await Camera.getCameraPermissionsAsync();
  if (granted || hasAskedForCamera) return granted;
  hasAskedForCamera = true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
