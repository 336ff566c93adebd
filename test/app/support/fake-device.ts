/** The state of a phone's native side. `setup.ts` puts it behind the native modules. */
import { EventEmitter } from 'node:events';

function createState() {
  return {
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    isStorageReadable: true,
    isStorageWritable: true,
    networkType: 'wifi',
    isCameraAllowed: true,
    hasMotionSensors: true,
    trackerAvailability: 'available',
    trackerStartCount: 0,
    isTrackerRunning: false,
    installRequestCount: 0,
    screenOrientation: 1,
    orientationLock: null as number | null,
    isKeptAwake: false,
    hapticCount: 0,
    clipboard: '',
    shownJpegs: [] as string[],
    events: new EventEmitter(),
  };
}

export const device = createState();

export function resetDevice() {
  Object.assign(device, createState());
}

export function subscribeToDevice(name: string, listener: (event: never) => void) {
  const { events } = device;
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}
