import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/api/services';
import { startCapture } from '@/stores/capture';
import { disconnect } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { selectIsInTake, useRecording } from '@/stores/recording';
import { selectIsLinked, useSession } from '@/stores/session';
import { closePanel, setControlsHidden, useViewfinder } from '@/stores/viewfinder';
import { logDiagnostic } from '@/utils/diagnostic-log';
import { getErrorMessage } from '@/utils/errors';

import { useBackButton } from './use-back-button';

/** Everything that holds for as long as Viewfinder is open. Closing it ends the link. */
export function useViewfinderLifecycle(): void {
  const isKeptAwake = usePreferences((preferences) => preferences.keepAwake);
  const isInTake = useRecording(selectIsInTake);

  useEffect(() => trackInForeground(), []);
  useEffect(
    () => (isKeptAwake ? enableUntilCleanup(getServices().display.setKeptAwake) : undefined),
    [isKeptAwake],
  );
  useEffect(() => {
    if (!isInTake) return undefined;
    closePanel();
    return enableUntilCleanup(getServices().display.setOrientationLocked);
  }, [isInTake]);

  useEffect(() => leaveViewfinder, []);
  useBackButton(handleBack);
}

function leaveViewfinder(): void {
  setControlsHidden(false);
  if (selectIsLinked(useSession.getState())) disconnect();
}

function trackInForeground(): () => void {
  let stopCapture: (() => void) | null = startCapture();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') stopCapture ??= startCapture();
    if (state !== 'background') return;
    stopCapture?.();
    stopCapture = null;
  });
  return () => {
    subscription.remove();
    stopCapture?.();
  };
}

/** A stray edge swipe must not end a take. Otherwise Back first closes whatever covers the controls. */
function handleBack(): boolean {
  const { panel, areControlsHidden } = useViewfinder.getState();
  setControlsHidden(false);
  return panel !== null || areControlsHidden || selectIsInTake(useRecording.getState());
}

function enableUntilCleanup(setEnabled: (isEnabled: boolean) => Promise<void>): () => void {
  const logFailure = (error: unknown): void =>
    logDiagnostic(`A display setting failed: ${getErrorMessage(error)}`);
  const enabling = setEnabled(true).catch(logFailure);
  return () => void enabling.then(() => setEnabled(false)).catch(logFailure);
}
