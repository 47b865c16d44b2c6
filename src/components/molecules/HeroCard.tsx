import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, PaletteContext, radii, spacing } from '../../theme';

/** The navy card at the top of a screen. Its children get the navy palette. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.shape} />
      <PaletteContext value="navy">{children}</PaletteContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: 18,
    borderRadius: radii.hero,
    backgroundColor: colors.heroSurface,
    overflow: 'hidden',
  },
  shape: {
    position: 'absolute',
    top: -80,
    right: -60,
    width: 190,
    height: 190,
    borderRadius: radii.pill,
    backgroundColor: colors.heroShape,
  },
}));
