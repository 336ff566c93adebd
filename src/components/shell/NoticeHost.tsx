import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { FrostedSurface } from '@/components/ui/FrostedSurface';
import { Icon } from '@/components/ui/Icon';
import { RiseIn } from '@/components/ui/RiseIn';
import { dismissNotice, useNotices } from '@/stores/notices';
import { AlwaysDarkContext, DARK_PALETTE } from '@/theme/palette';
import { Size, Spacing } from '@/theme/tokens';

const ICONS = {
  info: { name: 'information-circle', tone: 'accent' },
  success: { name: 'checkmark-circle', tone: 'success' },
  error: { name: 'warning', tone: 'accent' },
} as const;
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const MAX_DURATION_MS = 10_000;

export function NoticeHost(): ReactElement | null {
  const notice = useNotices((state) => state.notice);
  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const durationMs = BASE_DURATION_MS + notice.text.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(dismissNotice, Math.min(MAX_DURATION_MS, durationMs));
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;

  return (
    <AlwaysDarkContext value>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.host}>
        <Pressable role="alert" onPress={dismissNotice} style={styles.notice}>
          <RiseIn key={notice.text}>
            <FrostedSurface style={styles.capsule}>
              <Icon {...ICONS[notice.tone]} />
              <AppText variant="subhead" numberOfLines={5} style={styles.text}>
                {notice.text}
              </AppText>
            </FrostedSurface>
          </RiseIn>
        </Pressable>
      </SafeAreaView>
    </AlwaysDarkContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  notice: { maxWidth: 520, margin: Spacing.sm },
  capsule: {
    minHeight: Size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    backgroundColor: DARK_PALETTE.card,
  },
  text: { flexShrink: 1 },
});
