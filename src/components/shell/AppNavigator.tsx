import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useRenewalPrompt } from '@/hooks/use-renewal-prompt';
import { useAccess } from '@/stores/access';
import { selectIsInTake, useRecording } from '@/stores/recording';
import { selectIsLinked, useSession } from '@/stores/session';
import { usePalette } from '@/theme/palette';

const VIEWFINDER_OPTIONS = { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true } as const;

export function AppNavigator(): ReactElement {
  const palette = usePalette();
  const level = useAccess((access) => access.level);
  const isLinked = useSession(selectIsLinked);
  const isInTake = useRecording(selectIsInTake);
  // Access that runs out in a take is enforced once the take is saved.
  const hasAccess = level === 'active' || isInTake;

  useRenewalPrompt();
  useEffect(() => {
    if (isLinked) router.navigate('/viewfinder');
  }, [isLinked]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={hasAccess || level === 'none'}>
        <Stack.Screen name="connect" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccess}>
        <Stack.Screen name="scan" />
        <Stack.Screen name="address" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccess && isLinked}>
        <Stack.Screen name="viewfinder" options={VIEWFINDER_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
