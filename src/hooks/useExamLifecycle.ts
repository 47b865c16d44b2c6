import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getCurrentSection, type RunningExam } from '../domain/exams/runningExam';
import { useAppStateChange } from './useAppStateChange';
import { useRunningExam } from './useExams';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

const TICK_MS = 1000;

function isCountingDown(exam: RunningExam): boolean {
  return exam.timing.clock !== null && getCurrentSection(exam).timeLimitMin !== undefined;
}

/** Runs the countdown on every screen, so that an exam expires wherever the learner is. */
export function useExamLifecycle(): void {
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  const showToast = useToast();
  const timedExamId = useRunningExam((exam) => isCountingDown(exam) && exam.id);
  const lastFinished = useStore(examRunner.store, (state) => state.lastFinished);

  useEffect(() => {
    if (!timedExamId) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function runTick() {
      examRunner.checkClock();
      const elapsedMs = examRunner.store.getState().exam?.timing.clock?.elapsedMs ?? 0;
      // Aligned with the exam's own seconds, so that timer drift never skips a displayed one.
      timer = setTimeout(runTick, TICK_MS - (elapsedMs % TICK_MS));
    }
    runTick();
    return () => clearTimeout(timer);
  }, [examRunner, timedExamId]);

  useAppStateChange('active', () => examRunner.checkClock());

  useEffect(() => {
    const { exam } = examRunner.store.getState();
    if (exam && isCountingDown(exam)) showToast(t('exams.runningToast'));
  }, [examRunner, showToast, t]);

  useEffect(() => {
    if (lastFinished?.hasTimedOut) showToast(t('exams.expiredToast'));
  }, [lastFinished, showToast, t]);
}
