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

import type { AppServices } from '@/api/services';

import { NativeMonitor } from './NativeMonitor';
import { phoneTracker } from './phone-tracker';

const ORIENTATION_LOCKS = {
  [Orientation.UNKNOWN]: OrientationLock.DEFAULT,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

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
      setOrientationLocked: async (isLocked) =>
        isLocked ? lockAsync(ORIENTATION_LOCKS[await getOrientationAsync()]) : unlockAsync(),
    },
    tracker: phoneTracker,
    Monitor: NativeMonitor,
  };
}
