/** From the Record button to the plug-in's confirmation. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { pluginLink } from '@/api/link/plugin-link';
import type { Channel, KeyPolicy } from '@/api/protocol/fields';
import type { SceneTake } from '@/api/protocol/plugin-messages';
import { getMonotonicSeconds } from '@/utils/clock';

import { captureLoop, useTracking } from './capture';
import { openDialog } from './dialogs';
import { playHaptic } from './haptics';
import { getActiveSetup, updateMotionSettings, updateToolSettings } from './hosts';
import { startLensRecording, stopLensRecording } from './lens';
import { postNotice } from './notices';
import { getShownSceneFrame } from './picture';
import { getRecordableRange, selectActiveCamera, useSession } from './session';

interface TakePlan {
  keyPolicy: KeyPolicy;
  channels: Channel[];
  /** The take that this one is another try at. */
  retakeOf?: SceneTake;
}

interface RecordingState {
  phase: 'idle' | 'confirming' | 'cueing' | 'countdown' | 'recording' | 'saving';
  plan: TakePlan | null;
  takeId: string | null;
  countdownSeconds: number;
  isPolicyConfirmed: boolean;
  lastTake: SceneTake | null;
  /** Whether Viewfinder offers to review, undo or repeat `lastTake`. */
  isOfferShown: boolean;
}

const COUNTDOWN_SECONDS = 3;
const OFFER_DURATION_MS = 8000;

export const useRecording = create<RecordingState>(() => ({
  phase: 'idle',
  plan: null,
  takeId: null,
  countdownSeconds: 0,
  isPolicyConfirmed: false,
  lastTake: null,
  isOfferShown: false,
}));

let phaseTimer: ReturnType<typeof setTimeout> | undefined;

export function selectIsInTake({ phase }: RecordingState): boolean {
  return phase !== 'idle' && phase !== 'confirming';
}

export function setChannelArmed(channel: Channel, isArmed: boolean): void {
  const others = getActiveSetup().tools.channels.filter((each) => each !== channel);
  updateToolSettings({ channels: isArmed ? [...others, channel] : others });
}

/** Starts a take, after asking whatever the active camera calls for. */
export function requestTake(): void {
  const camera = selectActiveCamera(useSession.getState());
  const { settings, tools } = getActiveSetup();
  const hasMotion = useTracking.getState().status.level !== 'none';
  const channels = tools.channels.filter(
    (channel) => hasMotion || channel === 'focal' || channel === 'focus',
  );
  const plan = { keyPolicy: settings.keyPolicy, channels };
  const restriction = channels.map((channel) => camera?.restrictions?.[channel]).find(Boolean);

  if (channels.length === 0) {
    postNotice('info', 'There is nothing to record. Arm a pass in Tools.');
  } else if (restriction && plan.keyPolicy !== 'newLayerCamera') {
    openDialog({
      title: 'Record on a new camera?',
      message: `${restriction} A new camera can move with it and take the keys instead.`,
      confirmLabel: 'Record',
      onConfirm: () => runPlan({ channels, keyPolicy: 'newLayerCamera' }),
    });
  } else if (camera?.hasKeys && !useRecording.getState().isPolicyConfirmed) {
    enterPhase({ phase: 'confirming', plan });
  } else {
    runPlan(plan);
  }
}

export function confirmKeyPolicy(keyPolicy: KeyPolicy): void {
  const { plan } = useRecording.getState();
  updateMotionSettings({ keyPolicy });
  useRecording.setState({ isPolicyConfirmed: true });
  if (plan) runPlan({ ...plan, keyPolicy });
}

/** Takes the last take off its camera, and records again from its first frame and pose. */
export function goAgain(): void {
  const { lastTake } = useRecording.getState();
  if (!lastTake) return;
  const channels = lastTake.channels ?? getActiveSetup().tools.channels;
  enterPhase({ phase: 'cueing', plan: { keyPolicy: lastTake.keyPolicy, channels, retakeOf: lastTake } });
  pluginLink.send({ type: 'edit-take', takeId: lastTake.takeId, action: 'cue' });
}

/** Stops a take, or calls off one that has not begun. */
export function stopTake(): void {
  const { phase, takeId, plan } = useRecording.getState();
  if (phase === 'recording' && takeId) {
    pluginLink.send({ type: 'record', action: 'stop', takeId, t: getMonotonicSeconds() });
    enterPhase({ phase: 'saving' });
  } else if (phase !== 'saving' && phase !== 'idle') {
    if (plan?.retakeOf) pluginLink.send({ type: 'edit-take', takeId: plan.retakeOf.takeId, action: 'use' });
    enterPhase({ phase: 'idle' });
  }
}

export function resetOrigin(): void {
  // In a take the plug-in's origin must stay as it is.
  if (useRecording.getState().phase === 'recording') captureLoop.rebase();
  else pluginLink.send({ type: 'reset-origin' });
}

export function dismissOffer(): void {
  useRecording.setState({ isOfferShown: false });
}

/** A cued camera is in place once its origin has arrived. */
export function handleOrigin(): void {
  const { phase, plan } = useRecording.getState();
  if (phase === 'cueing' && plan) runPlan(plan);
}

export function handleTakeConfirmed(take: SceneTake): void {
  if (take.takeId !== useRecording.getState().takeId) return;
  enterPhase({ phase: 'idle', takeId: null, lastTake: take, isOfferShown: true });
  phaseTimer = setTimeout(dismissOffer, OFFER_DURATION_MS);
  playHaptic('heavy');
}

export function handleTakeRefused(refusedId: string): void {
  const { phase, takeId, plan } = useRecording.getState();
  if (refusedId === (phase === 'cueing' ? plan?.retakeOf?.takeId : takeId)) enterPhase({ phase: 'idle' });
}

/** The plug-in keeps what it has received, and confirms it on the next connection. */
export function handleLinkClosed(): void {
  enterPhase({ phase: 'idle' });
}

function enterPhase(changes: Partial<RecordingState> & Pick<RecordingState, 'phase'>): void {
  clearTimeout(phaseTimer);
  stopLensRecording();
  useRecording.setState({ isOfferShown: false, ...changes });
}

function runPlan(plan: TakePlan): void {
  if (useSession.getState().state !== 'connected') return;
  countDown(plan, getActiveSetup().tools.countdown ? COUNTDOWN_SECONDS : 0);
}

function countDown(plan: TakePlan, seconds: number): void {
  playHaptic(seconds === 0 ? 'heavy' : 'light');
  if (seconds === 0) {
    startTake(plan);
    return;
  }
  enterPhase({ phase: 'countdown', plan, countdownSeconds: seconds });
  phaseTimer = setTimeout(() => countDown(plan, seconds - 1), 1000);
}

function startTake(plan: TakePlan): void {
  const { keyPolicy, channels, retakeOf } = plan;
  const takeId = randomUUID();
  const t = getMonotonicSeconds();
  const frame = retakeOf?.startFrame ?? chooseStartFrame();
  const { speed } = getActiveSetup().tools;
  enterPhase({ phase: 'recording', plan, takeId });
  pluginLink.send({ type: 'record', action: 'start', takeId, t, keyPolicy, channels, frame, speed });
  startLensRecording(channels, t);
}

/** Undefined leaves it to the plug-in's playhead, which a scrub may still be on its way to. */
function chooseStartFrame(): number | undefined {
  const { scene, currentFrame, playing } = useSession.getState();
  const shownFrame = playing ? getShownSceneFrame() : undefined;
  const frame = shownFrame ?? currentFrame;
  const range = scene && getRecordableRange(scene);
  return range && (frame < range.min || frame >= range.max) ? range.min : shownFrame;
}
