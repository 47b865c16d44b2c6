import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Stack({ gap = 'md', isFlexible, style, ...props }: StackProps) {
  const gapStyle = gap !== 'none' && { gap: spacing[gap] };
  return <View {...props} style={[gapStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }: RowProps) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
