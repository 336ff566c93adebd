/** Fakes the native boundary, and nothing above it. Sockets are real. */
import 'react-native-gesture-handler/jestSetup';

import { WebSocket } from 'ws';

import { resetDevice } from './fake-device';

function mockNativeModule(name: string) {
  return jest.requireActual('./native-fakes')[name];
}

jest.mock('@react-native-async-storage/async-storage', () => mockNativeModule('asyncStorage'));
jest.mock('@react-native-community/netinfo', () => mockNativeModule('netInfo'));
jest.mock('expo-camera', () => mockNativeModule('camera'));
jest.mock('expo-clipboard', () => mockNativeModule('clipboard'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-haptics', () => mockNativeModule('haptics'));
jest.mock('expo-keep-awake', () => mockNativeModule('keepAwake'));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  ...mockNativeModule('screenOrientation'),
}));
jest.mock('expo-secure-store', () => mockNativeModule('secureStore'));
jest.mock('expo-sensors', () => mockNativeModule('sensors'));
// expo-router's test helpers install Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('../../../modules/dolly-monitor/src', () => mockNativeModule('dollyMonitor'));
jest.mock('../../../modules/dolly-tracker/src', () => mockNativeModule('dollyTracker'));

class DataUrlReader {
  result = '';
  onload = () => {};

  async readAsDataURL(blob: Blob) {
    this.result = `data:application/octet-stream;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
}

Object.assign(globalThis, { WebSocket, FileReader: DataUrlReader });
beforeEach(resetDevice);
