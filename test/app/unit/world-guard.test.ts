import { vec3 } from 'gl-matrix';

import type { Pose, Vector3 } from '@/api/protocol/fields';
import type { TrackerSample } from '@/api/tracker';
import { WorldGuard } from '@/motion/world-guard';

import { LEVEL, matchNumbers } from '../support/poses';
import { loadTraces } from '../support/traces';

const JUMP_TIMES: Record<string, number[]> = {
  'arkit_walk_room.csv': [36.67],
  'arcore_axes_jump.csv': [3.18, 3.28],
};

function runGuard(poses: Pose[], getAcceleration: (index: number) => number = () => 0) {
  const samples: TrackerSample[] = [];
  const guard = new WorldGuard({ onSample: (sample) => samples.push(sample), onStatus() {} });
  poses.forEach((pose, index) => {
    guard.addSensorReading(pose.t, pose.quat, getAcceleration(index));
    guard.addSample({ ...pose, screenRotation: 0 });
  });
  return samples;
}

function createMove(seconds: number, getX: (t: number) => number): Pose[] {
  return Array.from({ length: seconds * 60 }, (_, index) => ({
    t: index / 60,
    pos: [getX(index / 60), 0, 0],
    quat: LEVEL,
  }));
}

/** What an accelerometer would have read, from the change of velocity over a tenth of a second. */
function estimateAcceleration(poses: Pose[], index: number) {
  const [before, current, after] = [poses[index - 3], poses[index]!, poses[index + 3]];
  if (!before || !after) return Infinity;
  const getVelocity = (from: Pose, to: Pose) =>
    to.pos.map((value, axis) => (value - from.pos[axis]!) / (to.t - from.t)) as Vector3;
  return (
    (2 * vec3.distance(getVelocity(before, current), getVelocity(current, after))) / (after.t - before.t)
  );
}

describe.each(loadTraces())('trace %s', (name, poses) => {
  test('its known jumps are removed, and no other step is changed', () => {
    const offsets = runGuard(poses, () => Infinity).map((sample, index) =>
      vec3.subtract([0, 0, 0], sample.pos, poses[index]!.pos),
    );

    const changed = poses.filter(
      (_, index) => index > 0 && vec3.distance(offsets[index]!, offsets[index - 1]!) > 1e-9,
    );

    expect(changed.map((pose) => pose.t)).toEqual(matchNumbers(JUMP_TIMES[name] ?? [], 1));
  });

  test('it is never taken for a runaway', () => {
    expect(runGuard(poses, (index) => estimateAcceleration(poses, index))).toHaveLength(poses.length);
  });
});

test('a 2 m step leaves the path continuous', () => {
  const samples = runGuard(createMove(2, (t) => 0.5 * t + (t > 1 ? 2 : 0)));

  expect(samples.map((sample) => sample.pos[0])).toEqual(
    matchNumbers(samples.map((sample) => 0.5 * sample.t)),
  );
});

test.each([2.5, 5, 20])(
  'a position that accelerates at %d m/s² on a still phone is held within 0.5 s',
  (acceleration) => {
    const samples = runGuard(createMove(3, (t) => (acceleration * Math.max(0, t - 1) ** 2) / 2));

    expect(samples.at(-1)!.t).toBeLessThan(1.5);
  },
);

test('a runaway that settles is tracked again', () => {
  const poses = createMove(4, (t) => 2.5 * Math.max(0, Math.min(t, 2) - 1) ** 2);

  expect(runGuard(poses).at(-1)!.t).toBe(poses.at(-1)!.t);
});

test('a steady walk is never held, however smooth', () => {
  const poses = createMove(5, (t) => 1.4 * t);

  expect(runGuard(poses)).toHaveLength(poses.length);
});
