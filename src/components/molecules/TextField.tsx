import { useState } from 'react';
import { type TextInputProps } from 'react-native';

import { createStylesHook, radii, sizes, spacing, typography } from '../../theme';
import { Input } from '../atoms/Input';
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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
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
