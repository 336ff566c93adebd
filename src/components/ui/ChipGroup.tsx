import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Corner, Size, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  /** One value makes the chips exclusive; an array makes each a toggle. */
  selected: Value | Value[];
  onPress(value: Value): void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selected,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  const palette = usePalette();
  const isMultiple = Array.isArray(selected);
  return (
    <View style={styles.group}>
      <AppText>{label}</AppText>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map(([value, optionLabel]) => {
          const isSelected = isMultiple ? selected.includes(value) : selected === value;
          return (
            <SpringPressable
              key={value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={optionLabel}
              onPress={() => onPress(value)}
              style={[styles.chip, { backgroundColor: isSelected ? palette.accent : palette.fill }]}
            >
              <AppText variant="readout" tone={isSelected ? 'onAccent' : 'text'}>
                {optionLabel}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md, gap: Spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  chip: {
    ...Corner.chip,
    flexGrow: 1,
    minWidth: Size.touch,
    height: Size.touch,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
