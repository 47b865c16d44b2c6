import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/atoms/Badge';
import { ListCard } from '../../components/atoms/Card';
import { Row, Stack } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import type { FormatSection } from '../../domain/exams/mockExam';
import { useDurationText } from '../../hooks/useExams';
import { joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

const COUNT_NAMES = ['tfCount', 'mcqCount', 'matchingCount'] as const;

export function FormatSectionList({ sections }: { sections: FormatSection[] }) {
  const { t } = useTranslation();
  const getDurationText = useDurationText();
  return (
    <ListCard>
      {sections.map((section, index) => (
        <Stack key={index} gap="xs" style={styles.row}>
          <Row isSpread isWrapping>
            <Text variant="label">{section.name}</Text>

            <Badge label={getDurationText(section.timeLimitMin)} />
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              ...COUNT_NAMES.map(
                (name) => section[name] > 0 && t(`exams.mock.${name}`, { count: section[name] }),
              ),
              section.essayCount > 0 && t('exams.essays', { count: section.essayCount }),
            )}
          </Text>
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
