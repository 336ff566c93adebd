import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Tone, usePalette } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
