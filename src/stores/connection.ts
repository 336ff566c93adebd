/** Connecting, losing the link, reconnecting and leaving. */
import { deviceName, modelName } from 'expo-device';

import { reportConnectFailure } from '@/api/crash-reports';
import type { LinkTarget } from '@/api/link/address';
import {
  type ConnectFailure,
  Handshake,
  type HandshakeResult,
  type PhoneCredentials,
} from '@/api/link/handshake';
import { pluginLink } from '@/api/link/plugin-link';
import { startReconnecting } from '@/api/link/reconnection';
import { getServices } from '@/api/services';
import { loadPairingKey, loadPhoneId } from '@/api/storage/pairings';
import { logDiagnostic } from '@/utils/diagnostic-log';

import { captureLoop } from './capture';
import { findHostByDesktop, getHostTarget, rememberHost } from './hosts';
import { stopLens } from './lens';
import { routeMessage } from './message-router';
import { framePump } from './picture';
import { handleLinkClosed, stopTake, useRecording } from './recording';
import { resetSession, selectIsLinked, useSession } from './session';
import { startConfigSync } from './stream-config';
import { startStreamStats, stopStreamStats } from './stream-stats';

interface ConnectOptions {
  /** For a phone that is itself the hotspot, which reports cellular. */
  ignoreWifi?: boolean;
  /** Asks the artist for approval even if a key is saved. */
  askApproval?: boolean;
}

const MAX_PHONE_NAME_LENGTH = 60;

/** Ends whatever is under way: an attempt, a link, or the retries. */
let stopActivity: (() => void) | null = null;
let credentials: PhoneCredentials | null = null;

export async function connect(target: LinkTarget, options: ConnectOptions = {}): Promise<void> {
  let isCancelled = false;
  disconnect();
  stopActivity = () => (isCancelled = true);
  useSession.setState({ state: 'connecting', target });
  logDiagnostic(`Connecting to ${target.addresses.join(' or ')}, port ${target.port}`);

  const hasNetwork = options.ignoreWifi || (await getServices().network.hasLocalNetwork());
  const phoneId = await loadPhoneId().catch(() => null);
  if (isCancelled) return;
  if (!hasNetwork) return failConnection('wifiOff');
  if (phoneId === null) return failConnection('keychain');

  credentials = {
    phoneId,
    phoneName: (deviceName ?? modelName ?? 'Phone').slice(0, MAX_PHONE_NAME_LENGTH),
    async findKey(desktopId) {
      const host = findHostByDesktop(desktopId);
      return host && !options.askApproval ? loadPairingKey(host.id) : null;
    },
  };
  const handshake = new Handshake(target, credentials, {
    onPending: (approvalCode) => useSession.setState({ approvalCode }),
    onWelcome: (result) => openLink(target, result),
    onFailure: failConnection,
  });
  stopActivity = () => handshake.cancel();
}

export function disconnect(): void {
  endActivity();
  resetSession();
  useRecording.setState(useRecording.getInitialState());
}

/** For the background, where timers stop: ends a take, and closes the link until `resumeLink`. */
export function suspendLink(): void {
  if (!selectIsLinked(useSession.getState())) return;
  endActivity();
  useSession.setState({
    state: 'lost',
    playing: false,
    reviewing: false,
    holding: false,
    isDesktopBusy: false,
  });
}

export function resumeLink(): void {
  const { state, target } = useSession.getState();
  if (state !== 'lost' || stopActivity || !target || !credentials) return;
  stopActivity = startReconnecting(target, credentials, {
    onWelcome: (result) => openLink(target, result),
    onFailure: failConnection,
  });
}

function openLink(target: LinkTarget, result: HandshakeResult): void {
  const { software, maxCaptureFps, maxStreamFps } = result.welcome;
  const host = rememberHost(target, result);
  logDiagnostic(`Connected to ${software} at ${result.address}`);
  pluginLink.open(result.socket, {
    onMessage: (message) => routeMessage(host.id, message),
    onFrame: (frame) => framePump.addFrame(frame),
    onClose() {
      logDiagnostic('The link was lost');
      suspendLink();
      resumeLink();
    },
  });
  useSession.setState({
    state: 'connected',
    target: { ...getHostTarget(host), key: result.key ?? undefined },
    approvalCode: null,
    hostId: host.id,
    maxCaptureFps,
    maxStreamFps,
  });

  const stopConfigSync = startConfigSync();
  startStreamStats();
  stopActivity = () => {
    stopTake();
    pluginLink.close();
    stopConfigSync();
    stopStreamStats();
    stopLens();
    captureLoop.clearOrigin();
    captureLoop.setHolding(false);
    framePump.clear();
    handleLinkClosed();
  };
}

function failConnection(failure: ConnectFailure): void {
  const { target } = useSession.getState();
  endActivity();
  resetSession({ state: 'failed', target, failure });
  logDiagnostic(`Connection failed: ${failure}`);
  reportConnectFailure(failure);
}

function endActivity(): void {
  stopActivity?.();
  stopActivity = null;
}
