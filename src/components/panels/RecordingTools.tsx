import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useHostSetup } from '@/hooks/use-host-setup';
import { updateToolSettings } from '@/stores/hosts';
import { goAgain, setChannelArmed, useRecording } from '@/stores/recording';

import { ToolSwitch } from './ToolSwitch';

const SPEEDS = [
  [1, 'Full'],
  [0.5, 'Half'],
  [0.25, 'Quarter'],
] as const;
const PASSES = [
  ['position', 'Position'],
  ['rotation', 'Rotation'],
  ['focal', 'Focal'],
  ['focus', 'Focus'],
] as const;

export function RecordingTools(): ReactElement {
  const tools = useHostSetup((setup) => setup.tools);
  const hasLastTake = useRecording((recording) => recording.lastTake !== null);
  return (
    <Section title="Recording" footer="A pass that isn’t armed plays its keys, and keeps them.">
      <Row
        icon="repeat"
        tile="green"
        label="Go again"
        detail="Retake the last take from its start."
        disabled={!hasLastTake}
        onPress={goAgain}
      />
      <ToolSwitch tool="countdown" icon="timer" tile="amber" label="Countdown" />
      <ChipGroup
        label="Scene speed"
        options={SPEEDS}
        selected={tools.speed}
        onPress={(speed) => updateToolSettings({ speed })}
      />
      <ChipGroup
        label="Passes"
        options={PASSES}
        selected={tools.channels}
        onPress={(channel) => setChannelArmed(channel, !tools.channels.includes(channel))}
      />
    </Section>
  );
}
