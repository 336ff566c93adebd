import { act, screen } from 'expo-router/testing-library';
import { Orientation } from 'expo-screen-orientation';
import { quat } from 'gl-matrix';
import { Platform } from 'react-native';

import { updateMotionSettings } from '@/stores/hosts';

import {
  advanceTime,
  emitWorldFrame,
  getLastPose,
  openViewfinder,
  plugin,
  pressControl,
  setAppState,
  trackPhone,
} from '../support/app';
import { device } from '../support/fake-device';
import { createQuaternion, expectRotation, matchNumbers } from '../support/poses';

const QUARTER_TURN = Math.PI / 2;

/** A phone that stands upright and faces ahead, as each platform reports it. */
const GRIPS = [
  { screenRotation: 0, screen: Orientation.PORTRAIT_UP, arkitRoll: -90, attitude: [0, QUARTER_TURN, 0] },
  {
    screenRotation: 90,
    screen: Orientation.LANDSCAPE_RIGHT,
    arkitRoll: 0,
    attitude: [QUARTER_TURN, 0, -QUARTER_TURN],
  },
  {
    screenRotation: 270,
    screen: Orientation.LANDSCAPE_LEFT,
    arkitRoll: 180,
    attitude: [-QUARTER_TURN, 0, QUARTER_TURN],
  },
];

async function openWithoutStabilizer() {
  await openViewfinder();
  act(() => updateMotionSettings({ stabilizer: 0 }));
}

function emitAttitude([alpha, beta, gamma]: number[], screenRotation = 0) {
  device.events.emit('motion', {
    rotation: { alpha, beta, gamma, timestamp: 70 + performance.now() / 1000 },
    acceleration: { x: 0, y: 0, z: 0 },
    orientation: screenRotation === 270 ? -90 : screenRotation,
  });
}

describe('full tracking', () => {
  beforeEach(openWithoutStabilizer);

  test('a walk and a pan reach the socket in scene axes', async () => {
    await trackPhone(100);

    await trackPhone(1000, (seconds) => ({
      position: [0.1 * seconds, 0.2 * seconds, -0.3 * seconds],
      quaternion: quat.multiply(
        [],
        createQuaternion(0, 30 * seconds, 0),
        createQuaternion(0, 0, Platform.OS === 'ios' ? -90 : 0),
      ),
    }));

    expect(getLastPose().pos).toEqual(matchNumbers([0.1, 0.3, 0.2]));
    expectRotation(getLastPose().quat, [90, 0, 30]);
  });

  test.each(GRIPS)(
    'the horizon is level after the screen turns to $screenRotation°',
    async ({ screenRotation, arkitRoll }) => {
      await trackPhone(100);

      await trackPhone(400, () => ({
        screenRotation,
        quaternion: createQuaternion(0, 0, Platform.OS === 'ios' ? arkitRoll : 0),
      }));

      expectRotation(getLastPose().quat, [90, 0, 0]);
    },
  );

  test.each([10, 24, 30, 45, 60])(
    'a capture rate of %d is held within 5%% from a jittery 60 Hz tracker',
    async (captureFps) => {
      act(() => updateMotionSettings({ captureFps }));

      await trackPhone(3000, (seconds) => ({ time: seconds + 0.002 * Math.sin(seconds * 1000) }));

      expect(Math.abs(plugin.listReceived('pose').length / 3 / captureFps - 1)).toBeLessThan(0.05);
    },
  );

  test('events that arrive in bunches keep their own spacing, and repeats are dropped', async () => {
    await trackPhone(100, (seconds) => ({ time: seconds }));

    await advanceTime(100, 100, () => [7, 8, 8, 9].forEach((index) => emitWorldFrame({ time: index / 60 })));

    const times = plugin.listReceived('pose').map((pose) => pose.t);
    expect(times.slice(-3).map((t) => (t - times[5]!) * 60)).toEqual(matchNumbers([1, 2, 3], 1));
  });

  test('a 30 Hz tracker is shown as such, and not blamed on the network', async () => {
    await trackPhone(4000, undefined, 30);

    expect(screen.getByText('Tracking at 30 Hz')).toBeOnTheScreen();
    expect(screen.queryByText('Network slow')).toBeNull();
  });

  test.each([
    ['insufficientLight', /^Too dark/],
    ['excessiveMotion', /^Slow down/],
  ])('%s holds the camera and says why', async (reason, text) => {
    await trackPhone(200, () => ({ state: 'limited', reason }));

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(plugin.listReceived('pose')).toEqual([]);
  });

  test.each([
    ['lost tracking', () => emitWorldFrame({ state: 'limited', reason: 'insufficientFeatures' })],
    ['an interruption', () => device.events.emit('onInterruption')],
  ])('after %s the camera carries on from where it was', async (_, loseTracking) => {
    await trackPhone(100);
    await trackPhone(1000, (seconds) => ({ position: [seconds / 2, 0, 0] }));

    await advanceTime(20, 20, loseTracking);
    await trackPhone(100, () => ({ position: [3, 0, 0] }));
    await trackPhone(200, (seconds) => ({ position: [3 + seconds / 2, 0, 0] }));

    expect(getLastPose().pos).toEqual(matchNumbers([0.6, 0, 0]));
  });

  test('a tracker that runs away from still sensors is held, with a warning', async () => {
    await trackPhone(1500, (seconds) => {
      emitAttitude(GRIPS[0]!.attitude);
      return { position: [2.5 * Math.max(0, seconds - 0.5) ** 2, 0, 0] };
    });

    expect(screen.getByText(/^Tracking is drifting/)).toBeOnTheScreen();
    expect(getLastPose().pos[0]).toBeLessThan(0.1);
  });

  test('a camera that is still busy is tried for 2 s before rotation takes over', async () => {
    await advanceTime(2250, 250, () => device.events.emit('onFailure', { message: 'Camera not available' }));

    expect(device.trackerStartCount).toBe(9);
    expect(screen.getByText('Rotation only')).toBeOnTheScreen();
  });

  test('closing Viewfinder frees the camera', async () => {
    await pressControl('Disconnect');

    expect([device.isTrackerRunning, device.events.listenerCount('motion')]).toEqual([false, 0]);
  });

  test('tracking stops in the background, and poses flow again on return', async () => {
    await setAppState('background');
    expect(device.isTrackerRunning).toBe(false);

    await setAppState('active');
    await trackPhone(100);

    expect(plugin.listReceived('pose')).toHaveLength(6);
  });
});

describe('without world tracking', () => {
  test.each(GRIPS)('the sensors pan the camera, with a level horizon at $screenRotation°', async (grip) => {
    device.trackerAvailability = 'unsupported';
    await openWithoutStabilizer();
    await advanceTime(100, 20, () => emitAttitude(GRIPS[0]!.attitude));
    const [alpha, ...tilt] = grip.attitude;

    device.events.emit('orientation', { orientationInfo: { orientation: grip.screen } });
    await advanceTime(400, 20, () => emitAttitude([alpha! + Math.PI / 6, ...tilt], grip.screenRotation));

    expectRotation(getLastPose().quat, [90, 0, 30]);
  });

  test('a denied camera is explained', async () => {
    await openViewfinder();
    await pressControl('Disconnect');
    device.isCameraAllowed = false;
    await pressControl(/^Studio PC/);

    await pressControl('Rotation only');

    expect(screen.getByText(/needs the phone’s camera/)).toBeOnTheScreen();
  });

  test('the install prompt is shown once, and tracking starts when it is installed', async () => {
    device.trackerAvailability = 'notInstalled';
    await openViewfinder();

    for (const availability of ['notInstalled', 'available']) {
      device.trackerAvailability = availability;
      await setAppState('background');
      await setAppState('active');
    }

    expect([device.installRequestCount, device.isTrackerRunning]).toEqual([1, true]);
  });

  test('without any sensor, Viewfinder is stream only and says so', async () => {
    Object.assign(device, { trackerAvailability: 'unsupported', hasMotionSensors: false });

    await openViewfinder();

    expect(screen.getByText(/^Stream only/)).toBeOnTheScreen();
    expect(device.shownJpegs).not.toEqual([]);
  });
});
