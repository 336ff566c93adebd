/** Zoom and focus: eased on the phone, and sent while they move or a take records them. */
import { pluginLink } from '@/api/link/plugin-link';
import type { Channel } from '@/api/protocol/fields';
import { FOCAL_MM_RANGE } from '@/constants/limits';
import { LensMotor } from '@/motion/lens-motor';
import { SamplePacer } from '@/motion/sample-pacer';
import { getMonotonicSeconds } from '@/utils/clock';
import { clampToRange } from '@/utils/range';

import { selectActiveCamera, type Session, useSession } from './session';
import { getEffectiveCaptureFps } from './stream-config';

type LensSetting = 'focalMm' | 'focusDistance' | 'fStop';

/** The motors work on logarithms, so they cannot start from or go to zero. */
const MIN_MOTOR_VALUE = 0.001;
/** Until this long after the last sample, the plug-in's reports may be late echoes of the move itself. */
const ECHO_SECONDS = 0.5;

const motors: Record<LensSetting, LensMotor> = {
  focalMm: new LensMotor(0.08),
  focusDistance: new LensMotor(0.15),
  fStop: new LensMotor(0.05),
};
let pacer = new SamplePacer();
let recordedChannels: Channel[] = [];
let animationFrame: number | null = null;
let lastTickTime = -Infinity;

export function selectFocalMm(session: Session): number | undefined {
  return session.lens?.focalMm ?? selectActiveCamera(session)?.focalMm;
}

export function moveLens(setting: LensSetting, target: number): void {
  startMotors();
  motors[setting].moveTo(
    setting === 'focalMm' ? clampToRange(target, FOCAL_MM_RANGE) : Math.max(MIN_MOTOR_VALUE, target),
  );
}

/** Sends the lens channels among `channels` on every capture tick, starting with a sample at `time`. */
export function startLensRecording(channels: Channel[], time: number): void {
  recordedChannels = channels.filter((channel) => channel === 'focal' || channel === 'focus');
  startMotors();
  sendLens(recordedChannels, time);
}

export function stopLensRecording(): void {
  recordedChannels = [];
}

/** Abandons a move, which must not carry over to another camera or link. */
export function stopLens(): void {
  if (animationFrame !== null) cancelAnimationFrame(animationFrame);
  animationFrame = null;
  lastTickTime = -Infinity;
}

function startMotors(): void {
  if (animationFrame !== null) return;
  const now = getMonotonicSeconds();
  if (now - lastTickTime > ECHO_SECONDS) {
    const session = useSession.getState();
    motors.focalMm.jumpTo(selectFocalMm(session) ?? null);
    motors.focusDistance.jumpTo(session.lens && Math.max(MIN_MOTOR_VALUE, session.lens.focusDistance));
    motors.fStop.jumpTo(session.lens && Math.max(MIN_MOTOR_VALUE, session.lens.fStop));
  }
  lastTickTime = now;
  pacer = new SamplePacer();
  animationFrame = requestAnimationFrame(runTick);
}

function runTick(): void {
  const now = getMonotonicSeconds();
  const channels = [...recordedChannels];
  if (motors.focalMm.isMoving) channels.push('focal');
  if (motors.focusDistance.isMoving || motors.fStop.isMoving) channels.push('focus');
  animationFrame = channels.length > 0 ? requestAnimationFrame(runTick) : null;
  if (!pacer.acceptSample(now, getEffectiveCaptureFps())) return;

  for (const motor of Object.values(motors)) motor.advance(now - lastTickTime);
  lastTickTime = now;
  sendLens(channels, now);
}

function sendLens(channels: Channel[], t: number): void {
  const [mm, distance, fStop] = [motors.focalMm.value, motors.focusDistance.value, motors.fStop.value];
  if (channels.includes('focal') && mm !== null) {
    pluginLink.send({ type: 'focal', t, mm: clampToRange(mm, FOCAL_MM_RANGE) });
  }
  if (channels.includes('focus') && distance !== null && fStop !== null) {
    pluginLink.send({ type: 'focus', t, distance, fStop });
  }
}
