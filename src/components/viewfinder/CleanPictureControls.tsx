import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { setControlsHidden } from '@/stores/viewfinder';
import { Spacing } from '@/theme/tokens';

import { RoundButton } from './RoundButton';

export function CleanPictureControls(): ReactElement {
  return (
    <SafeAreaView edges={['top', 'right']} style={styles.corner}>
      <RoundButton icon="eye" label="Show controls" onPress={() => setControlsHidden(false)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: Spacing.sm, right: Spacing.sm },
});
