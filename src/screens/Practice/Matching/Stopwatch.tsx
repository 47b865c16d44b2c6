import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { formatClock } from '../../../i18n/format';

/** `startedAt` is a `performance.now()` reading, which a change of the clock does not affect. */
export function getSecondsSince(startedAt: number): number {
  return Math.floor((performance.now() - startedAt) / 1000);
}

export function Stopwatch({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds(getSecondsSince(startedAt)), 250);
    return () => clearInterval(timer);
  }, [startedAt]);
  const time = formatClock(elapsedSeconds);
  return (
    <Badge
      size="large"
      icon={Timer}
      label={time}
      accessibilityLabel={t('practice.matching.elapsed', { time })}
    />
  );
}
