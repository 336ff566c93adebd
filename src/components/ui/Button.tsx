import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Corner, Size, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const TONES = { primary: 'onAccent', secondary: 'text', plain: 'accent', destructive: 'danger' } as const;

interface ButtonProps extends SpringPressableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const tone = TONES[kind];
  const backgroundColor = {
    primary: palette.accent,
    secondary: palette.fill,
    destructive: palette.fill,
    plain: undefined,
  }[kind];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant="headline" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...Corner.control,
    minHeight: Size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
