/** Runs the real app, on the release's phone services, against the stand-in plug-in, on a controlled clock. */
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { provideServices } from '@/api/services';
import { createPhoneServices } from '@/device/phone-services';
import { useAccess } from '@/stores/access';
import { useAddressDraft } from '@/stores/address-draft';
import { useDialogs } from '@/stores/dialogs';
import { useNotices } from '@/stores/notices';
import { usePreferences } from '@/stores/preferences';
import { useScriptRuns } from '@/stores/scripts';
import { useStartup } from '@/stores/startup';

import { LocalAccessService } from '../../../dev/local-access';
import { StandInPlugin } from '../../stand-in/stand-in-plugin';
import { device, subscribeToDevice } from './fake-device';
import { createQuaternion } from './poses';

const STORES = [
  useAccess,
  useAddressDraft,
  useDialogs,
  useNotices,
  usePreferences,
  useScriptRuns,
  useStartup,
];
const IO_TURN_COUNT = 6;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

export let plugin: StandInPlugin;

beforeEach(async () => {
  plugin = await StandInPlugin.start();
  plugin.scene.jpeg = JPEG_START;
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => subscribeToDevice('appState', listener));
});

afterEach(() => plugin.stop());

/** Advances the clock in steps, letting the sockets deliver after each. */
export async function advanceTime(totalMs = 100, stepMs = 20, beforeStep?: (seconds: number) => void) {
  for (let index = 0; index < Math.round(totalMs / stepMs); index += 1) {
    await act(async () => {
      jest.advanceTimersByTime(stepMs);
      beforeStep?.(((index + 1) * stepMs) / 1000);
      for (let turn = 0; turn < IO_TURN_COUNT; turn += 1) await new Promise(setImmediate);
    });
  }
}

/** Changes the device's date, and lets the app's minute timer notice. */
export async function shiftDate(ms: number) {
  jest.setSystemTime(Date.now() + ms - 60_000);
  await advanceTime(60_000, 1000);
}

export async function launchApp({ url = '/', hasAccessService = true } = {}) {
  for (const store of STORES) store.setState(store.getInitialState());
  const services = createPhoneServices();
  const access = new LocalAccessService(services.secureStorage, async () => device.networkType !== 'none');
  provideServices({ ...services, access: hasAccessService ? access : null });
  renderRouter('src/app', { initialUrl: url });
  await advanceTime();
}

export async function relaunchApp(options?: Parameters<typeof launchApp>[0]) {
  screen.unmount();
  await launchApp(options);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime();
}

export async function stepSlider(name: string, actionName: 'increment' | 'decrement', count = 1) {
  for (let index = 0; index < count; index += 1) {
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(40);
  }
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setAppState(state: 'active' | 'background') {
  act(() => void device.events.emit('appState', state));
  await advanceTime();
}

export async function launchWithTrial() {
  await launchApp();
  await pressControl(/^3-day free trial/);
}

export async function scanCode(data = plugin.pairingLink) {
  await pressControl('Scan pairing code');
  fireEvent(screen.getByTestId('scanner'), 'barcodeScanned', { data });
  await advanceTime(200);
}

export async function openViewfinder() {
  await launchWithTrial();
  await scanCode();
}

export async function changeInPanel(panel: string, change: () => Promise<void>) {
  await pressControl(panel);
  await change();
  await pressControl('Close');
}

export async function turnStabilizerOff() {
  await changeInPanel('Motion', () => stepSlider('Stabilizer', 'decrement', 10));
}

export async function recordTake(durationMs = 500) {
  await pressControl('Record');
  await advanceTime(durationMs - 100, 10);
  await pressControl('Stop');
}

/** Emits a native tracker event for a level phone in portrait, unless `fields` says otherwise. */
export function emitWorldFrame(fields = {}) {
  device.events.emit('onFrame', {
    time: 5000 + performance.now() / 1000,
    position: [0, 0, 0],
    quaternion: createQuaternion(0, 0, Platform.OS === 'ios' ? -90 : 0),
    screenRotation: 0,
    state: 'tracking',
    reason: 'none',
    ...fields,
  });
}

export function trackPhone(
  durationMs: number,
  getFields: (seconds: number) => object = () => ({}),
  rate = 60,
) {
  return advanceTime(durationMs, 1000 / rate, (seconds) => emitWorldFrame(getFields(seconds)));
}

export function getLastPose() {
  return plugin.listReceived('pose').at(-1)!;
}

export function isViewfinderOpen() {
  return screen.queryByLabelText('Camera view', { includeHiddenElements: true }) !== null;
}
