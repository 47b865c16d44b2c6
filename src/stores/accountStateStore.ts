import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import { profileSchema } from '../services/api/accountApi';
import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

const accountStateSchema = v.object({
  checkpoint: v.object({ cursor: v.nullable(v.string()), resetGeneration: v.number() }),
  /** Profile fields that were still unsynced at sign-out. They wait for this account. */
  profileEdits: v.partial(profileSchema),
});

type AccountState = v.InferOutput<typeof accountStateSchema>;

/** The sync state of each account that has signed in on this phone, by user id. */
export type AccountStateStore = StoreApi<Record<string, AccountState>>;

const INITIAL_STATE: AccountState = {
  checkpoint: { cursor: null, resetGeneration: 0 },
  profileEdits: {},
};

export function loadAccountStateStore(database: Database): Promise<AccountStateStore> {
  return loadPersistedStore(database, 'accounts', v.record(v.string(), accountStateSchema), {});
}

export function getAccountState(store: AccountStateStore, userId: string): AccountState {
  return store.getState()[userId] ?? INITIAL_STATE;
}

export function updateAccountState(
  store: AccountStateStore,
  userId: string,
  changes: Partial<AccountState>,
): void {
  store.setState({ [userId]: { ...getAccountState(store, userId), ...changes } });
}

export function removeAccountState(store: AccountStateStore, userId: string): void {
  const { [userId]: _removed, ...others } = store.getState();
  store.setState(others, true);
}
