import { useMemo, useState } from 'react';

import {
  type ExamSettings,
  listAvailableItems,
  parseInRange,
  QUESTION_COUNT_RANGE,
  TIME_LIMIT_RANGE,
} from '../../../domain/exams/customExam';
import { getStats } from '../../../domain/itemStats';
import { useCatalog, useHasPremium, useSummary } from '../../../hooks/useStores';

export interface ExamFormValues {
  /** Null for every area. */
  areaIds: string[] | null;
  questionCountText: string;
  isTimed: boolean;
  timeLimitText: string;
  isHardOnly: boolean;
}

const DEFAULT_VALUES: ExamFormValues = {
  areaIds: null,
  questionCountText: '25',
  isTimed: true,
  timeLimitText: '35',
  isHardOnly: false,
};

export type ExamForm = ReturnType<typeof useExamForm>;

export function useExamForm() {
  const catalog = useCatalog();
  const summary = useSummary();
  const hasPremium = useHasPremium();
  const [values, setValues] = useState(DEFAULT_VALUES);
  const { isHardOnly, isTimed } = values;

  const context = useMemo(
    () => ({ catalog, statsByItemId: summary.statsByItemId, hasPremium, random: Math.random }),
    [catalog, summary, hasPremium],
  );
  const { areaIds, itemCount, hardCount } = useMemo(() => {
    const selectedIds = values.areaIds ?? context.catalog.areas.map(({ id }) => id);
    const items = listAvailableItems({ areaIds: selectedIds, isHardOnly: false }, context);
    const hardItems = items.filter(({ id }) => getStats(context.statsByItemId, id).isHard);
    return { areaIds: selectedIds, itemCount: items.length, hardCount: hardItems.length };
  }, [values.areaIds, context]);

  const availableCount = isHardOnly ? hardCount : itemCount;
  const requestedCount = parseInRange(values.questionCountText, QUESTION_COUNT_RANGE);
  const timeLimitMin = isTimed ? parseInRange(values.timeLimitText, TIME_LIMIT_RANGE) : undefined;
  const hasEnoughItems = availableCount >= QUESTION_COUNT_RANGE.min;
  const settings: ExamSettings | null =
    hasEnoughItems && requestedCount !== null && timeLimitMin !== null
      ? {
          areaIds,
          isHardOnly,
          timeLimitMin,
          questionCount: Math.min(requestedCount, availableCount),
        }
      : null;

  return {
    values,
    updateValues: (changes: Partial<ExamFormValues>) =>
      setValues((current) => ({ ...current, ...changes })),
    context,
    availableCount,
    hardCount,
    requestedCount,
    hasEnoughItems,
    /** Null while the form is invalid. */
    settings,
  };
}
