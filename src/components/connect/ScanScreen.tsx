import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parsePairingLink } from '@/api/link/address';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { connect } from '@/stores/connection';
import { playHaptic } from '@/stores/haptics';
import { postNotice } from '@/stores/notices';
import { DARK_PALETTE } from '@/theme/palette';
import { Corner } from '@/theme/tokens';

function fallBackToAddress(): void {
  postNotice('info', 'Dollyhand can’t use the camera. Enter the address instead.');
  router.replace('/address');
}

export function ScanScreen(): ReactElement {
  const [permission] = useCameraPermissions({ request: true });
  const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
  // The camera reports a code many times a second, until the screen has closed.
  const hasAcceptedCode = useRef(false);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) fallBackToAddress();
  }, [isDenied]);

  const handleCode = ({ data }: BarcodeScanningResult): void => {
    const target = parsePairingLink(data);
    setHasSeenForeignCode(!target);
    if (!target || hasAcceptedCode.current) return;
    hasAcceptedCode.current = true;
    playHaptic('heavy');
    goBack();
    void connect(target);
  };

  return (
    <Screen hasBack title="Scan code">
      <View style={styles.preview}>
        {permission?.granted && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleCode}
            onMountError={fallBackToAddress}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      <AppText
        aria-live="polite"
        variant="subhead"
        tone={hasSeenForeignCode ? 'accent' : 'secondary'}
        style={styles.help}
      >
        {hasSeenForeignCode
          ? 'That is not a Dollyhand pairing code.'
          : 'Point at the code in Blender’s Dollyhand panel.'}
      </AppText>
      <Button kind="secondary" label="Enter address instead" onPress={() => router.replace('/address')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    ...Corner.sheet,
    flex: 1,
    minHeight: 170,
    maxHeight: 640,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.card,
  },
  target: {
    ...Corner.sheet,
    position: 'absolute',
    height: '70%',
    maxHeight: 260,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: DARK_PALETTE.accent,
  },
  help: { textAlign: 'center' },
});
