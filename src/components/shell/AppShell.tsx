import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useDialogs } from '@/stores/dialogs';
import { selectIsLinked, useSession } from '@/stores/session';
import { loadStoredData, useStartup } from '@/stores/startup';
import { AlwaysDarkContext } from '@/theme/palette';

import { AppNavigator } from './AppNavigator';
import { DialogHost } from './DialogHost';
import { NoticeHost } from './NoticeHost';

export function AppShell(): ReactElement | null {
  const status = useStartup((startup) => startup.status);
  const [areIconsLoaded, iconError] = useFonts(Ionicons.font);
  const isLinked = useSession(selectIsLinked);
  const hasDialog = useDialogs(({ requests }) => requests.length > 0);
  const isLoading = status === 'loading' || !(areIconsLoaded || iconError);

  useAppLifecycle();
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);
  if (isLoading) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style={isLinked ? 'light' : 'auto'} hidden={isLinked} />
      <View aria-hidden={hasDialog} style={styles.screens}>
        {status === 'ready' ? <AppNavigator /> : <StorageFailure />}
      </View>
      <AlwaysDarkContext value={isLinked}>
        <DialogHost />
      </AlwaysDarkContext>
      <NoticeHost />
    </GestureHandlerRootView>
  );
}

function StorageFailure(): ReactElement {
  return (
    <Screen>
      <Placeholder
        icon="file-tray-outline"
        headline="Your computers and takes can’t be read"
        help="Nothing has been changed or deleted."
      >
        <Button label="Try again" onPress={loadStoredData} />
      </Placeholder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
