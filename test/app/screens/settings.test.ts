import { screen } from 'expo-router/testing-library';

import {
  launchApp,
  openViewfinder,
  plugin,
  pressControl,
  recordTake,
  relaunchApp,
  scanCode,
  setSwitch,
  typeText,
} from '../support/app';
import { device } from '../support/fake-device';
import format1 from '../support/storage-format-1.json';

function loadFormat1() {
  for (const name of ['storage', 'keychain'] as const) {
    for (const [key, record] of Object.entries(format1[name])) {
      device[name].set(key, JSON.stringify(record).replace('8765', `${plugin.port}`));
    }
  }
  plugin.key = 'ab'.repeat(16);
}

describe('Settings', () => {
  beforeEach(async () => {
    await openViewfinder();
    await recordTake();
    await pressControl('Disconnect');
    await pressControl('Settings');
  });

  test.each([true, false])('Keep screen awake set to %s applies to Viewfinder', async (isOn) => {
    await setSwitch('Keep screen awake', isOn);

    await relaunchApp();
    await pressControl(/^Studio PC/);

    expect(device.isKeptAwake).toBe(isOn);
  });

  test('with haptics off, a press gives none', async () => {
    await setSwitch('Haptics', false);
    const hapticCount = device.hapticCount;

    await pressControl('Back');

    expect(device.hapticCount).toBe(hapticCount);
  });

  test('a renamed host keeps its name when it is scanned again', async () => {
    await pressControl('Rename Studio PC');
    await typeText('Name', 'Attic');
    await pressControl('Save');
    await pressControl('Back');

    await scanCode();
    await relaunchApp();

    expect(screen.getByText('Attic')).toBeOnTheScreen();
  });

  test('deleting a host deletes its key and its take notes', async () => {
    await pressControl('Delete Studio PC');
    await pressControl('Delete');

    expect([...device.storage.keys(), ...device.keychain.keys()]).toEqual(['entitlement', 'phone-id']);
  });

  test('the diagnostic log tells of the connection and holds no key', async () => {
    await pressControl('Copy diagnostic log');

    expect(device.clipboard).toMatch('Connected to Stand-in');
    expect(device.clipboard).not.toMatch(plugin.key);
  });
});

describe('stored data', () => {
  beforeEach(loadFormat1);

  test('format 1 opens whole', async () => {
    await launchApp();
    await pressControl(/^Edit suite/);
    await pressControl('Takes');

    expect(screen.getByText('The good one')).toBeOnTheScreen();
    expect(plugin.listReceived('auth')[0]!.proof).toBeDefined();
    expect(plugin.listReceived('config')).toMatchObject([
      { captureFps: 30, streamFps: 24, shading: 'material' },
    ]);
    expect(device.isKeptAwake).toBe(false);
  });

  test('a damaged record is reported and kept, and costs no other', async () => {
    device.storage.set('host:damaged', '{"version":1,"da');

    await launchApp();

    expect(screen.getByText('Edit suite')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read: 1/)).toBeOnTheScreen();
    expect(device.storage.has('host:damaged')).toBe(true);
  });

  test('a record of a newer format is set aside before its key is written', async () => {
    device.storage.set('preference:haptics', '{"version":2}');
    await launchApp();
    await pressControl('Settings');

    await setSwitch('Haptics', false);

    expect(device.storage.get('unreadable:preference:haptics')).toBe('{"version":2}');
  });

  test('after a failed read nothing is written, and trying again finds everything', async () => {
    const expected = new Map(device.storage);
    device.isStorageReadable = false;
    await launchApp();
    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');

    device.isStorageReadable = true;
    await pressControl('Try again');

    expect(screen.getByText('Edit suite')).toBeOnTheScreen();
    expect(device.storage).toEqual(expected);
  });

  test('a take that cannot be saved is reported, and not acknowledged', async () => {
    await launchApp();
    await pressControl(/^Edit suite/);
    device.isStorageWritable = false;

    await recordTake(3500);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(plugin.listReceived('take-ack')).toEqual([]);
  });
});
