import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { Urgency } from '../../domain/exams/clock';
import { useRunningExam } from '../../hooks/useExams';
import { useSectionCountdown } from '../../hooks/useSectionCountdown';
import { PaletteContext, type Tone } from '../../theme';
import { Badge } from '../atoms/Badge';

const TONES: Record<Urgency, Tone> = { normal: 'info', low: 'warning', critical: 'error' };

export function ExamTimer() {
  const { t } = useTranslation();
  const countdown = useSectionCountdown();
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
