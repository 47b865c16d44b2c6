import { type Catalog, getSetItems } from './catalog';
import { splitEvenly } from './collections';
import { getStats, type ItemStats, type StatsByItemId } from './itemStats';
import { canAsk } from './questions';
import { type Random, shuffle } from './random';
import type { Item, StudyMode } from './types';

const TARGET_ROUND_SIZE = 12;
const MAX_MATCHING_ROUND_SIZE = 6;
const MIN_MATCHING_TERM_COUNT = 2;

/** Lists the items of a set that `mode` uses. An empty list means that the mode is unavailable. */
export function listModeItems(
  catalog: Catalog,
  setId: string,
  mode: StudyMode,
  includeQuestions = false,
): Item[] {
  const items = getSetItems(catalog, setId);
  const terms = items.filter((item) => item.kind === 'term');
  switch (mode) {
    case 'flashcard':
      return includeQuestions ? items : terms;
    case 'match':
      return terms.length >= MIN_MATCHING_TERM_COUNT ? terms : [];
    case 'tf':
    case 'mcq':
      return items.filter(
        (item) => item.kind === mode || (item.kind === 'term' && canAsk(catalog, item)),
      );
  }
}

function getPriorityRank(stats: ItemStats): number {
  if (stats.isHard) return 0;
  return stats.seen === 0 ? 1 : 2;
}

/** Orders hard items, then unseen ones, then those seen longest ago; questions before terms. */
export function prioritizeItems(
  items: readonly Item[],
  statsByItemId: StatsByItemId,
  random: Random,
): Item[] {
  return shuffle(items, random)
    .map((item) => ({ item, stats: getStats(statsByItemId, item.id) }))
    .sort(
      (left, right) =>
        getPriorityRank(left.stats) - getPriorityRank(right.stats) ||
        left.stats.lastAnsweredAt - right.stats.lastAnsweredAt ||
        Number(left.item.kind === 'term') - Number(right.item.kind === 'term'),
    )
    .map(({ item }) => item);
}

/** Splits `items` in order into balanced rounds: up to 6 for matching, otherwise about 12. */
export function splitIntoRounds(items: readonly Item[], mode: StudyMode): Item[][] {
  if (items.length === 0) return [];
  const roundCount =
    mode === 'match'
      ? Math.ceil(items.length / MAX_MATCHING_ROUND_SIZE)
      : Math.max(1, Math.round(items.length / TARGET_ROUND_SIZE));
  return splitEvenly(items, roundCount);
}

/** The round that repeats `missedItems`. Matching repeats its board, since one pair is no game. */
export function buildRetryRound(round: Item[], missedItems: Item[], mode: StudyMode): Item[] {
  return mode === 'match' && missedItems.length < MIN_MATCHING_TERM_COUNT ? round : missedItems;
}
