export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

export type Ownership = 'owned' | 'notOwned';

export interface Product {
  /** Localized by the store, for example "$19.99". */
  price: string;
}

/** Thrown by a `Billing` that has no store behind it. */
export class StoreUnavailableError extends Error {}

export type BillingFailure = 'noStore' | 'unreachable';

/** Classifies the rejection of a `Billing` method. */
export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof StoreUnavailableError ? 'noStore' : 'unreachable';
}

/** The one-time premium purchase. A method rejects when the store gives no answer. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Ownership>;
  currentEntitlement(): Promise<Ownership>;
}

function rejectWithoutStore(): Promise<never> {
  return Promise.reject(new StoreUnavailableError('No store adapter is connected to Billing'));
}

export const disconnectedBilling: Billing = {
  getProduct: rejectWithoutStore,
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
  currentEntitlement: rejectWithoutStore,
};
