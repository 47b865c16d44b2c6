import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedView } from '../../../components/atoms/FixedView';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Screen } from '../../../components/templates/Screen';
import {
  contentColumn,
  createStylesHook,
  PaletteContext,
  spacing,
  usePaletteName,
} from '../../../theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { SimulatorHeader } from './SimulatorHeader';

interface SimulatorFrameProps {
  title: string;
  subtitle?: string;
  /** A change remounts the body, which briefly ignores touches, in the footer too. */
  contentKey: string | number;
  /** Hidden while the keyboard is open, which leaves a small phone room to write. */
  footer: ReactNode;
  /** Scrolls itself. */
  children: ReactNode;
}

/** A navy header above a body in the learner's own theme. */
export function SimulatorFrame({
  title,
  subtitle,
  contentKey,
  footer,
  children,
}: SimulatorFrameProps) {
  const styles = useStyles();
  const paletteName = usePaletteName();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <PaletteContext value="navy">
      <Screen isScrollable={false} header={<SimulatorHeader title={title} subtitle={subtitle} />}>
        <PaletteContext value={paletteName}>
          <TapGuard key={contentKey} style={styles.body}>
            {children}
            {!isKeyboardVisible && (
              <FixedView style={[styles.footer, { paddingBottom }]}>{footer}</FixedView>
            )}
          </TapGuard>
        </PaletteContext>
      </Screen>
    </PaletteContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: {
    flex: 1,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footer: { ...contentColumn, paddingTop: spacing.sm },
}));
