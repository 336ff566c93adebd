import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Dimensions } from 'react-native';

import type { AppServices } from '@/api/services';

import { NativeMonitor } from './NativeMonitor';
import { phoneTracker } from './phone-tracker';

const ORIENTATION_LOCKS = {
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

async function lockOrientation(): Promise<void> {
  const orientation = await getOrientationAsync();
  if (orientation !== Orientation.UNKNOWN) return lockAsync(ORIENTATION_LOCKS[orientation]);
  // iOS reports this for a phone that lay flat when its screen last turned.
  const { width, height } = Dimensions.get('window');
  return lockAsync(width > height ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
}

/** Every service that a phone itself provides. */
export function createPhoneServices(): Omit<AppServices, 'access'> {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    network: {
      async hasLocalNetwork() {
        const { type } = await NetInfo.refresh();
        return type !== NetInfoStateType.none && type !== NetInfoStateType.cellular;
      },
    },
    display: {
      setKeptAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
      setOrientationLocked: (isLocked) => (isLocked ? lockOrientation() : unlockAsync()),
    },
    tracker: phoneTracker,
    Monitor: NativeMonitor,
  };
}
