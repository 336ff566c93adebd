import { quat } from 'gl-matrix';

import type { Quaternion } from '@/api/protocol/fields';

/** From XYZ Euler angles in degrees, as Blender has them. */
export function createQuaternion(x: number, y: number, z: number) {
  return quat.fromEuler([0, 0, 0, 1], x, y, z) as Quaternion;
}

export const LEVEL = createQuaternion(90, 0, 0);

export function matchNumbers(values: number[], digitCount = 4) {
  return values.map((value) => expect.closeTo(value, digitCount));
}

export function measureDegrees(first: Quaternion, second: Quaternion) {
  return (2 * Math.acos(Math.min(1, Math.abs(quat.dot(first, second)))) * 180) / Math.PI;
}

export function expectRotation(actual: Quaternion, expectedDegrees: [number, number, number]) {
  expect(measureDegrees(actual, createQuaternion(...expectedDegrees))).toBeCloseTo(0, 3);
}
