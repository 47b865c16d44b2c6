import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { ChipBar } from '../../../components/molecules/ChipBar';
import { PRACTICE_TARGET_PCT } from '../../../domain/exams/results';
import { findFormat } from '../../../domain/insights/areaShares';
import { BUILDER_FORMAT_ID, listScoreSeries } from '../../../domain/insights/scoreSeries';
import type { ProgressSummary } from '../../../domain/progressSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCatalog } from '../../../hooks/useStores';
import { ScoreHistory } from './ScoreHistory';

export function ExamScoresCard({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const [selectedFormatId, setSelectedFormatId] = useState<string>();
  const allSeries = useMemo(() => listScoreSeries(summary.exams), [summary]);
  const series = allSeries.find(({ formatId }) => formatId === selectedFormatId) ?? allSeries[0];

  function getFormatName(formatId: string): string {
    if (formatId === BUILDER_FORMAT_ID) return t('progress.scores.builderFormat');
    return findFormat(catalog, formatId)?.name ?? t('progress.scores.removedFormat');
  }

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" variant="heading">
          {t('progress.scores.title')}
        </Text>
        {series && (
          <Badge
            label={t('progress.scores.latest', { scorePct: Math.round(series.latest.scorePct) })}
            tone={series.latest.scorePct >= PRACTICE_TARGET_PCT ? 'success' : 'warning'}
          />
        )}
      </Row>
      {series && allSeries.length > 1 && (
        <ChipBar
          choices={allSeries.map(({ formatId }) => ({
            value: formatId,
            label: getFormatName(formatId),
          }))}
          value={series.formatId}
          onChange={setSelectedFormatId}
        />
      )}
      {series ? (
        <ScoreHistory series={series} formatName={getFormatName(series.formatId)} />
      ) : (
        <>
          <Text color="textMuted">{t('progress.scores.empty')}</Text>
          <Button
            variant="secondary"
            label={t('progress.scores.takeExam')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Exams' })}
          />
        </>
      )}
    </Card>
  );
}
