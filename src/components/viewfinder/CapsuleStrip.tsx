import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '@/theme/tokens';

/** A row of capsules that scrolls when they do not fit. */
export function CapsuleStrip({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxWidth: '100%', alignSelf: 'center' },
  content: { alignItems: 'center', gap: Spacing.xs },
});
