import { use } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook, MAX_FONT_SCALE, MaxFontScaleContext, radii, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import type { ChoiceGroupProps } from './ChipBar';

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  // Inside a `FixedView` the labels stay small enough for one row.
  const isFullyScaled = use(MaxFontScaleContext) === MAX_FONT_SCALE;
  const isStacked = useIsNarrow() && isFullyScaled;
  return (
    <View role="radiogroup" style={[styles.track, !isStacked && styles.row]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, !isStacked && styles.column, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.progressTrack,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  segment: { justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.surface },
}));
