import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FrostedSurface } from '@/components/ui/FrostedSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/SpringPressable';
import { DARK_PALETTE, Fixed } from '@/theme/palette';
import { Corner, Size, Spacing } from '@/theme/tokens';

interface RoundButtonProps extends SpringPressableProps {
  icon: IconName;
  label: string;
  caption?: string;
  /** Makes the button a toggle. */
  isOn?: boolean;
}

export function RoundButton({ icon, label, caption, isOn, ...props }: RoundButtonProps): ReactElement {
  return (
    <SpringPressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      style={styles.button}
      {...props}
    >
      <FrostedSurface style={styles.disc}>
        <View style={[styles.face, isOn && styles.litFace]}>
          <Icon name={icon} tone={isOn ? 'onAccent' : 'text'} />
        </View>
      </FrostedSurface>
      {caption !== undefined && (
        <View style={styles.caption}>
          <AppText variant="caption" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 1 },
  disc: { ...Corner.round, width: Size.touch, height: Size.touch },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  litFace: { backgroundColor: DARK_PALETTE.accent },
  caption: { ...Corner.round, paddingHorizontal: Spacing.xs + 1, backgroundColor: Fixed.overlay },
});
