import type { ReactElement } from 'react';

import { pluginLink } from '@/api/link/plugin-link';
import type { Take } from '@/api/storage/tables';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { MAX_TAKE_NAME_LENGTH } from '@/constants/limits';
import { openDialog } from '@/stores/dialogs';
import { useSession } from '@/stores/session';
import { deleteTakes, renameTake } from '@/stores/takes';

import { PanelHeader, PanelScroll } from './PanelLayout';
import { TakeRow } from './TakeRow';
import { TakeSmoothing } from './TakeSmoothing';

function askToRename(take: Take): void {
  openDialog({
    title: 'Rename take',
    input: {
      label: 'Name',
      initialText: take.label.slice(0, MAX_TAKE_NAME_LENGTH),
      maxLength: MAX_TAKE_NAME_LENGTH,
    },
    confirmLabel: 'Save',
    onConfirm: (label) => renameTake(take, label),
  });
}

function askToDelete(take: Take): void {
  openDialog({
    title: `Delete the note of ${take.label}?`,
    message: 'It leaves this list. Its keys, and the take itself, stay in Blender.',
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: () => deleteTakes((other) => other.id === take.id),
  });
}

export function TakeDetails({ take, onBack }: { take: Take; onBack(): void }): ReactElement {
  const sceneTake = useSession((session) => session.sceneTakes.get(take.id));
  const hasMotion = sceneTake?.channels?.some((channel) => channel === 'position' || channel === 'rotation');
  const editTake = (action: 'play' | 'use' | 'revert'): void =>
    pluginLink.send({ type: 'edit-take', takeId: take.id, action });

  return (
    <>
      <PanelHeader title="Take" onBack={onBack}>
        <IconButton icon="pencil" label="Rename" onPress={() => askToRename(take)} />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label="Delete note"
          onPress={() => askToDelete(take)}
        />
      </PanelHeader>
      <PanelScroll>
        <Section footer={sceneTake ? undefined : 'Open its .blend file to play, use or smooth this take.'}>
          <TakeRow take={take} />
        </Section>
        {sceneTake && (
          <ButtonRow>
            <Button kind="secondary" icon="play" label="Play" onPress={() => editTake('play')} />
            <Button label="Use" onPress={() => editTake('use')} />
            <Button
              kind="secondary"
              label="Revert"
              disabled={!sceneTake.inUse}
              onPress={() => editTake('revert')}
            />
          </ButtonRow>
        )}
        {hasMotion && <TakeSmoothing takeId={take.id} appliedStrength={sceneTake?.smoothing ?? 0} />}
      </PanelScroll>
    </>
  );
}
