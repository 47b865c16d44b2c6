import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import type { DailyPlan } from '../../../domain/insights/dailyPlan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSetting } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { spacing } from '../../../theme';

/** The first line of the plan card. It opens the exam date and the daily minutes. */
export function ExamCountdown({
  plan: { daysToExam, isFinalReview, reviewCount },
}: {
  plan: DailyPlan;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDatePassed = useSetting('profile').examDate !== null && daysToExam === null;
  const color = hasDatePassed ? 'warning' : 'textMuted';

  function getLabel(): string {
    if (daysToExam === null) return t(hasDatePassed ? 'dailyPlan.datePassed' : 'dailyPlan.addDate');
    if (daysToExam === 0) return t('dailyPlan.examToday');
    return joinDetails(
      t('dailyPlan.daysToExam', { count: daysToExam }),
      isFinalReview && reviewCount > 0 && t('dailyPlan.finalReview'),
    );
  }

  return (
    <Touchable onPress={() => navigation.navigate('StudyGoal')} style={styles.row}>
      <Icon icon={Calendar} color={color} size={16} />
      <Text variant="caption" weight="medium" color={color} style={styles.label}>
        {getLabel()}
      </Text>
      <Icon icon={ChevronRight} color={color} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, and takes no more room than its text.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
});
