import type { ReactElement } from 'react';

import type { Host } from '@/api/storage/tables';
import { HostRow } from '@/components/connect/HostRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MAX_HOST_NAME_LENGTH } from '@/constants/limits';
import { openDialog } from '@/stores/dialogs';
import { deleteHost, updateHost, useHosts } from '@/stores/hosts';

function askToRename(host: Host): void {
  openDialog({
    title: 'Rename computer',
    input: { label: 'Name', initialText: host.name, maxLength: MAX_HOST_NAME_LENGTH },
    confirmLabel: 'Save',
    onConfirm: (name) => updateHost(host.id, { name }),
  });
}

function askToDelete(host: Host): void {
  openDialog({
    title: `Delete ${host.name}?`,
    message: 'This phone forgets its pairing, settings, marks and take notes. Nothing changes in Blender.',
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: () => deleteHost(host.id),
  });
}

export function SavedHosts(): ReactElement {
  const hosts = useHosts((state) => state.hosts);
  return (
    <Section title="Computers">
      {hosts.length === 0 && (
        <Row icon="desktop" label="None saved" detail="A computer is saved when you pair with it." />
      )}
      {hosts.map((host) => (
        <HostRow key={host.id} host={host}>
          <IconButton icon="pencil" label={`Rename ${host.name}`} onPress={() => askToRename(host)} />
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={`Delete ${host.name}`}
            onPress={() => askToDelete(host)}
          />
        </HostRow>
      ))}
    </Section>
  );
}
