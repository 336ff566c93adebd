import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveNumber } from '@/components/ui/LiveNumber';
import { useCurrentFrame } from '@/hooks/use-live-values';
import { useRecording } from '@/stores/recording';
import { getRecordableRange, useSession } from '@/stores/session';
import { Fixed } from '@/theme/palette';
import { Corner, Spacing } from '@/theme/tokens';

import { Capsule } from './Capsule';

export function FrameCounter(): ReactElement {
  const frame = useCurrentFrame();
  const scene = useSession((session) => session.scene);
  const isRecording = useRecording(({ phase }) => phase === 'recording');
  const lastFrame = scene ? getRecordableRange(scene).max : 0;
  const characterCount = Math.max(
    ...[scene?.frameStart, scene?.frameEnd, lastFrame].map((each) => `${each ?? 0}`.length),
  );

  return (
    <Capsule>
      {isRecording && (
        <View style={styles.badge}>
          <View style={styles.dot} />
          <AppText variant="readout">REC</AppText>
        </View>
      )}
      <LiveNumber label="Current frame" value={frame} characterCount={characterCount} />
      <AppText variant="readout" tone="secondary">{`/ ${lastFrame}`}</AppText>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...Corner.round,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    height: 24,
    marginLeft: -Spacing.sm,
    paddingHorizontal: Spacing.sm,
    backgroundColor: Fixed.record,
  },
  dot: { ...Corner.round, width: 8, height: 8, backgroundColor: Fixed.white },
});
