import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { ListCard } from '../../components/atoms/Card';
import { Chip, ChipGroup } from '../../components/atoms/Chip';
import { LinkButton } from '../../components/atoms/LinkButton';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { RadioRow } from '../../components/molecules/RadioRow';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { Screen } from '../../components/templates/Screen';
import { DAILY_MINUTES_CHOICES, DEFAULT_DAILY_MINUTES } from '../../config/studyTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useCatalog, useSetting } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { setProfileField } from '../../stores/settingsStore';
import { ExamCalendar } from './components/ExamCalendar';

export function StudyGoalScreen({ navigation }: ScreenProps<'StudyGoal'>) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { examFormats } = useCatalog();
  const { examDate, examFormatId, dailyMinutes } = useSetting('profile');
  const today = useToday();
  return (
    <Screen
      header={<ScreenHeader title={t('studyGoal.title')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Text color="textMuted">{t('studyGoal.intro')}</Text>
      <SectionHeading
        title={t('studyGoal.date')}
        trailing={
          <LinkButton
            label={t('studyGoal.clearDate')}
            isDisabled={examDate === null}
            onPress={() => setProfileField(settings, 'examDate', null)}
          />
        }
      />
      {examDate !== null && examDate < today && (
        <Notice tone="warning" message={t('studyGoal.datePassed')} />
      )}
      <ExamCalendar
        today={today}
        selectedDate={examDate}
        onSelect={(date) => setProfileField(settings, 'examDate', date)}
      />

      <SectionHeading title={t('studyGoal.dailyTime')} />
      <ChipGroup role="radiogroup" aria-label={t('studyGoal.dailyTime')}>
        {DAILY_MINUTES_CHOICES.map((minutes) => (
          <Chip
            key={minutes}
            label={t('studyGoal.minutes', { count: minutes })}
            isSelected={minutes === (dailyMinutes ?? DEFAULT_DAILY_MINUTES)}
            onPress={() => setProfileField(settings, 'dailyMinutes', minutes)}
          />
        ))}
      </ChipGroup>

      {examFormats.length > 0 && (
        <>
          <SectionHeading title={t('studyGoal.format')} />
          <ListCard>
            {examFormats.map((format) => (
              <RadioRow
                key={format.id}
                title={format.name}
                subtitle={format.description}
                isChecked={format.id === examFormatId}
                onPress={() => setProfileField(settings, 'examFormatId', format.id)}
              />
            ))}
            <RadioRow
              title={t('studyGoal.undecided')}
              subtitle={t('studyGoal.undecidedHint')}
              isChecked={examFormatId === null}
              onPress={() => setProfileField(settings, 'examFormatId', null)}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
