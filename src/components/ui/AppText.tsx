import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Tone, usePalette } from '@/theme/palette';
import { Typography } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof Typography;
  tone?: Tone;
}

/** Readouts and captions sit in controls of a fixed size, so they follow large text only this far. */
export const COMPACT_FONT_SCALE = 1.2;

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps): ReactElement {
  const palette = usePalette();
  const isCompact = variant === 'readout' || variant === 'caption';
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[Typography[variant], { color: palette[tone] }, style]}
      {...props}
    />
  );
}
