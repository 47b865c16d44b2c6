import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/organisms/Dialog';
import type { countMarks } from '../../../domain/exams/answerSheet';
import { getCurrentSection, hasEssayText } from '../../../domain/exams/runningExam';
import { useRunningExam } from '../../../hooks/useExams';
import { useRuntime } from '../../../hooks/useRuntime';

interface SubmitDialogProps {
  marks: ReturnType<typeof countMarks>;
  isLastSection: boolean;
  onDismiss: () => void;
}

export function SubmitDialog({ marks, isLastSection, onDismiss }: SubmitDialogProps) {
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  const isEssayBlank = useRunningExam(
    (exam) => getCurrentSection(exam).essayPrompt !== undefined && !hasEssayText(exam),
  );
  const { unansweredCount, flaggedCount } = marks;
  const action = isLastSection ? 'submitExam' : 'submitSection';
  const sentences = [
    unansweredCount > 0
      ? t('exams.simulator.unansweredWarning', { count: unansweredCount })
      : t('exams.simulator.allAnswered'),
    flaggedCount > 0 && t('exams.simulator.flaggedWarning', { count: flaggedCount }),
    isEssayBlank && t('exams.simulator.blankEssayWarning'),
    !isLastSection && t('exams.simulator.sectionWarning'),
  ];
  return (
    <Dialog
      title={t(`exams.simulator.${action}Title`)}
      message={sentences.filter(Boolean).join(' ')}
      actions={[
        { label: t(`exams.simulator.${action}`), onPress: () => examRunner.submitSection() },
      ]}
      dismissLabel={t('exams.simulator.keepWorking')}
      onDismiss={onDismiss}
    />
  );
}
