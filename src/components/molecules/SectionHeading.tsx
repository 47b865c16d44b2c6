import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row isSpread style={!trailing && styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm }, title: { flexShrink: 1 } });
