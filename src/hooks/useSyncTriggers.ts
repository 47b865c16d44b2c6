import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Partition } from '../services/storage/progressSchemas';
import { createDelayedCall } from '../services/scheduling';
import { useRuntime } from './useRuntime';
import { useSync } from './useSync';

const CHANGE_DELAY_MS = 2000;

function countLocalRecords({ partitions }: { partitions: Partition[] }): number {
  return partitions
    .filter(({ origin }) => origin !== 'server')
    .reduce((total, { length }) => total + length, 0);
}

/**
 * Syncs at launch and sign-in, on reconnect, on entering or leaving the foreground, and shortly
 * after a change on this phone.
 */
export function useSyncTriggers(): void {
  const { accounts, log, settings, usage } = useRuntime();
  const { options, syncNow, requestSync } = useSync();

  useQuery({ ...options, notifyOnChangeProps: [] });

  useEffect(() => {
    const delayedSync = createDelayedCall(requestSync, () => CHANGE_DELAY_MS);
    function scheduleSettingsSync(): void {
      accounts.syncRunner.invalidateSettings();
      delayedSync.schedule();
    }
    const cleanups = [
      delayedSync.cancel,
      focusManager.subscribe(syncNow),
      onlineManager.subscribe((isOnline) => isOnline && syncNow()),
      log.manifest.subscribe((manifest, previous) => {
        if (countLocalRecords(manifest) > countLocalRecords(previous)) delayedSync.schedule();
      }),
      usage.subscribe(scheduleSettingsSync),
      settings.subscribe(({ unsyncedProfileFields }) => {
        if (unsyncedProfileFields.length > 0) scheduleSettingsSync();
      }),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [accounts, log, settings, usage, syncNow, requestSync]);
}
