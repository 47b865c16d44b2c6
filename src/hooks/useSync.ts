import { queryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** The signed-in account's sync query, and the ways to start it. A guest's never runs. */
export function useSync() {
  const { accounts, queryClient } = useRuntime();
  const userId = useAccount()?.userId;
  return useMemo(() => {
    const { syncRunner } = accounts;
    const queryKey = ['sync', userId];
    const refetchQuery = () => void queryClient.refetchQueries({ queryKey });
    return {
      options: queryOptions({
        queryKey,
        queryFn: () => syncRunner.run().then(() => Date.now()),
        enabled: userId !== undefined,
        // Only a query with data calls `queryFn` again when it is refetched during a fetch.
        initialData: 0,
        refetchInterval: ({ state }) => (state.error ? syncRunner.retryDelayMs : false),
        refetchOnWindowFocus: false,
      }),
      /** Syncs everything, without waiting for the backoff. */
      syncNow(): void {
        syncRunner.invalidateSettings();
        refetchQuery();
      },
      /** After a failure this does nothing, because the retry is already scheduled. */
      requestSync(): void {
        if (!queryClient.getQueryState(queryKey)?.error) refetchQuery();
      },
    };
  }, [accounts, queryClient, userId]);
}
