import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeAccess } from '@/components/welcome/access-text';
import { useAccess } from '@/stores/access';
import { postNotice } from '@/stores/notices';
import { setPreference, usePreferences } from '@/stores/preferences';
import { getDiagnosticLog } from '@/utils/diagnostic-log';

import { restorePurchases } from './restore-purchases';
import { SavedHosts } from './SavedHosts';

const APP_VERSION = Constants.expoConfig?.version;

async function copyDiagnosticLog(): Promise<void> {
  await setStringAsync(
    `Dollyhand ${APP_VERSION} on ${Platform.OS} ${Platform.Version}\n${getDiagnosticLog()}`,
  );
  postNotice('success', 'Log copied. It holds no pairing key.');
}

export function SettingsScreen(): ReactElement {
  const { keepAwake, haptics } = usePreferences();
  const accessText = useAccess(describeAccess);
  const isAccessBusy = useAccess((access) => access.pendingChoice !== null);

  return (
    <Screen hasBack title="Settings">
      <Section title="Viewfinder">
        <SwitchRow
          icon="sunny"
          tile="amber"
          label="Keep screen awake"
          isOn={keepAwake}
          onChange={(isOn) => setPreference('keepAwake', isOn)}
        />
        <SwitchRow
          icon="pulse"
          tile="purple"
          label="Haptics"
          isOn={haptics}
          onChange={(isOn) => setPreference('haptics', isOn)}
        />
      </Section>
      <SavedHosts />
      <Section title="Access">
        <Row
          icon="key"
          tile="green"
          label="Status"
          value={accessText}
          onPress={() => router.push('/welcome')}
        />
        <Row
          icon="refresh"
          tile="teal"
          label="Restore purchases"
          disabled={isAccessBusy}
          onPress={restorePurchases}
        />
      </Section>
      <Section title="Help">
        <Row
          icon="download"
          tile="blue"
          label="Install the Blender add-on"
          onPress={() => router.push('/help')}
        />
        <Row icon="copy" label="Copy diagnostic log" onPress={copyDiagnosticLog} />
        <Row icon="information" label="Version" value={APP_VERSION} />
      </Section>
      {Platform.OS === 'android' && (
        <Section footer="Position tracking uses Google Play Services for AR (ARCore), which Google provides under its Privacy Policy.">
          <Row label="Google Privacy Policy" onPress={() => openURL('https://policies.google.com/privacy')} />
          <Row label="Google Terms of Service" onPress={() => openURL('https://policies.google.com/terms')} />
        </Section>
      )}
    </Screen>
  );
}
