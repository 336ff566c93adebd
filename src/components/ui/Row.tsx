import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fixed, TileColor } from '@/theme/palette';
import { Size, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

export interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tile?: keyof typeof TileColor;
  /** Makes the row one of a set of choices, with a tick in place of the chevron. */
  isChecked?: boolean;
  disabled?: boolean;
  /** Controls of their own, at the row's end. */
  children?: ReactNode;
  onPress?(): void;
}

export function Row({
  label,
  detail,
  value,
  icon,
  tile = 'gray',
  isChecked,
  disabled,
  children,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: TileColor[tile] }]}>
          <Icon name={icon} size={18} color={Fixed.white} />
        </View>
      )}
      <View style={styles.text}>
        <AppText numberOfLines={4}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="footnote" tone="secondary" numberOfLines={4}>
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="subhead" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {isChecked && <Icon name="checkmark" tone="accent" />}
      {onPress && isChecked === undefined && !children && (
        <Icon name="chevron-forward" size={16} tone="secondary" />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <SpringPressable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          aria-label={[label, detail, value].filter(Boolean).join(', ')}
          disabled={disabled}
          pressedScale={0.98}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </SpringPressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: Size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: 10,
  },
  tile: {
    width: Size.iconTile,
    height: Size.iconTile,
    borderRadius: 8,
    borderCurve: 'continuous',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: -Spacing.sm, paddingRight: Spacing.sm },
});
