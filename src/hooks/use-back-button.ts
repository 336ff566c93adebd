import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back. `handleBack` returns whether it dealt with the press. */
export function useBackButton(handleBack: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [handleBack]);
}
