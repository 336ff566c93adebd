import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useHostSetup } from '@/hooks/use-host-setup';
import { updateToolSettings } from '@/stores/hosts';
import { setControlsHidden } from '@/stores/viewfinder';

import { ToolSwitch } from './ToolSwitch';

const MASKS = (['off', '2.39', '1.85', '16:9', '1:1', '9:16'] as const).map(
  (mask) => [mask, mask === 'off' ? 'Off' : mask] as const,
);
const SHADINGS = [
  ['wireframe', 'Wireframe'],
  ['solid', 'Solid'],
  ['material', 'Material'],
  ['rendered', 'Rendered'],
] as const;

export function FramingTools(): ReactElement {
  const tools = useHostSetup((setup) => setup.tools);
  return (
    <Section title="Framing" footer="Shading changes the picture on this phone alone.">
      <ToolSwitch tool="thirds" icon="grid" label="Thirds" />
      <ToolSwitch tool="centerMark" icon="add" label="Centre mark" />
      <ToolSwitch tool="safeAreas" icon="tablet-landscape-outline" label="Safe areas" />
      <ToolSwitch tool="horizonGauge" icon="git-commit" label="Horizon gauge" />
      <Row icon="eye-off" label="Hide controls" onPress={() => setControlsHidden(true)} />
      <ChipGroup
        label="Aspect mask"
        options={MASKS}
        selected={tools.aspectMask}
        onPress={(aspectMask) => updateToolSettings({ aspectMask })}
      />
      <ChipGroup
        label="Shading"
        options={SHADINGS}
        selected={tools.shading}
        onPress={(shading) => updateToolSettings({ shading })}
      />
    </Section>
  );
}
