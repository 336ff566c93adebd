import { logDiagnostic } from '@/utils/diagnostic-log';
import { getErrorMessage } from '@/utils/errors';

import type { FrameDisplay } from '../services';
import { type Frame, releaseBlob } from './plugin-socket';

interface FramePumpListener {
  /** This frame and all before it were shown or dropped. */
  onFinished(header: Frame['header'], wasShown: boolean): void;
}

/** Feeds a display one frame at a time. A frame that is overtaken while it waits is dropped. */
export class FramePump {
  private display: FrameDisplay | null = null;
  private waiting: Frame | null = null;
  private showing: Frame | null = null;
  private isBusy = false;

  constructor(private readonly listener: FramePumpListener) {}

  setDisplay(display: FrameDisplay | null): void {
    this.display = display;
    void this.showWaitingFrames();
  }

  addFrame(frame: Frame): void {
    this.replaceWaitingFrame(frame);
    void this.showWaitingFrames();
  }

  /** Forgets the frames of a closed link, whose numbers would mean other frames on the next one. */
  clear(): void {
    this.replaceWaitingFrame(null);
    this.showing = null;
  }

  private replaceWaitingFrame(frame: Frame | null): void {
    if (this.waiting) releaseBlob(this.waiting.jpeg);
    this.waiting = frame;
  }

  private async showWaitingFrames(): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    while (this.waiting && this.display) {
      const frame = (this.showing = this.waiting);
      this.waiting = null;
      const wasShown = await showFrame(this.display, frame);
      if (this.showing === frame) this.listener.onFinished(frame.header, wasShown);
    }
    this.isBusy = false;
  }
}

async function showFrame(display: FrameDisplay, frame: Frame): Promise<boolean> {
  try {
    await display.showFrame(frame.jpeg);
    return true;
  } catch (error) {
    logDiagnostic(`Frame ${frame.header.seq} was not shown: ${getErrorMessage(error)}`);
    return false;
  } finally {
    releaseBlob(frame.jpeg);
  }
}
