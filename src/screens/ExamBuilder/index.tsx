import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/atoms/Card';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { NoContent } from '../../components/organisms/NoContent';
import { StartExamButton } from '../../components/organisms/StartExamButton';
import { Screen } from '../../components/templates/Screen';
import {
  buildCustomPaper,
  QUESTION_COUNT_RANGE,
  TIME_LIMIT_RANGE,
} from '../../domain/exams/customExam';
import { AreaPicker } from './components/AreaPicker';
import { AvailabilityNotice } from './components/AvailabilityNotice';
import { StepperRow } from './components/StepperRow';
import { useExamForm } from './hooks/useExamForm';

export function ExamBuilderScreen() {
  const { t } = useTranslation();
  const form = useExamForm();
  const { values, updateValues, context, settings } = form;
  const header = <ScreenHeader title={t('exams.home.build')} />;

  if (context.catalog.sets.length === 0) {
    return (
      <Screen header={header}>
        <NoContent />
      </Screen>
    );
  }

  const footer = settings ? (
    <StartExamButton
      label={t('exams.builder.startWith', { count: settings.questionCount })}
      buildPaper={() => buildCustomPaper(settings, context)}
    />
  ) : (
    <StartExamButton label={t('exams.builder.start')} />
  );

  return (
    <Screen header={header} footer={footer}>
      <AreaPicker areaIds={values.areaIds} onChange={(areaIds) => updateValues({ areaIds })} />
      <ListCard>
        <StepperRow
          label={t('exams.builder.questions')}
          hint={t('exams.builder.available', { count: form.availableCount })}
          text={values.questionCountText}
          range={QUESTION_COUNT_RANGE}
          onChangeText={(questionCountText) => updateValues({ questionCountText })}
        >
          <AvailabilityNotice form={form} />
        </StepperRow>
        <SwitchRow
          title={t('exams.builder.timer')}
          isOn={values.isTimed}
          onChange={(isTimed) => updateValues({ isTimed })}
        />
        {values.isTimed && (
          <StepperRow
            label={t('exams.builder.timeLimit')}
            hint={t('exams.builder.minutes')}
            text={values.timeLimitText}
            range={TIME_LIMIT_RANGE}
            onChangeText={(timeLimitText) => updateValues({ timeLimitText })}
          />
        )}
        <SwitchRow
          title={t('exams.builder.hardOnly')}
          subtitle={t('exams.builder.hardCount', { count: form.hardCount })}
          isOn={values.isHardOnly}
          onChange={(isHardOnly) => updateValues({ isHardOnly })}
        />
      </ListCard>
    </Screen>
  );
}
