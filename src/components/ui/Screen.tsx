import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsLowWindow } from '@/hooks/use-is-low-window';
import { usePalette } from '@/theme/palette';
import { Size, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  hasBack?: boolean;
  action?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A scrolling page of a readable width, under a large title that moves into the bar in a low window. */
export function Screen({ title, hasBack, action, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsLowWindow();
  const heading = title !== undefined && (
    <AppText
      role="heading"
      variant={isCompact ? 'title' : 'largeTitle'}
      style={isCompact && styles.compactTitle}
    >
      {title}
    </AppText>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.background }]}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.column, styles.bar]}>
          {hasBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          <View style={styles.fill}>{isCompact && heading}</View>
          {action}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {!isCompact && heading}
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: Size.readableWidth, alignSelf: 'center' },
  bar: { minHeight: Size.row, flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.xs },
  compactTitle: { paddingLeft: Spacing.md },
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.xl,
  },
});
