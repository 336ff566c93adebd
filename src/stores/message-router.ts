import type { PluginMessage } from '@/api/protocol/plugin-messages';
import { logDiagnostic } from '@/utils/diagnostic-log';

import { applyOrigin, captureLoop } from './capture';
import { updateHost } from './hosts';
import { moveLens, stopLens } from './lens';
import { postNotice } from './notices';
import { handleOrigin, handleTakeConfirmed, handleTakeRefused } from './recording';
import { finishScriptRun } from './scripts';
import { useSession } from './session';
import { noteConfirmedTake, syncTakeNames } from './takes';

/** Hands a message from the plug-in of the host `hostId` to the stores that it concerns. */
export function routeMessage(hostId: string, message: PluginMessage): void {
  switch (message.type) {
    case 'heartbeat':
      useSession.setState({ isDesktopBusy: message.busy ?? false });
      break;
    case 'scene':
      useSession.setState({ scene: message });
      break;
    case 'cameras':
      if (message.activeId !== useSession.getState().activeCameraId) stopLens();
      if (!message.activeId) captureLoop.clearOrigin();
      useSession.setState({ cameras: message.cameras, activeCameraId: message.activeId ?? null });
      break;
    case 'lens':
      useSession.setState({ lens: message });
      break;
    case 'scripts':
      updateHost(hostId, { scripts: message.scripts });
      break;
    case 'playback':
      useSession.setState({
        currentFrame: message.frame,
        playing: message.playing,
        reviewing: message.reviewing,
      });
      break;
    case 'origin':
      applyOrigin(message);
      handleOrigin();
      break;
    case 'stream':
      useSession.setState({ stream: message });
      break;
    case 'take':
      if (!message.action) noteConfirmedTake(hostId, message);
      handleTakeConfirmed(message);
      if (message.notice) postNotice('info', message.notice);
      break;
    case 'takes':
      useSession.setState({ sceneTakes: new Map(message.takes.map((take) => [take.takeId, take])) });
      syncTakeNames(useSession.getState().sceneTakes);
      break;
    case 'take-path':
      useSession.setState({ takePath: message });
      break;
    case 'focus-picked':
      if (message.distance === null) postNotice('info', 'There is nothing there to focus on.');
      else moveLens('focusDistance', message.distance);
      break;
    case 'script-result':
      finishScriptRun(message.runId, message.ok ? null : message.error || 'Failed');
      break;
    case 'error':
      logDiagnostic(`The plug-in reported ${message.code}: ${message.message}`);
      postNotice('error', message.message);
      if (message.takeId) handleTakeRefused(message.takeId);
      break;
  }
}
