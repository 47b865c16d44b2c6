import { View, type ViewProps } from 'react-native';

import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext } from '../../theme';

/** A region that does not scroll. Its text scales less, so that it leaves room for the content. */
export function FixedView(props: ViewProps) {
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
