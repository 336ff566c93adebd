import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { startCrashReports } from '@/api/crash-reports';
import { type AppServices, provideServices } from '@/api/services';

export function startApp(services: AppServices): void {
  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  provideServices(services);
  void preventAutoHideAsync();
  registerRootComponent(App);
}

function App(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}
