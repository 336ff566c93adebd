import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveNumber } from '@/components/ui/LiveNumber';
import { Slider } from '@/components/ui/Slider';
import { FOCAL_MM_RANGE } from '@/constants/limits';
import { useFocalMm } from '@/hooks/use-live-values';
import { moveLens } from '@/stores/lens';
import { selectHasCamera, useSession } from '@/stores/session';
import { Spacing } from '@/theme/tokens';

import { Capsule } from './Capsule';

const ZOOM_SCALE = { ...FOCAL_MM_RANGE, step: 0.1, isLogarithmic: true };

export function ZoomControl({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const focalMm = useFocalMm();
  const hasCamera = useSession(selectHasCamera);
  return (
    <Capsule style={isVertical ? styles.vertical : styles.horizontal}>
      <View style={styles.readout}>
        <LiveNumber
          label="Focal length in millimetres"
          value={focalMm}
          characterCount={4}
          style={styles.number}
        />
        <AppText variant="caption" tone="secondary">
          mm
        </AppText>
      </View>
      <Slider
        label="Focal length"
        value={focalMm}
        scale={ZOOM_SCALE}
        isVertical={isVertical}
        disabled={!hasCamera}
        onChange={(mm) => moveLens('focalMm', mm)}
      />
    </Capsule>
  );
}

const styles = StyleSheet.create({
  horizontal: { flex: 1 },
  vertical: { flexDirection: 'column', paddingHorizontal: 0, paddingVertical: Spacing.md },
  readout: { alignItems: 'center' },
  number: { textAlign: 'center' },
});
