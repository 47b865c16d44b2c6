import { MS_PER_MINUTE } from '../dates';
import type { PaperSection } from './paper';

/** The time spent in one section. Timestamps are wall-clock epoch milliseconds. */
export interface SectionClock {
  startedAt: number;
  /** Never decreases. */
  elapsedMs: number;
  /** The wall-clock reading at which `elapsedMs` was computed. */
  checkedAt: number;
}

export type Urgency = 'normal' | 'low' | 'critical';

const LOW_TIME_MS = 5 * MS_PER_MINUTE;
const LOW_TIME_FRACTION = 1 / 5;

/** Infinite for an untimed section. */
export function getLimitMs({
  timeLimitMin = Infinity,
}: Pick<PaperSection, 'timeLimitMin'>): number {
  return timeLimitMin * MS_PER_MINUTE;
}

export function startClock(now: number): SectionClock {
  return { startedAt: now, elapsedMs: 0, checkedAt: now };
}

/**
 * Follows the wall clock, which runs while the phone sleeps. While the wall clock is behind
 * `elapsedMs`, only its forward steps count; setting it right again therefore costs no time.
 */
export function advanceClock(clock: SectionClock, now: number): SectionClock {
  const wallElapsedMs = now - clock.startedAt;
  const elapsedMs =
    wallElapsedMs >= clock.elapsedMs
      ? wallElapsedMs
      : clock.elapsedMs + Math.max(now - clock.checkedAt, 0);
  return { ...clock, elapsedMs, checkedAt: now };
}

export function getUrgency(remainingMs: number, limitMs: number): Urgency {
  if (remainingMs <= MS_PER_MINUTE) return 'critical';
  return remainingMs <= Math.min(LOW_TIME_MS, limitMs * LOW_TIME_FRACTION) ? 'low' : 'normal';
}
