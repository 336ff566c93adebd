import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Spacing } from '@/theme/tokens';
import type { SliderScale } from '@/utils/slider-scale';

import { AppText } from './AppText';
import { Slider } from './Slider';

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  scale: SliderScale;
  onChange(value: number): void;
}

export function SliderRow({ value, ...props }: SliderRowProps): ReactElement {
  const sharedValue = useDerivedValue(() => value);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText>{props.label}</AppText>
        <AppText variant="subhead" tone="secondary" style={styles.value}>
          {props.valueText}
        </AppText>
      </View>
      <Slider value={sharedValue} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  value: { fontVariant: ['tabular-nums'] },
});
