import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { type ColorName, spacing, useColors } from '../../../theme';

export interface LegendEntry {
  label: string;
  color: ColorName;
  shape: 'square' | 'line';
  opacity?: number;
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  const colors = useColors();
  return (
    <Row gap="none" isWrapping style={styles.legend}>
      {entries.map(({ label, color, shape, opacity }) => (
        <Row key={label}>
          <View style={[styles[shape], { backgroundColor: colors[color], opacity }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  square: { width: 10, height: 10, borderRadius: 2 },
  line: { width: 14, height: 2 },
});
