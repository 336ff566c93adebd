import { randomUUID } from 'expo-crypto';

import type { Mark } from '@/api/host-settings';
import { pluginLink } from '@/api/link/plugin-link';

import { cameraPoseStore } from './capture';
import { getActiveSetup, updateToolSettings } from './hosts';
import { selectFocalMm, stopLens } from './lens';
import { useSession } from './session';

export function saveMark(): void {
  const { pose } = cameraPoseStore.getState();
  const focalMm = selectFocalMm(useSession.getState());
  if (!pose || focalMm === undefined) return;
  const { marks } = getActiveSetup().tools;
  let number = marks.length + 1;
  while (marks.some((mark) => mark.name === `Mark ${number}`)) number += 1;
  const mark = { id: randomUUID(), name: `Mark ${number}`, pos: pose.pos, quat: pose.quat, focalMm };
  updateToolSettings({ marks: [...marks, mark] });
}

export function goToMark({ pos, quat, focalMm }: Mark): void {
  stopLens();
  pluginLink.send({ type: 'place-camera', pos, quat, focalMm });
}

export function deleteMark(id: string): void {
  updateToolSettings({ marks: getActiveSetup().tools.marks.filter((mark) => mark.id !== id) });
}
