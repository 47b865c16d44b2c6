import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '../../components/templates/Screen';
import { getSectionIndex } from '../../domain/exams/runningExam';
import { useRunningExam } from '../../hooks/useExams';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { OpenSection } from './components/OpenSection';
import { SectionBreak } from './components/SectionBreak';

export function ExamSimulatorScreen({ navigation, route }: ScreenProps<'ExamSimulator'>) {
  const { examId } = route.params;
  const { examRunner } = useRuntime();
  const isFocused = useIsFocused();
  const paper = useRunningExam((exam) => (exam.id === examId ? exam.paper : undefined));
  const sectionIndex = useRunningExam(getSectionIndex) ?? 0;
  const isOnBreak = useRunningExam((exam) => exam.timing.clock === null);

  useEffect(() => {
    // An exam can end under another screen, such as a report, which must stay open.
    if (paper || !isFocused) return;
    if (examRunner.store.getState().lastFinished?.id === examId) {
      navigation.replace('ExamResults', { examId });
    } else {
      navigation.goBack();
    }
  }, [paper, isFocused, examId, examRunner, navigation]);

  if (!paper) return <Screen>{null}</Screen>;
  if (isOnBreak) return <SectionBreak paper={paper} sectionIndex={sectionIndex} />;
  return <OpenSection key={sectionIndex} paper={paper} sectionIndex={sectionIndex} />;
}
