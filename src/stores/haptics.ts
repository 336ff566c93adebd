import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logDiagnostic } from '@/utils/diagnostic-log';

import { usePreferences } from './preferences';

export function playHaptic(strength: 'light' | 'heavy' = 'light'): void {
  if (!usePreferences.getState().haptics) return;
  const style = strength === 'heavy' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light;
  impactAsync(style).catch(() => logDiagnostic('Haptics are unavailable'));
}
