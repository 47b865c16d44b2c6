import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/storage/database';
import { loadPersistedStore } from '../services/storage/persistedStore';

const sessionSchema = v.object({
  /** Null for a guest. */
  account: v.nullable(v.object({ userId: v.string(), email: v.string() })),
  /** The account whose progress is on screen: the signed-in one, or for a guest the last one. */
  visibleUserId: v.nullable(v.string()),
  /** The address of the account that the server signed out, until the next sign-in. */
  expiredEmail: v.nullish(v.string(), null),
});

export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionStore = StoreApi<Session>;

export function loadSessionStore(database: Database): Promise<SessionStore> {
  return loadPersistedStore(database, 'session', sessionSchema, {
    account: null,
    visibleUserId: null,
    expiredEmail: null,
  });
}
