import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useColors, usePaletteName } from '../../theme';

/** A `TextInput` whose keyboard, placeholder and text scaling follow the theme. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();
  const isLight = usePaletteName() === 'light';
  return (
    <TextInput
      keyboardAppearance={isLight ? 'light' : 'dark'}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
