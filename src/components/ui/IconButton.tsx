import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/palette';
import { Size } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface IconButtonProps extends SpringPressableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'accent', ...props }: IconButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={23} tone={tone} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: Size.touch, height: Size.touch, alignItems: 'center', justifyContent: 'center' },
});
