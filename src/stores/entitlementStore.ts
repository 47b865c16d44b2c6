import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

const entitlementSchema = v.object({
  isPremium: v.boolean(),
  source: v.picklist(['store', 'none']),
  verifiedAt: v.nullable(v.string()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type EntitlementStore = StoreApi<Entitlement>;

export function loadEntitlementStore(database: Database): Promise<EntitlementStore> {
  return loadPersistedStore(database, 'entitlement', entitlementSchema, {
    isPremium: false,
    source: 'none',
    verifiedAt: null,
  });
}
