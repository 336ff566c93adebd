import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FrostedSurface } from '@/components/ui/FrostedSurface';
import { Icon } from '@/components/ui/Icon';
import { captureLoop } from '@/stores/capture';
import { DARK_PALETTE } from '@/theme/palette';
import { Animation, Corner, Size } from '@/theme/tokens';

const STICKS = {
  left: { label: 'Dolly and truck stick', icon: 'move', horizontalAxis: 'truck', verticalAxis: 'dolly' },
  right: {
    label: 'Crane and pan stick',
    icon: 'swap-vertical',
    horizontalAxis: 'pan',
    verticalAxis: 'crane',
  },
} as const;
const BASE_SIZE = 88;
const TRAVEL = 40;
const KNOB_TRAVEL = (BASE_SIZE - Size.touch) / 2;

type Side = keyof typeof STICKS;

/** Squaring gives fine control near the centre. `x` is to the right and `y` is down, from -1 to 1. */
function setDeflection(side: Side, x: number, y: number): void {
  const { horizontalAxis, verticalAxis } = STICKS[side];
  captureLoop.setSticks({ [horizontalAxis]: x * Math.abs(x), [verticalAxis]: -y * Math.abs(y) });
}

export function ThumbStick({ side }: { side: Side }): ReactElement {
  const deflection = useSharedValue({ x: 0, y: 0 });
  useEffect(() => () => setDeflection(side, 0, 0), [side]);

  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => {
      const divisor = Math.max(TRAVEL, Math.hypot(translationX, translationY));
      const [x, y] = [translationX / divisor, translationY / divisor];
      deflection.set({ x, y });
      scheduleOnRN(setDeflection, side, x, y);
    })
    .onFinalize(() => {
      deflection.set(withSpring({ x: 0, y: 0 }, Animation.spring));
      scheduleOnRN(setDeflection, side, 0, 0);
    });
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: deflection.get().x * KNOB_TRAVEL },
      { translateY: deflection.get().y * KNOB_TRAVEL },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="group" aria-label={STICKS[side].label}>
        <FrostedSurface style={styles.base}>
          <Animated.View style={[styles.knob, knobStyle]}>
            <Icon name={STICKS[side].icon} />
          </Animated.View>
        </FrostedSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  base: {
    ...Corner.round,
    width: BASE_SIZE,
    height: BASE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    ...Corner.round,
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.track,
  },
});
