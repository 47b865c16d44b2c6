import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createHttpClient } from '../services/api/httpClient';
import type { AppServices } from '../services/appServices';
import { Database, type KeyValueStorage } from '../services/storage/database';
import { ProgressLog } from '../services/storage/progressLog';
import { loadContentStore } from './contentStore';
import { loadEntitlementStore } from './entitlementStore';
import { ProgressRecorder } from './progressRecorder';
import { loadSessionStore } from './sessionStore';
import { loadSettingsStore } from './settingsStore';
import { loadSummaryStore } from './summaryStore';
import { createToastStore } from './toastStore';
import { loadUsageStore } from './usageStore';

/** The stores and clients that every feature builds on. */
export type CoreRuntime = Awaited<ReturnType<typeof loadCoreRuntime>>;

function createQueryClient(): QueryClient {
  // NetInfo can report no connection while the server is reachable, so requests are always sent.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: { queries: { networkMode, retry: false }, mutations: { networkMode } },
  });
}

export async function loadCoreRuntime(services: AppServices, storage: KeyValueStorage) {
  const database = new Database(storage);
  const http = createHttpClient(services.apiBaseUrl);
  const loadingProgress = Promise.all([
    ProgressLog.load(database),
    loadSessionStore(database),
  ]).then(async ([log, session]) => ({
    log,
    session,
    summary: await loadSummaryStore(database, log, session),
  }));
  const [{ log, session, summary }, content, settings, entitlement, usage] = await Promise.all([
    loadingProgress,
    loadContentStore(database, http),
    loadSettingsStore(database),
    loadEntitlementStore(database),
    loadUsageStore(database),
  ]);
  return {
    services,
    database,
    http,
    queryClient: createQueryClient(),
    log,
    session,
    summary,
    recorder: new ProgressRecorder(database, log, summary, session),
    content,
    settings,
    entitlement,
    usage,
    toasts: createToastStore(),
    /** Set when an account's data leaves this phone, so that features drop what it owns. */
    accountDeletion: createStore<{ userId: string | null; email?: string }>(() => ({
      userId: null,
    })),
  };
}
