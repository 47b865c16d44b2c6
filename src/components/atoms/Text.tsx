import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for timers and columns of figures. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;
/** The largest styles already exceed body text at 200%, and would split words if they doubled. */
const MAX_LARGE_FONT_SCALE = 1.4;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const isLarge = typography[variant].fontSize >= typography.figure.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
