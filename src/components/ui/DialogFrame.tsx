import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { Fixed } from '@/theme/palette';
import { Corner, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { RiseIn } from './RiseIn';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

/** A question over the whole screen. It is not a native modal, so screens can change beneath it. */
export function DialogFrame({ title, onDismiss, children }: DialogFrameProps): ReactElement {
  useBackButton(() => {
    onDismiss();
    return true;
  });

  return (
    <KeyboardAvoidingView
      aria-modal
      role="dialog"
      aria-label={title}
      behavior="padding"
      style={styles.backdrop}
    >
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <RiseIn>
            <Card isPadded style={styles.card}>
              <AppText role="heading" variant="headline" numberOfLines={3}>
                {title}
              </AppText>
              {children}
            </Card>
          </RiseIn>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: Fixed.scrim },
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: Spacing.lg },
  card: { ...Corner.sheet, width: '100%', maxWidth: 380, alignSelf: 'center' },
});
