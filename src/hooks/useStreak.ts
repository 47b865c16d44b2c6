import { useMemo } from 'react';

import { countStreakDays } from '../domain/insights/streak';
import { useSummary } from './useStores';
import { useToday } from './useToday';

export function useStreak(): number {
  const summary = useSummary();
  const today = useToday();
  return useMemo(() => countStreakDays(summary.studyDates, today), [summary, today]);
}
