import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { selectIsInTake, useRecording } from '@/stores/recording';
import { Animation } from '@/theme/tokens';

/** Fades out, and stops taking touches, while a take runs. It keeps its space, so no other control moves. */
export function HiddenInTake({ style, ...props }: ViewProps): ReactElement {
  const isInTake = useRecording(selectIsInTake);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isInTake ? 0 : 1, { duration: Animation.fadeMs }),
  }));
  return (
    <Animated.View
      aria-hidden={isInTake}
      style={[style, { pointerEvents: isInTake ? 'none' : 'auto' }, fadeStyle]}
      {...props}
    />
  );
}
