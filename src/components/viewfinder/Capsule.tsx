import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { FrostedSurface } from '@/components/ui/FrostedSurface';
import { Spacing } from '@/theme/tokens';

/** A row of readouts or controls over the picture. */
export function Capsule({ style, ...props }: ViewProps): ReactElement {
  return <FrostedSurface style={[styles.capsule, style]} {...props} />;
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Spacing.md,
  },
});
