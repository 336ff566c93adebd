import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AppMessage, AppMessageOf } from '@/api/protocol/app-messages';
import type { PluginMessage, SceneCamera, SceneTake, ScriptButton } from '@/api/protocol/plugin-messages';

const SCENE = {
  name: 'Harbour Road',
  frameStart: 1001,
  frameEnd: 1240,
  fps: 24,
  unitScale: 1,
  aspect: 16 / 9,
};
const MAX_FRAMES_IN_FLIGHT = 4;

/** What the stand-in plug-in says once a phone is welcomed. */
export class StandInScene {
  cameras: SceneCamera[] = [
    { id: 'free', name: 'Shot 010', focalMm: 28, hasKeys: false },
    { id: 'keyed', name: 'Shot 020 crane', focalMm: 35, hasKeys: true },
  ];
  scripts: ScriptButton[] = [{ id: 'bake', label: 'Bake', color: '#5ac8fa' }];
  /** The text of the error that a script ends with, null for ok, or undefined for no answer. */
  scriptError: string | null | undefined = null;
  jpeg = readFileSync(join(__dirname, 'demo-still.jpg'));
  isStreaming = true;
  private activeId = 'free';
  private frame = SCENE.frameStart;
  private epoch = 0;
  private isPlaying = false;
  private lens = { focalMm: 28, focusDistance: 10, fStop: 2.8 };
  private recording: { start: AppMessageOf<'record'> & { action: 'start' }; startFrame: number } | null =
    null;
  private poseTime: number | null = null;
  private sentSequence = 0;
  private acknowledgedSequence = 0;
  private streamFps = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly takes = new Map<string, SceneTake>();
  private readonly unacknowledgedIds = new Set<string>();

  constructor(private readonly send: (data: PluginMessage | Buffer) => void) {}

  connect(): void {
    this.acknowledgedSequence = this.sentSequence;
    this.send({ type: 'scene', ...SCENE });
    this.sendCameras();
    this.send({ type: 'scripts', scripts: this.scripts });
    this.sendPlayback();
    this.sendOrigin();
    this.send({ type: 'takes', takes: [...this.takes.values()] });
    for (const take of this.takes.values()) if (this.unacknowledgedIds.has(take.takeId)) this.sendTake(take);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.streamFps = 0;
    this.finishTake(this.poseTime ?? 0, 'interrupted');
  }

  handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'config':
        this.streamFps = message.streamFps;
        this.runFrameLoop(performance.now());
        break;
      case 'pose':
        this.poseTime = message.t;
        break;
      case 'frame-ack':
        this.acknowledgedSequence = message.seq;
        break;
      case 'select-camera':
        this.activeId = message.id;
        this.sendCameras();
        this.sendOrigin();
        break;
      case 'reset-origin':
      case 'place-camera':
      case 'restore-camera':
        this.sendOrigin();
        break;
      case 'focal':
        this.sendLens({ focalMm: message.mm });
        break;
      case 'focus':
        this.sendLens({ focusDistance: message.distance, fStop: message.fStop });
        break;
      case 'pick-focus':
        this.send({ type: 'focus-picked', distance: 4 });
        break;
      case 'transport':
        this.applyTransport(message);
        break;
      case 'record':
        this.applyRecord(message);
        break;
      case 'take-ack':
        this.unacknowledgedIds.delete(message.takeId);
        break;
      case 'edit-take':
        this.editTake(message);
        break;
      case 'run-script':
        if (this.scriptError === undefined) break;
        this.send({
          type: 'script-result',
          runId: message.runId,
          ok: !this.scriptError,
          error: this.scriptError,
        });
        break;
      case 'create-camera':
        this.send({ type: 'error', code: 'stand-in', message: 'The stand-in plug-in cannot add cameras.' });
        break;
    }
  }

  private runFrameLoop(dueTime: number): void {
    if (this.isPlaying) {
      const previousFrame = Math.floor(this.frame);
      this.frame = Math.min(SCENE.frameEnd, this.frame + SCENE.fps / this.streamFps);
      if (Math.floor(this.frame) !== previousFrame) this.sendPlayback();
    }
    if (this.isStreaming && this.sentSequence - this.acknowledgedSequence < MAX_FRAMES_IN_FLIGHT) {
      this.sentSequence += 1;
      this.send({ type: 'frame', seq: this.sentSequence, poseT: this.poseTime, width: 1280, height: 720 });
      this.send(this.jpeg);
    }
    const nextDueTime = Math.max(performance.now(), dueTime + 1000 / this.streamFps);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.runFrameLoop(nextDueTime), nextDueTime - performance.now());
  }

  private applyTransport(message: AppMessageOf<'transport'>): void {
    this.isPlaying = message.action === 'play';
    if (message.action === 'start') this.frame = SCENE.frameStart;
    if (message.action === 'step') this.frame += message.by;
    if (message.action === 'scrub') this.frame = message.frame;
    this.sendPlayback();
  }

  private applyRecord(message: AppMessageOf<'record'>): void {
    if (message.action === 'start') {
      this.frame = message.frame ?? Math.floor(this.frame);
      this.recording = { start: message, startFrame: this.frame };
      this.isPlaying = true;
    } else {
      const take = this.finishTake(message.t, 'stop');
      if (take) this.sendTake(take);
    }
    this.sendPlayback();
  }

  private finishTake(stopTime: number, ended: SceneTake['ended']): SceneTake | null {
    if (!this.recording) return null;
    const { startFrame, start } = this.recording;
    const { takeId, keyPolicy, channels } = start;
    const cameraName = this.getActiveCamera()?.name ?? '';
    const endFrame = Math.min(
      SCENE.frameEnd,
      startFrame + Math.floor(Math.max(0, stopTime - start.t) * SCENE.fps + 1e-4),
    );
    const name = `${cameraName} T${String(this.takes.size + 1).padStart(2, '0')}`;
    const take = { takeId, cameraName, startFrame, endFrame, keyPolicy, ended, channels, name, inUse: true };
    this.recording = null;
    this.isPlaying = false;
    this.takes.set(takeId, take);
    this.unacknowledgedIds.add(takeId);
    return take;
  }

  private editTake({ type: _type, takeId, action, ...fields }: AppMessageOf<'edit-take'>): void {
    const take = this.takes.get(takeId);
    if (!take) return;
    const inUse = action === 'use' || (take.inUse && action !== 'revert' && action !== 'cue');
    this.sendTake(
      { ...take, ...('strength' in fields ? { smoothing: fields.strength } : fields), inUse },
      action,
    );
    if (action === 'cue') this.sendOrigin();
  }

  private getActiveCamera(): SceneCamera | undefined {
    return this.cameras.find((camera) => camera.id === this.activeId);
  }

  private sendTake(take: SceneTake, action?: string): void {
    this.takes.set(take.takeId, take);
    this.send({ type: 'take', ...take, action });
    this.send({ type: 'takes', takes: [...this.takes.values()] });
  }

  private sendCameras(): void {
    const camera = this.getActiveCamera();
    this.send({ type: 'cameras', activeId: camera?.id, cameras: this.cameras });
    if (camera) this.sendLens({ focalMm: camera.focalMm });
  }

  private sendLens(changes: Partial<StandInScene['lens']>): void {
    this.lens = { ...this.lens, ...changes };
    this.send({ type: 'lens', ...this.lens });
  }

  private sendPlayback(): void {
    this.send({
      type: 'playback',
      frame: Math.floor(this.frame),
      playing: this.isPlaying,
      recording: this.recording !== null,
      reviewing: false,
    });
  }

  private sendOrigin(): void {
    if (!this.getActiveCamera()) return;
    this.epoch += 1;
    this.send({
      type: 'origin',
      epoch: this.epoch,
      pos: [0, 0, 0],
      quat: [Math.SQRT1_2, 0, 0, Math.SQRT1_2],
    });
  }
}
