import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import {
  listAreaResults,
  listSectionResults,
  PRACTICE_TARGET_PCT,
  type Tally,
} from '../../../domain/exams/results';
import { toPercent } from '../../../domain/mastery';
import type { ExamSession } from '../../../domain/types';
import { useDurationText } from '../../../hooks/useExams';
import { useCatalog } from '../../../hooks/useStores';
import { formatClock, joinDetails } from '../../../i18n/format';

interface TallyRowProps {
  name: string;
  tally: Tally;
  warning?: string;
  details?: string;
}

function TallyRow({ name, tally, warning, details }: TallyRowProps) {
  const { t } = useTranslation();
  const { correctCount: part, questionCount: total } = tally;
  const scorePct = toPercent(part, total);
  return (
    <Stack gap="xs" accessible role="group">
      <Row isSpread>
        <Row isWrapping isFlexible style={styles.name}>
          <Text>{name}</Text>
          {warning !== undefined && <Badge tone="warning" label={warning} />}
        </Row>
        {total > 0 && <Text variant="label">{t('common.fraction', { part, total })}</Text>}
      </Row>
      {total > 0 && (
        <ProgressBar
          progress={scorePct / 100}
          color={scorePct >= PRACTICE_TARGET_PCT ? 'progressFill' : 'warningFill'}
        />
      )}
      {details !== undefined && (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      )}
    </Stack>
  );
}

/** Renders nothing for an exam of one section. */
export function SectionBreakdown({ session }: { session: ExamSession }) {
  const { t } = useTranslation();
  const getDurationText = useDurationText();
  const sections = listSectionResults(session);
  if (sections.length < 2) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('exams.results.bySection')}
      </Text>
      {sections.map(({ name, tally, hasExpired, elapsedSeconds, timeLimitMin }, index) => (
        <TallyRow
          key={index}
          name={name}
          tally={tally}
          warning={hasExpired ? t('exams.expired') : undefined}
          details={joinDetails(
            tally.questionCount > 0 &&
              t('common.percent', { value: toPercent(tally.correctCount, tally.questionCount) }),
            timeLimitMin !== undefined &&
              t('exams.results.sectionTime', {
                time: formatClock(elapsedSeconds),
                limit: getDurationText(timeLimitMin),
              }),
          )}
        />
      ))}
    </Card>
  );
}

export function AreaBreakdown({ session }: { session: ExamSession }) {
  const { t } = useTranslation();
  const { areasById } = useCatalog();
  const areas = listAreaResults(session);
  if (areas.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('exams.results.byArea')}
      </Text>
      {areas.map(({ areaId, tally, isWeak }) => (
        <TallyRow
          key={areaId}
          name={areasById.get(areaId)?.shortName ?? t('exams.results.removedArea')}
          tally={tally}
          warning={isWeak ? t('exams.results.weak') : undefined}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { rowGap: 0 } });
