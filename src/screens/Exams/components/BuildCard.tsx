import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { FREE_BUILD_LIMIT } from '../../../domain/exams/buildAllowance';
import { useBuildsLeft } from '../../../hooks/useExams';
import { useGatedNavigation } from '../../../hooks/useGatedNavigation';
import { joinDetails } from '../../../i18n/format';

export function BuildCard() {
  const { t } = useTranslation();
  const openGated = useGatedNavigation();
  const buildsLeft = useBuildsLeft();
  const allowance =
    buildsLeft < Infinity &&
    t('exams.home.buildsLeft', { count: buildsLeft, limit: FREE_BUILD_LIMIT });
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text role="heading" variant="question">
          {t('exams.home.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {buildsLeft === 0
            ? t('exams.home.noBuildsLeft', { limit: FREE_BUILD_LIMIT })
            : t('exams.home.message')}
        </Text>
      </Stack>
      <Button
        variant="accent"
        label={joinDetails(t('exams.home.build'), allowance)}
        onPress={() =>
          openGated({ isPremium: buildsLeft === 0 }, { name: 'ExamBuilder', params: undefined })
        }
      />
    </HeroCard>
  );
}
