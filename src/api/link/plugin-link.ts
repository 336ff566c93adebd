import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '@/constants/link';
import { getMonotonicSeconds } from '@/utils/clock';

import type { AppMessage } from '../protocol/app-messages';
import type { PluginSocket, SocketListener } from './plugin-socket';

/** The app's one link to a plug-in. While there is none, messages are dropped. */
class PluginLink {
  private socket: PluginSocket | null = null;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private silenceTimer?: ReturnType<typeof setTimeout>;

  /** Takes over a welcomed socket. `listener.onClose` is also called when heartbeats stop. */
  open(socket: PluginSocket, listener: SocketListener): void {
    this.close();
    const handleLoss = (): void => {
      this.close();
      listener.onClose();
    };
    const restartSilenceTimer = (): void => {
      clearTimeout(this.silenceTimer);
      this.silenceTimer = setTimeout(handleLoss, HEARTBEAT_TIMEOUT_MS);
    };

    this.socket = socket;
    socket.listener = {
      onMessage: (message) => {
        if (message.type === 'heartbeat') restartSilenceTimer();
        listener.onMessage(message);
      },
      onFrame: listener.onFrame,
      onClose: handleLoss,
    };
    restartSilenceTimer();
    const sendHeartbeat = (): void => this.send({ type: 'heartbeat', t: getMonotonicSeconds() });
    this.heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  send(message: AppMessage): void {
    this.socket?.send(message);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.silenceTimer);
    this.socket?.close();
    this.socket = null;
  }
}

export const pluginLink = new PluginLink();
