import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/stores/session';
import { clearRange, selectShot, setRangeEndAtPlayhead } from '@/stores/shots';

export function ShotTools(): ReactElement {
  const range = useSession((session) => session.scene?.range);
  const shots = useSession((session) => session.scene?.shots) ?? [];
  return (
    <Section
      title="Shot"
      footer={
        shots.length === 0 ? 'Bind cameras to timeline markers in Blender to list them here.' : undefined
      }
    >
      <Row label="In" value={`${range?.inFrame ?? 'Scene start'}`}>
        <Button
          kind="plain"
          label="Set here"
          aria-label="Set in frame here"
          onPress={() => setRangeEndAtPlayhead('inFrame')}
        />
      </Row>
      <Row label="Out" value={`${range?.outFrame ?? 'Scene end'}`}>
        <Button
          kind="plain"
          label="Set here"
          aria-label="Set out frame here"
          onPress={() => setRangeEndAtPlayhead('outFrame')}
        />
      </Row>
      <Row icon="albums" label="Whole scene" isChecked={!range} onPress={clearRange} />
      {shots.map((shot) => (
        <Row
          key={shot.inFrame}
          icon="videocam"
          tile="purple"
          label={shot.name}
          detail={`${shot.inFrame}–${shot.outFrame}`}
          isChecked={range?.inFrame === shot.inFrame && range.outFrame === shot.outFrame}
          onPress={() => selectShot(shot)}
        />
      ))}
    </Section>
  );
}
