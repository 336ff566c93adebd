import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHostSetup } from '@/hooks/use-host-setup';
import { useRecording } from '@/stores/recording';
import { Size, Spacing } from '@/theme/tokens';

import { CameraTitle } from './CameraTitle';
import { FrameCounter } from './FrameCounter';
import { HiddenInTake } from './HiddenInTake';
import { LensStrip } from './LensStrip';
import { PanelShortcuts } from './PanelShortcuts';
import { RateReadout } from './RateReadout';
import { RecordButton } from './RecordButton';
import { HoldButton, KeyLensButton, ResetOriginButton } from './RigButtons';
import { ScriptTray } from './ScriptTray';
import { TakeOffer } from './TakeOffer';
import { ThumbStick } from './ThumbStick';
import { TransportBar } from './TransportBar';
import { ZoomControl } from './ZoomControl';

export function PortraitHeader(): ReactElement {
  return (
    <View style={[styles.row, styles.header]}>
      <CameraTitle />
      <FrameCounter />
    </View>
  );
}

/** Controls below the picture. */
export function PortraitControls(): ReactElement {
  const hasSticks = useHostSetup(({ tools }) => tools.sticks);
  const isOfferShown = useRecording((recording) => recording.isOfferShown);
  return (
    <View style={styles.controls}>
      <View style={styles.rates}>
        <RateReadout />
      </View>
      <TransportBar />
      <View style={styles.row}>
        <ZoomControl />
        <KeyLensButton />
      </View>
      <LensStrip />
      <HiddenInTake style={styles.tray}>{isOfferShown ? <TakeOffer /> : <ScriptTray />}</HiddenInTake>
      <View style={styles.buttons}>
        {hasSticks && <ThumbStick side="left" />}
        <HoldButton />
        <RecordButton />
        <ResetOriginButton />
        {hasSticks && <ThumbStick side="right" />}
      </View>
      <PanelShortcuts style={styles.buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: Spacing.sm },
  controls: { width: '100%', maxWidth: Size.readableWidth, alignSelf: 'center', padding: Spacing.sm, gap: 6 },
  rates: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  tray: { height: Size.touch, justifyContent: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
