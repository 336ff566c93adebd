import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { device, subscribeToDevice } from './fake-device';

const getCameraPermission = async () => ({ granted: device.isCameraAllowed });

function requireAllowed(isAllowed: boolean) {
  if (!isAllowed) throw new Error('I/O error');
}

export const asyncStorage = {
  async getAllKeys() {
    requireAllowed(device.isStorageReadable);
    return [...device.storage.keys()];
  },
  multiGet: async (keys: string[]) => keys.map((key) => [key, device.storage.get(key)]),
  async setItem(key: string, value: string) {
    requireAllowed(device.isStorageWritable);
    device.storage.set(key, value);
  },
  removeItem: async (key: string) => void device.storage.delete(key),
};

export const secureStore = {
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};

export const netInfo = {
  configure() {},
  refresh: async () => ({ type: device.networkType }),
  NetInfoStateType: { none: 'none', cellular: 'cellular' },
};

export const camera = {
  Camera: {
    getCameraPermissionsAsync: getCameraPermission,
    requestCameraPermissionsAsync: getCameraPermission,
  },
  CameraView: (props: object) => <View testID="scanner" {...props} />,
  useCameraPermissions: () => [{ granted: device.isCameraAllowed }],
};

export const sensors = {
  DeviceMotion: {
    isAvailableAsync: async () => device.hasMotionSensors,
    setUpdateInterval() {},
    addListener: (listener: () => void) => subscribeToDevice('motion', listener),
  },
};

export const screenOrientation = {
  getOrientationAsync: async () => device.screenOrientation,
  addOrientationChangeListener: (listener: () => void) => subscribeToDevice('orientation', listener),
  lockAsync: async (lock: number) => void (device.orientationLock = lock),
  unlockAsync: async () => void (device.orientationLock = null),
};

export const keepAwake = {
  activateKeepAwakeAsync: async () => void (device.isKeptAwake = true),
  deactivateKeepAwake: async () => void (device.isKeptAwake = false),
};

export const haptics = { ImpactFeedbackStyle: {}, impactAsync: async () => void (device.hapticCount += 1) };

export const clipboard = { setStringAsync: async (text: string) => void (device.clipboard = text) };

export const dollyTracker = {
  getDollyTracker: () => ({
    getAvailability: async () => device.trackerAvailability,
    requestInstall: async () => void (device.installRequestCount += 1),
    async start() {
      device.trackerStartCount += 1;
      device.isTrackerRunning = true;
    },
    stop: async () => void (device.isTrackerRunning = false),
    addListener: subscribeToDevice,
  }),
};

export const dollyMonitor = {
  DollyMonitorView({ ref }) {
    useImperativeHandle(ref, () => ({
      async showJpeg(base64: string) {
        if (!base64.startsWith('/9j/')) throw new Error('The frame is not a valid JPEG');
        device.shownJpegs.push(base64);
      },
    }));
    return null;
  },
};
