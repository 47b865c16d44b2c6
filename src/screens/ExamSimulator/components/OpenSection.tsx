import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Layout';
import { LeaveGuard } from '../../../components/organisms/LeaveGuard';
import { type AnswerSheet, countMarks, EMPTY_SHEET } from '../../../domain/exams/answerSheet';
import {
  type ExamPage,
  type ExamPaper,
  listPageQuestions,
  listSectionPages,
} from '../../../domain/exams/paper';
import { useRunningExam } from '../../../hooks/useExams';
import { useRuntime } from '../../../hooks/useRuntime';
import { ChoicePage } from './ChoicePage';
import { EssayPage } from './EssayPage';
import { MatchingPage } from './MatchingPage';
import { PageControls } from './PageControls';
import { QuestionGrid } from './QuestionGrid';
import { SimulatorFrame } from './SimulatorFrame';
import { SubmitDialog } from './SubmitDialog';

function Page({ page, sheet }: { page: ExamPage; sheet: AnswerSheet }) {
  switch (page.kind) {
    case 'choice':
      return <ChoicePage entry={page.entries[0]} sheet={sheet} />;
    case 'matching':
      return <MatchingPage terms={page.entries} sheet={sheet} />;
    case 'essay':
      return <EssayPage prompt={page.prompt} />;
  }
}

/** The section whose clock is running. */
export function OpenSection({ paper, sectionIndex }: { paper: ExamPaper; sectionIndex: number }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  const sheet = useRunningExam((exam) => exam.sheet) ?? EMPTY_SHEET;
  const pages = useMemo(() => listSectionPages(paper, sectionIndex), [paper, sectionIndex]);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [isSubmitOpen, setIsSubmitOpen] = useState(false);

  const section = paper.sections[sectionIndex];
  const page = pages[sheet.pageIndex] as ExamPage;
  const entries = pages.flatMap(listPageQuestions);
  const marks = countMarks(sheet, entries);
  const isLastSection = sectionIndex === paper.sections.length - 1;
  const submitLabel = t(`exams.simulator.${isLastSection ? 'submit' : 'finish'}`);
  const position = t('exams.sectionPosition', {
    number: sectionIndex + 1,
    name: section?.name,
  });
  const closeGrid = () => setIsGridOpen(false);
  const openSubmit = () => setIsSubmitOpen(true);

  function openPage(pageIndex: number) {
    examRunner.updateSheet((current) => ({ ...current, pageIndex }));
    closeGrid();
  }

  function getTitle(): string {
    if (isGridOpen) return t('exams.simulator.overview');
    if (page.kind === 'essay') return t('exams.essay');
    const { number } = page.entries[0];
    const last = number + page.entries.length - 1;
    return last > number
      ? t('exams.simulator.range', { first: number, last })
      : t('practice.question.position', { number, total: entries.length });
  }

  const footer = isGridOpen ? (
    <Row isWrapping>
      <Button
        variant="secondary"
        label={t('common.back')}
        onPress={closeGrid}
        style={styles.gridAction}
      />
      <Button label={submitLabel} onPress={openSubmit} style={styles.gridAction} />
    </Row>
  ) : (
    <PageControls
      pageIndex={sheet.pageIndex}
      pageCount={pages.length}
      answeredCount={marks.answeredCount}
      questionCount={entries.length}
      submitLabel={submitLabel}
      onOpenPage={openPage}
      onOpenGrid={() => setIsGridOpen(true)}
      onSubmit={openSubmit}
    />
  );

  return (
    <>
      <SimulatorFrame
        title={getTitle()}
        subtitle={paper.sections.length > 1 ? position : undefined}
        contentKey={isGridOpen ? 'grid' : sheet.pageIndex}
        footer={footer}
      >
        {isGridOpen ? (
          <QuestionGrid pages={pages} sheet={sheet} onOpenPage={openPage} />
        ) : (
          <Page page={page} sheet={sheet} />
        )}
      </SimulatorFrame>
      <LeaveGuard
        isActive
        isSaved
        title={t('exams.simulator.leaveTitle')}
        message={t(
          `exams.simulator.${section?.timeLimitMin === undefined ? 'leaveMessage' : 'leaveTimedMessage'}`,
        )}
        leaveLabel={t('exams.simulator.leave')}
        stayLabel={t('exams.simulator.keepWorking')}
        onBack={isGridOpen ? closeGrid : undefined}
      />
      {isSubmitOpen && (
        <SubmitDialog
          marks={marks}
          isLastSection={isLastSection}
          onDismiss={() => setIsSubmitOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ gridAction: { flexGrow: 1 } });
