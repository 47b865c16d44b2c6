import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { Catalog } from '../domain/catalog';
import { isConnectionError } from '../services/api/httpClient';
import { fetchExhibit } from '../services/api/supportApi';
import { createTaskQueue } from '../services/scheduling';
import { loadOptionalStore } from '../services/storage/persistedStore';
import type { CoreRuntime } from './coreRuntime';

/** Lists the stored exhibits. Their images stay on disk until `readImage` asks for one. */
export interface ExhibitStore extends StoreApi<v.InferOutput<typeof indexSchema>> {
  /**
   * Stores the catalog's exhibits, and resolves with how many are still missing. One that leaves
   * the catalog is kept, because a running or finished exam may show it.
   */
  downloadMissing(): Promise<number>;
  /** Resolves with a data URI, or with null after dropping a damaged image from the index. */
  readImage(exhibitId: string): Promise<string | null>;
}

const indexSchema = v.object({
  exhibits: v.array(v.object({ id: v.string(), aspectRatio: v.number() })),
});

const getImageKey = (exhibitId: string) => `exhibits/image/${exhibitId}`;

export function listExhibitIds(catalog: Catalog): Set<string> {
  return new Set(catalog.items.flatMap((item) => item.exhibit?.id ?? []));
}

export async function loadExhibitStore(core: CoreRuntime): Promise<ExhibitStore> {
  const { database, http, content } = core;
  const store = await loadOptionalStore(database, 'exhibits/index', indexSchema, { exhibits: [] });
  const enqueue = createTaskQueue();
  const listStoredIds = () => store.getState().exhibits.map(({ id }) => id);

  function removeExhibit(exhibitId: string): void {
    database.remove(getImageKey(exhibitId));
    store.setState(({ exhibits }) => ({ exhibits: exhibits.filter(({ id }) => id !== exhibitId) }));
  }

  async function downloadExhibit(id: string): Promise<void> {
    const { uri, aspectRatio } = await fetchExhibit(http, id);
    await database.writeOnce(new Map([[getImageKey(id), uri]]));
    store.setState(({ exhibits }) => ({ exhibits: [...exhibits, { id, aspectRatio }] }));
  }

  async function downloadMissing(): Promise<number> {
    const usedIds = listExhibitIds(content.getState().catalog);
    const listMissingIds = () => [...usedIds].filter((id) => !listStoredIds().includes(id));
    for (const id of listMissingIds()) {
      try {
        await downloadExhibit(id);
      } catch (error) {
        // One exhibit that is not processed yet must not hold back the others.
        if (isConnectionError(error)) break;
      }
    }
    return listMissingIds().length;
  }

  async function readImage(exhibitId: string): Promise<string | null> {
    const { value } = await database.read(getImageKey(exhibitId), v.string());
    if (value === undefined) removeExhibit(exhibitId);
    return value ?? null;
  }

  return { ...store, readImage, downloadMissing: () => enqueue(downloadMissing) };
}
