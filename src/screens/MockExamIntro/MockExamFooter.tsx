import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { StartExamButton } from '../../components/organisms/StartExamButton';
import { buildMockPaper } from '../../domain/exams/mockExam';
import type { ExamFormat } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatShortfall } from '../../hooks/useExams';
import { useCatalog, useHasPremium, useSummary } from '../../hooks/useStores';

/** Starts the exam, or says what the learner's items lack to fill it. */
export function MockExamFooter({ format }: { format: ExamFormat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const hasPremium = useHasPremium();
  const { statsByItemId, essays } = useSummary();
  const shortfall = useFormatShortfall(format);

  if (!shortfall) {
    const context = { catalog, hasPremium, statsByItemId, essays, random: Math.random };
    return (
      <StartExamButton
        label={t('exams.mock.start')}
        buildPaper={() => buildMockPaper(format, context)}
      />
    );
  }

  const { questionCount, essayCount, isFilledByPremium } = shortfall;
  const missing = [
    questionCount > 0 && t('common.questions', { count: questionCount }),
    essayCount > 0 && t('exams.essays', { count: essayCount }),
  ]
    .filter(Boolean)
    .join(t('exams.mock.conjunction'));
  return isFilledByPremium ? (
    <>
      <Notice tone="warning" message={t('exams.mock.freeShortfall', { missing })} />
      <Button label={t('exams.mock.unlock')} onPress={() => navigation.navigate('Paywall')} />
    </>
  ) : (
    <>
      <Notice tone="warning" message={t('exams.mock.shortfall', { missing })} />
      <Button label={t('exams.home.build')} onPress={() => navigation.replace('ExamBuilder')} />
    </>
  );
}
