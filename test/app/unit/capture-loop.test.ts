import * as fc from 'fast-check';

import { DEFAULT_MOTION_SETTINGS, type MotionSettings } from '@/api/host-settings';
import type { Quaternion, Vector3 } from '@/api/protocol/fields';
import { CaptureLoop } from '@/motion/capture-loop';
import { convertToSceneAxes } from '@/motion/rotation';
import { getStabilizerLagMs } from '@/motion/stabilizer';

import { createQuaternion, expectRotation, LEVEL, matchNumbers, measureDegrees } from '../support/poses';

function createOperator(
  { camera = LEVEL, cameraPosition = [0, 0, 0] as Vector3, phone = LEVEL, ...changes } = {} as never,
) {
  const loop = new CaptureLoop();
  let settings: MotionSettings = { ...DEFAULT_MOTION_SETTINGS, stabilizer: 0 };
  let t = 0;
  const operator = {
    loop,
    changeSettings(next: Partial<MotionSettings>) {
      loop.setSettings((settings = { ...settings, ...next }));
    },
    movePhone(pos: Vector3, quat: Quaternion = phone, screenRotation = 0) {
      return loop.processSample({ t: (t += 1 / 60), pos, quat, screenRotation })!;
    },
    turnPhone: (x: number, y: number, z: number) => operator.movePhone([0, 0, 0], createQuaternion(x, y, z)),
    keepStill: (sampleCount: number) =>
      Array.from({ length: sampleCount }, () => operator.movePhone([0, 0, 0])),
  };
  operator.changeSettings(changes);
  loop.setOrigin(1, { pos: cameraPosition, quat: camera });
  operator.movePhone([0, 0, 0]);
  return operator;
}

describe('axes', () => {
  test.each([
    [0, [0.1, 0, 0], [1, 0, 0]],
    [0, [0, 0.1, 0], [0, 0, 1]],
    [0, [0, 0, -0.1], [0, 1, 0]],
    [90, [0, 0, -0.1], [-1, 0, 0]],
  ])('at camera heading %d and scale 10, tracker move %j gives %j', (heading, move, expected) => {
    const operator = createOperator({ camera: createQuaternion(90, 0, heading), positionScale: 10 });
    const { pos, quat } = convertToSceneAxes({ pos: move as Vector3, quat: [0, 0, 0, 1] });

    expect(operator.movePhone(pos, quat).pos).toEqual(matchNumbers(expected));
  });

  test('a camera that looks straight down moves towards the top of its picture', () => {
    const pose = createOperator({ camera: createQuaternion(0, 0, 0) }).movePhone([0, 1, 0]);

    expect(pose.pos).toEqual(matchNumbers([0, 1, 0]));
    expectRotation(pose.quat, [0, 0, 0]);
  });
});

describe('origin', () => {
  const tilted = { camera: createQuaternion(60, 0, 90), phone: createQuaternion(80, 0, 40) };

  test('a pan turns about the true vertical', () => {
    expectRotation(createOperator(tilted).turnPhone(80, 0, 130).quat, [60, 0, 180]);
  });

  test('a tilt after a pan adds no roll', () => {
    expectRotation(createOperator(tilted).turnPhone(100, 0, 130).quat, [80, 0, 180]);
  });

  test('a level walk keeps its height', () => {
    expect(createOperator(tilted).movePhone([3, 4, 0]).pos[2]).toBeCloseTo(0, 6);
  });

  test('an origin from the plug-in is taken up at once, past the stabilizer', () => {
    const operator = createOperator({ stabilizer: 100 });

    operator.loop.setOrigin(2, { pos: [5, 0, 0], quat: LEVEL });

    expect(operator.movePhone([0, 0, 0])).toMatchObject({ epoch: 2, pos: [5, 0, 0] });
  });
});

describe('scale and locks', () => {
  test('a new scale applies only to later moves', () => {
    const operator = createOperator();
    operator.movePhone([0.5, 0, 0]);

    operator.changeSettings({ positionScale: 10 });

    expect([0.5, 0.6].map((x) => operator.movePhone([x, 0, 0]).pos[0])).toEqual(matchNumbers([0.5, 1.5]));
  });

  test('a move along a locked axis is left out for good', () => {
    const operator = createOperator({ cameraPosition: [0, 0, 1.6] });
    operator.movePhone([0, 0, 0.4]);
    operator.changeSettings({ lockZ: true });
    operator.movePhone([0, 0, 0.7]);
    operator.changeSettings({ lockZ: false });

    expect(operator.movePhone([0, 0, 0.8]).pos[2]).toBeCloseTo(2.1, 6);
  });

  test('locked rotation stays at the origin', () => {
    expectRotation(createOperator({ lockRot: true }).turnPhone(50, 20, 70).quat, [90, 0, 0]);
  });
});

describe('hold', () => {
  test('no pose is sent while holding', () => {
    const operator = createOperator();

    operator.loop.setHolding(true);

    expect(operator.movePhone([1, 0, 0])).toBeNull();
  });

  test('release carries on from the held pose', () => {
    const operator = createOperator();
    operator.movePhone([1, 0, 0]);
    operator.loop.setHolding(true);
    operator.loop.setHolding(false);

    const pose = operator.movePhone([3, 0, 0], createQuaternion(90, 0, 90));

    expect(pose.pos).toEqual(matchNumbers([1, 0, 0]));
    expectRotation(pose.quat, [90, 0, 0]);
  });
});

describe('stabilizer', () => {
  test('at 100% a unit step follows the exponential filter', () => {
    const operator = createOperator({ stabilizer: 100 });

    expect([1, 1, 1].map((x) => operator.movePhone([x, 0, 0]).pos[0])).toEqual(
      matchNumbers([0.05, 0.0975, 0.142625], 9),
    );
  });

  test('the raw pose is not stabilized', () => {
    expect(createOperator({ stabilizer: 100 }).movePhone([1, 0, 0]).raw?.pos).toEqual([1, 0, 0]);
  });

  test('a negated quaternion is no rotation', () => {
    const negated = LEVEL.map((value) => -value) as Quaternion;

    expectRotation(createOperator({ stabilizer: 50 }).movePhone([0, 0, 0], negated).quat, [90, 0, 0]);
  });

  test('the lag that is shown is how far the camera trails a steady move', () => {
    const operator = createOperator({ stabilizer: 90 });

    const poses = Array.from({ length: 120 }, (_, index) => operator.movePhone([(index + 1) / 60, 0, 0]));

    expect((2 - poses.at(-1)!.pos[0]) * 1000).toBeCloseTo(getStabilizerLagMs(90, 60), 2);
  });
});

describe('screen rotation', () => {
  function turnToLandscape() {
    const operator = createOperator();
    const rolled = operator.turnPhone(90, -90, 0);
    return { rolled, ...operator, sampleLandscape: () => operator.movePhone([0, 0, 0], LEVEL, 90) };
  }

  test('the quarter turn is spread over 300 ms', () => {
    const { rolled, sampleLandscape } = turnToLandscape();

    const poses = Array.from({ length: 19 }, sampleLandscape);

    expect([0, 9, 18].map((index) => measureDegrees(poses[index]!.quat, rolled.quat))).toEqual(
      matchNumbers([0, 45, 90], 3),
    );
  });

  test('a phone that is coupled half-way through its turn ends up level', () => {
    const operator = createOperator({ phone: createQuaternion(90, -60, 0) });

    const poses = Array.from({ length: 20 }, () => operator.movePhone([0, 0, 0], LEVEL, 90));

    expectRotation(poses.at(-1)!.quat, [90, 0, 0]);
  });

  test('a Dutch angle of the scene camera survives the turn', () => {
    const operator = createOperator({ camera: createQuaternion(90, 20, 0) });

    const poses = Array.from({ length: 20 }, () => operator.movePhone([0, 0, 0], LEVEL, 90));

    expectRotation(poses.at(-1)!.quat, [90, 20, 0]);
  });

  test('a reset during the turn leaves the horizon level', () => {
    const { loop, sampleLandscape } = turnToLandscape();
    Array.from({ length: 5 }, sampleLandscape);

    loop.rebase();

    expectRotation(Array.from({ length: 20 }, sampleLandscape).at(-1)!.quat, [90, 0, 0]);
  });

  test('an origin that echoes the half-turned camera leaves the horizon level', () => {
    const { loop, sampleLandscape } = turnToLandscape();

    loop.setOrigin(2, Array.from({ length: 5 }, sampleLandscape).at(-1)!);

    expectRotation(Array.from({ length: 20 }, sampleLandscape).at(-1)!.quat, [90, 0, 0]);
  });
});

describe('grip', () => {
  test('level horizon removes the roll and keeps the aim', () => {
    expectRotation(createOperator({ levelHorizon: true }).turnPhone(90, 25, 40).quat, [90, 0, 40]);
  });

  test('a tilt offset aims the camera above the phone, on any heading', () => {
    const operator = createOperator();

    operator.loop.addTilt(30);

    expectRotation(operator.turnPhone(60, 0, 70).quat, [90, 0, 70]);
  });
});

describe('thumb sticks', () => {
  test('a dolly eases in, along the heading, at the scale', () => {
    const operator = createOperator({ camera: createQuaternion(60, 0, 90), positionScale: 10 });
    operator.loop.setSticks({ dolly: 1 });

    const positions = operator.keepStill(180).map((pose) => pose.pos);

    expect(-positions[0]![0]).toBeLessThan(0.025);
    expect(positions[179]!.map((value, axis) => value - positions[178]![axis]!)).toEqual(
      matchNumbers([-0.25, 0, 0]),
    );
  });

  test('the sticks obey the locks', () => {
    const operator = createOperator({ lockZ: true, lockRot: true });
    operator.loop.setSticks({ crane: 1, pan: 1 });

    expect(operator.keepStill(60).at(-1)).toMatchObject({ pos: [0, 0, 0], quat: matchNumbers(LEVEL) });
  });

  test('a pan turns about the camera, and walking ahead follows the lens', () => {
    const operator = createOperator();
    operator.loop.setSticks({ pan: -1 });
    for (let index = 0; index < 240; index += 1) {
      if (index === 120) operator.loop.setSticks({ pan: 0 });
      operator.movePhone([2, 0, 0]);
    }

    expect(operator.movePhone([2, 1, 0]).pos).toEqual(matchNumbers([1, 0, 0], 3));
  });
});

test('no rebase moves a camera whose phone is still', () => {
  const angle = fc.double({ min: -180, max: 180, noNaN: true });
  const rotation = fc.tuple(angle, angle, angle).map((angles) => createQuaternion(...angles));
  const position = fc.tuple(angle, angle, angle);
  const changes = fc.record({
    positionScale: fc.double({ min: 0.01, max: 1000, noNaN: true }),
    lockX: fc.boolean(),
    lockRot: fc.boolean(),
  });

  fc.assert(
    fc.property(
      rotation,
      rotation,
      fc.array(fc.tuple(position, rotation, changes)),
      (camera, phone, steps) => {
        const operator = createOperator({ camera, phone });
        for (const [pos, quat, settings] of steps) {
          const before = operator.movePhone(pos, quat);
          operator.changeSettings(settings);
          const after = operator.movePhone(pos, quat);
          expect([...after.pos, measureDegrees(after.quat, before.quat)]).toEqual(
            matchNumbers([...before.pos, 0]),
          );
        }
      },
    ),
    { seed: 1 },
  );
});
