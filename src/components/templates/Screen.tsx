import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { contentColumn, createStylesHook, spacing, usePaletteName } from '../../theme';
import { FixedView } from '../atoms/FixedView';
import { OfflineBanner, WriteErrorBanner } from '../organisms/StatusBanners';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content, as `footer` stays below it. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn behind everything, out to the edges of the window. */
  backdrop?: ReactNode;
  /** A tab's root screen: it clears the tab bar and shows the offline banner. */
  isTab?: boolean;
  /** False for content that scrolls itself; give that `useContentStyle()`. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Screens behind the focused one stay mounted, and must not set the style. */
function FocusedStatusBar() {
  const barStyle = usePaletteName() === 'light' ? 'dark-content' : 'light-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}

function useBottomInset(isTab: boolean): number {
  const { clearance } = useTabBarLayout();
  const insets = useSafeAreaInsets();
  return isTab ? clearance : Math.max(insets.bottom, spacing.lg);
}

/** The `contentContainerStyle` of a screen's scrolling content. */
export function useContentStyle({ isTab = false, hasFooter = false } = {}): ViewStyle {
  const bottomInset = useBottomInset(isTab);
  return {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: hasFooter ? spacing.sm : bottomInset,
  };
}

/** The frame of every screen: safe areas, the keyboard, the status bar and the content column. */
export function Screen({
  children,
  header,
  footer,
  backdrop,
  isTab = false,
  isScrollable = true,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset(isTab);
  const contentStyle = useContentStyle({ isTab, hasFooter: Boolean(footer) });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar />
      {backdrop}
      <FixedView style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        {header}
        <WriteErrorBanner />
        {isTab && <OfflineBanner />}
      </FixedView>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <FixedView style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</FixedView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  header: { ...contentColumn, gap: spacing.md, paddingBottom: spacing.md },
  body: { flex: 1 },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
}));
