import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidePanel } from '@/components/panels/SidePanel';
import { useViewfinderLifecycle } from '@/hooks/use-viewfinder-lifecycle';
import { useRecording } from '@/stores/recording';
import { selectAspect, useSession } from '@/stores/session';
import { useViewfinder } from '@/stores/viewfinder';
import { AlwaysDarkContext, Fixed } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';

import { CleanPictureControls } from './CleanPictureControls';
import { KeyPolicyDialog } from './KeyPolicyDialog';
import { LandscapeControls } from './LandscapeControls';
import { Picture } from './Picture';
import { PortraitControls, PortraitHeader } from './PortraitControls';
import { ReconnectingOverlay } from './ReconnectingOverlay';
import { StatusBanners } from './StatusBanners';

/** The most of a portrait window's height that the picture keeps above a panel. */
const PICTURE_SHARE_WITH_PANEL = 0.4;

export function ViewfinderScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { panel, areControlsHidden } = useViewfinder();
  const aspect = useSession(selectAspect);
  const isLost = useSession((session) => session.state === 'lost');
  const isConfirming = useRecording(({ phase }) => phase === 'confirming');
  useViewfinderLifecycle();

  const isPortrait = height > width;
  const hasControls = !panel && !areControlsHidden;
  const layout = isPortrait
    ? { paddingTop: insets.top, paddingBottom: panel ? 0 : insets.bottom }
    : ({ flexDirection: 'row', paddingLeft: panel ? insets.left : 0 } as const);
  const pictureLayout =
    isPortrait && panel
      ? { height: Math.min(width / aspect, height * PICTURE_SHARE_WITH_PANEL) }
      : styles.fill;

  // The picture keeps its position in the tree in every layout. Mounted anew, it would be blank until the next frame.
  return (
    <AlwaysDarkContext value>
      <View aria-hidden={isConfirming || isLost} style={[styles.screen, layout]}>
        {hasControls && isPortrait && <PortraitHeader />}
        <View style={pictureLayout}>
          <Picture />
          {(panel || (hasControls && isPortrait)) && (
            <View style={styles.banners}>
              <StatusBanners />
            </View>
          )}
        </View>
        {hasControls && (isPortrait ? <PortraitControls /> : <LandscapeControls />)}
        {panel && <SidePanel name={panel} isPortrait={isPortrait} />}
      </View>
      {areControlsHidden && <CleanPictureControls />}
      {isConfirming && <KeyPolicyDialog />}
      {isLost && <ReconnectingOverlay />}
    </AlwaysDarkContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: Fixed.black, userSelect: 'none' },
  fill: { flex: 1 },
  banners: {
    position: 'absolute',
    top: Spacing.xs,
    left: Spacing.sm,
    right: Spacing.sm,
    pointerEvents: 'box-none',
  },
});
