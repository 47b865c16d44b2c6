import {
  applyAnswer,
  applyHardMark,
  EMPTY_STATS,
  type ItemStats,
} from '../../src/domain/itemStats';

/** Replays a history such as "C W M": correct, wrong, hard mark; 1 ms apart from `startedAt`. */
export function createStats(history: string, startedAt = 1): ItemStats {
  return history
    .split(' ')
    .reduce(
      (stats, event, index) =>
        event === 'M'
          ? applyHardMark(stats, startedAt + index)
          : applyAnswer(stats, event === 'C', startedAt + index),
      EMPTY_STATS,
    );
}

export function createStatsMap(historiesByItemId: Record<string, string>): Map<string, ItemStats> {
  return new Map(
    Object.entries(historiesByItemId).map(([itemId, history]) => [itemId, createStats(history)]),
  );
}
