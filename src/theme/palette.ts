import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, type PaletteName, palettes } from './colors';

/** Nest a provider to restyle a subtree, for example `<PaletteContext value="navy">`. */
export const PaletteContext = createContext<PaletteName>('light');

export function usePaletteName(): PaletteName {
  return useContext(PaletteContext);
}

export function useColors(): Colors {
  return palettes[usePaletteName()];
}

/** Returns a hook for styles that depend on colours. Each palette's styles are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const name = usePaletteName();
    return (stylesByPalette[name] ??= StyleSheet.create<Styles>(defineStyles(palettes[name])));
  };
}
