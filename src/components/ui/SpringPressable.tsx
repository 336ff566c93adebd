import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { playHaptic } from '@/stores/haptics';
import { Animation } from '@/theme/tokens';

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.4;
const PRESSED_DIMMING = 0.25;

export function SpringPressable({
  onPress,
  pressedScale = 0.95,
  disabled,
  style,
  ...props
}: SpringPressableProps): ReactElement {
  const shrinkage = useReducedMotion() ? 0 : 1 - pressedScale;
  const pressDepth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressDepth.get() * PRESSED_DIMMING,
    transform: [{ scale: 1 - pressDepth.get() * shrinkage }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressDepth.set(withSpring(1, Animation.spring))}
      onPressOut={() => pressDepth.set(withSpring(0, Animation.spring))}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
