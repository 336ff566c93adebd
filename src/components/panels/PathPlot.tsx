import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Vector3 } from '@/api/protocol/fields';
import { AppText } from '@/components/ui/AppText';
import { DARK_PALETTE } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';
import { convertToFraction } from '@/utils/slider-scale';

const WIDTH = 300;
const LANE_HEIGHT = 36;
const LANE_PADDING = 3;
const AXES = [
  [0, 'X'],
  [1, 'Y'],
  [2, 'Z'],
] as const;
/** An axis that moves less than this is drawn flat, and not as magnified rounding error. */
const MIN_HALF_SPAN = 0.001;

/** Each axis of the position against time: the raw move in grey, under the keyed one. */
export function PathPlot({ raw, keyed }: { raw: Vector3[]; keyed: Vector3[] }): ReactElement {
  return (
    <View accessible role="img" aria-label="Path before and after smoothing" style={styles.plot}>
      {AXES.map(([axis, name]) => {
        const values = [...raw, ...keyed].map((position) => position[axis]);
        const range = { min: Math.min(...values) - MIN_HALF_SPAN, max: Math.max(...values) + MIN_HALF_SPAN };
        const buildPoints = (path: Vector3[]): string =>
          path
            .map((position, index) => {
              const y =
                LANE_PADDING +
                (1 - convertToFraction(position[axis], range)) * (LANE_HEIGHT - 2 * LANE_PADDING);
              return `${(index / Math.max(1, path.length - 1)) * WIDTH},${y}`;
            })
            .join(' ');
        return (
          <View key={name} style={styles.lane}>
            <AppText variant="caption" tone="secondary">
              {name}
            </AppText>
            <Svg
              height={LANE_HEIGHT}
              viewBox={`0 0 ${WIDTH} ${LANE_HEIGHT}`}
              preserveAspectRatio="none"
              style={styles.curves}
            >
              <Polyline
                points={buildPoints(raw)}
                fill="none"
                stroke={DARK_PALETTE.secondary}
                strokeWidth={1}
              />
              <Polyline
                points={buildPoints(keyed)}
                fill="none"
                stroke={DARK_PALETTE.accent}
                strokeWidth={1.5}
              />
            </Svg>
          </View>
        );
      })}
      <View style={[styles.lane, styles.legend]}>
        <AppText variant="caption" tone="secondary">
          — Before
        </AppText>
        <AppText variant="caption" tone="accent">
          — After
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md, gap: Spacing.xs },
  lane: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  curves: { flex: 1 },
  legend: { justifyContent: 'center' },
});
