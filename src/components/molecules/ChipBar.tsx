import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Chip } from '../atoms/Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a line of chips that scrolls out to the edges of the screen. */
export function ChipBar<Value>({ choices, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
