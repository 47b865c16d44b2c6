import { useEffect, useState } from 'react';

/** Counts down by the wall clock, so it goes on while the learner is in a mail app. */
export function useResendCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const elapsedSeconds = Math.floor(Math.abs(now - startedAt) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart(): void {
    const restartedAt = Date.now();
    setStartedAt(restartedAt);
    setNow(restartedAt);
  }

  return { remainingSeconds, restart };
}
