import { hoursToMilliseconds } from 'date-fns';
import { screen } from 'expo-router/testing-library';

import {
  launchApp,
  launchWithTrial,
  openViewfinder,
  pressControl,
  recordTake,
  relaunchApp,
  setAppState,
  shiftDate,
} from '../support/app';
import { device } from '../support/fake-device';

const HOUR_MS = hoursToMilliseconds(1);

test.each([/^3-day free trial/, /^One month/, /^Unlimited/])(
  'without a service, %s is refused and grants nothing',
  async (option) => {
    await launchApp({ hasAccessService: false });

    await pressControl(option);

    expect(screen.getByText("Purchases aren't set up in this build.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  },
);

test('before any choice, pairing leads back to Welcome', async () => {
  await launchApp();
  await pressControl('Not now');

  await pressControl('Scan pairing code');

  expect(screen.getByText('3-day free trial')).toBeOnTheScreen();
});

test('a trial is still active at 71:59, and shows the time left', async () => {
  await launchWithTrial();

  await shiftDate(72 * HOUR_MS - 60_000);
  await pressControl('Settings');

  expect(screen.getByText(/^Trial: (1 minute|\d+ seconds) left/)).toBeOnTheScreen();
});

test('setting the clock back revives no trial, and allows no second one', async () => {
  await launchWithTrial();
  await shiftDate(73 * HOUR_MS);

  jest.setSystemTime(Date.now() - 72 * HOUR_MS);
  await relaunchApp();

  expect(screen.getByText('Trial expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^3-day free trial/ })).toBeDisabled();
});

test('lapsed access reaches Settings but not Connect', async () => {
  await launchWithTrial();
  await shiftDate(73 * HOUR_MS);

  await relaunchApp({ url: '/connect' });
  expect(screen.queryByText('No computers yet')).toBeNull();
  await pressControl('Settings');

  expect(screen.getByText('Keep screen awake')).toBeOnTheScreen();
});

test('a month bought again at the prompt on day 27 ends on day 60', async () => {
  await launchApp();
  await pressControl(/^One month/);
  await shiftDate(27 * 24 * HOUR_MS + 60_000);

  await pressControl('Buy a month');
  await pressControl('Settings');

  expect(screen.getByText('Month: 33 days left')).toBeOnTheScreen();
});

test('unlimited access is verified every day while online', async () => {
  await launchApp();
  await pressControl(/^Unlimited/);
  await shiftDate(25 * HOUR_MS);
  device.networkType = 'none';

  await shiftDate(71 * HOUR_MS);

  expect(screen.getByText('No computers yet')).toBeOnTheScreen();
});

test('after 72 h offline, unlimited access asks to be verified, and Restore does that', async () => {
  await launchApp();
  await pressControl(/^Unlimited/);
  device.networkType = 'none';

  await shiftDate(73 * HOUR_MS);
  expect(screen.getByText('Needs verifying')).toBeOnTheScreen();
  device.networkType = 'wifi';
  await pressControl('Restore purchases');

  expect(screen.getByText('No computers yet')).toBeOnTheScreen();
});

test('a refused Restore is shown as an error', async () => {
  await launchApp();

  await pressControl('Restore purchases');

  expect(screen.getByText('There is nothing to restore.')).toBeOnTheScreen();
});

test('access that expires in a take blocks Viewfinder only once the whole take is saved', async () => {
  await openViewfinder();
  jest.setSystemTime(Date.now() + 72 * HOUR_MS - 1500);
  await setAppState('active');

  await recordTake(4000);

  expect(screen.getByText('Trial expired')).toBeOnTheScreen();
  expect([...device.storage.values()].join()).toMatch('"startFrame":1001,"endFrame":1097');
});
