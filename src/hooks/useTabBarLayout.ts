import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** `bottom` is the floating bar's distance from the screen's edge; content ends at `clearance`. */
export function useTabBarLayout(): { bottom: number; clearance: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom, sizes.tabBarMargin);
  return { bottom, clearance: bottom + sizes.tabBar + spacing.md };
}
