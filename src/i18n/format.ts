import { parseISO } from 'date-fns/parseISO';

const LOCALE = 'en-US';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** 3110 → "3,110". Smaller counts skip `Intl`, whose first use takes tens of milliseconds. */
export function formatCount(count: number): string {
  return count < 1000 ? String(count) : count.toLocaleString(LOCALE);
}

/** 75 → "1:15"; 3675 → "1:01:15". */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "February 26, 2027", from a calendar date or a timestamp in ISO 8601 form. */
export function formatLongDate(isoDate: string): string {
  return parseISO(isoDate).toLocaleDateString(LOCALE, {
    month: 'long',
    day: 'numeric',
    year: 'numeric',
  });
}

/** "Feb 26", from a calendar date or a timestamp in ISO 8601 form. */
export function formatShortDate(isoDate: string): string {
  return parseISO(isoDate).toLocaleDateString(LOCALE, { month: 'short', day: 'numeric' });
}

/** "February 2027". */
export function formatMonth(isoDate: string): string {
  return parseISO(isoDate).toLocaleDateString(LOCALE, { month: 'long', year: 'numeric' });
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
