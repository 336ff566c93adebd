import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TILT_OFFSET_DEGREES_RANGE } from '@/constants/limits';
import { useHostSetup } from '@/hooks/use-host-setup';
import { setTiltOffset } from '@/stores/capture';
import { updateMotionSettings } from '@/stores/hosts';
import { deleteMark, goToMark, saveMark } from '@/stores/marks';
import { selectHasCamera, useSession } from '@/stores/session';

import { ToolSwitch } from './ToolSwitch';

export function MovingTools(): ReactElement {
  const levelHorizon = useHostSetup(({ settings }) => settings.levelHorizon);
  const tiltOffsetDegrees = useSession((session) => session.tiltOffsetDegrees);
  const marks = useHostSetup(({ tools }) => tools.marks);
  const hasCamera = useSession(selectHasCamera);
  return (
    <>
      <Section title="Moving">
        <ToolSwitch
          tool="sticks"
          icon="game-controller"
          tile="blue"
          label="Thumb sticks"
          detail={'Left: dolly and truck.\nRight: crane and pan.'}
        />
        <SwitchRow
          icon="remove"
          tile="green"
          label="Level horizon"
          isOn={levelHorizon}
          onChange={(isOn) => updateMotionSettings({ levelHorizon: isOn })}
        />
        <SliderRow
          label="Tilt offset"
          value={tiltOffsetDegrees}
          valueText={`${tiltOffsetDegrees}°`}
          scale={TILT_OFFSET_DEGREES_RANGE}
          onChange={setTiltOffset}
        />
      </Section>
      <Section title="Marks">
        {marks.map((mark) => (
          <Row
            key={mark.id}
            icon="location"
            tile="teal"
            label={mark.name}
            value={`${Math.round(mark.focalMm)} mm`}
            onPress={() => goToMark(mark)}
          >
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={`Delete ${mark.name}`}
              onPress={() => deleteMark(mark.id)}
            />
          </Row>
        ))}
        <Button kind="plain" icon="add" label="Save a mark here" disabled={!hasCamera} onPress={saveMark} />
      </Section>
    </>
  );
}
