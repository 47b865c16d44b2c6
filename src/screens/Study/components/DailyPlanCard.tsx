import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import { HeroCard } from '../../../components/molecules/HeroCard';
import type { DailyPlan } from '../../../domain/insights/dailyPlan';
import { useDailyPlan } from '../hooks/useDailyPlan';
import { usePlanContent } from '../hooks/usePlanContent';
import { ExamCountdown } from './ExamCountdown';

/** Says what does not fit the learner's time, if anything. */
function getOverflowNote(t: TFunction, plan: DailyPlan, dailyMinutes: number): string | null {
  const { deferredReviewCount, uncoveredCount, daysToExam } = plan;
  if (daysToExam === 0) return null;
  if (deferredReviewCount > 0) return t('dailyPlan.deferred', { count: deferredReviewCount });
  if (uncoveredCount === 0) return null;
  // The count is an estimate, so it is shown to two significant digits.
  return t('dailyPlan.uncovered', { count: Number(uncoveredCount.toPrecision(2)), dailyMinutes });
}

export function DailyPlanCard() {
  const { t } = useTranslation();
  const { plan, dailyMinutes, isFirstDay } = useDailyPlan();
  const { title, detail, progress, action } = usePlanContent(plan, isFirstDay);
  const note = getOverflowNote(t, plan, dailyMinutes);
  return (
    <HeroCard>
      <ExamCountdown plan={plan} />
      <Stack gap="none">
        <Text role="heading" variant="question">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Stack>
      {progress !== undefined && <ProgressBar progress={progress} />}
      <Button variant="accent" {...action} />
      {note !== null && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </HeroCard>
  );
}
