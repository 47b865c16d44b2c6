import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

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

/**
 * The progress summary. It changes only while the screen is focused, so that an answer does not
 * recompute the screens behind it. Memoize on the returned object, never on one of its fields.
 */
export function useSummary(): ProgressSummary {
  const store = useRuntime().summary;
  const [summary, setSummary] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setSummary(store.getState());
      return store.subscribe(setSummary);
    }, [store]),
  );
  return summary;
}
