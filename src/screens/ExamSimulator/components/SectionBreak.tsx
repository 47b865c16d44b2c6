import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ListCard } from '../../../components/atoms/Card';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/templates/Screen';
import { type ExamPaper, listSectionQuestions } from '../../../domain/exams/paper';
import { hasSectionExpired } from '../../../domain/exams/runningExam';
import { useDurationText, useRunningExam } from '../../../hooks/useExams';
import { useRuntime } from '../../../hooks/useRuntime';
import { joinDetails } from '../../../i18n/format';

/** The untimed pause before the section at `sectionIndex`. */
export function SectionBreak({ paper, sectionIndex }: { paper: ExamPaper; sectionIndex: number }) {
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  const getDurationText = useDurationText();
  const hasExpired = useRunningExam((exam) => hasSectionExpired(exam, sectionIndex - 1));
  const finishedName = paper.sections[sectionIndex - 1]?.name;
  const next = paper.sections[sectionIndex];
  const questionCount = listSectionQuestions(paper, sectionIndex).length;

  const footer = (
    <TapGuard>
      <Button
        label={t('exams.sectionBreak.start', {
          number: sectionIndex + 1,
          total: paper.sections.length,
        })}
        onPress={() => examRunner.startNextSection()}
      />
    </TapGuard>
  );

  return (
    <Screen
      header={<ScreenHeader leaveAction="close" title={t('exams.sectionBreak.title')} />}
      footer={footer}
    >
      <EmptyState
        icon={hasExpired ? Timer : CircleCheck}
        tone={hasExpired ? 'warning' : 'accent'}
        title={t(`exams.sectionBreak.${hasExpired ? 'expired' : 'finished'}`, {
          name: finishedName,
        })}
        message={t('exams.sectionBreak.message')}
      />
      <ListCard>
        <ListRow
          icon={Timer}
          title={t('exams.sectionBreak.next', { name: next?.name })}
          subtitle={joinDetails(
            questionCount > 0 && t('common.questions', { count: questionCount }),
            next?.essayPrompt && t('exams.essays', { count: 1 }),
            next?.timeLimitMin !== undefined && getDurationText(next.timeLimitMin),
          )}
        />
      </ListCard>
    </Screen>
  );
}
