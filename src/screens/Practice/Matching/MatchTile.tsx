import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import {
  type ColorName,
  estimateWordWidth,
  radii,
  spacing,
  typography,
  useColors,
} from '../../../theme';

const STATE_COLORS = {
  idle: { surface: 'surface', border: 'border', text: 'text' },
  selected: { surface: 'infoSurface', border: 'info', text: 'text' },
  matched: { surface: 'successSurface', border: 'success', text: 'success' },
  wrong: { surface: 'errorSurface', border: 'error', text: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

export type TileState = keyof typeof STATE_COLORS;
export type Column = 'term' | 'definition';

const TILE_PADDING = 10;
const SHAKE_OFFSETS = [-7, 7, -4, 0];
/** On a narrower window a long term fits its column only at the smaller size. */
const COMPACT_BELOW_WIDTH = 360;

interface MatchTileProps {
  column: Column;
  text: string;
  /** All terms of the board. The term column widens to fit the longest word among them. */
  termText: string;
  state: TileState;
  onPress: () => void;
}

export function MatchTile({ column, text, termText, state, onPress }: MatchTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const variant = width < COMPACT_BELOW_WIDTH ? 'caption' : 'label';
  const wordWidth = estimateWordWidth(termText, typography[variant].fontSize * fontScale);
  const minWidth = Math.min(wordWidth + 2 * TILE_PADDING, width / 2);
  const offsetX = useSharedValue(0);
  const { surface, border, text: textColor } = STATE_COLORS[state];
  const isTerm = column === 'term';

  useEffect(() => {
    if (state !== 'wrong') return;
    offsetX.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))),
    );
  }, [state, offsetX]);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <Animated.View style={[styles[column], isTerm && { minWidth }, shakeStyle]}>
      <Touchable
        testID={`${column}-tile`}
        role="checkbox"
        aria-label={state === 'matched' ? t('practice.matching.matchedTile', { text }) : text}
        aria-checked={state === 'selected'}
        disabled={state === 'matched'}
        onPress={onPress}
        style={[styles.tile, { backgroundColor: colors[surface], borderColor: colors[border] }]}
      >
        <Text
          variant={variant}
          weight={isTerm ? 'semibold' : 'regular'}
          align={isTerm ? 'center' : undefined}
          color={textColor}
        >
          {text}
        </Text>
        {(state === 'matched' || state === 'wrong') && (
          <View style={[styles.mark, { backgroundColor: colors[border] }]}>
            <Icon
              icon={state === 'matched' ? Check : X}
              color="surface"
              size={12}
              strokeWidth={3}
            />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  term: { flex: 2 },
  definition: { flex: 3 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  mark: { position: 'absolute', top: -4, right: -4, padding: 3, borderRadius: radii.pill },
});
