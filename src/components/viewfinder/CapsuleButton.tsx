import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/SpringPressable';
import type { Tone } from '@/theme/palette';
import { Size } from '@/theme/tokens';

import { Capsule } from './Capsule';

interface CapsuleButtonProps extends SpringPressableProps {
  text: string;
  tone?: Tone;
  leading?: ReactNode;
}

export function CapsuleButton({ text, tone, leading, ...props }: CapsuleButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={text} {...props}>
      <Capsule style={styles.capsule}>
        {leading}
        <AppText variant="readout" tone={tone} numberOfLines={1}>
          {text}
        </AppText>
      </Capsule>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  capsule: { height: Size.touch, minWidth: Size.touch, justifyContent: 'center' },
});
