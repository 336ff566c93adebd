import { create } from 'zustand';

import { pluginLink } from '@/api/link/plugin-link';
import type { SceneTake } from '@/api/protocol/plugin-messages';
import { type Take, takeTable } from '@/api/storage/tables';

import { reportFailedWrite } from './notices';
import { useSession } from './session';

/** The notes of every host, newest first. */
export const useTakes = create<{ takes: Take[] }>(() => ({ takes: [] }));

export async function loadTakes(): Promise<void> {
  const takes = await takeTable.loadRecords();
  useTakes.setState({ takes: takes.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)) });
}

/** Notes a take that the plug-in confirms. It is acknowledged only once stored, so until then it is sent again. */
export function noteConfirmedTake(hostId: string, confirmed: SceneTake): void {
  const { takeId, cameraName, startFrame, endFrame, keyPolicy, name } = confirmed;
  const { takes } = useTakes.getState();
  const known = takes.find((take) => take.id === takeId);
  const createdAt = new Date().toISOString();
  const take = known ?? {
    id: takeId,
    hostId,
    cameraName,
    startFrame,
    endFrame,
    keyPolicy,
    createdAt,
    label: name ?? cameraName,
  };
  if (!known) useTakes.setState({ takes: [take, ...takes] });
  reportFailedWrite(takeTable.saveRecord(take).then(() => pluginLink.send({ type: 'take-ack', takeId })));
}

/** Gives the notes the names that their takes have in the open file, or the file the names it has missed. */
export function syncTakeNames(sceneTakes: ReadonlyMap<string, SceneTake>): void {
  for (const take of useTakes.getState().takes) {
    const name = sceneTakes.get(take.id)?.name;
    if (name === undefined) continue;
    if (take.hasUnsentLabel && name !== take.label) sendName(take);
    else if (take.hasUnsentLabel || name !== take.label)
      saveTake({ ...take, label: name, hasUnsentLabel: false });
  }
}

export function renameTake(take: Take, label: string): void {
  const renamed = { ...take, label, hasUnsentLabel: true };
  saveTake(renamed);
  if (useSession.getState().sceneTakes.has(take.id)) sendName(renamed);
}

/** Deletes the phone's notes alone. */
export function deleteTakes(matches: (take: Take) => boolean): void {
  const { takes } = useTakes.getState();
  useTakes.setState({ takes: takes.filter((take) => !matches(take)) });
  reportFailedWrite(Promise.all(takes.filter(matches).map((take) => takeTable.deleteRecord(take.id))));
}

function sendName(take: Take): void {
  pluginLink.send({ type: 'edit-take', takeId: take.id, action: 'rename', name: take.label });
}

function saveTake(take: Take): void {
  useTakes.setState(({ takes }) => ({ takes: takes.map((other) => (other.id === take.id ? take : other)) }));
  reportFailedWrite(takeTable.saveRecord(take));
}
