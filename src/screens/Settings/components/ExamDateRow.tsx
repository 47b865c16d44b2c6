import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/molecules/ListRow';
import { DEFAULT_DAILY_MINUTES } from '../../../config/studyTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSetting } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { formatLongDate, joinDetails } from '../../../i18n/format';

export function ExamDateRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { examDate, dailyMinutes } = useSetting('profile');
  const today = useToday();
  const hasPassed = examDate !== null && examDate < today;
  const goal = joinDetails(
    examDate ? formatLongDate(examDate) : t('settings.noExamDate'),
    t('settings.dailyMinutes', { count: dailyMinutes ?? DEFAULT_DAILY_MINUTES }),
  );
  return (
    <ListRow
      icon={Calendar}
      tone={hasPassed ? 'warning' : 'info'}
      title={t('settings.examDate')}
      subtitle={hasPassed ? t('settings.examDatePassed') : goal}
      onPress={() => navigation.navigate('StudyGoal')}
    />
  );
}
