import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  openViewfinder,
  plugin,
  pressControl,
  recordTake,
  setAppState,
  stepSlider,
  trackPhone,
} from '../support/app';
import { device } from '../support/fake-device';

function reportDrawRate(drawFps: number) {
  plugin.send({ type: 'stream', drawFps, quality: 'medium', shading: 'solid' });
}

describe('once connected', () => {
  beforeEach(openViewfinder);

  test.each([
    ['Play', { type: 'transport', action: 'play' }],
    ['Jump to start', { type: 'transport', action: 'start' }],
    ['Next frame', { type: 'transport', action: 'step', by: 1 }],
    ['Previous frame', { type: 'transport', action: 'step', by: -1 }],
    ['Reset origin', { type: 'reset-origin' }],
  ])('%s sends its message', async (name, expected) => {
    await pressControl(name);

    expect(plugin.received).toContainEqual(expected);
  });

  test('the scrub bar spans the scene range', async () => {
    await stepSlider('Scrub bar', 'increment');

    expect(plugin.received).toContainEqual({ type: 'transport', action: 'scrub', frame: 1013 });
  });

  test('no focal length is sent until the user changes it', async () => {
    await recordTake();
    expect(plugin.listReceived('focal')).toEqual([]);

    await stepSlider('Focal length', 'increment');
    await advanceTime(1500);

    expect(plugin.listReceived('focal').at(-1)?.mm).toBe(33.6);
  });

  test('an armed focal length is sent on every capture tick of a take', async () => {
    await pressControl('Record focal length', 'switch');

    await recordTake(1000);

    expect(plugin.listReceived('record')[0]).toMatchObject({ channels: ['position', 'rotation', 'focal'] });
    expect(plugin.listReceived('focal').length).toBeCloseTo(60, -1);
  });

  test('Hold stops the poses', async () => {
    await pressControl('Hold', 'switch');

    await trackPhone(500);

    expect(plugin.listReceived('hold')).toMatchObject([{ on: true }]);
    expect(plugin.listReceived('pose')).toEqual([]);
  });

  test('Reset origin in a take stays on the phone', async () => {
    await pressControl('Record');

    await pressControl('Reset origin');

    expect(plugin.listReceived('reset-origin')).toEqual([]);
  });

  test('transport, cameras and scripts cannot be used in a take', async () => {
    await pressControl('Record');

    expect(screen.getByRole('button', { name: 'Next frame' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Bake|Camera)/ })).toBeNull();
  });

  test('the orientation is locked for the length of a take', async () => {
    await pressControl('Record');
    expect(device.orientationLock).not.toBeNull();

    await pressControl('Stop');

    expect(device.orientationLock).toBeNull();
  });

  test('a refused take leaves the recording state and shows why', async () => {
    await pressControl('Record');

    plugin.send({
      type: 'error',
      code: 'no-camera',
      message: 'No camera.',
      takeId: plugin.listReceived('record')[0]!.takeId,
    });
    await advanceTime();

    expect(screen.getByText('No camera.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  test('going to the background stops the take', async () => {
    await pressControl('Record');

    await setAppState('background');

    expect(plugin.listReceived('record')).toMatchObject([{ action: 'start' }, { action: 'stop' }]);
  });

  test('an interrupted take is listed once after two reconnects, and recording does not resume', async () => {
    await pressControl('Record');
    await trackPhone(500);

    for (let index = 0; index < 2; index += 1) {
      plugin.cutConnection();
      await advanceTime(200);
    }
    await pressControl('Takes');

    expect(screen.getAllByText('Shot 010 T01')).toHaveLength(1);
    expect(plugin.listReceived('record')).toHaveLength(1);
  });

  test('a lost link is tried again every 2 s', async () => {
    plugin.isDropping = true;

    await advanceTime(3000 + 9000, 100);

    expect(plugin.connectionCount - 1).toBe(5);
  });

  test('Network slow shows after 3 s of missing frames', async () => {
    plugin.scene.isStreaming = false;

    await advanceTime(2500, 100);
    expect(screen.queryByText('Network slow')).toBeNull();
    await advanceTime(1000, 100);

    expect(screen.getByText('Network slow')).toBeOnTheScreen();
  });

  test('a picture that has nothing to change is still, not slow', async () => {
    plugin.scene.isStreaming = false;
    reportDrawRate(0);

    await advanceTime(5000, 100);

    expect(screen.queryByText('Network slow')).toBeNull();
    expect(screen.getByLabelText(/picture still/)).toBeOnTheScreen();
  });

  test('a scene that draws slowly is not blamed on the network', async () => {
    plugin.scene.handleMessage({ ...plugin.listReceived('config')[0]!, streamFps: 9 });
    reportDrawRate(9);

    await advanceTime(5000, 50);

    expect(screen.queryByText('Network slow')).toBeNull();
  });

  test('latency runs from a pose to its picture', async () => {
    plugin.delayMs = 200;

    await trackPhone(2000);

    expect(screen.getByLabelText(/latency 2[0-4]\d ms/)).toBeOnTheScreen();
  });

  test('a frozen Blender is reported as busy', async () => {
    plugin.isBusy = true;

    await advanceTime(600);

    expect(screen.getByText('Blender is busy')).toBeOnTheScreen();
  });

  test('a take carries on through bad messages and broken frames', async () => {
    await pressControl('Record');
    const acknowledgedCount = plugin.listReceived('frame-ack').length;

    plugin.scene.jpeg = Buffer.from('not a JPEG');
    for (const data of ['{"type": ', '{"type": "take"}', Buffer.from('no header')]) plugin.send(data);
    await advanceTime(500);

    expect(plugin.listReceived('frame-ack').length).toBeGreaterThan(acknowledgedCount + 10);
    expect(screen.getByText('REC')).toBeOnTheScreen();
  });

  test('a script shows that it runs, and then ok', async () => {
    plugin.delayMs = 500;

    await pressControl('Bake');
    expect(screen.getByRole('button', { name: 'Bake' })).toBeBusy();
    await advanceTime(500);

    expect(screen.getByText('Bake: ok')).toBeOnTheScreen();
  });

  test('a script with no answer shows No response at 10 s, and is not sent again', async () => {
    plugin.scene.scriptError = undefined;

    await pressControl('Bake');
    await pressControl('Bake');
    await advanceTime(9800, 200);

    expect(screen.getByText('Bake: No response')).toBeOnTheScreen();
    expect(plugin.listReceived('run-script')).toHaveLength(1);
  });
});

describe('with a particular scene', () => {
  test('the policy is confirmed on the first Record only', async () => {
    plugin.scene.cameras[0]!.hasKeys = true;
    await openViewfinder();
    await pressControl('Record');
    await pressControl(/^Add on top/, 'radio');
    await pressControl('Start recording');
    await pressControl('Stop');

    await pressControl('Record');

    expect(plugin.listReceived('record')[2]).toMatchObject({ action: 'start', keyPolicy: 'offsetExisting' });
  });

  test('a rigged camera says why, and offers a new camera', async () => {
    plugin.scene.cameras[0]!.restrictions = { rotation: 'A constraint would override it.' };
    await openViewfinder();

    await pressControl('Record');
    expect(screen.getByText(/^A constraint would override it/)).toBeOnTheScreen();
    await pressControl('Record');

    expect(plugin.listReceived('record')).toMatchObject([{ keyPolicy: 'newLayerCamera' }]);
  });

  test("the host's highest rate limits the chosen one", async () => {
    plugin.maxFps = 30;
    await openViewfinder();

    await trackPhone(1000);

    expect(plugin.listReceived('config')[0]).toMatchObject({ captureFps: 30, streamFps: 30 });
    expect(plugin.listReceived('pose')).toHaveLength(30);
  });

  test('an empty tray says where scripts come from', async () => {
    plugin.scene.scripts = [];

    await openViewfinder();

    expect(screen.getByText("Add scripts from the plug-in's config.")).toBeOnTheScreen();
  });

  test('a scene without cameras says so, and offers one', async () => {
    plugin.scene.cameras = [];
    await openViewfinder();

    await pressControl('Cameras');
    expect(screen.getByText('No cameras in scene — add one in your 3D software.')).toBeOnTheScreen();
    await pressControl('New camera');

    expect(plugin.received).toContainEqual({ type: 'create-camera' });
  });
});
