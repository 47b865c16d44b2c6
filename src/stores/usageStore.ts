import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

const usageSchema = v.object({ examBuildsUsed: v.number() });

export type UsageStore = StoreApi<v.InferOutput<typeof usageSchema>>;

export function loadUsageStore(database: Database): Promise<UsageStore> {
  return loadPersistedStore(database, 'usage', usageSchema, { examBuildsUsed: 0 });
}
