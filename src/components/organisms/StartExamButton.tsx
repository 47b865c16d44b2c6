import { useTranslation } from 'react-i18next';

import { FREE_BUILD_LIMIT } from '../../domain/exams/buildAllowance';
import type { ExamPaper } from '../../domain/exams/paper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBuildsLeft, useRunningExam } from '../../hooks/useExams';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, type ButtonProps } from '../atoms/Button';
import { Text } from '../atoms/Text';

interface StartExamButtonProps {
  label: string;
  /** Absent while the exam cannot be built, which disables the button. */
  buildPaper?: () => ExamPaper;
}

function FooterAction({ note, ...button }: ButtonProps & { note?: string }) {
  return (
    <>
      {note !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {note}
        </Text>
      )}
      <Button {...button} />
    </>
  );
}

/** A footer that starts an exam, or leads to the running one, or to the Paywall. */
export function StartExamButton({ label, buildPaper }: StartExamButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { examRunner } = useRuntime();
  const buildsLeft = useBuildsLeft();
  const runningExamId = useRunningExam((exam) => exam.id);

  /** Closes the screens that led here, so that leaving the exam or its results shows Exams. */
  function openSimulator(examId: string) {
    navigation.popTo('Tabs', { screen: 'Exams' });
    navigation.navigate('ExamSimulator', { examId });
  }

  function startExam() {
    const examId = buildPaper && examRunner.startExam(buildPaper());
    if (examId) openSimulator(examId);
  }

  if (runningExamId) {
    return (
      <FooterAction
        note={t('exams.start.alreadyRunning')}
        label={t('exams.running.resume')}
        onPress={() => openSimulator(runningExamId)}
      />
    );
  }
  if (buildsLeft === 0) {
    return (
      <FooterAction
        note={t('exams.start.noBuildsLeft', { limit: FREE_BUILD_LIMIT })}
        label={t('exams.start.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <FooterAction
      note={buildsLeft < Infinity ? t('exams.start.buildsLeft', { count: buildsLeft }) : undefined}
      label={label}
      isDisabled={!buildPaper}
      onPress={startExam}
    />
  );
}
