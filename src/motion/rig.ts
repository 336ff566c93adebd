/** From the phone's pose to the camera's: origin, scale, locks and level horizon. */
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
  Z_AXIS,
} from './rotation';

export interface Rig {
  /** The camera at the last rebase. */
  origin: Transform;
  /** The phone at the last rebase, in metres. */
  reference: Transform;
  /** Radians about Z that turn the phone's heading into the camera's. */
  heading: number;
}

export interface RigStep {
  /** Metres to the camera's right, level ahead of it, and up. */
  move: Vector3;
  /** Radians about Z. */
  pan: number;
}

export function createRig(camera: Transform, phone: Transform): Rig {
  return { origin: camera, reference: phone, heading: getHeading(camera.quat) - getHeading(phone.quat) };
}

export function solveRig(rig: Rig, phone: Transform, settings: MotionSettings): Transform {
  const turn = createRotation(Z_AXIS, rig.heading);
  const pos = addMove(
    rig.origin.pos,
    rotateVector(addScaledVector(phone.pos, rig.reference.pos, -1), turn),
    settings,
  );
  if (settings.lockRot) return { pos, quat: rig.origin.quat };
  const phoneChange = multiplyRotations(phone.quat, invertRotation(rig.reference.quat));
  const quat = multiplyRotations(turn, phoneChange, invertRotation(turn), rig.origin.quat);
  return { pos, quat: settings.levelHorizon ? removeRoll(quat) : quat };
}

/** Moves the whole tracked space, as the thumb sticks do. A pan turns it about the camera. */
export function driveRig(rig: Rig, phone: Transform, step: RigStep, settings: MotionSettings): Rig {
  const camera = solveRig(rig, phone, settings);
  const move = rotateVector(step.move, createRotation(Z_AXIS, getHeading(camera.quat)));
  const pan = settings.lockRot ? 0 : step.pan;
  return {
    origin: {
      pos: addMove(camera.pos, move, settings),
      quat: multiplyRotations(createRotation(Z_AXIS, pan), rig.origin.quat),
    },
    reference: { pos: phone.pos, quat: rig.reference.quat },
    heading: rig.heading + pan,
  };
}

function addMove(position: Vector3, [x, y, z]: Vector3, settings: MotionSettings): Vector3 {
  const unlockedMove: Vector3 = [settings.lockX ? 0 : x, settings.lockY ? 0 : y, settings.lockZ ? 0 : z];
  return addScaledVector(position, unlockedMove, settings.positionScale);
}
