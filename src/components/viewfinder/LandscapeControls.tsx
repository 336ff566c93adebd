import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHostSetup } from '@/hooks/use-host-setup';
import { Fixed } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';

import { CameraTitle } from './CameraTitle';
import { FrameCounter } from './FrameCounter';
import { HiddenInTake } from './HiddenInTake';
import { LensStrip } from './LensStrip';
import { PanelShortcuts } from './PanelShortcuts';
import { RateReadout } from './RateReadout';
import { RecordButton } from './RecordButton';
import { HoldButton, KeyLensButton, ResetOriginButton } from './RigButtons';
import { ScriptTray } from './ScriptTray';
import { StatusBanners } from './StatusBanners';
import { TakeOffer } from './TakeOffer';
import { ThumbStick } from './ThumbStick';
import { TransportBar } from './TransportBar';
import { ZoomControl } from './ZoomControl';

/** Controls around the edge of the picture, within reach of two thumbs. */
export function LandscapeControls(): ReactElement {
  const insets = useSafeAreaInsets();
  const hasSticks = useHostSetup(({ tools }) => tools.sticks);
  return (
    <>
      <LinearGradient colors={[Fixed.edgeScrim, 'transparent']} style={[styles.scrim, styles.topScrim]} />
      <LinearGradient colors={['transparent', Fixed.edgeScrim]} style={[styles.scrim, styles.bottomScrim]} />
      <View style={[styles.controls, insets]}>
        <View style={styles.row}>
          <CameraTitle />
          <FrameCounter />
          <View style={styles.rates}>
            <RateReadout />
          </View>
        </View>

        <View style={[styles.row, styles.fill]}>
          <PanelShortcuts style={[styles.side, styles.rail]} />
          <View style={styles.center}>
            <LensStrip />
            <StatusBanners />
            <View style={[styles.row, styles.fill, styles.centerBottom]}>
              {hasSticks && <ThumbStick side="left" />}
              <View style={styles.fill}>
                <TakeOffer />
              </View>
              {hasSticks && <ThumbStick side="right" />}
            </View>
          </View>
          <View style={[styles.side, styles.lensSide]}>
            <ZoomControl isVertical />
            <View style={styles.rail}>
              <KeyLensButton hasCaption />
              <RecordButton />
              <HoldButton />
              <ResetOriginButton />
            </View>
          </View>
        </View>

        <View style={styles.row}>
          <TransportBar />
          <HiddenInTake style={styles.scripts}>
            <ScriptTray />
          </HiddenInTake>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, height: 64, pointerEvents: 'none' },
  topScrim: { top: 0 },
  bottomScrim: { bottom: 0 },
  controls: { position: 'absolute', padding: Spacing.sm, gap: Spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, pointerEvents: 'box-none' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  rates: { flex: 1, minWidth: 220, alignItems: 'flex-end', pointerEvents: 'box-none' },
  side: { height: '100%', maxHeight: 340 },
  rail: { alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'box-none' },
  lensSide: { flexDirection: 'row', gap: Spacing.sm, pointerEvents: 'box-none' },
  center: { flex: 1, alignSelf: 'stretch', gap: Spacing.xs, pointerEvents: 'box-none' },
  scripts: { maxWidth: '38%' },
  centerBottom: { alignItems: 'flex-end', gap: Spacing.xs },
});
