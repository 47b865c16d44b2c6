import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, useColors } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20, strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
