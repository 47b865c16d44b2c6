import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

/** A secondary action that looks like text and is as large to the touch as a button. */
export function LinkButton({
  label,
  onPress,
  icon,
  color = 'accentText',
  isDisabled,
}: LinkButtonProps) {
  const labelColor = isDisabled ? 'textMuted' : color;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.link}>
      {icon && <Icon icon={icon} color={labelColor} size={16} />}
      <Text variant="label" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  label: { flexShrink: 1 },
});
