import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * Like `useState`, with a store whose `getState` is current between renders. Two touches can arrive
 * before one render, and a handler that records an attempt must see what the first one did.
 */
export function useLatestState<State>(createState: () => State): [State, StoreApi<State>] {
  const [store] = useState(() => createStore(createState));
  return [useStore(store), store];
}
