import { DEFAULT_MOTION_SETTINGS, type MotionSettings } from '@/api/host-settings';
import type { AppMessageOf } from '@/api/protocol/app-messages';
import type { Transform } from '@/api/protocol/fields';
import type { TrackerSample } from '@/api/tracker';

import { advanceRig, createRig, driveRig, rebaseRig, type Rig, tiltRig } from './rig';
import { createRotation, measureAngle, multiplyRotations, RADIANS_PER_DEGREE, Z_AXIS } from './rotation';
import { SamplePacer } from './sample-pacer';
import { ScreenTurnEasing } from './screen-turn';
import { CENTERED_STICKS, easeSticks, getStickStep, type StickInput } from './sticks';

const REBASING_SETTINGS = [
  'positionScale',
  'lockX',
  'lockY',
  'lockZ',
  'lockRot',
  'levelHorizon',
  'tiltOffsetDegrees',
] as const;
/** The sticks do not make up for a longer gap between samples. */
const MAX_STEP_SECONDS = 0.15;

/** Turns tracker samples into `pose` messages. */
export class CaptureLoop {
  private settings = DEFAULT_MOTION_SETTINGS;
  private epoch = 0;
  /** Null until the plug-in says where the camera is. */
  private camera: Transform | null = null;
  /** Null while the phone is not coupled to the camera; the next sample couples it. */
  private rig: Rig | null = null;
  private lastSample: TrackerSample | null = null;
  private isHolding = false;
  private remainingRoll = 0;
  private stickInput = CENTERED_STICKS;
  private easedSticks = CENTERED_STICKS;
  private pacer = new SamplePacer();
  private screenTurn = new ScreenTurnEasing();

  setSettings(settings: MotionSettings): void {
    const previous = this.settings;
    this.settings = settings;
    if (REBASING_SETTINGS.every((name) => settings[name] === previous[name])) return;
    this.rebase();
    const tilt = (settings.tiltOffsetDegrees - previous.tiltOffsetDegrees) * RADIANS_PER_DEGREE;
    if (this.rig) this.rig = tiltRig(this.rig, tilt);
  }

  setOrigin(epoch: number, camera: Transform): void {
    // During a turn of the screen, an origin that only repeats the half-turned camera must not keep that roll.
    const isEcho =
      this.rig && measureAngle(camera.quat, this.rig.output.quat) < Math.abs(this.remainingRoll) / 2;
    this.epoch = epoch;
    this.easedSticks = CENTERED_STICKS;
    this.camera = isEcho ? this.finishScreenTurn(camera) : camera;
    this.rig = this.lastSample && createRig(this.camera, this.lastSample);
  }

  /** Stops the poses until the next origin. */
  clearOrigin(): void {
    this.camera = null;
    this.decouple();
  }

  /** Rebases on the phone alone, without moving the camera. */
  rebase(): void {
    if (!this.rig || !this.lastSample) return;
    this.rig = rebaseRig({ ...this.rig, target: this.finishScreenTurn(this.rig.target) }, this.lastSample);
  }

  setHolding(isHolding: boolean): void {
    this.isHolding = isHolding;
    this.decouple();
  }

  /** Ignores whatever the phone does between its last sample and its next, as when tracking is lost. */
  decouple(): void {
    this.camera &&= this.finishScreenTurn(this.camera);
    this.rig = this.lastSample = null;
    this.easedSticks = CENTERED_STICKS;
    this.pacer = new SamplePacer();
    this.screenTurn = new ScreenTurnEasing();
  }

  setSticks(input: Partial<StickInput>): void {
    this.stickInput = { ...this.stickInput, ...input };
  }

  /** Returns the message to send, if this sample makes one. */
  processSample(sample: TrackerSample): AppMessageOf<'pose'> | null {
    this.remainingRoll = this.screenTurn.getRemainingRoll(sample.screenRotation, sample.t);
    if (!this.camera || this.isHolding || !this.pacer.acceptSample(sample.t, this.settings.captureFps))
      return null;

    const rig = this.applySticks(this.rig ?? createRig(this.camera, sample), sample);
    const easedRotation = multiplyRotations(sample.quat, createRotation(Z_AXIS, this.remainingRoll));
    this.rig = advanceRig(rig, { pos: sample.pos, quat: easedRotation }, this.settings);
    this.camera = this.rig.output;
    this.lastSample = sample;
    return { type: 'pose', t: sample.t, epoch: this.epoch, ...this.rig.output, raw: this.rig.target };
  }

  /** Returns `camera` as it will be when the screen has finished turning. Only that may become an origin. */
  private finishScreenTurn(camera: Transform): Transform {
    if (this.remainingRoll === 0 || !this.rig || !this.lastSample) return camera;
    return { pos: camera.pos, quat: advanceRig(this.rig, this.lastSample, this.settings).target.quat };
  }

  private applySticks(rig: Rig, sample: TrackerSample): Rig {
    const seconds = Math.min(MAX_STEP_SECONDS, sample.t - (this.lastSample ?? sample).t);
    this.easedSticks = easeSticks(this.easedSticks, this.stickInput, seconds);
    const step = getStickStep(this.easedSticks, seconds);
    return step ? driveRig(rig, sample.pos, step, this.settings) : rig;
  }
}
