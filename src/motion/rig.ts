/** From the phone's pose to the camera's: origin, scale, locks, level horizon and stabilizer. */
import type { MotionSettings } from '@/api/host-settings';
import type { Transform, Vector3 } from '@/api/protocol/fields';

import {
  addScaledVector,
  createRotation,
  getHeading,
  invertRotation,
  multiplyRotations,
  removeRoll,
  rotateVector,
  X_AXIS,
  Z_AXIS,
} from './rotation';
import { stabilizeTransform } from './stabilizer';

export interface Rig {
  /** The camera at the last rebase. */
  origin: Transform;
  /** The phone at the last rebase, in metres. */
  reference: Transform;
  /** Radians about Z that turn the phone's heading into the camera's. */
  heading: number;
  /** The camera before the stabilizer. */
  target: Transform;
  output: Transform;
}

export interface RigStep {
  /** Metres to the camera's right, level ahead of it, and up. */
  move: Vector3;
  /** Radians about Z. */
  pan: number;
}

export function createRig(camera: Transform, phone: Transform): Rig {
  const heading = getHeading(camera.quat) - getHeading(phone.quat);
  return { origin: camera, reference: phone, heading, target: camera, output: camera };
}

/** Makes `phone` stand for where the camera is heading now. The stabilizer carries on, so nothing jumps. */
export function rebaseRig(rig: Rig, phone: Transform): Rig {
  return { ...createRig(rig.target, phone), output: rig.output };
}

export function advanceRig(rig: Rig, phone: Transform, settings: MotionSettings): Rig {
  const target = { pos: solvePosition(rig, phone.pos, settings), quat: rig.origin.quat };
  if (!settings.lockRot) {
    const turn = createRotation(Z_AXIS, rig.heading);
    const phoneChange = multiplyRotations(phone.quat, invertRotation(rig.reference.quat));
    const rotation = multiplyRotations(turn, phoneChange, invertRotation(turn), rig.origin.quat);
    target.quat = settings.levelHorizon ? removeRoll(rotation) : rotation;
  }
  return { ...rig, target, output: stabilizeTransform(rig.output, target, settings.stabilizer) };
}

/** Moves the whole tracked space, as the thumb sticks do. A pan turns it about the camera. */
export function driveRig(rig: Rig, phonePosition: Vector3, step: RigStep, settings: MotionSettings): Rig {
  const move = rotateVector(step.move, createRotation(Z_AXIS, getHeading(rig.target.quat)));
  const pan = settings.lockRot ? 0 : step.pan;
  return {
    ...rig,
    origin: {
      pos: addMove(solvePosition(rig, phonePosition, settings), move, settings),
      quat: multiplyRotations(createRotation(Z_AXIS, pan), rig.origin.quat),
    },
    reference: { ...rig.reference, pos: phonePosition },
    heading: rig.heading + pan,
  };
}

/** Tilts the camera up against the phone. `rig` must just have been rebased. */
export function tiltRig(rig: Rig, radians: number): Rig {
  const quat = multiplyRotations(rig.origin.quat, createRotation(X_AXIS, radians));
  const origin = { ...rig.origin, quat };
  return { ...rig, origin, target: origin };
}

function solvePosition(rig: Rig, phonePosition: Vector3, settings: MotionSettings): Vector3 {
  const move = addScaledVector(phonePosition, rig.reference.pos, -1);
  return addMove(rig.origin.pos, rotateVector(move, createRotation(Z_AXIS, rig.heading)), settings);
}

function addMove(position: Vector3, [x, y, z]: Vector3, settings: MotionSettings): Vector3 {
  const unlockedMove: Vector3 = [settings.lockX ? 0 : x, settings.lockY ? 0 : y, settings.lockZ ? 0 : z];
  return addScaledVector(position, unlockedMove, settings.positionScale);
}
