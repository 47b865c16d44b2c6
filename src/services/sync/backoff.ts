import type { Random } from '../../domain/random';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

/** Doubles with each failure. The result is between half of that delay and all of it. */
export function getBackoffMs(failureCount: number, random: Random): number {
  const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.round((ceilingMs * (1 + random())) / 2);
}
