import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Fixed, usePalette } from '@/theme/palette';
import { Animation, Corner, Size } from '@/theme/tokens';
import { convertToFraction, convertToValue, type SliderScale, stepValue } from '@/utils/slider-scale';

interface SliderProps {
  label: string;
  value: DerivedValue<number>;
  /** Spoken in place of the number. */
  valueText?: string;
  scale: SliderScale;
  isVertical?: boolean;
  disabled?: boolean;
  onChange(value: number): void;
}

export const THUMB_SIZE = 20;
const TRACK_THICKNESS = { resting: 4, dragged: 9 };
const DRAG_THRESHOLD = 4;

/** The thumb follows the finger on the UI thread. JavaScript hears only of a change by a whole step. */
export function Slider({
  label,
  value,
  valueText,
  scale,
  isVertical = false,
  disabled = false,
  onChange,
}: SliderProps): ReactElement {
  const palette = usePalette();
  const travel = useSharedValue(0);
  const draggedValue = useSharedValue<number | null>(null);
  const offset = useDerivedValue(
    () => convertToFraction(draggedValue.get() ?? value.get(), scale) * travel.get(),
  );
  const thickness = useSharedValue(TRACK_THICKNESS.resting);

  const moveThumb = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    const fraction = ((isVertical ? y : x) - THUMB_SIZE / 2) / travel.get();
    const next = convertToValue(isVertical ? 1 - fraction : fraction, scale);
    if (next !== draggedValue.get()) scheduleOnRN(onChange, next);
    draggedValue.set(next);
  };
  const pan = Gesture.Pan()
    .enabled(!disabled)
    .onBegin(() => thickness.set(withSpring(TRACK_THICKNESS.dragged, Animation.spring)))
    .onUpdate(moveThumb)
    .onFinalize(() => {
      thickness.set(withSpring(TRACK_THICKNESS.resting, Animation.spring));
      draggedValue.set(null);
    });
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event) => {
      moveThumb(event);
      draggedValue.set(null);
    });
  // A drag across the slider is left to the list that it is in.
  const threshold: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
  const gesture = Gesture.Race(isVertical ? pan.activeOffsetY(threshold) : pan.activeOffsetX(threshold), tap);

  const trackStyle = useAnimatedStyle(() => ({ [isVertical ? 'width' : 'height']: thickness.get() }));
  const fillStyle = useAnimatedStyle(() => {
    const unfilled = travel.get() - offset.get();
    return { transform: [isVertical ? { translateY: unfilled } : { translateX: -unfilled }] };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { translateY: -offset.get() } : { translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? 'none' : 'pan-y'}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(stepValue(value.get(), nativeEvent.actionName === 'increment' ? 1 : -1, scale))
        }
        onLayout={({ nativeEvent: { layout } }) =>
          travel.set((isVertical ? layout.height : layout.width) - THUMB_SIZE)
        }
        style={isVertical ? styles.vertical : styles.horizontal}
      >
        <Animated.View style={[styles.track, { backgroundColor: palette.track }, trackStyle]}>
          <Animated.View style={[styles.fill, { backgroundColor: palette.accent }, fillStyle]} />
        </Animated.View>
        <Animated.View
          style={[styles.thumb, isVertical ? styles.thumbAtBottom : styles.thumbAtLeft, thumbStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  horizontal: {
    flexGrow: 1,
    height: Size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  vertical: { flexGrow: 1, width: Size.touch, alignItems: 'center', paddingVertical: THUMB_SIZE / 2 },
  track: { ...Corner.round, flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  thumb: {
    ...Corner.round,
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: Fixed.white,
    boxShadow: `0 1px 3px ${Fixed.scrim}`,
  },
  thumbAtLeft: { left: 0 },
  thumbAtBottom: { bottom: 0 },
});
