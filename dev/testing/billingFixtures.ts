import { FakeBilling, type FakeStoreState } from '../FakeBilling';

function createItemStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
}

/** A fake store in memory, as a new install finds it. */
export async function createFakeBilling(state: Partial<FakeStoreState> = {}): Promise<FakeBilling> {
  const billing = new FakeBilling({
    accountStorage: createItemStorage(),
    appStorage: createItemStorage(),
    isOnline: async () => true,
  });
  await billing.updateState(state);
  return billing;
}
