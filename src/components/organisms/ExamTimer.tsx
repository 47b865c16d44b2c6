import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { getLimitMs, getUrgency, type Urgency } from '../../domain/exams/clock';
import { getCurrentSection } from '../../domain/exams/runningExam';
import { useRunningExam } from '../../hooks/useExams';
import { formatClock } from '../../i18n/format';
import { PaletteContext, type Tone } from '../../theme';
import { Badge } from '../atoms/Badge';

const TONES: Record<Urgency, Tone> = { normal: 'info', low: 'warning', critical: 'error' };

/** The current section's countdown; null if there is none. The caller re-renders every second. */
export function useCountdown() {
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

export function ExamTimer() {
  const { t } = useTranslation();
  const countdown = useCountdown();
  const isOnBreak = useRunningExam(({ timing }) => timing.clock === null);
  if (!countdown) {
    return <Badge size="large" label={t(`exams.simulator.${isOnBreak ? 'onBreak' : 'untimed'}`)} />;
  }
  const { time, urgency } = countdown;
  // The light palette's amber and red stand out against the navy that the timer sits on.
  return (
    <PaletteContext value={urgency === 'normal' ? 'navy' : 'light'}>
      <Badge
        size="large"
        icon={Timer}
        tone={TONES[urgency]}
        label={time}
        accessibilityLabel={t('exams.simulator.timeLeft', { time })}
      />
    </PaletteContext>
  );
}
