import { format, isToday } from 'date-fns';
import type { ReactElement } from 'react';

import { pluginLink } from '@/api/link/plugin-link';
import type { Take } from '@/api/storage/tables';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { KEY_POLICY_TEXT } from '@/constants/key-policies';
import { useSession } from '@/stores/session';

const STATES = {
  inUse: { icon: 'checkmark', tile: 'green', text: 'In use' },
  reverted: { icon: 'film', tile: 'blue', text: 'Reverted' },
  absent: { icon: 'document-outline', tile: 'gray', text: 'Not in the open file' },
} as const;

export function TakeRow({ take, onPress }: { take: Take; onPress?(): void }): ReactElement {
  const sceneTake = useSession((session) => session.sceneTakes.get(take.id));
  const stateInFile = sceneTake?.inUse ? STATES.inUse : STATES.reverted;
  const { icon, tile, text } = sceneTake ? stateInFile : STATES.absent;
  const time = format(take.createdAt, isToday(take.createdAt) ? 'HH:mm' : 'd MMM, HH:mm');
  const facts = `${take.startFrame}–${take.endFrame} · ${KEY_POLICY_TEXT[take.keyPolicy].label} · ${time}`;

  return (
    <Row
      icon={icon}
      tile={tile}
      label={take.label}
      detail={`${facts}\n${text} · ${take.cameraName}`}
      onPress={onPress}
    >
      {sceneTake && (
        <IconButton
          icon={sceneTake.starred ? 'star' : 'star-outline'}
          tone={sceneTake.starred ? 'accent' : 'secondary'}
          label={`${sceneTake.starred ? 'Unstar' : 'Star'} ${take.label}`}
          onPress={() =>
            pluginLink.send({
              type: 'edit-take',
              takeId: take.id,
              action: 'star',
              starred: !sceneTake.starred,
            })
          }
        />
      )}
    </Row>
  );
}
