import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  size?: 'small' | 'large';
  accessibilityLabel?: string;
}

/** As wide as its label in a row; wrap it in a `Row` inside a column. */
export function Badge({
  label,
  tone = 'info',
  icon,
  size = 'small',
  accessibilityLabel,
}: BadgeProps) {
  const { color, surface } = tones[tone];
  const backgroundColor = useColors()[surface];
  return (
    <View style={[styles.badge, styles[size], { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={size === 'small' ? 13 : 16} />}
      <Text
        accessibilityLabel={accessibilityLabel}
        variant={size === 'small' ? 'badge' : 'label'}
        color={color}
        isTabular={size === 'large' || label.length === 1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  small: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.tile },
  large: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
