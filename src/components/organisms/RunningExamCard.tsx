import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExamTitle, useRunningExam } from '../../hooks/useExams';
import { useRuntime } from '../../hooks/useRuntime';
import { useHasPremium } from '../../hooks/useStores';
import { joinDetails } from '../../i18n/format';
import { Button } from '../atoms/Button';
import { Row, Stack } from '../atoms/Layout';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';
import { HeroCard } from '../molecules/HeroCard';
import { Dialog } from './Dialog';
import { ExamTimer } from './ExamTimer';

/** Offers to resume or discard the running exam. It renders nothing without one. */
export function RunningExamCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { examRunner } = useRuntime();
  const hasPremium = useHasPremium();
  const getExamTitle = useExamTitle();
  const examId = useRunningExam((exam) => exam.id);
  const paper = useRunningExam((exam) => exam.paper);
  const answeredCount = useRunningExam(({ sheet }) => Object.keys(sheet.choices).length) ?? 0;
  const [examIdToDiscard, setExamIdToDiscard] = useState<string | null>(null);
  if (!examId || !paper) return null;
  const total = paper.questions.length;

  return (
    <>
      <HeroCard>
        <Row isSpread isWrapping>
          <Text role="heading" variant="question">
            {t('exams.running.title')}
          </Text>
          <ExamTimer />
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails(getExamTitle(paper), t('exams.answered', { part: answeredCount, total }))}
        </Text>
        <ProgressBar progress={answeredCount / total} />
        <Stack gap="xs">
          <Button
            variant="accent"
            label={t('exams.running.resume')}
            onPress={() => navigation.navigate('ExamSimulator', { examId })}
          />
          <Button
            variant="ghost"
            label={t('exams.running.discard')}
            onPress={() => setExamIdToDiscard(examId)}
          />
        </Stack>
      </HeroCard>
      {examIdToDiscard === examId && (
        <Dialog
          title={t('exams.running.discardTitle')}
          message={t(`exams.running.${hasPremium ? 'discardMessage' : 'discardFreeMessage'}`)}
          actions={[
            {
              variant: 'danger',
              label: t('exams.running.confirmDiscard'),
              onPress: () => examRunner.discardExam(examId),
            },
          ]}
          dismissLabel={t('exams.running.keep')}
          onDismiss={() => setExamIdToDiscard(null)}
        />
      )}
    </>
  );
}
