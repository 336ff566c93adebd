import { DEFAULT_MOTION_SETTINGS, type MotionSettings } from '@/api/host-settings';
import type { AppMessageOf } from '@/api/protocol/app-messages';
import type { Transform } from '@/api/protocol/fields';
import type { TrackerSample } from '@/api/tracker';

import { createRig, driveRig, type Rig, solveRig } from './rig';
import {
  createRotation,
  getRoll,
  invertRotation,
  multiplyRotations,
  RADIANS_PER_DEGREE,
  setRoll,
  X_AXIS,
} from './rotation';
import { SamplePacer } from './sample-pacer';
import { getRemainingTurn, type ScreenTurn } from './screen-turn';
import { stabilizeTransform } from './stabilizer';
import { CENTERED_STICKS, easeSticks, getStickStep, type StickInput } from './sticks';

interface CameraState {
  /** Where the camera is heading, before any easing. Only this may become a rig's origin. */
  target: Transform;
  /** What was sent last. */
  output: Transform;
}

const REBASING_SETTINGS = ['positionScale', 'lockX', 'lockY', 'lockZ', 'lockRot', 'levelHorizon'] as const;
/** The sticks do not make up for a longer gap between samples. */
const MAX_STEP_SECONDS = 0.15;
/** An origin whose roll is this close to the last output's repeats a pose from this phone. */
const ECHO_ROLL_RADIANS = 10 * RADIANS_PER_DEGREE;

/** Turns tracker samples into `pose` messages. */
export class CaptureLoop {
  private settings = DEFAULT_MOTION_SETTINGS;
  private epoch = 0;
  /** Null until the plug-in says where the camera is. */
  private camera: CameraState | null = null;
  /** The roll that the camera has of its own, such as a Dutch angle. */
  private sceneRoll = 0;
  /** Null while the phone is not coupled to the camera; the next sample couples it. */
  private rig: Rig | null = null;
  private lastSample: TrackerSample | null = null;
  private screenRotation: number | null = null;
  private screenTurn: ScreenTurn | null = null;
  private isHolding = false;
  private pendingTilt = 0;
  private stickInput = CENTERED_STICKS;
  private easedSticks = CENTERED_STICKS;
  private pacer = new SamplePacer();

  setSettings(settings: MotionSettings): void {
    if (REBASING_SETTINGS.some((name) => settings[name] !== this.settings[name])) this.rebase();
    this.settings = settings;
  }

  setOrigin(epoch: number, origin: Transform): void {
    const roll = getRoll(origin.quat);
    const echoed =
      this.camera && Math.abs(roll - getRoll(this.camera.output.quat)) < ECHO_ROLL_RADIANS
        ? this.camera
        : null;
    if (!echoed) {
      this.sceneRoll = roll;
      this.screenTurn = null;
    }
    const quat = echoed && this.screenTurn ? echoed.target.quat : origin.quat;
    this.epoch = epoch;
    this.camera = { target: { pos: origin.pos, quat }, output: origin };
    this.easedSticks = CENTERED_STICKS;
    this.rebase();
  }

  /** Stops the poses until the next origin. */
  clearOrigin(): void {
    this.camera = this.screenRotation = null;
    this.decouple();
  }

  /** Rebases on the phone alone. The stabilizer carries on, so nothing jumps. */
  rebase(): void {
    this.rig = this.camera && this.lastSample && createRig(this.camera.target, this.lastSample);
  }

  setHolding(isHolding: boolean): void {
    this.isHolding = isHolding;
    this.decouple();
  }

  /** Stops the camera, and ignores whatever the phone does before its next sample, as when tracking is lost. */
  decouple(): void {
    if (this.camera && !this.screenTurn) this.camera.target = this.camera.output;
    this.rig = this.lastSample = this.screenTurn = null;
    this.easedSticks = CENTERED_STICKS;
    this.pacer = new SamplePacer();
  }

  setSticks(input: Partial<StickInput>): void {
    this.stickInput = { ...this.stickInput, ...input };
  }

  /** Tilts the camera up against the phone, from the next pose on. */
  addTilt(degrees: number): void {
    this.pendingTilt += degrees * RADIANS_PER_DEGREE;
  }

  /** Returns the message to send, if this sample makes one. */
  processSample(sample: TrackerSample): AppMessageOf<'pose'> | null {
    const { camera, settings } = this;
    if (!camera || this.isHolding || !this.pacer.acceptSample(sample.t, settings.captureFps)) return null;

    this.rig = this.applySticks(this.rig ?? createRig(camera.target, sample), sample);
    this.rig = this.applyScreenRotation(this.applyTilt(this.rig, sample), sample, camera);
    const target = solveRig(this.rig, sample, settings);
    const remainingTurn = this.screenTurn && getRemainingTurn(this.screenTurn, sample.t);
    if (!remainingTurn) this.screenTurn = null;
    const raw = remainingTurn
      ? { pos: target.pos, quat: multiplyRotations(target.quat, remainingTurn) }
      : target;

    this.camera = { target, output: stabilizeTransform(camera.output, raw, settings.stabilizer) };
    this.lastSample = sample;
    return { type: 'pose', t: sample.t, epoch: this.epoch, ...this.camera.output, raw };
  }

  private applySticks(rig: Rig, sample: TrackerSample): Rig {
    const seconds = Math.min(MAX_STEP_SECONDS, sample.t - (this.lastSample ?? sample).t);
    this.easedSticks = easeSticks(this.easedSticks, this.stickInput, seconds);
    const step = getStickStep(this.easedSticks, seconds);
    return step ? driveRig(rig, sample, step, this.settings) : rig;
  }

  private applyTilt(rig: Rig, sample: TrackerSample): Rig {
    if (this.pendingTilt === 0) return rig;
    const { pos, quat } = solveRig(rig, sample, this.settings);
    const tilted = multiplyRotations(quat, createRotation(X_AXIS, this.pendingTilt));
    this.pendingTilt = 0;
    return createRig({ pos, quat: tilted }, sample);
  }

  private applyScreenRotation(rig: Rig, sample: TrackerSample, camera: CameraState): Rig {
    const hasTurned = sample.screenRotation !== (this.screenRotation ?? sample.screenRotation);
    this.screenRotation = sample.screenRotation;
    if (!hasTurned || this.settings.lockRot) return rig;

    // The phone may have been coupled half-way through its turn, so the roll is set anew from the phone's own.
    const { pos, quat } = solveRig(rig, sample, this.settings);
    const turned = createRig({ pos, quat: setRoll(quat, this.sceneRoll + getRoll(sample.quat)) }, sample);
    const offset = multiplyRotations(
      invertRotation(solveRig(turned, sample, this.settings).quat),
      camera.output.quat,
    );
    this.screenTurn = { startTime: sample.t, offset };
    return turned;
  }
}
