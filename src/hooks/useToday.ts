import { useEffect, useState } from 'react';

import { toLocalDate } from '../domain/dates';
import { useAppStateChange } from './useAppStateChange';

const CHECK_INTERVAL_MS = 60_000;

const getToday = () => toLocalDate(Date.now());

/** The local date (YYYY-MM-DD). It follows midnight and changes of time zone. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);
  useAppStateChange('active', () => setToday(getToday()));
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
