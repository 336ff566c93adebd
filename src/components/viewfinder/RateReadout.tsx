import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useSession } from '@/stores/session';
import { useStreamStats } from '@/stores/stream-stats';

import { Capsule } from './Capsule';

export function RateReadout(): ReactElement {
  const { captureFps, pictureFps, latencyMs } = useStreamStats();
  const isStill = useSession(({ stream }) => stream?.drawFps === 0) && pictureFps === 0;
  const capture = `${captureFps} fps`;
  const picture = isStill ? 'still' : `${pictureFps} fps`;
  const latency = `${latencyMs ?? '–'} ms`;

  return (
    <Capsule accessible aria-label={`Capture ${capture}, picture ${picture}, latency ${latency}`}>
      <Icon name="move" size={13} tone="secondary" />
      <AppText variant="readout">{capture}</AppText>
      <Icon name="image-outline" size={13} tone="secondary" />
      <AppText variant="readout">{picture}</AppText>
      <AppText variant="readout" tone="secondary">
        {`· ${latency}`}
      </AppText>
    </Capsule>
  );
}
