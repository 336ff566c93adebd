/** Rotations in scene axes: Z up, and a camera looks down its -Z with +Y at the top of the picture. */
import { quat, vec3 } from 'gl-matrix';

import type { Quaternion, Transform, Vector3 } from '@/api/protocol/fields';

export const X_AXIS: Vector3 = [1, 0, 0];
export const Y_AXIS: Vector3 = [0, 1, 0];
export const Z_AXIS: Vector3 = [0, 0, 1];
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The higher, the closer to vertical a camera must look before its top edge decides its heading. Odd. */
const VERTICAL_BLEND_EXPONENT = 63;

// Results go in plain arrays: gl-matrix's own are single-precision, and do not serialize as JSON arrays.
export function createRotation(axis: Vector3, radians: number): Quaternion {
  const result: Quaternion = [0, 0, 0, 1];
  quat.setAxisAngle(result, axis, radians);
  return result;
}

export function multiplyRotations(...rotations: Quaternion[]): Quaternion {
  const result: Quaternion = [0, 0, 0, 1];
  for (const rotation of rotations) quat.multiply(result, result, rotation);
  quat.normalize(result, result);
  return result;
}

export function invertRotation([x, y, z, w]: Quaternion): Quaternion {
  return [-x, -y, -z, w];
}

/** In radians. `quat.getAngle` gives NaN for equal rotations, when rounding takes its cosine past 1. */
export function measureAngle(first: Quaternion, second: Quaternion): number {
  return 2 * Math.acos(Math.min(1, Math.abs(quat.dot(first, second))));
}

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  const result: Vector3 = [0, 0, 0];
  vec3.transformQuat(result, vector, rotation);
  return result;
}

export function addScaledVector(vector: Vector3, addend: Vector3, scale: number): Vector3 {
  const result: Vector3 = [0, 0, 0];
  vec3.scaleAndAdd(result, vector, addend, scale);
  return result;
}

const TRACKER_TO_SCENE = createRotation(X_AXIS, Math.PI / 2);

/** From a world tracker's axes, which have Y up. */
export function convertToSceneAxes(transform: Transform): Transform {
  return {
    pos: rotateVector(transform.pos, TRACKER_TO_SCENE),
    quat: multiplyRotations(TRACKER_TO_SCENE, transform.quat),
  };
}

/** Radians about Z from +Y to where the lens points or, looking straight down, to the top of the picture. */
export function getHeading(rotation: Quaternion): number {
  const forward = rotateVector([0, 0, -1], rotation);
  const [x, y] = addScaledVector(
    forward,
    rotateVector(Y_AXIS, rotation),
    (-forward[2]) ** VERTICAL_BLEND_EXPONENT,
  );
  return Math.atan2(-x, y);
}

/** Radians by which the camera is turned counter-clockwise about its lens, as its operator sees it. */
export function getRoll(rotation: Quaternion): number {
  const [x, y] = rotateVector(X_AXIS, multiplyRotations(invertRotation(removeRoll(rotation)), rotation));
  return Math.atan2(y, x);
}

export function setRoll(rotation: Quaternion, radians: number): Quaternion {
  return multiplyRotations(removeRoll(rotation), createRotation(Z_AXIS, radians));
}

export function removeRoll(rotation: Quaternion): Quaternion {
  const heading = createRotation(Z_AXIS, getHeading(rotation));
  const [, ahead, up] = rotateVector([0, 0, -1], multiplyRotations(invertRotation(heading), rotation));
  return multiplyRotations(heading, createRotation(X_AXIS, Math.atan2(ahead, -up)));
}
