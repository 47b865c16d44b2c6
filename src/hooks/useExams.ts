import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { countBuildsLeft } from '../domain/exams/buildAllowance';
import { findShortfall } from '../domain/exams/mockExam';
import type { RunningExam } from '../domain/exams/runningExam';
import type { ExamFormat, ExamSession } from '../domain/types';
import { useRuntime } from './useRuntime';
import { useCatalog, useHasPremium } from './useStores';

const MAX_AREAS_IN_TITLE = 2;

/**
 * Selects from the running exam; undefined without one. The exam is a new object at every timer
 * tick, so `select` must return one of its parts or a primitive.
 */
export function useRunningExam<Value>(select: (exam: RunningExam) => Value): Value | undefined {
  return useStore(useRuntime().examRunner.store, ({ exam }) => (exam ? select(exam) : undefined));
}

/** Infinite with premium. */
export function useBuildsLeft(): number {
  const examBuildsUsed = useStore(useRuntime().usage, (usage) => usage.examBuildsUsed);
  return countBuildsLeft(examBuildsUsed, useHasPremium());
}

/** What the learner's items lack to fill `format`; null if they fill it. */
export function useFormatShortfall(format: ExamFormat) {
  const catalog = useCatalog();
  const hasPremium = useHasPremium();
  return useMemo(() => {
    const shortfall = findShortfall(format, catalog, hasPremium);
    return shortfall && { ...shortfall, isFilledByPremium: !findShortfall(format, catalog, true) };
  }, [format, catalog, hasPremium]);
}

/** Returns a function that names an exam by its format or its areas. */
export function useExamTitle(): (exam: Pick<ExamSession, 'formatId' | 'areaIds'>) => string {
  const { t } = useTranslation();
  const { examFormats, areas } = useCatalog();
  return ({ formatId, areaIds }) => {
    if (formatId) return examFormats.find(({ id }) => id === formatId)?.name ?? t('exams.mockExam');
    const names = areas.filter(({ id }) => areaIds.includes(id)).map((area) => area.shortName);
    if (names.length === 0) return t('exams.customExam');
    if (names.length <= MAX_AREAS_IN_TITLE) return names.join(', ');
    if (names.length === areas.length) return t('common.allAreas');
    return t('exams.areaCount', { count: names.length });
  };
}

/** Returns a function that gives "38 min", "3 hr" or "2 hr 30 min". */
export function useDurationText(): (totalMinutes: number) => string {
  const { t } = useTranslation();
  return (totalMinutes) => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('exams.duration.minutes', { minutes });
    return t(minutes === 0 ? 'exams.duration.hours' : 'exams.duration.both', { hours, minutes });
  };
}
