import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStylesHook, radii, sizes, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  secondary: 'text',
  danger: 'surface',
  ghost: 'text',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'ghost' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} size="small" />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text variant="option" weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  danger: { backgroundColor: colors.error },
  ghost: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.progressTrack },
}));
