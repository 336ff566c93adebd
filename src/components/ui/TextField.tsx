import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { Corner, Size, Spacing, Typography } from '@/theme/tokens';

import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const colors = {
    color: palette.text,
    backgroundColor: palette.fill,
    borderColor: error ? palette.danger : 'transparent',
  };
  return (
    <View style={styles.field}>
      <AppText variant="footnote" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        disableFullscreenUI
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        style={[styles.input, colors]}
        {...props}
      />
      {error !== undefined && (
        <AppText role="alert" variant="footnote" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.xs },
  input: {
    ...Typography.body,
    ...Corner.control,
    minHeight: Size.touch,
    paddingHorizontal: Spacing.md,
    borderWidth: 1,
  },
});
