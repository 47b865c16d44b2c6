import { isSameDay } from 'date-fns/isSameDay';

import { type Memory, updateMemory } from './memory';

export type ItemStatus = 'new' | 'learning' | 'mastered' | 'hard';

/** Derived from an item's attempts and hard marks. Timestamps are in epoch milliseconds. */
export interface ItemStats {
  seen: number;
  correct: number;
  /** Oldest first. */
  last5: boolean[];
  /** Consecutive correct answers since the latest wrong answer or hard mark. */
  correctStreak: number;
  isHard: boolean;
  /** The timestamp of the latest attempt or hard mark. */
  updatedAt: number;
  /** 0 until the first attempt. */
  lastAnsweredAt: number;
  memory: Memory | null;
  /** The state before the local day of `lastAnsweredAt`; null if the item was new on that day. */
  previousDay: ReviewState | null;
}

/** The part of `ItemStats` that the daily plan is derived from. */
export type ReviewState = Pick<ItemStats, 'seen' | 'correct' | 'lastAnsweredAt' | 'memory'>;

export type StatsByItemId = ReadonlyMap<string, ItemStats>;

const STREAK_TO_CLEAR_HARD = 3;
const MIN_ATTEMPTS_FOR_HARD = 3;
const HARD_ACCURACY_PCT = 60;
const MASTERED_CORRECT_COUNT = 4;

export const EMPTY_STATS: ItemStats = {
  seen: 0,
  correct: 0,
  last5: [],
  correctStreak: 0,
  isHard: false,
  updatedAt: 0,
  lastAnsweredAt: 0,
  memory: null,
  previousDay: null,
};

export function getStats(statsByItemId: StatsByItemId, itemId: string): ItemStats {
  return statsByItemId.get(itemId) ?? EMPTY_STATS;
}

export function countWrongInLast3(stats: ItemStats): number {
  return stats.last5.slice(-3).filter((correct) => !correct).length;
}

function computeIsHard(stats: ItemStats): boolean {
  if (stats.correctStreak >= STREAK_TO_CLEAR_HARD) return false;
  if (stats.seen < MIN_ATTEMPTS_FOR_HARD) return stats.isHard;
  const hasLowAccuracy = stats.correct * 100 < stats.seen * HARD_ACCURACY_PCT;
  return hasLowAccuracy || countWrongInLast3(stats) >= 2 || stats.isHard;
}

function getPreviousDay(stats: ItemStats, answeredAt: number): ReviewState | null {
  const { seen, correct, lastAnsweredAt, memory } = stats;
  if (seen === 0 || isSameDay(lastAnsweredAt, answeredAt)) return stats.previousDay;
  return { seen, correct, lastAnsweredAt, memory };
}

export function applyAnswer(stats: ItemStats, correct: boolean, answeredAt: number): ItemStats {
  const next: ItemStats = {
    seen: stats.seen + 1,
    correct: stats.correct + Number(correct),
    last5: [...stats.last5.slice(-4), correct],
    correctStreak: correct ? stats.correctStreak + 1 : 0,
    isHard: stats.isHard,
    updatedAt: answeredAt,
    lastAnsweredAt: answeredAt,
    memory: updateMemory(stats.memory, answeredAt - stats.lastAnsweredAt, correct),
    previousDay: getPreviousDay(stats, answeredAt),
  };
  next.isHard = computeIsHard(next);
  return next;
}

export function applyHardMark(stats: ItemStats, markedAt: number): ItemStats {
  return { ...stats, isHard: true, correctStreak: 0, updatedAt: markedAt };
}

export function getItemStatus(stats: ItemStats): ItemStatus {
  if (stats.isHard) return 'hard';
  if (stats.last5.filter(Boolean).length >= MASTERED_CORRECT_COUNT) return 'mastered';
  return stats.seen > 0 ? 'learning' : 'new';
}

export function countAnswersToClearHard(stats: ItemStats): number {
  return STREAK_TO_CLEAR_HARD - stats.correctStreak;
}

/** A new record follows the item's latest even if the clock was set back. */
export function getNextTimestamp(stats: ItemStats, now: number): number {
  return Math.max(now, stats.updatedAt + 1);
}
