import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { disconnect } from '@/stores/connection';
import { selectIsInTake, useRecording } from '@/stores/recording';
import { selectActiveCamera, useSession } from '@/stores/session';
import { openPanel } from '@/stores/viewfinder';
import { Size, Spacing } from '@/theme/tokens';

import { Capsule } from './Capsule';
import { HiddenInTake } from './HiddenInTake';
import { RoundButton } from './RoundButton';

export function CameraTitle(): ReactElement {
  const name = useSession((session) => selectActiveCamera(session)?.name ?? 'No camera');
  const isInTake = useRecording(selectIsInTake);
  // A frozen Blender must not trap the operator. The take is confirmed on the next connection.
  const isSaving = useRecording(({ phase }) => phase === 'saving');
  const backButton = <RoundButton icon="chevron-back" label="Disconnect" onPress={disconnect} />;
  const title = (
    <Capsule style={styles.capsule}>
      <AppText variant="readout" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {!isInTake && <Icon name="chevron-down" size={14} tone="secondary" />}
    </Capsule>
  );

  return (
    <View style={styles.row}>
      {isSaving ? backButton : <HiddenInTake>{backButton}</HiddenInTake>}
      {isInTake ? (
        title
      ) : (
        <SpringPressable
          aria-label={`Camera: ${name}`}
          onPress={() => openPanel('cameras')}
          style={styles.capsule}
        >
          {title}
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, pointerEvents: 'box-none' },
  capsule: { flexShrink: 1, height: Size.touch },
  name: { flexShrink: 1, fontSize: 15 },
});
