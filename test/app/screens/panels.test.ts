import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  changeInPanel,
  openViewfinder,
  plugin,
  pressControl,
  recordTake,
  relaunchApp,
  setSwitch,
  stepSlider,
  trackPhone,
  typeText,
} from '../support/app';
import { device } from '../support/fake-device';
import { matchNumbers } from '../support/poses';

async function reconnectAfterRelaunch() {
  await relaunchApp();
  await pressControl(/^Studio PC/);
}

async function openRecordedTake() {
  await recordTake();
  await pressControl('Takes');
  await pressControl(/^Shot 010 T01/);
}

beforeEach(openViewfinder);

describe('Motion settings', () => {
  test('the defaults are 60 and 60 fps, medium, stabilizer 50, scale 1 and replaceRange', async () => {
    await pressControl('Motion');

    expect(plugin.listReceived('config')).toMatchObject([
      { captureFps: 60, streamFps: 60, streamQuality: 'medium', keyPolicy: 'replaceRange' },
    ]);
    expect(screen.getByText('50% · 15 ms lag')).toBeOnTheScreen();
    expect(screen.getByText('1×')).toBeOnTheScreen();
  });

  test('a change is sent at once', async () => {
    await changeInPanel('Motion', () => stepSlider('Stream rate', 'decrement'));

    expect(plugin.listReceived('config').at(-1)).toMatchObject({ streamFps: 57 });
  });

  test('a scale typed with a comma is saved for the host', async () => {
    await changeInPanel('Motion', () => typeText('Scene units per metre', '0,5'));

    await reconnectAfterRelaunch();
    await pressControl('Motion');

    expect(screen.getByText('0.5×')).toBeOnTheScreen();
  });

  test('Life size follows the unit scale', async () => {
    plugin.send({
      type: 'scene',
      name: 'Scene',
      frameStart: 1,
      frameEnd: 9,
      fps: 24,
      unitScale: Math.fround(0.01),
      aspect: 2,
    });
    await pressControl('Motion');

    await pressControl('Life size');

    expect(screen.getByText('100×')).toBeOnTheScreen();
  });
});

describe('Takes', () => {
  test.each([
    ['Review', 'play'],
    ['Undo', 'revert'],
  ])('%s is offered after Stop', async (name, action) => {
    await recordTake();

    await pressControl(name);

    expect(plugin.listReceived('edit-take')).toMatchObject([{ action }]);
  });

  test('a reverted take says so', async () => {
    await openRecordedTake();

    await pressControl('Revert');

    expect(screen.getByText(/Reverted/)).toBeOnTheScreen();
  });

  test('a new name goes to the file, and stays after a relaunch', async () => {
    await openRecordedTake();
    await pressControl('Rename');
    await typeText('Name', ' <b>Hero</b> ');
    await pressControl('Save');

    await reconnectAfterRelaunch();
    await pressControl('Takes');

    expect(screen.getByText('<b>Hero</b>')).toBeOnTheScreen();
    expect(plugin.listReceived('edit-take')).toMatchObject([{ action: 'rename', name: '<b>Hero</b>' }]);
  });

  test('deleting removes the note and asks nothing of the plug-in', async () => {
    await openRecordedTake();
    await pressControl('Delete note');
    await pressControl('Delete');

    await reconnectAfterRelaunch();
    await pressControl('Takes');

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
    expect(plugin.listReceived('edit-take')).toEqual([]);
  });

  test('a take that is not in the open file is marked, and cannot be used', async () => {
    await openRecordedTake();

    plugin.send({ type: 'takes', takes: [] });
    await advanceTime();

    expect(screen.getByText(/Not in the open file/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use' })).toBeNull();
  });

  test('smoothing is sent once the slider settles', async () => {
    await openRecordedTake();

    await stepSlider('Smoothing', 'increment', 3);
    await advanceTime(400);

    expect(plugin.listReceived('edit-take')).toMatchObject([{ action: 'smooth', strength: 15 }]);
  });
});

describe('Tools', () => {
  test('a tool shows over the picture only once it is on', async () => {
    expect(screen.queryByLabelText('Dolly and truck stick')).toBeNull();

    await changeInPanel('Tools', () => setSwitch('Thumb sticks', true));

    expect(screen.getByLabelText('Dolly and truck stick')).toBeOnTheScreen();
  });

  test('a prime zooms to its focal length in small steps', async () => {
    await changeInPanel('Tools', () => setSwitch('Prime lenses', true));

    await pressControl('85 mm');
    await advanceTime(1500);

    const values = [28, ...plugin.listReceived('focal').map((message) => message.mm)];
    expect(values.at(-1)).toBe(85);
    expect(Math.max(...values.slice(1).map((mm, index) => mm / values[index]!))).toBeLessThan(1.2);
  });

  test('a picked depth is reached by a focus pull', async () => {
    plugin.send({ type: 'focus-picked', distance: 4 });

    await advanceTime(2500);

    const distances = plugin.listReceived('focus').map((message) => message.distance);
    expect([Math.round(distances[0]!), distances.at(-1)]).toEqual([10, 4]);
  });

  test('a mark returns to its position and lens', async () => {
    await trackPhone(100);
    await trackPhone(1500, (seconds) => ({ position: [Math.min(0.5, seconds / 2), 0, 0] }));
    await pressControl('Tools');
    await pressControl('Save a mark here');

    await pressControl(/^Mark 1/);

    expect(plugin.listReceived('place-camera')).toMatchObject([
      { pos: matchNumbers([0.5, 0, 0]), focalMm: 28 },
    ]);
  });

  test('the countdown gives a haptic each second before the take starts', async () => {
    await changeInPanel('Tools', () => setSwitch('Countdown', true));
    await pressControl('Record');
    const hapticCount = device.hapticCount;

    await advanceTime(2800, 100);
    expect(plugin.listReceived('record')).toEqual([]);
    await advanceTime(200);

    expect([plugin.listReceived('record').length, device.hapticCount - hapticCount]).toEqual([1, 3]);
  });

  test('Go again cues the last take, and records from its first frame', async () => {
    await recordTake();

    await pressControl('Go again');

    expect(plugin.listReceived('edit-take')).toMatchObject([{ action: 'cue' }]);
    expect(plugin.listReceived('record')[2]).toMatchObject({ action: 'start', frame: 1001 });
  });

  test('calling off Go again puts the last take back', async () => {
    await recordTake();
    await changeInPanel('Tools', () => setSwitch('Countdown', true));
    await pressControl('Go again');

    await pressControl('Stop');

    expect(plugin.listReceived('edit-take')).toMatchObject([{ action: 'cue' }, { action: 'use' }]);
  });

  test('the speed and the passes go with Record', async () => {
    await changeInPanel('Tools', async () => {
      await pressControl('Half', 'radio');
      await pressControl('Position', 'checkbox');
    });

    await pressControl('Record');

    expect(plugin.listReceived('record')).toMatchObject([{ speed: 0.5, channels: ['rotation'] }]);
  });

  test('the in frame is set at the playhead', async () => {
    await pressControl('Next frame');

    await changeInPanel('Tools', () => pressControl('Set in frame here'));

    expect(plugin.listReceived('set-range')).toMatchObject([{ range: { inFrame: 1002, outFrame: 1240 } }]);
  });

  test('hidden controls leave only the way to bring them back', async () => {
    await pressControl('Tools');

    await pressControl('Hide controls');

    expect(screen.getByRole('button')).toHaveAccessibleName('Show controls');
  });
});
