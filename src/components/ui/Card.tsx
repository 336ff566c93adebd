import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Corner, Spacing } from '@/theme/tokens';

export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }): ReactElement {
  const palette = usePalette();
  const surface = { backgroundColor: palette.card, boxShadow: palette.cardShadow };
  return <View style={[Corner.card, surface, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  padded: { padding: Spacing.lg, gap: Spacing.md },
});
