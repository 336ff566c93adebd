import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { SliderRow } from '@/components/ui/SliderRow';
import { moveLens } from '@/stores/lens';
import { useSession } from '@/stores/session';
import { roundToSignificant } from '@/utils/numbers';

import { ToolSwitch } from './ToolSwitch';

const FOCUS_METERS_SCALE = { min: 0.1, max: 200, step: 0.01, isLogarithmic: true };
const F_STOP_SCALE = { min: 0.5, max: 22, step: 0.1, isLogarithmic: true };

export function LensTools(): ReactElement {
  const lens = useSession((session) => session.lens);
  const unitScale = useSession((session) => session.scene?.unitScale ?? 1);
  const overrideNote =
    lens?.focusObject &&
    `This camera focuses on the object ${lens.focusObject}, which overrides the distance.`;
  return (
    <Section title="Lens" footer={overrideNote}>
      <ToolSwitch tool="primes" icon="aperture" tile="purple" label="Prime lenses" />
      <ToolSwitch tool="tapToFocus" icon="scan" tile="amber" label="Tap to focus" />
      {lens && (
        <SliderRow
          label="Focus distance"
          value={lens.focusDistance * unitScale}
          valueText={`${roundToSignificant(lens.focusDistance * unitScale, 3)} m`}
          scale={FOCUS_METERS_SCALE}
          onChange={(meters) => moveLens('focusDistance', meters / unitScale)}
        />
      )}
      {lens && (
        <SliderRow
          label="Aperture"
          value={lens.fStop}
          valueText={`f/${roundToSignificant(lens.fStop, 2)}`}
          scale={F_STOP_SCALE}
          onChange={(fStop) => moveLens('fStop', fStop)}
        />
      )}
    </Section>
  );
}
