import { listOpenItems } from './access';
import { type Catalog, getAreaItems, getItemAreaId } from './catalog';
import {
  countWrongInLast3,
  getItemStatus,
  getStats,
  type ItemStats,
  type StatsByItemId,
} from './itemStats';
import { computeMastery } from './mastery';
import type { Item } from './types';

export interface AnswerCounts {
  attemptCount: number;
  correctCount: number;
}

export interface ReviewLists {
  hard: Item[];
  weak: Item[];
}

const WEAK_AREA_GAP_PCT = 10;

/** True if the accuracy of `area` is at least 10 points below that of `overall`. */
export function isWeakArea(area: AnswerCounts, overall: AnswerCounts): boolean {
  if (area.attemptCount === 0) return false;
  // Cross-multiplied, so that a gap of exactly 10 points is not lost to floating-point rounding.
  const scaledGap =
    overall.correctCount * area.attemptCount - area.correctCount * overall.attemptCount;
  return scaledGap * 100 >= WEAK_AREA_GAP_PCT * area.attemptCount * overall.attemptCount;
}

export function findWeakAreaIds(catalog: Catalog, statsByItemId: StatsByItemId): Set<string> {
  const overall = computeMastery(catalog.items, statsByItemId);
  const weakAreas = catalog.areas.filter((area) =>
    isWeakArea(computeMastery(getAreaItems(catalog, area.id), statsByItemId), overall),
  );
  return new Set(weakAreas.map((area) => area.id));
}

function isWeakItem(stats: ItemStats, isInWeakArea: boolean): boolean {
  if (getItemStatus(stats) !== 'learning') return false;
  return stats.last5.at(-1) === false || (isInWeakArea && countWrongInLast3(stats) > 0);
}

/** Lists the hard and the weak items that the learner can open, latest first. */
export function buildReviewLists(
  catalog: Catalog,
  statsByItemId: StatsByItemId,
  hasPremium: boolean,
): ReviewLists {
  const weakAreaIds = findWeakAreaIds(catalog, statsByItemId);
  const entries = listOpenItems(catalog, hasPremium).map((item) => ({
    item,
    stats: getStats(statsByItemId, item.id),
  }));
  const selectItems = (isIncluded: (entry: { item: Item; stats: ItemStats }) => boolean) =>
    entries
      .filter(isIncluded)
      .sort((left, right) => right.stats.updatedAt - left.stats.updatedAt)
      .map(({ item }) => item);
  return {
    hard: selectItems(({ stats }) => stats.isHard),
    weak: selectItems(({ item, stats }) =>
      isWeakItem(stats, weakAreaIds.has(getItemAreaId(catalog, item))),
    ),
  };
}
