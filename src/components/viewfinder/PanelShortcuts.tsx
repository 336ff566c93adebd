import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { openPanel } from '@/stores/viewfinder';

import { HiddenInTake } from './HiddenInTake';
import { RoundButton } from './RoundButton';

const SHORTCUTS = [
  { panel: 'cameras', icon: 'videocam', label: 'Cameras' },
  { panel: 'motion', icon: 'options', label: 'Motion' },
  { panel: 'takes', icon: 'film', label: 'Takes' },
  { panel: 'tools', icon: 'construct', label: 'Tools' },
] as const;

export function PanelShortcuts({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <HiddenInTake style={style}>
      {SHORTCUTS.map(({ panel, icon, label }) => (
        <RoundButton key={panel} icon={icon} label={label} caption={label} onPress={() => openPanel(panel)} />
      ))}
    </HiddenInTake>
  );
}
