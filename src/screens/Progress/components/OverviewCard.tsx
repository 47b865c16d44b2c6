import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { computeLikelyScore } from '../../../domain/insights/likelyScore';
import { computeMastery } from '../../../domain/mastery';
import type { ProgressSummary } from '../../../domain/progressSummary';
import { useCatalog, useSetting } from '../../../hooks/useStores';
import { useStreak } from '../../../hooks/useStreak';
import { LikelyScoreNote } from './LikelyScoreNote';

export function OverviewCard({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { examFormatId } = useSetting('profile');
  const streakDays = useStreak();
  const { seenCount, itemCount } = useMemo(
    () => computeMastery(catalog.items, summary.statsByItemId),
    [catalog, summary],
  );
  const score = computeLikelyScore(catalog, summary.unrehearsedAnswers, examFormatId, Date.now());
  return (
    <Card>
      <FigureRow
        figures={[
          { value: t('progress.days', { count: streakDays }), label: t('progress.streak') },
          {
            value: t('progress.count', { count: seenCount }),
            label: t('progress.seenOf', { total: itemCount }),
          },
          {
            value:
              score.status === 'ready'
                ? t('progress.likelyScore.range', score)
                : t('progress.likelyScore.pending'),
            label: t('progress.likelyScore.label'),
          },
        ]}
      />
      <LikelyScoreNote score={score} />
    </Card>
  );
}
