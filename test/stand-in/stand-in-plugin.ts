import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import { type AppMessage, type AppMessageOf, appMessageSchema } from '@/api/protocol/app-messages';
import type { PluginMessage, PluginMessageOf } from '@/api/protocol/plugin-messages';
import { StandInScene } from './stand-in-scene';

const MAX_KEPT_MESSAGES = 10_000;

/** A plug-in without Blender: a fixed scene and a still picture. It can be told to delay, drop or refuse. */
export class StandInPlugin {
  key = randomBytes(16).toString('hex');
  desktopId = 'stand-in';
  desktopName = 'Studio PC';
  protocolVersion = 1;
  maxFps = 60;
  /** Before each answer. */
  delayMs = 0;
  /** Swallows everything both ways, as a dead network does. */
  isDropping = false;
  refusal: PluginMessageOf<'refused'>['reason'] | null = null;
  /** Otherwise an approval waits for `allowPendingPhone`. */
  allowsAtOnce = true;
  isBusy = false;
  connectionCount = 0;
  readonly received: AppMessage[] = [];
  readonly scene = new StandInScene((data) => this.send(data));
  private socket: WebSocket | null = null;
  private isWelcomed = false;

  private constructor(
    private readonly server: WebSocketServer,
    readonly port: number,
  ) {
    server.on('connection', (socket) => this.acceptSocket(socket));
  }

  static async start(port = 0): Promise<StandInPlugin> {
    const server = new WebSocketServer({ host: '127.0.0.1', port });
    await once(server, 'listening');
    return new StandInPlugin(server, (server.address() as AddressInfo).port);
  }

  get pairingLink(): string {
    const { port, key, desktopId, desktopName } = this;
    return `dollyhand://pair?host=127.0.0.1&port=${port}&key=${key}&id=${desktopId}&name=${encodeURIComponent(desktopName)}`;
  }

  listReceived<Type extends AppMessage['type']>(type: Type): AppMessageOf<Type>[] {
    return this.received.filter((message): message is AppMessageOf<Type> => message.type === type);
  }

  send(data: PluginMessage | Buffer | string): void {
    const isRaw = typeof data === 'string' || Buffer.isBuffer(data);
    if (!this.isDropping) this.socket?.send(isRaw ? data : JSON.stringify(data));
  }

  allowPendingPhone(): void {
    this.welcomePhone(this.key);
  }

  cutConnection(): void {
    this.socket?.terminate();
  }

  async stop(): Promise<void> {
    this.scene.disconnect();
    this.server.clients.forEach((client) => client.terminate());
    await new Promise((resolve) => this.server.close(resolve));
  }

  private acceptSocket(socket: WebSocket): void {
    const nonce = randomBytes(16).toString('hex');
    this.scene.disconnect();
    this.connectionCount += 1;
    this.socket = socket;
    this.isWelcomed = false;
    socket.on('close', () => this.socket === socket && this.scene.disconnect());
    socket.on('message', (data) => {
      if (this.isDropping || this.socket !== socket) return;
      const message = appMessageSchema.parse(JSON.parse(String(data)));
      if (this.received.push(message) > MAX_KEPT_MESSAGES) this.received.shift();
      if (this.delayMs > 0) setTimeout(() => this.handleMessage(message, nonce), this.delayMs);
      else this.handleMessage(message, nonce);
    });
  }

  private handleMessage(message: AppMessage, nonce: string): void {
    const { protocolVersion, desktopId, desktopName } = this;
    if (message.type === 'hello')
      this.send({ type: 'challenge', protocolVersion, desktopId, desktopName, nonce });
    else if (message.type === 'auth') this.authenticatePhone(message.proof, nonce);
    else if (message.type === 'heartbeat') this.send({ ...message, busy: this.isBusy });
    else if (this.isWelcomed) this.scene.handleMessage(message);
  }

  private authenticatePhone(proof: string | undefined, nonce: string): void {
    const expectedProof = createHmac('sha256', Buffer.from(this.key, 'hex')).update(nonce).digest('hex');
    if (this.refusal || (proof && proof !== expectedProof)) {
      this.send({ type: 'refused', reason: this.refusal ?? 'unpaired' });
      this.socket?.close();
    } else if (proof) {
      this.welcomePhone();
    } else {
      this.send({ type: 'pending', code: '4821' });
      if (this.allowsAtOnce) this.allowPendingPhone();
    }
  }

  private welcomePhone(key?: string): void {
    this.isWelcomed = true;
    this.send({
      type: 'welcome',
      software: 'Stand-in',
      maxCaptureFps: this.maxFps,
      maxStreamFps: this.maxFps,
      key,
    });
    this.scene.connect();
  }
}
