/** The API's limit on `EssayResponse.text`. */
export const MAX_ESSAY_LENGTH = 30_000;

/** A longer interval between two timer ticks means that the app was suspended. */
const MAX_TICK_INTERVAL_MS = 10_000;

export interface EssayDraft {
  id: string;
  /** Null for a guest. */
  ownerId: string | null;
  promptId: string;
  /** The learner writes elsewhere, so `text` stays empty. */
  isTimerOnly: boolean;
  text: string;
  elapsedMs: number;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/**
 * Adds `intervalMs` of wall-clock time to `elapsedMs`. A clock that is set back adds nothing, and
 * a suspension counts only up to `limitMs`, so an editor left open overnight records no overtime.
 */
export function addElapsedTime(elapsedMs: number, intervalMs: number, limitMs: number): number {
  const totalMs = elapsedMs + intervalMs;
  const wasSuspended = intervalMs > MAX_TICK_INTERVAL_MS;
  return Math.max(elapsedMs, wasSuspended ? Math.min(totalMs, limitMs) : totalMs);
}
