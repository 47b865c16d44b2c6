import { MS_PER_DAY } from '../dates';
import type { ReviewState } from '../itemStats';
import { getReviewIntervalDays, predictRecall } from '../memory';
import type { Item } from '../types';
import { sumBy } from './sum';
import type { SyllabusArea } from './syllabus';

/** The learner's history as it was when the day began. */
export interface DayStart {
  timestamp: number;
  getState: (item: Item) => ReviewState;
  /** The number of mock exams to leave questions unseen for. */
  reservedMockCount: number;
}

/** Everything that the plan could ask on one day, each list with the most valuable item first. */
export interface PlanCandidates {
  dueItems: Item[];
  /** The due items, and all others that were not answered for `FINAL_REVIEW_DAYS`. */
  reviewItems: Item[];
  newItems: Item[];
}

interface Candidate {
  item: Item;
  priority: number;
}

export const FINAL_REVIEW_DAYS = 10;

/** A small bank keeps at least this share of its questions for study. */
const MIN_STUDIED_SHARE = 0.5;

// An area starts as if it had these answers, so that its first few do not decide its error rate.
const PRIOR_ANSWER_COUNT = 10;
const PRIOR_ERROR_RATE = 0.35;

function listReservedItems(area: SyllabusArea, dayStart: DayStart): Item[] {
  return area.mockPools.flatMap(({ items, countPerExam }) => {
    const maxCount = Math.floor(items.length * (1 - MIN_STUDIED_SHARE));
    return items
      .filter((item) => dayStart.getState(item).seen === 0)
      .slice(0, Math.min(countPerExam * dayStart.reservedMockCount, maxCount));
  });
}

function estimateErrorRate(states: ReviewState[]): number {
  const answerCount = sumBy(states, ({ seen }) => seen);
  const wrongCount = sumBy(states, ({ seen, correct }) => seen - correct);
  return (wrongCount + PRIOR_ANSWER_COUNT * PRIOR_ERROR_RATE) / (answerCount + PRIOR_ANSWER_COUNT);
}

/** Dividing by the rank gives each area a number of the day's items in proportion to `weight`. */
function listNewCandidates(area: SyllabusArea, dayStart: DayStart): Candidate[] {
  const reservedItems = new Set(listReservedItems(area, dayStart));
  const items = area.items.filter(
    (item) => dayStart.getState(item).seen === 0 && !reservedItems.has(item),
  );
  const unseenShare = items.length / area.items.length;
  const weight = area.share * estimateErrorRate(area.items.map(dayStart.getState)) * unseenShare;
  return items.map((item, index) => ({ item, priority: weight / (index + 1) }));
}

function listReviewCandidates(area: SyllabusArea, dayStart: DayStart) {
  return area.items.flatMap((item) => {
    const { memory, lastAnsweredAt } = dayStart.getState(item);
    if (!memory) return [];
    const elapsedDays = Math.ceil((dayStart.timestamp - lastAnsweredAt) / MS_PER_DAY);
    const isDue = elapsedDays >= getReviewIntervalDays(memory);
    if (!isDue && elapsedDays < FINAL_REVIEW_DAYS) return [];
    return { item, isDue, priority: area.share * (1 - predictRecall(memory, elapsedDays)) };
  });
}

function sortByPriority(candidates: Candidate[]): Item[] {
  return candidates.sort((left, right) => right.priority - left.priority).map(({ item }) => item);
}

export function listPlanCandidates(syllabus: SyllabusArea[], dayStart: DayStart): PlanCandidates {
  const reviews = syllabus.flatMap((area) => listReviewCandidates(area, dayStart));
  return {
    dueItems: sortByPriority(reviews.filter(({ isDue }) => isDue)),
    reviewItems: sortByPriority(reviews),
    newItems: sortByPriority(syllabus.flatMap((area) => listNewCandidates(area, dayStart))),
  };
}
