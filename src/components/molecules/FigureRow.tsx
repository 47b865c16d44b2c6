import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../atoms/Text';

export interface Figure {
  value: string | number;
  label: string;
}

/** Figures side by side, each above its label. They wrap when the text is large. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
});
