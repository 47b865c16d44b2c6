import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
}

export function Chip({ label, onPress, isSelected = false, role = 'radio', icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="caption" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup(props: ViewProps) {
  return <View {...props} style={useStyles().group} />;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  target: { justifyContent: 'center', paddingVertical: 3, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
