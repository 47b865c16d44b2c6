import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Catalog } from '../domain/catalog';
import type { ProgressSummary } from '../domain/progressSummary';
import type { Settings } from '../stores/settingsStore';
import { useRuntime } from './useRuntime';

export function useCatalog(): Catalog {
  return useStore(useRuntime().content, (state) => state.catalog);
}

export function useHasPremium(): boolean {
  return useStore(useRuntime().entitlement, (state) => state.isPremium);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings, (state) => state[key]);
}

/** The state of `store`. It changes only while the screen is focused, so screens behind stay idle. */
export function useFocusedStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(setState);
    }, [store]),
  );
  return state;
}

/** Memoize on the returned object, never on one of its fields, which are updated in place. */
export function useSummary(): ProgressSummary {
  return useFocusedStore(useRuntime().summary);
}
