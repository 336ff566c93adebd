import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import {
  APPROVAL_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  PROTOCOL_VERSION,
  REFUSAL_WINDOW_MS,
} from '@/constants/link';

import type { AppMessageOf } from '../protocol/app-messages';
import type { PluginMessage, PluginMessageOf } from '../protocol/plugin-messages';
import type { LinkTarget } from './address';
import { PluginSocket, releaseBlob } from './plugin-socket';

export type ConnectFailure =
  | PluginMessageOf<'refused'>['reason']
  | 'timeout'
  | 'refused'
  | 'wrongDesktop'
  | 'wifiOff'
  | 'keychain'
  | 'lost';

export interface PhoneCredentials {
  phoneId: string;
  phoneName: string;
  /** Without a key, the artist is asked for approval. */
  findKey(desktopId: string): Promise<string | null>;
}

export interface HandshakeResult {
  socket: PluginSocket;
  address: string;
  challenge: PluginMessageOf<'challenge'>;
  welcome: PluginMessageOf<'welcome'>;
  /** The key that pairs this phone from now on. */
  key: string | null;
}

export interface HandshakeListener {
  onPending(code: string): void;
  /** Must take over `socket.listener` before it returns: the scene follows at once. */
  onWelcome(result: HandshakeResult): void;
  onFailure(failure: ConnectFailure): void;
}

/** One attempt to connect. It tries every address at once, and answers the first that is the right desktop. */
export class Handshake {
  private readonly sockets = new Set<PluginSocket>();
  private readonly startTime = performance.now();
  private chosen: Omit<HandshakeResult, 'welcome'> | null = null;
  /** The most telling reason that an address has given so far. */
  private knownFailure: ConnectFailure | null = null;
  private hasSilentAddress = false;
  private timer: ReturnType<typeof setTimeout>;
  private isFinished = false;

  constructor(
    private readonly target: LinkTarget,
    private readonly credentials: PhoneCredentials,
    private readonly listener: HandshakeListener,
  ) {
    this.timer = setTimeout(() => this.fail(this.knownFailure ?? 'timeout'), CONNECT_TIMEOUT_MS);
    const { phoneId, phoneName } = credentials;
    const hello: AppMessageOf<'hello'> = {
      type: 'hello',
      protocolVersion: PROTOCOL_VERSION,
      phoneId,
      phoneName,
    };
    for (const address of target.addresses) {
      const socket: PluginSocket = new PluginSocket(`ws://${address}:${target.port}`, hello, {
        onMessage: (message) => this.handleMessage(socket, address, message),
        onFrame: (frame) => releaseBlob(frame.jpeg),
        onClose: () => this.handleClose(socket),
      });
      this.sockets.add(socket);
    }
  }

  cancel(): void {
    this.isFinished = true;
    clearTimeout(this.timer);
    this.sockets.forEach((socket) => socket.close());
  }

  private handleMessage(socket: PluginSocket, address: string, message: PluginMessage): void {
    if (message.type === 'refused') {
      this.dropSocket(socket, message.reason);
    } else if (!this.chosen) {
      if (message.type === 'challenge') this.handleChallenge(socket, address, message);
    } else if (message.type === 'pending') {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.fail('expired'), APPROVAL_TIMEOUT_MS);
      this.listener.onPending(message.code);
    } else if (message.type === 'welcome') {
      this.sockets.delete(socket);
      this.cancel();
      this.listener.onWelcome({ ...this.chosen, welcome: message, key: message.key ?? this.chosen.key });
    }
  }

  private handleChallenge(
    socket: PluginSocket,
    address: string,
    challenge: PluginMessageOf<'challenge'>,
  ): void {
    if ((this.target.desktopId ?? challenge.desktopId) !== challenge.desktopId) {
      this.dropSocket(socket, 'wrongDesktop');
    } else if (challenge.protocolVersion !== PROTOCOL_VERSION) {
      this.dropSocket(socket, 'version');
    } else {
      for (const other of this.sockets) if (other !== socket) other.close();
      this.chosen = { socket, address, challenge, key: null };
      this.sendProof(this.chosen).catch(() => this.fail('keychain'));
    }
  }

  private async sendProof(chosen: Omit<HandshakeResult, 'welcome'>): Promise<void> {
    const { desktopId, nonce } = chosen.challenge;
    chosen.key = this.target.key ?? (await this.credentials.findKey(desktopId));
    const proof = chosen.key
      ? bytesToHex(hmac(sha256, hexToBytes(chosen.key), utf8ToBytes(nonce)))
      : undefined;
    chosen.socket.send({ type: 'auth', proof });
  }

  private handleClose(socket: PluginSocket): void {
    const wasRefused = !socket.hasOpened && performance.now() - this.startTime <= REFUSAL_WINDOW_MS;
    if (!wasRefused) this.hasSilentAddress = true;
    this.dropSocket(socket, null);
  }

  private dropSocket(socket: PluginSocket, failure: ConnectFailure | null): void {
    socket.close();
    this.sockets.delete(socket);
    this.knownFailure = failure ?? this.knownFailure;
    if (failure && socket === this.chosen?.socket) this.fail(failure);
    else if (this.sockets.size === 0 && !this.hasSilentAddress) this.fail(this.knownFailure ?? 'refused');
  }

  private fail(failure: ConnectFailure): void {
    if (this.isFinished) return;
    this.cancel();
    this.listener.onFailure(failure);
  }
}
