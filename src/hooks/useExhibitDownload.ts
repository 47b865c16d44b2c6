import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const EXHIBIT_RETRY_MS = 15_000;

/** Downloads the exhibits of each new version of the content, and retries those that fail. */
export function useExhibitDownload() {
  const { content, exhibits } = useRuntime();
  const updatedAt = useStore(content, (state) => state.updatedAt);
  return useQuery({
    queryKey: ['exhibitDownload', updatedAt],
    queryFn: async () => ({ missingCount: await exhibits.downloadMissing() }),
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => (state.data?.missingCount ? EXHIBIT_RETRY_MS : false),
  });
}
