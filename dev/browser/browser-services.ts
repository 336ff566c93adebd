import AsyncStorage from '@react-native-async-storage/async-storage';
import { prepareZXingModule } from 'barcode-detector';
import qrReaderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { AppServices } from '@/api/services';

import { CanvasMonitor } from './CanvasMonitor';
import { keyboardTracker } from './keyboard-tracker';

/** Stand-ins for what a phone provides. */
export function createBrowserServices(): Omit<AppServices, 'access'> {
  // The QR reader would otherwise come from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => qrReaderUrl } });
  return {
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    // The page and Blender are on one computer, so the link needs no network.
    network: { hasLocalNetwork: () => Promise.resolve(true) },
    display: { setKeptAwake: () => Promise.resolve(), setOrientationLocked: () => Promise.resolve() },
    tracker: keyboardTracker,
    Monitor: CanvasMonitor,
  };
}
