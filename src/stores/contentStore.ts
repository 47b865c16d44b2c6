import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyContentUpdate } from '../domain/catalog';
import { fetchContent } from '../services/api/contentApi';
import type { HttpClient } from '../services/api/httpClient';
import { createTaskQueue } from '../services/scheduling';
import { loadContent, saveContent, type StoredContent } from '../services/storage/contentStorage';
import type { Database } from '../services/storage/database';

/** Invalidate this query to start a download. */
export const CONTENT_QUERY_KEY = ['content'];

export class ContentWriteError extends Error {}

export interface ContentStore extends StoreApi<StoredContent> {
  /** Downloads what changed. After a rejection, the content is as it was. */
  download(): Promise<void>;
}

export async function loadContentStore(
  database: Database,
  http: HttpClient,
): Promise<ContentStore> {
  const storedContent = await loadContent(database);
  const store = createStore(() => storedContent);
  const enqueue = createTaskQueue();

  async function downloadChanges(): Promise<void> {
    const { catalog, updatedAt } = store.getState();
    const update = await fetchContent(http, updatedAt);
    if (update.updatedAt === updatedAt) return;
    const next = { catalog: applyContentUpdate(catalog, update), updatedAt: update.updatedAt };
    await saveContent(database, catalog, next).catch((cause: unknown) => {
      throw new ContentWriteError(`Failed to store the content of ${update.updatedAt}`, { cause });
    });
    store.setState(next);
  }

  return { ...store, download: () => enqueue(downloadChanges) };
}
