import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { pluginLink } from '@/api/link/plugin-link';
import { type FrameDisplay, getServices } from '@/api/services';
import { AppText } from '@/components/ui/AppText';
import { FrostedSurface } from '@/components/ui/FrostedSurface';
import { useHostSetup } from '@/hooks/use-host-setup';
import { playHaptic } from '@/stores/haptics';
import { framePump } from '@/stores/picture';
import { useRecording } from '@/stores/recording';
import { selectAspect, useSession } from '@/stores/session';
import { DARK_PALETTE, Fixed } from '@/theme/palette';
import { Corner } from '@/theme/tokens';
import { type Extent, fitAspect } from '@/utils/geometry';
import { clampToRange } from '@/utils/range';

import { FramingGuides } from './FramingGuides';

const RETICLE_SIZE = 56;
const RETICLE_DURATION_MS = 700;
const UNIT_RANGE = { min: 0, max: 1 };

function attachDisplay(display: FrameDisplay | null): void {
  framePump.setDisplay(display);
}

function pickFocus(x: number, y: number): void {
  playHaptic();
  pluginLink.send({ type: 'pick-focus', x: clampToRange(x, UNIT_RANGE), y: clampToRange(y, UNIT_RANGE) });
}

/** The camera's frame, letterboxed in whatever space it is given. */
export function Picture(): ReactElement {
  const { Monitor } = getServices();
  const [bounds, setBounds] = useState<Extent>({ width: 0, height: 0 });
  const frame = fitAspect(bounds, useSession(selectAspect));
  const isTapToFocusOn = useHostSetup(({ tools }) => tools.tapToFocus);
  const isRecording = useRecording(({ phase }) => phase === 'recording');
  const countdown = useRecording(({ phase, countdownSeconds }) =>
    phase === 'countdown' ? countdownSeconds : null,
  );

  const reticlePosition = useSharedValue({ x: 0, y: 0 });
  const reticleOpacity = useSharedValue(0);
  const reticleStyle = useAnimatedStyle(() => ({
    opacity: reticleOpacity.get(),
    transform: [{ translateX: reticlePosition.get().x }, { translateY: reticlePosition.get().y }],
  }));
  const tap = Gesture.Tap()
    .enabled(isTapToFocusOn)
    .maxDistance(10)
    .onEnd(({ x, y }) => {
      reticlePosition.set({ x, y });
      reticleOpacity.set(
        withSequence(withTiming(1, { duration: 0 }), withDelay(RETICLE_DURATION_MS, withTiming(0))),
      );
      scheduleOnRN(pickFocus, x / frame.width, y / frame.height);
    });

  return (
    <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <GestureDetector gesture={tap}>
        <View accessible role="img" aria-label="Camera view" style={[styles.frame, frame]}>
          <Monitor ref={attachDisplay} />
          <FramingGuides frame={frame} />
          <Animated.View style={[styles.reticle, reticleStyle]} />
          {isRecording && <View style={styles.tally} />}
        </View>
      </GestureDetector>
      {countdown !== null && (
        <FrostedSurface style={styles.countdown}>
          <AppText role="timer" variant="largeTitle" allowFontScaling={false}>
            {countdown}
          </AppText>
        </FrostedSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', backgroundColor: DARK_PALETTE.card },
  tally: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: Fixed.record, pointerEvents: 'none' },
  reticle: {
    ...Corner.chip,
    position: 'absolute',
    left: -RETICLE_SIZE / 2,
    top: -RETICLE_SIZE / 2,
    width: RETICLE_SIZE,
    height: RETICLE_SIZE,
    borderWidth: 2,
    borderColor: DARK_PALETTE.accent,
    pointerEvents: 'none',
  },
  countdown: { ...Corner.round, width: 84, height: 84, alignItems: 'center', justifyContent: 'center' },
});
