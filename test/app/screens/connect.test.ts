import { screen } from 'expo-router/testing-library';

import { StandInPlugin } from '../../stand-in/stand-in-plugin';
import {
  advanceTime,
  changeInPanel,
  isViewfinderOpen,
  launchWithTrial,
  plugin,
  pressControl,
  recordTake,
  relaunchApp,
  scanCode,
  typeText,
} from '../support/app';
import { device } from '../support/fake-device';

async function enterAddress(address = `127.0.0.1:${plugin.port}`) {
  await pressControl('Enter address');
  await typeText('Address', address);
  await pressControl('Connect');
}

async function pairAndLeave() {
  await scanCode();
  await pressControl('Disconnect');
}

beforeEach(launchWithTrial);

test('a typed address waits past the connect timeout for approval, and needs none the next time', async () => {
  plugin.allowsAtOnce = false;
  await enterAddress();
  await advanceTime(20_000, 1000);
  expect(screen.getByText('4821')).toBeOnTheScreen();
  plugin.allowPendingPhone();
  await advanceTime();

  await relaunchApp();
  await pressControl(/^Studio PC/);

  expect(isViewfinderOpen()).toBe(true);
});

test('a bad port is named beside the form', async () => {
  await enterAddress('127.0.0.1:70000');

  expect(screen.getByText(/^Port 70000/)).toBeOnTheScreen();
});

test('a denied camera falls back to manual entry', async () => {
  device.isCameraAllowed = false;

  await pressControl('Scan pairing code');

  expect(screen.getByLabelText('Address')).toBeOnTheScreen();
});

test('a foreign QR code is named as such, and scanning goes on', async () => {
  await scanCode('https://example.test/menu');

  expect(screen.getByText('That is not a Dollyhand pairing code.')).toBeOnTheScreen();
});

test('a closed port is refused at once', async () => {
  await plugin.stop();

  await scanCode();

  expect(screen.getByText('Connection refused')).toBeOnTheScreen();
});

test('another major version reads Update the plug-in', async () => {
  plugin.protocolVersion = 2;

  await scanCode();

  expect(screen.getByText('Update the plug-in')).toBeOnTheScreen();
});

test.each([
  ['version', 'Update the plug-in'],
  ['denied', 'Denied in Blender'],
  ['expired', 'No answer in Blender'],
  ['busy', 'Another phone is connected'],
] as const)('the refusal %s reads %s', async (reason, title) => {
  plugin.refusal = reason;

  await enterAddress();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a revoked phone can ask for approval', async () => {
  await pairAndLeave();
  plugin.key = 'ab'.repeat(16);
  await pressControl(/^Studio PC/);

  await pressControl('Ask Blender');

  expect(isViewfinderOpen()).toBe(true);
});

test('on cellular no socket opens, unless the user connects anyway', async () => {
  device.networkType = 'cellular';

  await scanCode();
  expect([screen.queryByText('Wi-Fi off') !== null, plugin.connectionCount]).toEqual([true, 0]);
  await pressControl('Connect anyway');

  expect(isViewfinderOpen()).toBe(true);
});

test('the address that answers is found among several', async () => {
  await scanCode(plugin.pairingLink.replace('host=', 'host=127.0.0.2&host='));

  expect(isViewfinderOpen()).toBe(true);
});

test('a scanned key never crosses the network or reaches plain storage', async () => {
  await pairAndLeave();

  expect(JSON.stringify([plugin.received, [...device.storage]])).not.toMatch(plugin.key);
});

test('another desktop at a saved address gets no proof', async () => {
  await pairAndLeave();
  plugin.desktopId = 'stranger';
  plugin.received.length = 0;

  await pressControl(/^Studio PC/);

  expect(plugin.received.map((message) => message.type)).toEqual(['hello']);
  expect(screen.getByText('Another computer has that address')).toBeOnTheScreen();
});

test('a host scanned at a new address stays one host, with its takes and settings', async () => {
  await scanCode();
  await changeInPanel('Motion', () => pressControl('High', 'radio'));
  await recordTake();
  await pressControl('Disconnect');
  const moved = await StandInPlugin.start();

  await scanCode(moved.pairingLink);
  await changeInPanel('Takes', async () => expect(screen.getByText('Shot 010 T01')).toBeOnTheScreen());
  await pressControl('Disconnect');
  await moved.stop();

  expect(moved.listReceived('config')[0]).toMatchObject({ streamQuality: 'high' });
  expect(screen.getAllByText('Studio PC')).toHaveLength(1);
});

test('a pairing link from outside asks before it connects', async () => {
  await relaunchApp({ url: plugin.pairingLink.replace('dollyhand:/', '') });
  expect([screen.queryByText('Pair with Studio PC?') !== null, plugin.connectionCount]).toEqual([true, 0]);

  await pressControl('Pair');

  expect(isViewfinderOpen()).toBe(true);
});

test('an unknown link has a way back', async () => {
  await relaunchApp({ url: '/nowhere' });

  await pressControl('Go to Dollyhand');

  expect(screen.getByText('No computers yet')).toBeOnTheScreen();
});
