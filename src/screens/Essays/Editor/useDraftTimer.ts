import { useEffect } from 'react';

import { addElapsedTime } from '../../../domain/essays/drafts';
import { useRuntime } from '../../../hooks/useRuntime';

const TICK_MS = 1000;

/** While `isRunning`, adds the passing time to the draft, so that a kill loses at most one tick. */
export function useDraftTimer(draftId: string, limitMs: number, isRunning: boolean): void {
  const { essayDrafts } = useRuntime();
  useEffect(() => {
    if (!isRunning) return undefined;
    let lastTickAt = Date.now();
    const timer = setInterval(() => {
      const now = Date.now();
      const elapsedMs = essayDrafts.findDraft(draftId)?.elapsedMs ?? 0;
      essayDrafts.updateDraft(draftId, {
        elapsedMs: addElapsedTime(elapsedMs, now - lastTickAt, limitMs),
      });
      lastTickAt = now;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [essayDrafts, draftId, limitMs, isRunning]);
}
