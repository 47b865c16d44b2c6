import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStylesHook,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  usePaletteName,
} from '../../theme';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { FieldNote } from './FieldNote';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const paletteName = usePaletteName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={paletteName === 'light' ? 'light' : 'dark'}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: typography.option.fontFamily,
    fontSize: typography.option.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.controlOff,
    borderWidth: 1,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  focused: { borderColor: colors.info },
  invalid: { borderColor: colors.error },
}));
