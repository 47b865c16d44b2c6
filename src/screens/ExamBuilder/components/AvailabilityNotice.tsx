import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/molecules/Notice';
import { QUESTION_COUNT_RANGE } from '../../../domain/exams/customExam';
import type { ExamForm } from '../hooks/useExamForm';

/** Says when the selection cannot fill the exam, and offers the way forward. */
export function AvailabilityNotice({ form }: { form: ExamForm }) {
  const { t } = useTranslation();
  const { values, updateValues, availableCount: count, requestedCount, hasEnoughItems } = form;
  const { min } = QUESTION_COUNT_RANGE;
  if (values.areaIds?.length === 0) return null;

  if (!hasEnoughItems && values.isHardOnly) {
    const onPress = () => updateValues({ isHardOnly: false });
    return (
      <Notice
        tone="warning"
        message={t('exams.builder.tooFewHard', { min, count })}
        action={{ label: t('exams.builder.turnOffHardOnly'), onPress }}
      />
    );
  }
  if (!hasEnoughItems) {
    const onPress = () => updateValues({ areaIds: null });
    return (
      <Notice
        tone="warning"
        message={t('exams.builder.tooFew', { min, count })}
        action={values.areaIds ? { label: t('exams.builder.useAllAreas'), onPress } : undefined}
      />
    );
  }
  if (requestedCount === null || requestedCount <= count) return null;
  const onPress = () => updateValues({ questionCountText: String(count) });
  return (
    <Notice
      tone="warning"
      message={t('exams.builder.onlyAvailable', { count })}
      action={{ label: t('exams.builder.useMaximum', { count }), onPress }}
    />
  );
}
