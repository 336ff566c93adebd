import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { disconnect } from '@/stores/connection';
import { DARK_PALETTE, Fixed } from '@/theme/palette';
import { Corner } from '@/theme/tokens';

/** Covers the frozen frame, and every control, until the link is back. */
export function ReconnectingOverlay(): ReactElement {
  return (
    <View aria-modal style={styles.overlay}>
      <Card isPadded role="alert" style={styles.card}>
        <ActivityIndicator size="large" color={DARK_PALETTE.accent} />
        <AppText variant="headline" style={styles.text}>
          Reconnecting…
        </AppText>
        <Button kind="secondary" label="Back to Connect" onPress={disconnect} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Fixed.scrim,
  },
  card: { ...Corner.sheet, minWidth: 220 },
  text: { textAlign: 'center' },
});
