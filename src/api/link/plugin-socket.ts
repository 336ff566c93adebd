import { z } from 'zod';

import { logDiagnostic } from '@/utils/diagnostic-log';

import type { AppMessage } from '../protocol/app-messages';
import { type PluginMessage, type PluginMessageOf, pluginMessageSchema } from '../protocol/plugin-messages';

export interface Frame {
  header: PluginMessageOf<'frame'>;
  jpeg: Blob;
}

export interface SocketListener {
  onMessage(message: PluginMessage): void;
  onFrame(frame: Frame): void;
  onClose(): void;
}

/** React Native keeps a blob's bytes in native memory until it is closed. */
export function releaseBlob(blob: Blob & { close?: () => void }): void {
  blob.close?.();
}

/** One WebSocket that speaks the protocol: validated messages, and each JPEG with its header. */
export class PluginSocket {
  hasOpened = false;
  private readonly socket: WebSocket;
  private frameHeader: Frame['header'] | null = null;
  private isClosed = false;

  constructor(
    url: string,
    firstMessage: AppMessage,
    public listener: SocketListener,
  ) {
    this.socket = new WebSocket(url);
    // With 'arraybuffer', React Native would decode every frame from base64 in JavaScript.
    this.socket.binaryType = 'blob';
    this.socket.onopen = () => {
      this.hasOpened = true;
      // On Android, close() does nothing while the socket is connecting.
      if (this.isClosed) this.socket.close();
      else this.send(firstMessage);
    };
    this.socket.onmessage = ({ data }: MessageEvent<string | Blob>) => {
      if (typeof data === 'string') this.receiveText(data);
      else this.receiveJpeg(data);
    };
    this.socket.onerror = this.socket.onclose = () => {
      if (this.isClosed) return;
      this.isClosed = true;
      this.listener.onClose();
    };
  }

  send(message: AppMessage): void {
    if (this.socket.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  /** The listener hears nothing after this. */
  close(): void {
    this.isClosed = true;
    this.socket.close();
  }

  private receiveText(text: string): void {
    const message = this.isClosed ? null : parseMessage(text);
    if (message?.type === 'frame') this.frameHeader = message;
    else if (message) this.listener.onMessage(message);
  }

  private receiveJpeg(jpeg: Blob): void {
    const header = this.frameHeader;
    this.frameHeader = null;
    if (header && !this.isClosed) this.listener.onFrame({ header, jpeg });
    else releaseBlob(jpeg);
  }
}

/** Returns null, and logs why, for a message that is malformed or unknown. */
export function parseMessage(text: string): PluginMessage | null {
  try {
    return pluginMessageSchema.parse(JSON.parse(text));
  } catch (error) {
    const fields = error instanceof z.ZodError ? error.issues.map((issue) => issue.path.join('.')) : ['JSON'];
    logDiagnostic(`Ignored a message with invalid ${fields.join(', ')}`);
    return null;
  }
}
