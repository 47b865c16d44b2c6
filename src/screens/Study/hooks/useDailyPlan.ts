import { useMemo } from 'react';

import { DEFAULT_DAILY_MINUTES } from '../../../config/studyTime';
import { buildDailyPlan } from '../../../domain/insights/dailyPlan';
import { buildSyllabus } from '../../../domain/insights/syllabus';
import { useCatalog, useHasPremium, useSetting, useSummary } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';

export function useDailyPlan() {
  const catalog = useCatalog();
  const summary = useSummary();
  const hasPremium = useHasPremium();
  const today = useToday();
  const profile = useSetting('profile');
  const { examDate, examFormatId } = profile;
  const dailyMinutes = profile.dailyMinutes ?? DEFAULT_DAILY_MINUTES;

  const syllabus = useMemo(
    () => buildSyllabus(catalog, examFormatId, hasPremium),
    [catalog, examFormatId, hasPremium],
  );
  const plan = useMemo(
    () => buildDailyPlan(syllabus, summary, { today, examDate, dailyMinutes }),
    [syllabus, summary, today, examDate, dailyMinutes],
  );
  return { plan, dailyMinutes, isFirstDay: summary.studyDates.size === 0 };
}
