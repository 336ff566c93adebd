import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { requestTake, selectIsInTake, stopTake, useRecording } from '@/stores/recording';
import { selectHasCamera, useSession } from '@/stores/session';
import { Fixed } from '@/theme/palette';
import { Animation, Corner } from '@/theme/tokens';

const RING_SIZE = 68;
const CORE_SIZE = 54;
const TIMING = { duration: Animation.fadeMs };

export function RecordButton(): ReactElement {
  const isInTake = useRecording(selectIsInTake);
  const isSaving = useRecording(({ phase }) => phase === 'saving');
  const hasCamera = useSession(selectHasCamera);
  const coreStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isInTake ? Corner.chip.borderRadius : CORE_SIZE / 2, TIMING),
    transform: [{ scale: withTiming(isInTake ? 0.55 : 1, TIMING) }],
  }));

  return (
    <SpringPressable
      worksDuringDrag
      aria-label={isInTake ? 'Stop' : 'Record'}
      disabled={isSaving || (!hasCamera && !isInTake)}
      onPress={isInTake ? stopTake : requestTake}
      style={styles.ring}
    >
      <Animated.View style={[styles.core, coreStyle]} />
      {isSaving && <ActivityIndicator color={Fixed.white} style={StyleSheet.absoluteFill} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...Corner.round,
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: Fixed.white,
    backgroundColor: Fixed.overlay,
    boxShadow: `0 0 0 1px ${Fixed.scrim}`,
  },
  core: { width: CORE_SIZE, height: CORE_SIZE, backgroundColor: Fixed.record },
});
