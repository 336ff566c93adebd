import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCameraRoll } from '@/hooks/use-live-values';
import { DARK_PALETTE, Fixed } from '@/theme/palette';
import { Corner } from '@/theme/tokens';

const LEVEL_TOLERANCE_RADIANS = 0.01;

/** Two bars that stay parallel to the true horizon, and turn green when the camera is level. */
export function HorizonGauge(): ReactElement {
  const roll = useCameraRoll();
  const gaugeStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${roll.get().toFixed(3)}rad` }] }));
  const barStyle = useAnimatedStyle(() => ({
    backgroundColor:
      Math.abs(roll.get()) < LEVEL_TOLERANCE_RADIANS ? DARK_PALETTE.success : DARK_PALETTE.accent,
  }));
  return (
    <Animated.View role="img" aria-label="Horizon gauge" style={[styles.gauge, gaugeStyle]}>
      <Animated.View style={[styles.bar, barStyle]} />
      <Animated.View style={[styles.bar, barStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 150, flexDirection: 'row', justifyContent: 'space-between' },
  bar: { ...Corner.round, width: 48, height: 2, boxShadow: `0 0 0 1px ${Fixed.scrim}` },
});
