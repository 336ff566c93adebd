import { logDiagnostic } from '@/utils/diagnostic-log';
import { getErrorMessage } from '@/utils/errors';

import type { DollyTrackerModule, WorldFrame } from '../../modules/dolly-tracker/src';

interface WorldSessionListener {
  onFrame(frame: WorldFrame): void;
  /** Frames have stopped for now. The next ones may be in another space. */
  onInterruption(): void;
  /** No more frames will come. */
  onFailure(): void;
}

// The QR scanner can hold the camera for a moment after its screen has closed.
const RETRY_INTERVAL_MS = 250;
const MAX_RETRY_COUNT = 8;

/** Keeps a native session running until `signal` aborts. */
export function runWorldSession(
  native: DollyTrackerModule,
  listener: WorldSessionListener,
  signal: AbortSignal,
): void {
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function startSession(): void {
    native.start().catch((error: unknown) => handleFailure({ message: getErrorMessage(error) }));
  }

  function handleFailure({ message }: { message: string }): void {
    if (signal.aborted) return;
    logDiagnostic(`World tracking failed: ${message}`);
    retryCount += 1;
    if (retryCount > MAX_RETRY_COUNT) {
      listener.onFailure();
    } else {
      listener.onInterruption();
      retryTimer = setTimeout(startSession, RETRY_INTERVAL_MS);
    }
  }

  const subscriptions = [
    native.addListener('onFailure', handleFailure),
    native.addListener('onInterruption', listener.onInterruption),
    native.addListener('onFrame', (frame) => {
      if (frame.state === 'tracking') retryCount = 0;
      listener.onFrame(frame);
    }),
  ];
  signal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    void native.stop();
  });
  startSession();
}
