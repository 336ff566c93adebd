import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Fixed } from '@/theme/palette';
import { Corner } from '@/theme/tokens';

/** A dark surface over the picture: glass or blur on iOS, and a translucent fill elsewhere. */
export function FrostedSurface({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View style={[styles.surface, style]} {...props}>
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme="dark" style={styles.backdrop} />
      ) : (
        Platform.OS === 'ios' && <BlurView tint="dark" intensity={30} style={styles.backdrop} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...Corner.sheet,
    overflow: 'hidden',
    backgroundColor: Fixed.overlay,
    borderColor: Fixed.overlayEdge,
    borderWidth: StyleSheet.hairlineWidth,
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
