import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SettingsButton } from '@/components/settings/SettingsButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useIsLowWindow } from '@/hooks/use-is-low-window';
import { type AccessChoice, chooseAccess, useAccess } from '@/stores/access';
import { Corner, Spacing } from '@/theme/tokens';

import { describeAccess } from './access-text';
import { AccessOptions } from './AccessOptions';

const LEVEL_ROWS = {
  active: { icon: 'checkmark-circle', tile: 'green' },
  expired: { icon: 'time', tile: 'amber', detail: 'Nothing was charged. Choose how to carry on.' },
  unverified: {
    icon: 'cloud-offline',
    tile: 'amber',
    detail: 'Go online and tap Restore purchases to verify your unlimited access.',
  },
} as const;

async function applyChoice(choice: AccessChoice): Promise<void> {
  if ((await chooseAccess(choice)) && useAccess.getState().level === 'active') router.dismissTo('/');
}

export function WelcomeScreen(): ReactElement {
  const hasBack = useNavigation().canGoBack();
  const isLowWindow = useIsLowWindow();
  const level = useAccess((access) => access.level);
  const statusText = useAccess(describeAccess);
  const pendingChoice = useAccess((access) => access.pendingChoice);
  const error = useAccess((access) => access.error);

  return (
    <Screen hasBack={hasBack} action={!hasBack && <SettingsButton />}>
      <View style={[styles.content, isLowWindow && styles.columns]}>
        <View style={isLowWindow ? styles.sideHero : styles.hero}>
          <Image source={require('../../../assets/icon.png')} style={styles.logo} />
          <View style={styles.titles}>
            <AppText role="heading" variant="largeTitle">
              Dollyhand
            </AppText>
            <AppText variant="subhead" tone="secondary">
              Walk through your Blender scene, and record the shot by hand.
            </AppText>
          </View>
        </View>
        <View style={[styles.choices, isLowWindow && styles.column]}>
          {level !== 'none' && (
            <Card>
              <Row label={statusText} {...LEVEL_ROWS[level]} />
            </Card>
          )}
          {error !== null && (
            <AppText role="alert" variant="subhead" tone="danger">
              {error}
            </AppText>
          )}
          <AccessOptions onChoose={applyChoice} />
          <ButtonRow>
            <Button
              kind="plain"
              label="Restore purchases"
              isBusy={pendingChoice === 'restore'}
              disabled={pendingChoice !== null}
              onPress={() => applyChoice('restore')}
            />
            {!hasBack && (level === 'none' || level === 'active') && (
              <Button
                kind="plain"
                label={level === 'none' ? 'Not now' : 'Continue'}
                onPress={() => router.replace('/connect')}
              />
            )}
          </ButtonRow>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: Spacing.lg },
  hero: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg, marginBottom: Spacing.sm },
  logo: { borderRadius: Corner.sheet.borderRadius, width: 88, height: 88 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  sideHero: { width: '36%', gap: Spacing.md },
  choices: { gap: Spacing.lg },
  titles: { flexShrink: 1, gap: Spacing.xs },
});
