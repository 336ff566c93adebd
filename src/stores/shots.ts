import { pluginLink } from '@/api/link/plugin-link';
import type { Shot } from '@/api/protocol/plugin-messages';

import { getRecordableRange, useSession } from './session';

export function selectShot({ cameraId, inFrame, outFrame }: Shot): void {
  pluginLink.send({ type: 'set-range', range: { inFrame, outFrame } });
  pluginLink.send({ type: 'transport', action: 'start' });
  pluginLink.send({ type: 'select-camera', id: cameraId });
}

export function clearRange(): void {
  pluginLink.send({ type: 'set-range', range: null });
}

/** An end that is set past the other one sends that other one back to the scene's own. */
export function setRangeEndAtPlayhead(end: 'inFrame' | 'outFrame'): void {
  const { scene, currentFrame } = useSession.getState();
  if (!scene) return;
  const { min, max } = getRecordableRange(scene);
  const inFrame = currentFrame < min ? Math.min(currentFrame, scene.frameStart) : min;
  const outFrame = currentFrame > max ? Math.max(currentFrame, scene.frameEnd) : max;
  pluginLink.send({ type: 'set-range', range: { inFrame, outFrame, [end]: currentFrame } });
}
