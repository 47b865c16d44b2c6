import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { openEventSocket } from '../services/sync/eventSocket';
import { createDelayedCall } from '../services/scheduling';
import { CONTENT_QUERY_KEY } from '../stores/contentStore';
import { useAppStateChange } from './useAppStateChange';
import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';
import { useSync } from './useSync';

/** Every app gets a publish event at once, so each waits a random part of this to download. */
const MAX_CONTENT_DELAY_MS = 20_000;
const EVENT_DELAY_MS = 500;

/** Listens to the server while the app is in the foreground. An event only prompts a download. */
export function useServerEvents(): void {
  const { accounts, queryClient, services } = useRuntime();
  const { requestSync, syncNow } = useSync();
  const isOffline = useIsOffline();
  const [isForeground, setIsForeground] = useState(AppState.currentState === 'active');
  useAppStateChange('active', () => setIsForeground(true));
  useAppStateChange('background', () => setIsForeground(false));

  const [contentDownload] = useState(() =>
    createDelayedCall(
      () => void queryClient.invalidateQueries({ queryKey: CONTENT_QUERY_KEY }),
      () => Math.random() * MAX_CONTENT_DELAY_MS,
    ),
  );
  useEffect(() => contentDownload.cancel, [contentDownload]);

  // A change of account or of `isOffline` replaces the socket, which may be dead without knowing.
  useEffect(() => {
    if (!isForeground) return undefined;
    const delayedSync = createDelayedCall(requestSync, () => EVENT_DELAY_MS);
    const closeSocket = openEventSocket({
      apiBaseUrl: services.apiBaseUrl,
      getToken: () => accounts.service.getToken(),
      onOpen(isReconnection) {
        delayedSync.schedule();
        if (isReconnection) contentDownload.schedule();
      },
      onEvent(type) {
        if (type === 'content_updated') contentDownload.schedule();
        else if (type === 'progress_updated') delayedSync.schedule();
        else syncNow();
      },
    });
    return () => {
      delayedSync.cancel();
      closeSocket();
    };
  }, [accounts, services, contentDownload, requestSync, syncNow, isForeground, isOffline]);
}
