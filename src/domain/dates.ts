import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the calendar date (YYYY-MM-DD) of `timestamp` in the device's time zone. */
export function toLocalDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}

/** Counts calendar days between two YYYY-MM-DD dates; negative if `toDate` is earlier. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
