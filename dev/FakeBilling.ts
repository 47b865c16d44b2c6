import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import {
  type Billing,
  type Ownership,
  type Product,
  type PurchaseOutcome,
  StoreUnavailableError,
} from '../src/services/billing';

export const FAKE_PRICE = '$19.99';

export interface FakeStoreState {
  connection: 'connected' | 'slow' | 'unreachable' | 'noStore';
  purchaseOutcome: PurchaseOutcome;
  purchaseRecord: 'none' | 'pending' | 'owned';
}

type ItemStorage = Pick<AsyncStorage, 'getItem' | 'setItem'>;

interface FakeBillingOptions {
  /** Holds `FakeStoreState`. Like a store account, it outlives the app's own storage. */
  accountStorage: ItemStorage;
  /** Holds the receipt, which a reinstall deletes. */
  appStorage: ItemStorage;
  isOnline: () => Promise<boolean>;
}

const STATE_KEY = 'state';
const RECEIPT_KEY = 'dev/receipt';
const SLOW_RESPONSE_MS = 5000;
const INITIAL_STATE: FakeStoreState = {
  connection: 'connected',
  purchaseOutcome: 'purchased',
  purchaseRecord: 'none',
};

/** A store with scripted outcomes and a fixed price. */
export class FakeBilling implements Billing {
  constructor(private readonly options: FakeBillingOptions) {}

  async getState(): Promise<FakeStoreState> {
    const text = await this.options.accountStorage.getItem(STATE_KEY);
    return text === null ? INITIAL_STATE : (JSON.parse(text) as FakeStoreState);
  }

  async updateState(changes: Partial<FakeStoreState>): Promise<FakeStoreState> {
    const state = { ...(await this.getState()), ...changes };
    await this.options.accountStorage.setItem(STATE_KEY, JSON.stringify(state));
    return state;
  }

  async getProduct(): Promise<Product> {
    await this.connectToStore();
    return { price: FAKE_PRICE };
  }

  async purchase(): Promise<PurchaseOutcome> {
    const { purchaseOutcome, purchaseRecord } = await this.connectToStore();
    const outcome = purchaseRecord === 'owned' ? 'purchased' : purchaseOutcome;
    if (outcome === 'purchased' || outcome === 'pending') {
      await this.updateState({ purchaseRecord: outcome === 'purchased' ? 'owned' : 'pending' });
      await this.saveReceipt();
    }
    return outcome;
  }

  async restore(): Promise<Ownership> {
    const ownership = await this.getOwnership();
    await this.saveReceipt();
    return ownership;
  }

  /** Rejects until this install has made or restored a purchase, so a reinstall needs Restore. */
  async currentEntitlement(): Promise<Ownership> {
    if ((await this.options.appStorage.getItem(RECEIPT_KEY)) === null) {
      throw new Error(`appStorage has no receipt at ${RECEIPT_KEY}`);
    }
    return this.getOwnership();
  }

  private saveReceipt(): Promise<void> {
    return this.options.appStorage.setItem(RECEIPT_KEY, new Date().toISOString());
  }

  private async getOwnership(): Promise<Ownership> {
    const { purchaseRecord } = await this.connectToStore();
    return purchaseRecord === 'owned' ? 'owned' : 'notOwned';
  }

  private async connectToStore(): Promise<FakeStoreState> {
    const state = await this.getState();
    if (state.connection === 'noStore') throw new StoreUnavailableError('connection is noStore');
    if (state.connection === 'unreachable' || !(await this.options.isOnline())) {
      throw new Error('connection is unreachable, or the device is offline');
    }
    if (state.connection === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return state;
  }
}
