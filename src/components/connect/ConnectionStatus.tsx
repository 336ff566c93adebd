import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { LinkTarget } from '@/api/link/address';
import type { ConnectFailure } from '@/api/link/handshake';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CONNECT_FAILURE_TEXT } from '@/constants/connect-failures';
import { connect, disconnect } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { usePalette } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';

const RETRY_LABELS: Partial<Record<ConnectFailure, string>> = {
  wifiOff: 'Connect anyway',
  unpaired: 'Ask Blender',
};

export function ConnectionStatus(): ReactElement | null {
  const state = useSession((session) => session.state);
  const target = useSession((session) => session.target);
  const failure = useSession((session) => session.failure);
  if (target && failure) return <FailureCard target={target} failure={failure} />;
  return target && state === 'connecting' ? <ProgressCard target={target} /> : null;
}

function ProgressCard({ target }: { target: LinkTarget }): ReactElement {
  const palette = usePalette();
  const approvalCode = useSession((session) => session.approvalCode);
  return (
    <Card isPadded aria-live="polite">
      <View style={styles.heading}>
        <ActivityIndicator color={palette.accent} />
        <AppText variant="headline" numberOfLines={2} style={styles.title}>
          {approvalCode === null ? `Connecting to ${target.name}…` : 'Press Allow in Blender'}
        </AppText>
      </View>
      {approvalCode !== null && (
        <>
          <AppText variant="subhead" tone="secondary">
            Its Dollyhand panel shows the same code:
          </AppText>
          <AppText variant="largeTitle" numberOfLines={1} style={styles.code}>
            {approvalCode}
          </AppText>
        </>
      )}
      <Button kind="secondary" label="Cancel" onPress={disconnect} />
    </Card>
  );
}

function FailureCard({ target, failure }: { target: LinkTarget; failure: ConnectFailure }): ReactElement {
  const { title, advice } = CONNECT_FAILURE_TEXT[failure];
  const retryConnection = (): Promise<void> =>
    failure === 'unpaired'
      ? connect({ ...target, key: undefined }, { ignoreWifi: true, askApproval: true })
      : connect(target, { ignoreWifi: failure === 'wifiOff' });

  return (
    <Card isPadded role="alert">
      <View style={styles.heading}>
        <Icon name="warning" tone="accent" size={24} />
        <View style={styles.title}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" tone="secondary" numberOfLines={1}>
            {target.name}
          </AppText>
        </View>
      </View>
      <AppText variant="subhead">{advice}</AppText>
      <ButtonRow>
        <Button kind="secondary" label="Dismiss" onPress={disconnect} />
        <Button label={RETRY_LABELS[failure] ?? 'Try again'} onPress={retryConnection} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  title: { flex: 1 },
  code: { textAlign: 'center', letterSpacing: 10, fontVariant: ['tabular-nums'] },
});
