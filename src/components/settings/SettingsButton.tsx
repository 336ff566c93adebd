import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton(): ReactElement {
  return <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />;
}
