/** Frames from the socket to the view, with no React render on the way. */
import { FramePump } from '@/api/link/frame-pump';
import { pluginLink } from '@/api/link/plugin-link';

import { countEvent, recordLatency } from './stream-stats';

let shownSceneFrame: number | undefined;

export const framePump = new FramePump({
  onFinished(header, wasShown) {
    pluginLink.send({ type: 'frame-ack', seq: header.seq });
    if (!wasShown) return;
    shownSceneFrame = header.sceneFrame;
    countEvent('picture');
    if (header.poseT !== null) recordLatency(header.poseT);
  },
});

/** The scene frame in the picture, which trails the playhead during playback. */
export function getShownSceneFrame(): number | undefined {
  return shownSceneFrame;
}
