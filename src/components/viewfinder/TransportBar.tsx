import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pluginLink } from '@/api/link/plugin-link';
import { IconButton } from '@/components/ui/IconButton';
import { Slider, THUMB_SIZE } from '@/components/ui/Slider';
import { useCurrentFrame } from '@/hooks/use-live-values';
import { selectIsInTake, useRecording } from '@/stores/recording';
import { useSession } from '@/stores/session';
import { DARK_PALETTE } from '@/theme/palette';
import { Spacing } from '@/theme/tokens';
import { convertToFraction } from '@/utils/slider-scale';

import { Capsule } from './Capsule';

/** During a take the buttons are off, and the scrub bar shows how much of the range is left. */
export function TransportBar(): ReactElement {
  const currentFrame = useCurrentFrame();
  const scene = useSession((session) => session.scene);
  const isPlaying = useSession((session) => session.playing);
  const isInTake = useRecording(selectIsInTake);
  const rangeFrames = scene?.range ? [scene.range.inFrame, scene.range.outFrame] : [];
  const frames = [scene?.frameStart ?? 0, scene?.frameEnd ?? 0, ...rangeFrames];
  const scale = { min: Math.min(...frames), max: Math.max(...frames) };
  const playAction = isPlaying ? 'pause' : 'play';
  const buttons = [
    { icon: 'play-skip-back', label: 'Jump to start', command: { action: 'start' } },
    { icon: 'chevron-back', label: 'Previous frame', command: { action: 'step', by: -1 } },
    { icon: playAction, label: isPlaying ? 'Pause' : 'Play', command: { action: playAction } },
    { icon: 'chevron-forward', label: 'Next frame', command: { action: 'step', by: 1 } },
  ] as const;

  return (
    <Capsule style={styles.bar}>
      {buttons.map(({ command, ...button }, index) => (
        <IconButton
          key={index}
          {...button}
          tone="text"
          disabled={isInTake}
          onPress={() => pluginLink.send({ type: 'transport', ...command })}
        />
      ))}
      <View style={styles.scrubBar}>
        <View style={styles.rangeMarks}>
          {rangeFrames.map((frame, index) => (
            <View
              key={index}
              style={[styles.rangeMark, { left: `${convertToFraction(frame, scale) * 100}%` }]}
            />
          ))}
        </View>
        <Slider
          label="Scrub bar"
          value={currentFrame}
          scale={scale}
          disabled={isInTake}
          onChange={(frame) => pluginLink.send({ type: 'transport', action: 'scrub', frame })}
        />
      </View>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, gap: 0, paddingLeft: Spacing.xs },
  scrubBar: { flex: 1 },
  rangeMarks: { position: 'absolute', top: 13, bottom: 13, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  rangeMark: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: DARK_PALETTE.accent,
  },
});
