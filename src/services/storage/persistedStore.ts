import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from './database';

/**
 * Loads a small zustand store whose every change is written to `key`. Rejects if the value is
 * unreadable, so that `initialState` never replaces data that may be intact.
 */
export async function loadPersistedStore<State>(
  database: Database,
  key: string,
  schema: v.GenericSchema<unknown, State>,
  initialState: NoInfer<State>,
): Promise<StoreApi<State>> {
  const result = await database.read(key, schema);
  if (result.status === 'unreadable') throw new Error(`Stored value ${key} is unreadable`);
  const store = createStore<State>(() => result.value ?? initialState);
  store.subscribe((state) => database.write(key, state));
  if (result.status === 'corrupt') database.write(key, initialState);
  return store;
}

/** For state that the app can open without: an unreadable value gives a store that is not saved. */
export function loadOptionalStore<State>(
  database: Database,
  key: string,
  schema: v.GenericSchema<unknown, State>,
  initialState: NoInfer<State>,
): Promise<StoreApi<State>> {
  return loadPersistedStore(database, key, schema, initialState).catch(() =>
    createStore<State>(() => initialState),
  );
}
