import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Corner, Spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PlaceholderProps extends PropsWithChildren {
  icon: IconName;
  headline: string;
  help?: string;
}

/** Fills a screen that has nothing to show. Its children are the actions that would change that. */
export function Placeholder({ icon, headline, help, children }: PlaceholderProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.placeholder}>
      <View style={[styles.disc, { backgroundColor: palette.fill }]}>
        <Icon name={icon} size={38} tone="accent" />
      </View>
      <AppText role="heading" variant="headline" style={styles.text}>
        {headline}
      </AppText>
      {help !== undefined && (
        <AppText variant="subhead" tone="secondary" style={styles.text}>
          {help}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
  },
  disc: {
    ...Corner.round,
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: Spacing.xs,
  },
  text: { textAlign: 'center' },
  actions: { gap: Spacing.sm, marginTop: Spacing.md },
});
