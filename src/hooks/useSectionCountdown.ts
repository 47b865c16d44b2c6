import { getLimitMs, getUrgency } from '../domain/exams/clock';
import { getCurrentSection } from '../domain/exams/runningExam';
import { formatClock } from '../i18n/format';
import { useRunningExam } from './useExams';

/** The current section's countdown; null if there is none. The caller re-renders every second. */
export function useSectionCountdown() {
  const limitMs = useRunningExam((exam) => getLimitMs(getCurrentSection(exam))) ?? Infinity;
  const elapsedSeconds = useRunningExam(
    ({ timing }) => timing.clock && Math.floor(timing.clock.elapsedMs / 1000),
  );
  if (limitMs === Infinity || elapsedSeconds == null) return null;
  const remainingMs = limitMs - elapsedSeconds * 1000;
  return {
    time: formatClock(remainingMs / 1000),
    fraction: remainingMs / limitMs,
    urgency: getUrgency(remainingMs, limitMs),
  };
}
