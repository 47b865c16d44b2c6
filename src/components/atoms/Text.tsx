import { use } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeight,
  getMaxFontScale,
  MaxFontScaleContext,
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

/** The window width that gutters, a card's padding and a row's icon take from a line of text. */
const LINE_INSET = 120;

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
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    getMaxFontScale(
      typeof props.children === 'string' ? props.children : '',
      typography[variant].fontSize,
      Dimensions.get('window').width - LINE_INSET,
    ),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
