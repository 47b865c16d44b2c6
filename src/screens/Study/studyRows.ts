import { type Catalog, getAreaItems, getAreaSets, getSetItems } from '../../domain/catalog';
import type { StatsByItemId } from '../../domain/itemStats';
import { computeMastery } from '../../domain/mastery';
import type { Area, StudySet } from '../../domain/types';

export const FILTERS = ['all', 'core', 'substantive', 'free'] as const;

export type Filter = (typeof FILTERS)[number];

export type StudyRow = { key: string; masteryPct: number } & (
  | { kind: 'area'; area: Area; setCount: number }
  | { kind: 'set'; set: StudySet; itemCount: number; seenCount: number; isLast: boolean }
);

function isSetIncluded(set: StudySet, area: Area, filter: Filter): boolean {
  return filter === 'free' ? !set.isPremium : filter === 'all' || area.group === filter;
}

/** Each area that has a set passing `filter`, followed by those sets. */
export function buildStudyRows(
  catalog: Catalog,
  statsByItemId: StatsByItemId,
  filter: Filter,
): StudyRow[] {
  return catalog.areas.flatMap((area) => {
    const areaSets = getAreaSets(catalog, area.id);
    const sets = areaSets.filter((set) => isSetIncluded(set, area, filter));
    if (sets.length === 0) return [];
    const setRows = sets.map((set): StudyRow => {
      const { itemCount, seenCount, masteryPct } = computeMastery(
        getSetItems(catalog, set.id),
        statsByItemId,
      );
      return {
        kind: 'set',
        key: `set/${set.id}`,
        set,
        itemCount,
        seenCount,
        masteryPct,
        isLast: set === sets.at(-1),
      };
    });
    const { masteryPct } = computeMastery(getAreaItems(catalog, area.id), statsByItemId);
    return [
      { kind: 'area', key: `area/${area.id}`, area, setCount: areaSets.length, masteryPct },
      ...setRows,
    ];
  });
}
