import Calendar from 'lucide-react-native/icons/calendar';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { ListCard } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { IconTile } from '../../components/atoms/IconTile';
import { Row } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { NavyScreen } from '../../components/templates/NavyScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useStores';
import { formatLongDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { SampleCards } from './components/SampleCards';

/** On a shorter window the illustration would push the disclaimer out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { examDate } = useSetting('profile');
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <NavyScreen
      header={
        <Row>
          <IconTile icon={Scale} tone="brand" />
          <Text variant="question">{t('common.appName')}</Text>
        </Row>
      }
      footer={
        <>
          <Button
            variant="accent"
            label={t('onboarding.continueAsGuest')}
            onPress={() => settings.setState({ hasOnboarded: true })}
          />
          <Button
            variant="ghost"
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {isTall && <SampleCards />}
      <Text role="heading" variant={isTall ? 'display' : 'title'}>
        {t('onboarding.headline')}
      </Text>
      <Text variant="option" color="textMuted">
        {t('onboarding.subhead')}
      </Text>
      <ListCard>
        <ListRow
          leading={<Icon icon={Calendar} />}
          title={examDate ? formatLongDate(examDate) : t('onboarding.addGoal')}
          subtitle={t(examDate ? 'onboarding.changeGoalHint' : 'onboarding.addGoalHint')}
          onPress={() => navigation.navigate('StudyGoal')}
        />
      </ListCard>
      <Text variant="caption" color="textMuted">
        {t('onboarding.disclaimer')}
      </Text>
    </NavyScreen>
  );
}
