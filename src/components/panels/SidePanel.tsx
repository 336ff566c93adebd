import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PanelName } from '@/stores/viewfinder';
import { Animation } from '@/theme/tokens';

import { CamerasPanel } from './CamerasPanel';
import { MotionPanel } from './MotionPanel';
import { TakesPanel } from './TakesPanel';
import { ToolsPanel } from './ToolsPanel';

const PANELS = { cameras: CamerasPanel, motion: MotionPanel, takes: TakesPanel, tools: ToolsPanel };
const LANDSCAPE_WIDTH = 360;
const SLIDE_DISTANCE = 80;

/** Slides in beside the picture, or below it in portrait, so that the whole frame stays in view. */
export function SidePanel({ name, isPortrait }: { name: PanelName; isPortrait: boolean }): ReactElement {
  const Panel = PANELS[name];
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: Animation.fadeMs })), [progress]);
  const slideStyle = useAnimatedStyle(() => {
    const offset = (1 - progress.get()) * SLIDE_DISTANCE;
    return {
      opacity: progress.get(),
      transform: [isPortrait ? { translateY: offset } : { translateX: offset }],
    };
  });
  const landscapeLayout = {
    width: LANDSCAPE_WIDTH + insets.right,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={isPortrait ? styles.fill : landscapeLayout}
    >
      <Animated.View style={[styles.fill, { paddingBottom: insets.bottom }, slideStyle]}>
        <Panel />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
