import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingsButton } from '@/components/settings/SettingsButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePairingPrompt } from '@/hooks/use-pairing-prompt';
import { useAccess } from '@/stores/access';
import { connect } from '@/stores/connection';
import { getHostTarget, useHosts } from '@/stores/hosts';
import { postNotice } from '@/stores/notices';
import { useSession } from '@/stores/session';

import { ConnectionStatus } from './ConnectionStatus';
import { HostRow } from './HostRow';

function runWithAccess(action: () => void): void {
  if (useAccess.getState().level === 'active') {
    action();
  } else {
    postNotice('info', 'Start the free trial, or choose access, to connect.');
    router.push('/welcome');
  }
}

const openScanner = (): void => runWithAccess(() => router.push('/scan'));
const openAddressForm = (): void => runWithAccess(() => router.push('/address'));

export function ConnectScreen(): ReactElement {
  const hosts = useHosts((state) => state.hosts);
  const isConnecting = useSession((session) => session.state === 'connecting');
  usePairingPrompt();

  return (
    <Screen title="Connect" action={<SettingsButton />}>
      <ConnectionStatus />
      {hosts.length === 0 && !isConnecting && (
        <Placeholder
          icon="desktop-outline"
          headline="No computers yet"
          help="In Blender, open the Dollyhand tab of the sidebar and press Start."
        >
          <ButtonRow>
            <Button icon="qr-code" label="Scan pairing code" onPress={openScanner} />
            <Button kind="secondary" icon="keypad" label="Enter address" onPress={openAddressForm} />
          </ButtonRow>
          <Button kind="plain" label="Install the Blender add-on" onPress={() => router.push('/help')} />
        </Placeholder>
      )}
      {hosts.length > 0 && (
        <>
          <Section title="Computers">
            {hosts.map((host) => (
              <HostRow
                key={host.id}
                host={host}
                onPress={() => runWithAccess(() => connect(getHostTarget(host)))}
              />
            ))}
          </Section>
          <Section title="Add a computer">
            <Row icon="qr-code" tile="amber" label="Scan pairing code" onPress={openScanner} />
            <Row icon="keypad" label="Enter address" onPress={openAddressForm} />
          </Section>
        </>
      )}
    </Screen>
  );
}
