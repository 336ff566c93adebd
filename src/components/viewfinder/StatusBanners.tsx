import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackingLimit } from '@/api/tracker';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { TRACKING_LIMIT_TEXT, TRACKING_PROBLEM_TEXT } from '@/constants/tracking';
import { useHostSetup } from '@/hooks/use-host-setup';
import { useTracking } from '@/stores/capture';
import { postNotice } from '@/stores/notices';
import { useSession } from '@/stores/session';
import { useStreamStats } from '@/stores/stream-stats';
import { Spacing } from '@/theme/tokens';

import { Capsule } from './Capsule';

const SLOW_TRACKER_RATIO = 0.7;

function explainLimit(limit: TrackingLimit): void {
  postNotice('info', `${TRACKING_LIMIT_TEXT[limit]} The thumb sticks in Tools move the camera too.`);
}

/** Whatever makes the camera behave other than as usual. */
export function StatusBanners(): ReactElement {
  const status = useTracking((tracking) => tracking.status);
  const captureFps = useHostSetup(({ settings }) => settings.captureFps);
  const { speed, channels, tapToFocus } = useHostSetup((setup) => setup.tools);
  const slowTrackerFps = useStreamStats(({ trackerFps }) =>
    trackerFps < captureFps * SLOW_TRACKER_RATIO ? trackerFps : 0,
  );
  const isNetworkSlow = useStreamStats((stats) => stats.isNetworkSlow);
  const isDesktopBusy = useSession((session) => session.isDesktopBusy);
  const isReviewing = useSession((session) => session.reviewing);
  const streamNotice = useSession((session) => session.stream?.notice);
  const focusObject = useSession((session) => session.lens?.focusObject);
  const unarmed = (['position', 'rotation'] as const).filter((channel) => !channels.includes(channel));

  return (
    <View aria-live="polite" style={styles.banners}>
      {isDesktopBusy && <Banner icon="hourglass" text="Blender is busy" />}
      {isNetworkSlow && <Banner icon="wifi" text="Network slow" />}
      {isReviewing && <Banner icon="play" text="Reviewing" />}
      {status.level === 'none' && <Banner icon="eye" text="Stream only: motion sensors are unavailable" />}
      {status.level === 'full' && status.problem && (
        <Banner icon="warning" text={TRACKING_PROBLEM_TEXT[status.problem]} />
      )}
      {status.level === 'rotation' && (
        <SpringPressable hitSlop={Spacing.sm} onPress={() => explainLimit(status.limit)}>
          <Banner icon="information-circle" text="Rotation only" />
        </SpringPressable>
      )}
      {slowTrackerFps > 0 && <Banner icon="speedometer" text={`Tracking at ${slowTrackerFps} Hz`} />}
      {streamNotice !== undefined && <Banner icon="information-circle" text={streamNotice} />}
      {tapToFocus && focusObject !== undefined && (
        <Banner icon="scan" text={`Focus is locked to ${focusObject}`} />
      )}
      {unarmed.length > 0 && <Banner icon="lock-closed" text={`Not armed: ${unarmed.join(', ')}`} />}
      {speed !== 1 && <Banner icon="timer" text={speed === 0.5 ? 'Half speed' : 'Quarter speed'} />}
    </View>
  );
}

function Banner({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Capsule style={styles.banner}>
      <Icon name={icon} size={14} tone="accent" />
      <AppText variant="readout" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  banners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: Spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: { minHeight: 28, maxWidth: '100%', paddingVertical: Spacing.xs, pointerEvents: 'none' },
  text: { flexShrink: 1 },
});
