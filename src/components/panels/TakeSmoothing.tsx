import { type ReactElement, useEffect, useRef, useState } from 'react';

import { pluginLink } from '@/api/link/plugin-link';
import { Section } from '@/components/ui/Section';
import { SliderRow } from '@/components/ui/SliderRow';
import { PERCENT_RANGE } from '@/constants/limits';
import { useSession } from '@/stores/session';

import { PathPlot } from './PathPlot';

/** Each smoothing is an undo step in Blender, so it is sent only once the slider has settled. */
const DEBOUNCE_MS = 300;

export function TakeSmoothing({
  takeId,
  appliedStrength,
}: {
  takeId: string;
  appliedStrength: number;
}): ReactElement {
  const path = useSession(({ takePath }) => (takePath?.takeId === takeId ? takePath : null));
  const [draft, setDraft] = useState({ appliedStrength, strength: appliedStrength });
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (draft.appliedStrength !== appliedStrength) setDraft({ appliedStrength, strength: appliedStrength });

  useEffect(() => pluginLink.send({ type: 'get-take-path', takeId }), [takeId, appliedStrength]);

  const changeStrength = (strength: number): void => {
    setDraft({ appliedStrength, strength });
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(
      () => pluginLink.send({ type: 'edit-take', takeId, action: 'smooth', strength }),
      DEBOUNCE_MS,
    );
  };

  return (
    <Section footer="Smoothing starts from the raw move, adds no lag, and can be changed at any time.">
      <SliderRow
        label="Smoothing"
        value={draft.strength}
        valueText={draft.strength === 0 ? 'As shot' : `${draft.strength}%`}
        scale={PERCENT_RANGE}
        onChange={changeStrength}
      />
      {path && <PathPlot raw={path.raw} keyed={path.keyed} />}
    </Section>
  );
}
