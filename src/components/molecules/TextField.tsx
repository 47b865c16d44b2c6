import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  usePaletteName,
} from '../../theme';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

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
  const note = error ?? hint;
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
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
      {note !== undefined && (
        <Text aria-live="polite" variant="caption" color={error ? 'error' : 'textMuted'}>
          {note}
        </Text>
      )}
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
