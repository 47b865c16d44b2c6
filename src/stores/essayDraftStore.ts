import { uuidv7 } from 'uuidv7';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EssayDraft } from '../domain/essays/drafts';
import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

export interface EssayDraftStore extends StoreApi<{ drafts: EssayDraft[] }> {
  findDraft(id: string): EssayDraft | undefined;
  createDraft(fields: Pick<EssayDraft, 'ownerId' | 'promptId' | 'isTimerOnly'>): EssayDraft;
  /** Does nothing if the draft was removed. */
  updateDraft(id: string, changes: Partial<Omit<EssayDraft, 'id'>>): void;
  removeDraft(id: string): void;
}

const indexSchema = v.object({ ids: v.array(v.string()) });

const draftSchema: v.GenericSchema<EssayDraft> = v.object({
  id: v.string(),
  ownerId: v.nullable(v.string()),
  promptId: v.string(),
  isTimerOnly: v.boolean(),
  text: v.string(),
  elapsedMs: v.number(),
});

const getDraftKey = (id: string) => `essays/draft/${id}`;

/** Each draft is a stored value of its own, so that a keystroke writes only that draft. */
export async function loadEssayDraftStore(database: Database): Promise<EssayDraftStore> {
  // An unreadable draft keeps its entry in the index, and is read again at the next launch.
  const index = await loadPersistedStore(database, 'essays/index', indexSchema, { ids: [] });
  const results = await database.readMany(index.getState().ids.map(getDraftKey), draftSchema);
  const store = createStore(() => ({ drafts: results.flatMap((result) => result.value ?? []) }));
  const findDraft = (id: string) => store.getState().drafts.find((draft) => draft.id === id);

  return {
    ...store,
    findDraft,
    createDraft(fields) {
      const draft = { ...fields, id: uuidv7(), text: '', elapsedMs: 0 };
      database.write(getDraftKey(draft.id), draft);
      index.setState(({ ids }) => ({ ids: [...ids, draft.id] }));
      store.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
      return draft;
    },
    updateDraft(id, changes) {
      const previous = findDraft(id);
      if (!previous) return;
      const next = { ...previous, ...changes };
      database.write(getDraftKey(id), next);
      store.setState(({ drafts }) => ({
        drafts: drafts.map((draft) => (draft === previous ? next : draft)),
      }));
    },
    removeDraft(id) {
      database.remove(getDraftKey(id));
      index.setState(({ ids }) => ({ ids: ids.filter((draftId) => draftId !== id) }));
      store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
    },
  };
}
