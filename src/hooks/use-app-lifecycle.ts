import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkAccess, stopAccessClock } from '@/stores/access';
import { disconnect, resumeLink, suspendLink } from '@/stores/connection';
import { loadStoredData } from '@/stores/startup';

export function useAppLifecycle(): void {
  useEffect(() => {
    void loadStoredData();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') suspendLink();
      if (state !== 'active') return;
      resumeLink();
      void checkAccess();
    });
    return () => {
      subscription.remove();
      stopAccessClock();
      disconnect();
    };
  }, []);
}
