import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listOpenItems } from '../../../domain/access';
import type { Catalog } from '../../../domain/catalog';
import { createSearchIndex, indexItem, type SearchIndex } from '../../../domain/insights/search';
import { useRuntime } from '../../../hooks/useRuntime';
import { useHasPremium } from '../../../hooks/useStores';
import { forEachWithYield, yieldToEventLoop } from '../../../services/scheduling';

async function buildSearchIndex(catalog: Catalog, hasPremium: boolean): Promise<SearchIndex> {
  // The screen is drawn before the first batch is indexed.
  await yieldToEventLoop();
  const index = createSearchIndex();
  const openItems = new Set(listOpenItems(catalog, hasPremium));
  await forEachWithYield(catalog.items, (item) => indexItem(index, item, openItems.has(item)));
  return index;
}

/** Undefined while it is being built. The query cache frees it some minutes after its last use. */
export function useSearchIndex(): SearchIndex | undefined {
  const { catalog, updatedAt } = useStore(useRuntime().content);
  const hasPremium = useHasPremium();
  return useQuery({
    queryKey: ['searchIndex', updatedAt, hasPremium],
    queryFn: () => buildSearchIndex(catalog, hasPremium),
    staleTime: 'static',
    throwOnError: true,
  }).data;
}
