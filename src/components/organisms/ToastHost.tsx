import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import {
  contentColumn,
  createStylesHook,
  PaletteContext,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { FixedView } from '../atoms/FixedView';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';

const DURATION_MS = 4500;
/** The toast starts below the header, so that it hides neither Back nor a timer. */
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;
const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

export function ToastHost() {
  const styles = useStyles();
  const { toasts } = useRuntime();
  const toast = useStore(toasts, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toasts.setState({ toast: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  return (
    <FixedView style={[styles.overlay, { top: insets.top + HEADER_HEIGHT }]}>
      <Animated.View key={toast.message} entering={FadeInUp.duration(200)} style={styles.toast}>
        <PaletteContext value="navy">
          <Icon icon={ICONS[toast.tone]} color={toast.tone} />
          <Text weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </PaletteContext>
      </Animated.View>
    </FixedView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { ...contentColumn, position: 'absolute', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.heroShape,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
