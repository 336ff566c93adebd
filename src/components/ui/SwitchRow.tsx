import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Fixed, usePalette } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'tile'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_COLORS = { thumbColor: Fixed.white, activeThumbColor: Fixed.white };

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row {...rowProps}>
      <Switch
        aria-label={rowProps.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: palette.accent, false: palette.track }}
        hitSlop={Spacing.md}
        style={styles.switch}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: Spacing.sm },
});
