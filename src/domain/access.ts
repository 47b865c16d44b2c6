import { type Catalog, getSetItems } from './catalog';
import type { Item } from './types';

/** The one access rule. Every path to a set, an item or an essay goes through it. */
export function canOpen(resource: { isPremium: boolean }, hasPremium: boolean): boolean {
  return hasPremium || !resource.isPremium;
}

export function listOpenItems(catalog: Catalog, hasPremium: boolean): Item[] {
  return catalog.sets
    .filter((set) => canOpen(set, hasPremium))
    .flatMap((set) => getSetItems(catalog, set.id));
}

/** Resolves `itemIds` in order, leaving out locked and removed items. */
export function findOpenItems(
  catalog: Catalog,
  itemIds: readonly string[],
  hasPremium: boolean,
): Item[] {
  return itemIds.flatMap((itemId) => {
    const item = catalog.itemsById.get(itemId);
    const set = item && catalog.setsById.get(item.setId);
    return item && set && canOpen(set, hasPremium) ? [item] : [];
  });
}
