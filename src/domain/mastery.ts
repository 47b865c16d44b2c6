import { getItemStatus, getStats, type ItemStatus, type StatsByItemId } from './itemStats';
import type { Item } from './types';

export interface Mastery {
  itemCount: number;
  seenCount: number;
  statusCounts: Record<ItemStatus, number>;
  masteryPct: number;
  attemptCount: number;
  correctCount: number;
  /** Null without attempts, as is `lastAnsweredAt`. */
  accuracyPct: number | null;
  lastAnsweredAt: number | null;
}

/** Rounds to a whole percentage; 100 only if `part` equals `total`. */
export function toPercent(part: number, total: number): number {
  if (total === 0) return 0;
  return Math.min(Math.round((part * 100) / total), part < total ? 99 : 100);
}

/** Stats of items outside `items`, such as removed ones, do not count. */
export function computeMastery(items: readonly Item[], statsByItemId: StatsByItemId): Mastery {
  const statusCounts = { new: 0, learning: 0, mastered: 0, hard: 0 };
  let seenCount = 0;
  let attemptCount = 0;
  let correctCount = 0;
  let lastAnsweredAt = 0;
  for (const item of items) {
    const stats = getStats(statsByItemId, item.id);
    statusCounts[getItemStatus(stats)] += 1;
    seenCount += Number(stats.seen > 0);
    attemptCount += stats.seen;
    correctCount += stats.correct;
    lastAnsweredAt = Math.max(lastAnsweredAt, stats.lastAnsweredAt);
  }
  return {
    itemCount: items.length,
    seenCount,
    statusCounts,
    masteryPct: toPercent(statusCounts.mastered, items.length),
    attemptCount,
    correctCount,
    accuracyPct: attemptCount > 0 ? toPercent(correctCount, attemptCount) : null,
    lastAnsweredAt: attemptCount > 0 ? lastAnsweredAt : null,
  };
}
