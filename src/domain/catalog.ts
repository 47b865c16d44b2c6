import { groupBy, indexById } from './collections';
import type { Area, Content, EssayPrompt, ExamFormat, Item, StudySet } from './types';

export type CatalogData = Pick<
  Content,
  'areas' | 'sets' | 'items' | 'examFormats' | 'essayPrompts'
>;

/** The downloaded content, in display order and indexed for lookup. */
export interface Catalog {
  areas: Area[];
  sets: StudySet[];
  items: Item[];
  examFormats: ExamFormat[];
  essayPrompts: EssayPrompt[];
  areasById: Map<string, Area>;
  setsById: Map<string, StudySet>;
  itemsById: Map<string, Item>;
  setsByAreaId: Map<string, StudySet[]>;
  itemsBySetId: Map<string, Item[]>;
}

function sortByOrder<Value extends { id: string; order: number }>(values: Value[]): Value[] {
  return [...values].sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

export function buildCatalog(data: CatalogData): Catalog {
  const areas = sortByOrder(data.areas);
  const setsByAreaId = groupBy(sortByOrder(data.sets), (set) => set.areaId);
  const itemsBySetId = groupBy(data.items, (item) => item.setId);
  const sets = areas.flatMap((area) => setsByAreaId.get(area.id) ?? []);
  const items = sets.flatMap((set) => itemsBySetId.get(set.id) ?? []);
  return {
    areas: areas.filter((area) => setsByAreaId.has(area.id)),
    sets,
    items,
    examFormats: sortByOrder(data.examFormats),
    essayPrompts: sortByOrder(data.essayPrompts),
    areasById: indexById(areas),
    setsById: indexById(sets),
    itemsById: indexById(items),
    setsByAreaId,
    itemsBySetId,
  };
}

/** Returns the content that results from applying a `GET /content` response to `catalog`. */
export function applyContentUpdate(catalog: Catalog, update: Content): Catalog {
  if (update.isComplete) return buildCatalog(update);
  const obsoleteSetIds = new Set([...update.deletedSetIds, ...update.sets.map((set) => set.id)]);
  return buildCatalog({
    ...update,
    sets: [...catalog.sets.filter((set) => !obsoleteSetIds.has(set.id)), ...update.sets],
    items: [...catalog.items.filter((item) => !obsoleteSetIds.has(item.setId)), ...update.items],
  });
}

export function getSetItems(catalog: Catalog, setId: string): Item[] {
  return catalog.itemsBySetId.get(setId) ?? [];
}

export function getAreaSets(catalog: Catalog, areaId: string): StudySet[] {
  return catalog.setsByAreaId.get(areaId) ?? [];
}

export function getAreaItems(catalog: Catalog, areaId: string): Item[] {
  return getAreaSets(catalog, areaId).flatMap((set) => getSetItems(catalog, set.id));
}

export function getItemAreaId(catalog: Catalog, item: Item): string {
  const set = catalog.setsById.get(item.setId);
  if (!set) throw new Error(`Item ${item.id} has setId ${item.setId}, which is not in the catalog`);
  return set.areaId;
}
