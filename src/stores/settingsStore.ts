import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { Profile } from '../domain/types';
import { profileSchema } from '../services/api/accountApi';
import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

const settingsSchema = v.object({
  hasOnboarded: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  includeQuestionsInFlashcards: v.boolean(),
  profile: profileSchema,
  /** The fields of `profile` that were edited here and not uploaded yet. */
  unsyncedProfileFields: v.array(v.picklist(['examDate', 'examFormatId', 'dailyMinutes'])),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export const EMPTY_PROFILE: Profile = { examDate: null, examFormatId: null, dailyMinutes: null };

export function loadSettingsStore(database: Database): Promise<SettingsStore> {
  return loadPersistedStore(database, 'settings', settingsSchema, {
    hasOnboarded: false,
    appearance: 'system',
    includeQuestionsInFlashcards: false,
    profile: EMPTY_PROFILE,
    unsyncedProfileFields: [],
  });
}

export function setProfileField<Field extends keyof Profile>(
  store: SettingsStore,
  field: Field,
  value: Profile[Field],
): void {
  store.setState(({ profile, unsyncedProfileFields }) => ({
    profile: { ...profile, [field]: value },
    unsyncedProfileFields: [...new Set([...unsyncedProfileFields, field])],
  }));
}
