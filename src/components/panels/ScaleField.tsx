import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { POSITION_SCALE_RANGE } from '@/constants/limits';
import { updateMotionSettings } from '@/stores/hosts';
import { useSession } from '@/stores/session';
import { Size, Spacing, Typography } from '@/theme/tokens';
import { parseDecimal, roundToSignificant } from '@/utils/numbers';
import { clampToRange } from '@/utils/range';

/** Hides the rounding of Blender's single-precision unit scale. */
const LIFE_SIZE_DIGITS = 6;

interface Draft {
  text: string;
  /** The scale that was in effect after this text. Any other scale came from elsewhere, and replaces it. */
  scale: number;
  error?: string;
}

export function ScaleField({ scale }: { scale: number }): ReactElement {
  const unitScale = useSession((session) => session.scene?.unitScale ?? 1);
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  const draft = lastDraft?.scale === scale ? lastDraft : null;

  const changeText = (text: string): void => {
    const result = parseDecimal(text, POSITION_SCALE_RANGE);
    setDraft('value' in result ? { text, scale: result.value } : { text, scale, error: result.error });
    if ('value' in result) updateMotionSettings({ positionScale: result.value });
  };
  const setLifeSize = (): void => {
    setDraft(null);
    updateMotionSettings({
      positionScale: clampToRange(roundToSignificant(1 / unitScale, LIFE_SIZE_DIGITS), POSITION_SCALE_RANGE),
    });
  };

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          selectTextOnFocus
          label="Scene units per metre"
          inputMode="decimal"
          returnKeyType="done"
          value={draft?.text ?? String(scale)}
          error={draft?.error}
          onChangeText={changeText}
        />
      </View>
      <Button kind="secondary" label="Life size" onPress={setLifeSize} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  field: { flex: 1 },
  button: { minHeight: Size.touch, marginTop: Typography.footnote.lineHeight + Spacing.xs },
});
