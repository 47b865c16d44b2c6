import { useQuery } from '@tanstack/react-query';

import { isConnectionError } from '../services/api/httpClient';
import { CONTENT_QUERY_KEY, ContentWriteError } from '../stores/contentStore';
import { useRuntime } from './useRuntime';

export type DownloadFailure = 'connection' | 'storage' | 'response';

export function getDownloadFailure(error: Error): DownloadFailure {
  if (error instanceof ContentWriteError) return 'storage';
  return isConnectionError(error) ? 'connection' : 'response';
}

/** Downloads changed content at launch, on reconnect and on return to the foreground. */
export function useContentDownload() {
  const { content } = useRuntime();
  return useQuery({
    queryKey: CONTENT_QUERY_KEY,
    queryFn: async () => {
      await content.download();
      return content.getState().updatedAt;
    },
    refetchOnMount: false,
    refetchOnReconnect: true,
  });
}
