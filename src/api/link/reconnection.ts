import { RECONNECT_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from '@/constants/link';

import type { LinkTarget } from './address';
import { type ConnectFailure, Handshake, type HandshakeListener, type PhoneCredentials } from './handshake';

/** Failures that another try cannot mend. */
const FINAL_FAILURES: ConnectFailure[] = ['unpaired', 'version'];

/** Tries now and at intervals, until one attempt is welcomed or time runs out. Returns the function that stops. */
export function startReconnecting(
  target: LinkTarget,
  credentials: PhoneCredentials,
  listener: Omit<HandshakeListener, 'onPending'>,
): () => void {
  let handshake: Handshake | null = null;
  const retryTimer = setInterval(startAttempt, RECONNECT_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => giveUp('lost'), RECONNECT_TIMEOUT_MS);

  function startAttempt(): void {
    handshake?.cancel();
    handshake = new Handshake(target, credentials, {
      onPending: () => giveUp('unpaired'),
      onWelcome(result) {
        stopRetrying();
        listener.onWelcome(result);
      },
      onFailure(failure) {
        if (FINAL_FAILURES.includes(failure)) giveUp(failure);
      },
    });
  }

  function giveUp(failure: ConnectFailure): void {
    stopRetrying();
    listener.onFailure(failure);
  }

  function stopRetrying(): void {
    clearInterval(retryTimer);
    clearTimeout(deadlineTimer);
    handshake?.cancel();
  }

  startAttempt();
  return stopRetrying;
}
