import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { sumBy } from '../collections';
import { countDaysBetween } from '../dates';
import { EMPTY_STATS, getStats } from '../itemStats';
import type { ProgressSummary } from '../progressSummary';
import type { Item } from '../types';
import { type DayStart, FINAL_REVIEW_DAYS, listPlanCandidates } from './planCandidates';
import type { SyllabusArea } from './syllabus';

export interface PlanSettings {
  /** Local dates (YYYY-MM-DD). An `examDate` before `today` is ignored. */
  today: string;
  examDate: string | null;
  dailyMinutes: number;
}

export interface DailyPlan {
  reviewCount: number;
  newCount: number;
  /** The planned items that were not answered today, in the order to ask them. */
  remainingItems: Item[];
  remainingMinutes: number;
  /** The next items beyond the day's minutes, for a learner who continues. */
  extraItems: Item[];
  /** Due reviews beyond the day's minutes. */
  deferredReviewCount: number;
  /** Null without an exam date, and after it. */
  daysToExam: number | null;
  isFinalReview: boolean;
  /** An estimate of the new items that the daily minutes will not reach before the exam. */
  uncoveredCount: number;
}

/** The assumed time to read an item, answer it and read its explanation. */
const SECONDS_BY_KIND: Record<Item['kind'], number> = { term: 15, tf: 20, mcq: 40 };
const RESERVED_MOCK_COUNT = 2;
const EXTRA_ITEM_COUNT = 12;
/** Applies until the final review: a shorter interval adds little to recall on the exam day. */
const EXAM_MIN_INTERVAL_DAYS = 14;
/** The share of study time that reviews leave for new items, as in benchmarks/dailyPlan.ts. */
const NEW_ITEM_TIME_SHARE = 0.6;

export function estimateSeconds(items: readonly Item[]): number {
  return sumBy(items, (item) => SECONDS_BY_KIND[item.kind]);
}

/** Counts the leading `items` that take at most `budgetSeconds` together. */
export function countItemsWithin(items: readonly Item[], budgetSeconds: number): number {
  let totalSeconds = 0;
  const index = items.findIndex(
    (item) => (totalSeconds += SECONDS_BY_KIND[item.kind]) > budgetSeconds,
  );
  return index === -1 ? items.length : index;
}

function restoreDayStart(summary: ProgressSummary, today: string): DayStart {
  const timestamp = parseISO(today).getTime();
  const endTimestamp = addDays(timestamp, 1).getTime();
  const takenMocks = summary.exams.filter(
    (exam) => exam.formatId !== undefined && Date.parse(exam.endedAt) < timestamp,
  );
  return {
    timestamp,
    reservedMockCount: Math.max(0, RESERVED_MOCK_COUNT - takenMocks.length),
    getState: (item) => {
      const stats = getStats(summary.statsByItemId, item.id);
      // An answer that is dated after today, by a wrong clock, counts as history.
      const isAnsweredToday =
        stats.lastAnsweredAt >= timestamp && stats.lastAnsweredAt < endTimestamp;
      return isAnsweredToday ? (stats.previousDay ?? EMPTY_STATS) : stats;
    },
  };
}

/** Estimates the time for new items from tomorrow on, which `reviewItems` take precedence over. */
function estimateNewItemSeconds(
  reviewItems: Item[],
  daysToExam: number,
  dailyMinutes: number,
): number {
  // A learner who starts late has little to review, and gets new items in the final days too.
  const dayCount =
    Math.max(daysToExam - FINAL_REVIEW_DAYS, Math.min(daysToExam, FINAL_REVIEW_DAYS)) - 1;
  return (dayCount * dailyMinutes * 60 - estimateSeconds(reviewItems)) * NEW_ITEM_TIME_SHARE;
}

/**
 * Plans the day from the history as it was at midnight, so that today's answers complete items
 * without changing which ones are planned.
 */
export function buildDailyPlan(
  syllabus: SyllabusArea[],
  summary: ProgressSummary,
  { today, examDate, dailyMinutes }: PlanSettings,
): DailyPlan {
  const daysToExam =
    examDate !== null && examDate >= today ? countDaysBetween(today, examDate) : null;
  const isFinalReview = daysToExam !== null && daysToExam <= FINAL_REVIEW_DAYS;
  const dayStart = restoreDayStart(summary, today);
  const minIntervalDays = daysToExam === null || isFinalReview ? 0 : EXAM_MIN_INTERVAL_DAYS;
  const { dueItems, reviewItems, newItems } = listPlanCandidates(
    syllabus,
    dayStart,
    minIntervalDays,
  );
  const queue = isFinalReview
    ? [...reviewItems, ...newItems]
    : [...new Set([...dueItems, ...newItems, ...reviewItems])];

  const plannedCount = countItemsWithin(queue, dailyMinutes * 60);
  const plannedItems = queue.slice(0, plannedCount);
  const newCount = plannedItems.filter((item) => dayStart.getState(item).seen === 0).length;
  const isPending = (item: Item) =>
    getStats(summary.statsByItemId, item.id).lastAnsweredAt < dayStart.timestamp;
  const remainingItems = plannedItems.filter(isPending);
  const laterItems = queue.slice(plannedCount).filter(isPending);
  const laterNewItems = newItems.slice(newCount);
  const dueItemSet = new Set(dueItems);
  const priorityItems = isFinalReview ? reviewItems : dueItems;
  return {
    reviewCount: plannedCount - newCount,
    newCount,
    remainingItems,
    remainingMinutes: Math.ceil(estimateSeconds(remainingItems) / 60),
    extraItems: laterItems.slice(0, EXTRA_ITEM_COUNT),
    deferredReviewCount: laterItems.filter((item) => dueItemSet.has(item)).length,
    daysToExam,
    isFinalReview,
    uncoveredCount:
      daysToExam === null
        ? 0
        : laterNewItems.length -
          countItemsWithin(
            laterNewItems,
            estimateNewItemSeconds(priorityItems, daysToExam, dailyMinutes),
          ),
  };
}
