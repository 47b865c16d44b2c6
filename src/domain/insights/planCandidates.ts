import { sumBy } from '../collections';
import { MS_PER_DAY } from '../dates';
import type { ReviewState } from '../itemStats';
import { getReviewIntervalDays, predictRecall } from '../memory';
import type { Item } from '../types';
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
  /** The items past their FSRS interval, and those not answered for `FINAL_REVIEW_DAYS`. */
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

/** Above 1, new items concentrate in the most valuable areas; a day still mixes several areas. */
const AREA_FOCUS_EXPONENT = 3;

/** The share of the exam that one item of `area` stands for. */
function getItemWeight(area: SyllabusArea): number {
  return area.share / area.items.length;
}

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
  const gainPerItem = getItemWeight(area) * estimateErrorRate(area.items.map(dayStart.getState));
  const weight = items.length * gainPerItem ** AREA_FOCUS_EXPONENT;
  return items.map((item, index) => ({ item, priority: weight / (index + 1) }));
}

function listReviewCandidates(area: SyllabusArea, dayStart: DayStart, minIntervalDays: number) {
  return area.items.flatMap((item) => {
    const { memory, lastAnsweredAt, seen } = dayStart.getState(item);
    if (!memory) return [];
    const elapsedDays = Math.ceil((dayStart.timestamp - lastAnsweredAt) / MS_PER_DAY);
    const isPastInterval = elapsedDays >= getReviewIntervalDays(memory);
    if (!isPastInterval && elapsedDays < FINAL_REVIEW_DAYS) return [];
    return {
      item,
      isDue: isPastInterval && elapsedDays >= minIntervalDays,
      // Each further answer to an item adds less, so the priority is divided by `seen`.
      priority: (getItemWeight(area) * (1 - predictRecall(memory, elapsedDays))) / seen,
    };
  });
}

function sortByPriority(candidates: Candidate[]): Item[] {
  return candidates.sort((left, right) => right.priority - left.priority).map(({ item }) => item);
}

/** No item is due less than `minIntervalDays` after its latest answer. */
export function listPlanCandidates(
  syllabus: SyllabusArea[],
  dayStart: DayStart,
  minIntervalDays: number,
): PlanCandidates {
  const reviews = syllabus.flatMap((area) => listReviewCandidates(area, dayStart, minIntervalDays));
  return {
    dueItems: sortByPriority(reviews.filter(({ isDue }) => isDue)),
    reviewItems: sortByPriority(reviews),
    newItems: sortByPriority(syllabus.flatMap((area) => listNewCandidates(area, dayStart))),
  };
}
