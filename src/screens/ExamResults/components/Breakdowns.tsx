import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { LinkButton } from '../../../components/atoms/LinkButton';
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
import { spacing } from '../../../theme';

/** More areas than this would push the review far down the screen. */
const COLLAPSED_AREA_COUNT = 4;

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
      <Row isSpread isWrapping>
        <Row gap="none" isWrapping style={styles.name}>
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
  const [isExpanded, setIsExpanded] = useState(areas.length <= COLLAPSED_AREA_COUNT + 1);
  if (areas.length === 0) return null;
  const shownAreas = isExpanded ? areas : areas.slice(0, COLLAPSED_AREA_COUNT);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('exams.results.byArea')}
      </Text>
      {shownAreas.map(({ areaId, tally, isWeak }) => (
        <TallyRow
          key={areaId}
          name={areasById.get(areaId)?.shortName ?? t('exams.results.removedArea')}
          tally={tally}
          warning={isWeak ? t('exams.results.weak') : undefined}
        />
      ))}
      {!isExpanded && (
        <LinkButton
          label={t('exams.results.showAllAreas', { count: areas.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%', columnGap: spacing.sm } });
