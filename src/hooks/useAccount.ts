import { useStore } from 'zustand';

import type { Session } from '../stores/sessionStore';
import { useRuntime } from './useRuntime';

/** Null for a guest. */
export function useAccount(): Session['account'] {
  return useStore(useRuntime().session, (state) => state.account);
}
