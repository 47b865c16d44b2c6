import { MS_PER_DAY } from '../dates';

/** Computed in UTC, where every day has 24 hours. */
function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/**
 * Counts the consecutive study dates that end today or yesterday. Tomorrow counts too, for a
 * learner who studied after midnight and then moved to an earlier time zone.
 */
export function countStreakDays(studyDates: ReadonlySet<string>, today: string): number {
  const hasStudied = (offset: number) => studyDates.has(shiftDate(today, offset));
  const endOffset = hasStudied(0) ? Number(hasStudied(1)) : -1;
  let dayCount = 0;
  while (hasStudied(endOffset - dayCount)) dayCount += 1;
  return dayCount;
}
