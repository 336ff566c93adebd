import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { Animation } from '@/theme/tokens';

const MAX_STAGGERED_INDEX = 8;

/** Fades its children up when it mounts, later for each `index`. */
export function RiseIn({ index = 0, children }: PropsWithChildren<{ index?: number }>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * Animation.staggerMs;
    progress.set(withDelay(delayMs, withTiming(1, { duration: Animation.fadeMs })));
  }, [index, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * Animation.riseDistance }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
