/** Poses from the tracker to the socket, with no React render on the way. */
import { create } from 'zustand';

import { pluginLink } from '@/api/link/plugin-link';
import type { Transform } from '@/api/protocol/fields';
import type { PluginMessageOf } from '@/api/protocol/plugin-messages';
import { getServices } from '@/api/services';
import type { TrackerStatus } from '@/api/tracker';
import { CaptureLoop } from '@/motion/capture-loop';
import { getMonotonicSeconds } from '@/utils/clock';

import { useSession } from './session';
import { countEvent } from './stream-stats';

export const captureLoop = new CaptureLoop();

export const useTracking = create<{ status: TrackerStatus }>(() => ({
  status: { level: 'full', problem: 'initializing' },
}));

/** Changes with every pose, so read it through `getState` or `subscribe`. */
export const cameraPoseStore = create<{ pose: Transform | null }>(() => ({ pose: null }));

/** Returns the function that stops tracking and frees the phone's camera. */
export function startCapture(): () => void {
  const stopTracker = getServices().tracker.start({
    onStatus(status) {
      captureLoop.decouple();
      useTracking.setState({ status });
    },
    onSample(sample) {
      countEvent('tracker');
      const pose = captureLoop.processSample(sample);
      if (!pose) return;
      pluginLink.send(pose);
      countEvent('capture');
      cameraPoseStore.setState({ pose });
    },
  });
  return () => {
    stopTracker();
    captureLoop.decouple();
  };
}

export function applyOrigin({ epoch, pos, quat }: PluginMessageOf<'origin'>): void {
  captureLoop.setOrigin(epoch, { pos, quat });
  cameraPoseStore.setState({ pose: { pos, quat } });
}

export function toggleHold(): void {
  const holding = !useSession.getState().holding;
  useSession.setState({ holding });
  captureLoop.setHolding(holding);
  pluginLink.send({ type: 'hold', t: getMonotonicSeconds(), on: holding });
}

export function setTiltOffset(tiltOffsetDegrees: number): void {
  captureLoop.addTilt(tiltOffsetDegrees - useSession.getState().tiltOffsetDegrees);
  useSession.setState({ tiltOffsetDegrees });
}
