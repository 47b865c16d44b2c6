import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaletteContext, palettes, radii } from '../../theme';
import { Screen } from './Screen';

/** A screen that is navy in both themes. */
export function NavyScreen(props: ComponentProps<typeof Screen>) {
  return (
    <PaletteContext value="navy">
      <Screen {...props} backdrop={<View style={styles.shape} />} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  shape: {
    position: 'absolute',
    top: -130,
    right: -130,
    width: 460,
    height: 460,
    borderRadius: radii.pill,
    backgroundColor: palettes.navy.surface,
  },
});
