import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/atoms/Button';
import { canOpen } from '../../../domain/access';
import type { DailyPlan } from '../../../domain/insights/dailyPlan';
import type { Item } from '../../../domain/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCatalog, useHasPremium } from '../../../hooks/useStores';

interface PlanContent {
  title: string;
  detail: string;
  /** From 0 to 1; undefined when nothing is planned. */
  progress?: number;
  action: ButtonProps;
}

function getTitle(t: TFunction, { reviewCount, newCount }: DailyPlan): string {
  if (reviewCount === 0) return t('dailyPlan.title.new', { count: newCount });
  if (newCount === 0) return t('dailyPlan.title.reviews', { count: reviewCount });
  return t('dailyPlan.title.mixed', { count: reviewCount, newCount });
}

/** What the plan card says and offers in each state of the day. */
export function usePlanContent(plan: DailyPlan, isFirstDay: boolean): PlanContent {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPremium = useHasPremium();
  const hasLockedSets = useCatalog().sets.some((set) => !canOpen(set, hasPremium));
  const totalCount = plan.reviewCount + plan.newCount;
  const doneCount = totalCount - plan.remainingItems.length;

  const createPracticeAction = (label: string, items: Item[]): ButtonProps => ({
    label,
    onPress: () => {
      const itemIds = items.map(({ id }) => id);
      navigation.navigate('Practice', { mode: 'mcq', itemIds, isOrdered: true });
    },
  });
  const examAction = {
    label: t('dailyPlan.takeExam'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }),
  };

  if (totalCount === 0) {
    return {
      title: t('dailyPlan.title.empty'),
      detail: t(hasLockedSets ? 'dailyPlan.emptyFree' : 'dailyPlan.empty'),
      action: hasLockedSets
        ? { label: t('dailyPlan.seePremium'), onPress: () => navigation.navigate('Paywall') }
        : examAction,
    };
  }
  if (doneCount === totalCount) {
    const count = plan.extraItems.length;
    const action =
      count > 0
        ? createPracticeAction(t('dailyPlan.extra', { count }), plan.extraItems)
        : examAction;
    return {
      title: t('dailyPlan.title.done'),
      detail: t('dailyPlan.done', { totalCount }),
      progress: 1,
      action: { ...action, variant: 'secondary' },
    };
  }
  const minutes = t('common.minutes', { count: plan.remainingMinutes });
  const isStarted = doneCount > 0;
  return {
    title: getTitle(t, plan),
    detail: isStarted
      ? t('dailyPlan.inProgress', { doneCount, totalCount, minutes })
      : t(isFirstDay ? 'dailyPlan.firstDay' : 'dailyPlan.notStarted', { minutes }),
    progress: doneCount / totalCount,
    action: createPracticeAction(
      t(isStarted ? 'dailyPlan.continue' : 'dailyPlan.start'),
      plan.remainingItems,
    ),
  };
}
