import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { PRACTICE_TARGET_PCT } from '../../../domain/exams/results';
import type { ScoreSeries } from '../../../domain/insights/scoreSeries';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { formatLongDate, formatShortDate, joinDetails } from '../../../i18n/format';
import { AXIS_WIDTH, CHART_HEIGHT } from './chartLayout';
import { Legend, type LegendEntry } from './Legend';
import { ScoreChart } from './ScoreChart';

function describeChange(t: TFunction, change: number): string {
  if (change === 0) return t('progress.scores.unchanged');
  return t(change > 0 ? 'progress.scores.up' : 'progress.scores.down', { count: Math.abs(change) });
}

/** The chart of one format's scores, with its dates, its legend and its text for screen readers. */
export function ScoreHistory({ series, formatName }: { series: ScoreSeries; formatName: string }) {
  const { t } = useTranslation();
  const [width, onLayout] = useLayoutWidth();
  const { exams, latest, change } = series;
  const [first = latest] = exams;
  const expiredCount = exams.filter(({ state }) => state === 'expired').length;

  const labels = [
    t('progress.scores.chartLabel', {
      count: exams.length,
      format: formatName,
      firstDate: formatLongDate(first.endedAt),
      lastDate: formatLongDate(latest.endedAt),
      firstPct: Math.round(first.scorePct),
      bestPct: Math.round(Math.max(...exams.map(({ scorePct }) => scorePct))),
      latestPct: Math.round(latest.scorePct),
    }),
  ];
  const targetLabel = t('progress.scores.target', { targetPct: PRACTICE_TARGET_PCT });
  const legend: LegendEntry[] = [{ label: targetLabel, color: 'progressFill', shape: 'line' }];
  if (expiredCount > 0) {
    labels.push(t('progress.scores.expiredLabel', { count: expiredCount }));
    legend.push({ label: t('progress.scores.expired'), color: 'warningFill', shape: 'square' });
  }

  return (
    <Stack gap="sm">
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t('progress.scores.examCount', { count: exams.length }),
          change === null ? formatName : describeChange(t, change),
        )}
      </Text>
      <View accessible role="img" aria-label={labels.join(' ')} onLayout={onLayout}>
        <View style={styles.chart}>{width > 0 && <ScoreChart exams={exams} width={width} />}</View>
        <Row isSpread style={[styles.dates, first === latest && styles.centered]}>
          {[...new Set([first, latest])].map(({ id, endedAt }) => (
            <Text key={id} variant="caption" color="textMuted">
              {formatShortDate(endedAt)}
            </Text>
          ))}
        </Row>
      </View>
      <Legend entries={legend} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  dates: { paddingLeft: AXIS_WIDTH },
  centered: { justifyContent: 'center' },
});
