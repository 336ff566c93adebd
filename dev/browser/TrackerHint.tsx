import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Capsule } from '@/components/viewfinder/Capsule';
import { useRecording } from '@/stores/recording';

/** Explains the keyboard tracker, until it is first used or a take is recorded. */
export function TrackerHint(): ReactElement | null {
  const [isShown, setIsShown] = useState(true);
  const hasRecorded = useRecording((recording) => recording.plan !== null);
  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal, capture: true };
    window.addEventListener('keydown', () => setIsShown(false), options);
    window.addEventListener(
      'pointerdown',
      ({ target }) => target instanceof HTMLCanvasElement && setIsShown(false),
      options,
    );
    return () => controller.abort();
  }, []);
  if (!isShown || hasRecorded) return null;

  return (
    <Capsule style={styles.hint}>
      <AppText variant="caption" style={styles.text}>
        {'Drag to look · W A S D to walk\nQ E down and up · arrows nudge 10 cm'}
      </AppText>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: '18%',
    alignSelf: 'center',
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
