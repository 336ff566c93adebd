/** Rates and latency, counted outside React and published once a second. */
import { create } from 'zustand';

import { getMonotonicSeconds } from '@/utils/clock';
import { getMedian } from '@/utils/statistics';

import { getActiveSetup } from './hosts';
import { useSession } from './session';

interface StreamStats {
  /** The rate of the tracker itself, which limits the capture rate. */
  trackerFps: number;
  captureFps: number;
  pictureFps: number;
  /** From a pose to its picture on this screen. */
  latencyMs: number | null;
  isNetworkSlow: boolean;
}

type CountedEvent = 'tracker' | 'capture' | 'picture';

const INTERVAL_MS = 1000;
const SLOW_RATIO = 0.7;
const SLOW_INTERVAL_COUNT = 3;
/** Below this rate, a frame more or less in an interval is chance. */
const MIN_JUDGED_FPS = 5;

export const useStreamStats = create<StreamStats>(() => ({
  trackerFps: 0,
  captureFps: 0,
  pictureFps: 0,
  latencyMs: null,
  isNetworkSlow: false,
}));

let counts: Record<CountedEvent, number> = { tracker: 0, capture: 0, picture: 0 };
let latenciesMs: number[] = [];
let intervalStartTime = 0;
let slowIntervalCount = 0;
let timer: ReturnType<typeof setInterval> | undefined;

export function countEvent(event: CountedEvent): void {
  counts[event] += 1;
}

export function recordLatency(poseTime: number): void {
  latenciesMs.push(Math.max(0, Math.round((getMonotonicSeconds() - poseTime) * 1000)));
}

export function startStreamStats(): void {
  stopStreamStats();
  beginInterval();
  timer = setInterval(publishStats, INTERVAL_MS);
}

export function stopStreamStats(): void {
  clearInterval(timer);
  slowIntervalCount = 0;
  useStreamStats.setState(useStreamStats.getInitialState());
}

function beginInterval(): void {
  counts = { tracker: 0, capture: 0, picture: 0 };
  latenciesMs = [];
  intervalStartTime = getMonotonicSeconds();
}

function publishStats(): void {
  const seconds = getMonotonicSeconds() - intervalStartTime;
  const getRate = (event: CountedEvent): number => Math.round(counts[event] / seconds);
  const { settings } = getActiveSetup();
  const { stream, maxStreamFps, holding, isDesktopBusy } = useSession.getState();

  // The network is blamed only for frames that the desktop could have drawn.
  const expectedFps = Math.min(settings.streamFps, maxStreamFps, stream?.drawFps ?? Infinity);
  const isJudged = expectedFps >= MIN_JUDGED_FPS && !holding && !isDesktopBusy;
  slowIntervalCount = isJudged && getRate('picture') < expectedFps * SLOW_RATIO ? slowIntervalCount + 1 : 0;

  useStreamStats.setState(({ latencyMs }) => ({
    trackerFps: getRate('tracker'),
    // An interval can catch one event more than the rate.
    captureFps: Math.min(getRate('capture'), settings.captureFps),
    pictureFps: Math.min(getRate('picture'), settings.streamFps),
    latencyMs: getMedian(latenciesMs) ?? latencyMs,
    isNetworkSlow: slowIntervalCount >= SLOW_INTERVAL_COUNT,
  }));
  beginInterval();
}
