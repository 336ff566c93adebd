import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { SliderRow } from '@/components/ui/SliderRow';
import { CAPTURE_FPS_RANGE, PERCENT_RANGE, POSITION_SCALE_RANGE, STREAM_FPS_RANGE } from '@/constants/limits';
import { useHostSetup } from '@/hooks/use-host-setup';
import { getStabilizerLagMs } from '@/motion/stabilizer';
import { updateMotionSettings } from '@/stores/hosts';
import { useSession } from '@/stores/session';
import { roundToSignificant } from '@/utils/numbers';

import { KeyPolicyChoices } from './KeyPolicyChoices';
import { PanelHeader, PanelScroll } from './PanelLayout';
import { ScaleField } from './ScaleField';

const POSITION_SCALE = { ...POSITION_SCALE_RANGE, step: 0.001, isLogarithmic: true };
const QUALITIES = [
  ['low', 'Low'],
  ['medium', 'Medium'],
  ['high', 'High'],
] as const;
const LOCKS = [
  ['lockX', 'X'],
  ['lockY', 'Y'],
  ['lockZ', 'Z'],
  ['lockRot', 'Rotation'],
] as const;

export function MotionPanel(): ReactElement {
  const settings = useHostSetup((setup) => setup.settings);
  const maxCaptureFps = useSession((session) => session.maxCaptureFps);
  const lagMs = Math.round(
    getStabilizerLagMs(settings.stabilizer, Math.min(settings.captureFps, maxCaptureFps)),
  );

  return (
    <>
      <PanelHeader title="Motion settings" />
      <PanelScroll>
        <Section>
          <SliderRow
            label="Stabilizer"
            value={settings.stabilizer}
            valueText={`${settings.stabilizer}% · ${lagMs} ms lag`}
            scale={PERCENT_RANGE}
            onChange={(stabilizer) => updateMotionSettings({ stabilizer })}
          />
          <SliderRow
            label="Position scale"
            value={settings.positionScale}
            valueText={`${settings.positionScale}×`}
            scale={POSITION_SCALE}
            onChange={(scale) => updateMotionSettings({ positionScale: roundToSignificant(scale, 2) })}
          />
          <ScaleField scale={settings.positionScale} />
          <ChipGroup
            label="Lock"
            options={LOCKS}
            selected={LOCKS.map(([lock]) => lock).filter((lock) => settings[lock])}
            onPress={(lock) => updateMotionSettings({ [lock]: !settings[lock] })}
          />
        </Section>
        <Section title="When the camera has keys">
          <KeyPolicyChoices
            selected={settings.keyPolicy}
            onSelect={(keyPolicy) => updateMotionSettings({ keyPolicy })}
          />
        </Section>
        <Section title="Link">
          <SliderRow
            label="Capture rate"
            value={settings.captureFps}
            valueText={`${settings.captureFps} fps`}
            scale={CAPTURE_FPS_RANGE}
            onChange={(captureFps) => updateMotionSettings({ captureFps })}
          />
          <SliderRow
            label="Stream rate"
            value={settings.streamFps}
            valueText={`${settings.streamFps} fps`}
            scale={STREAM_FPS_RANGE}
            onChange={(streamFps) => updateMotionSettings({ streamFps })}
          />
          <ChipGroup
            label="Stream quality"
            options={QUALITIES}
            selected={settings.streamQuality}
            onPress={(streamQuality) => updateMotionSettings({ streamQuality })}
          />
        </Section>
      </PanelScroll>
    </>
  );
}
