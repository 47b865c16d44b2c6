import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import type { ChoiceGroupProps } from './ChipBar';

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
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
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.progressTrack,
  },
  segment: { flex: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.surface },
}));
