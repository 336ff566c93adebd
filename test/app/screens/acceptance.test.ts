import { hoursToMilliseconds } from 'date-fns';
import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  changeInPanel,
  getLastPose,
  isViewfinderOpen,
  launchApp,
  launchWithTrial,
  openViewfinder,
  plugin,
  pressControl,
  relaunchApp,
  scanCode,
  shiftDate,
  stepSlider,
  trackPhone,
  turnStabilizerOff,
  typeText,
} from '../support/app';
import { device } from '../support/fake-device';
import { matchNumbers } from '../support/poses';
import { loadTraces } from '../support/traces';

const DAY_MS = hoursToMilliseconds(24);

test('check 1: a fresh install shows the three access options, and Connect lists no hosts', async () => {
  await launchApp();
  for (const option of ['3-day free trial', 'One month', 'Unlimited'])
    expect(screen.getByText(option)).toBeOnTheScreen();

  await pressControl('Not now');

  expect(screen.getByText('No computers yet')).toBeOnTheScreen();
});

test('check 2: 3 days and 1 minute into a trial, Viewfinder is blocked and Welcome shows expired', async () => {
  await openViewfinder();

  await shiftDate(3 * DAY_MS + 60_000);

  expect(isViewfinderOpen()).toBe(false);
  expect(screen.getByText('Trial expired')).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing was charged/)).toBeOnTheScreen();
});

test('check 3: scanning the code saves a host, connects, and shows the picture', async () => {
  await launchWithTrial();

  await scanCode();

  expect(device.shownJpegs).toContain(plugin.scene.jpeg.toString('base64'));
  await relaunchApp();
  expect(screen.getByText('Studio PC')).toBeOnTheScreen();
});

test('check 4: an unreachable host fails with a timeout after 5 s', async () => {
  await openViewfinder();
  await pressControl('Disconnect');
  plugin.isDropping = true;

  await pressControl(/^Studio PC/);
  await advanceTime(4800, 100);
  expect(screen.getByText('Connecting to Studio PC…')).toBeOnTheScreen();
  await advanceTime(200);

  expect(screen.getByText(/timeout/)).toBeOnTheScreen();
});

test('check 5: a still phone sends 55 to 60 poses a second, and the overlay says so', async () => {
  await openViewfinder();

  await trackPhone(3000);

  expect(screen.getByLabelText(/^Capture (5[5-9]|60) fps/)).toBeOnTheScreen();
  expect(plugin.listReceived('pose')).toHaveLength(180);
});

test('check 6: at scale 10, 0.1 m along X moves the camera 1 unit along X', async () => {
  await openViewfinder();
  await changeInPanel('Motion', () => typeText('Scene units per metre', '10'));
  await trackPhone(100);

  await trackPhone(1000, (seconds) => ({ position: [Math.min(0.1, seconds / 5), 0, 0] }));

  expect(getLastPose().pos).toEqual(matchNumbers([1, 0, 0]));
});

test('check 7: a jitter trace varies less between frames at stabilizer 100% than at 0%', async () => {
  const trace = loadTraces().at(-1)![1];
  async function measureStepVariance() {
    await trackPhone(2000, (seconds) => ({ position: trace[Math.round(seconds * 60)]!.pos }));
    const heights = plugin
      .listReceived('pose')
      .slice(-100)
      .map((pose) => pose.pos[2]);
    const steps = heights.slice(1).map((height, index) => height - heights[index]!);
    const mean = steps.reduce((sum, step) => sum + step) / steps.length;
    return steps.reduce((sum, step) => sum + (step - mean) ** 2, 0) / steps.length;
  }
  await openViewfinder();
  await turnStabilizerOff();
  const unstabilizedVariance = await measureStepVariance();

  await changeInPanel('Motion', () => stepSlider('Stabilizer', 'increment', 20));

  expect(await measureStepVariance()).toBeLessThan(unstabilizedVariance);
});

test('check 8: recording frames 10 to 40 over keys with replaceRange lists a take 10–40', async () => {
  plugin.scene.cameras[0]!.hasKeys = true;
  await openViewfinder();
  plugin.send({
    type: 'scene',
    name: 'Scene',
    frameStart: 10,
    frameEnd: 250,
    fps: 24,
    unitScale: 1,
    aspect: 2,
  });
  await advanceTime();

  await pressControl('Record');
  await pressControl('Start recording');
  await advanceTime(1160);
  await pressControl('Stop');
  await pressControl('Takes');

  expect(screen.getByText(/^10–40 · Replace/)).toBeOnTheScreen();
});

test('check 9: a script that fails shows its error text', async () => {
  plugin.scene.scriptError = 'No rig to bake';
  await openViewfinder();

  await pressControl('Bake');

  expect(screen.getByText('Bake: No rig to bake')).toBeOnTheScreen();
});

test('check 10: losing Wi-Fi stops the take, shows Reconnecting…, and returns to Connect after 30 s', async () => {
  await openViewfinder();
  await pressControl('Record');
  expect(screen.getByText('REC')).toBeOnTheScreen();

  plugin.isDropping = true;
  await advanceTime(3000, 100);
  expect(screen.queryByText('REC', { includeHiddenElements: true })).toBeNull();
  await advanceTime(29_000, 250);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceTime(1000, 100);

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(isViewfinderOpen()).toBe(false);
});

test('check 11: picking the second camera shows its name in the overlay', async () => {
  await openViewfinder();

  await pressControl('Cameras');
  await pressControl(/^Shot 020 crane/, 'radio');

  expect(screen.getByRole('button', { name: 'Camera: Shot 020 crane' })).toBeOnTheScreen();
});

test('check 12: after 30 days a month has not renewed, and the app asks whether to buy another', async () => {
  await launchApp();
  await pressControl(/^One month/);

  await shiftDate(30 * DAY_MS + 60_000);

  expect(screen.getByText('Buy another month?')).toBeOnTheScreen();
  await pressControl('Not now');
  expect(screen.getByText('Month expired')).toBeOnTheScreen();
});
