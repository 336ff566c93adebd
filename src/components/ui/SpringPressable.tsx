import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityProps, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { playHaptic } from '@/stores/haptics';
import { Animation } from '@/theme/tokens';

export interface SpringPressableProps extends PropsWithChildren<AccessibilityProps> {
  onPress(): void;
  disabled?: boolean;
  hitSlop?: number;
  pressedScale?: number;
  /** Takes presses while another finger drags. On Android, React Native's own Pressable gets none then. */
  worksDuringDrag?: boolean;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.4;
const PRESSED_DIMMING = 0.25;

export function SpringPressable({
  onPress,
  pressedScale = 0.95,
  worksDuringDrag,
  disabled,
  style,
  children,
  ...props
}: SpringPressableProps): ReactElement {
  const shrinkage = useReducedMotion() ? 0 : 1 - pressedScale;
  const pressDepth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressDepth.get() * PRESSED_DIMMING,
    transform: [{ scale: 1 - pressDepth.get() * shrinkage }],
  }));
  const pressableProps = {
    role: 'button' as const,
    disabled,
    onPressIn: () => pressDepth.set(withSpring(1, Animation.spring)),
    onPressOut: () => pressDepth.set(withSpring(0, Animation.spring)),
    onPress() {
      playHaptic();
      onPress();
    },
    ...props,
  };

  return worksDuringDrag ? (
    <GesturePressable aria-disabled={disabled} {...pressableProps}>
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GesturePressable>
  ) : (
    <AnimatedPressable style={[style, animatedStyle]} {...pressableProps}>
      {children}
    </AnimatedPressable>
  );
}
