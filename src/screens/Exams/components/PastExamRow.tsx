import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { getExamDurationSeconds, PRACTICE_TARGET_PCT } from '../../../domain/exams/results';
import type { ExamSummary } from '../../../domain/progressRecords';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDurationText, useExamTitle } from '../../../hooks/useExams';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatShortDate, joinDetails } from '../../../i18n/format';
import { radii, spacing, tones, useColors } from '../../../theme';

function ScoreTile({ scorePct }: { scorePct: number }) {
  const { t } = useTranslation();
  const { color, surface } = tones[scorePct >= PRACTICE_TARGET_PCT ? 'success' : 'warning'];
  const backgroundColor = useColors()[surface];
  return (
    <View style={[styles.score, { backgroundColor }]}>
      <Text variant="label" color={color}>
        {t('common.percent', { value: Math.round(scorePct) })}
      </Text>
    </View>
  );
}

export function PastExamRow({ exam }: { exam: ExamSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const getExamTitle = useExamTitle();
  const getDurationText = useDurationText();
  const details = joinDetails(
    formatShortDate(exam.endedAt),
    t('common.questions', { count: exam.questionCount }),
    // The time between a mock exam's start and end can include breaks.
    !exam.formatId && getDurationText(Math.max(Math.round(getExamDurationSeconds(exam) / 60), 1)),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('ExamResults', { examId: exam.id })}
      style={[styles.row, isNarrow && styles.stacked]}
    >
      <ScoreTile scorePct={exam.scorePct} />
      <Stack gap="none" isFlexible={!isNarrow}>
        <Row gap="none" isWrapping style={styles.title}>
          <Text variant="label">{getExamTitle(exam)}</Text>
          {exam.state === 'expired' && <Badge tone="warning" label={t('exams.expired')} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Stack>
      {!isNarrow && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  title: { columnGap: spacing.sm },
  score: {
    alignSelf: 'flex-start',
    minWidth: 52,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
