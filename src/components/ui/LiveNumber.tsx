import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

import { usePalette } from '@/theme/palette';
import { Typography } from '@/theme/tokens';

interface LiveNumberProps {
  label: string;
  value: DerivedValue<number>;
  decimalCount?: number;
  characterCount: number;
  style?: StyleProp<TextStyle>;
}

// Of React Native's views, only a text input can have its text set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const DIGIT_WIDTH = 9;

export function LiveNumber({
  label,
  value,
  decimalCount = 0,
  characterCount,
  style,
}: LiveNumberProps): ReactElement {
  const palette = usePalette();
  const animatedProps = useAnimatedProps(() => {
    const text = value.get().toFixed(decimalCount);
    return { text, defaultValue: text };
  });
  return (
    <AnimatedTextInput
      readOnly
      aria-label={label}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[styles.number, { color: palette.text, width: characterCount * DIGIT_WIDTH }, style]}
    />
  );
}

const styles = StyleSheet.create({
  number: { ...Typography.readout, padding: 0, textAlign: 'right', pointerEvents: 'none' },
});
