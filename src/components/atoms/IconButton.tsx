import type { LucideIcon } from 'lucide-react-native';

import { createStylesHook, radii } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Without the round surface. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled,
  isPlain,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.surface, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  disabled: { opacity: 0.4 },
}));
