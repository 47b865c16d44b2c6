import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import {
  type Billing,
  type BillingFailure,
  getBillingFailure,
  type Ownership,
  type PurchaseOutcome,
} from '../services/billing';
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

function setOwnership(store: EntitlementStore, ownership: Ownership): void {
  const isPremium = ownership === 'owned';
  store.setState({
    isPremium,
    source: isPremium ? 'store' : 'none',
    verifiedAt: new Date().toISOString(),
  });
}

/** Stores the answer of `getOwnership`. A rejection leaves the entitlement as it is. */
export async function updateEntitlement(
  store: EntitlementStore,
  getOwnership: () => Promise<Ownership>,
): Promise<Ownership | BillingFailure> {
  const stateAtRequest = store.getState();
  try {
    const ownership = await getOwnership();
    // Closing the store's payment sheet starts a check, whose `notOwned` can predate the purchase.
    const isStale = ownership === 'notOwned' && store.getState() !== stateAtRequest;
    if (!isStale) setOwnership(store, ownership);
    return ownership;
  } catch (error) {
    return getBillingFailure(error);
  }
}

export async function purchasePremium(
  store: EntitlementStore,
  billing: Billing,
): Promise<PurchaseOutcome | BillingFailure> {
  const outcome = await billing.purchase().catch(getBillingFailure);
  if (outcome === 'purchased') setOwnership(store, 'owned');
  return outcome;
}
