import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { ListCard } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { TabHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AccountCard } from './components/AccountCard';
import { AppearanceRow } from './components/AppearanceRow';
import { ExamDateRow } from './components/ExamDateRow';
import { RemovalCard } from './components/RemovalCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Settings')} />}>
      <AccountCard />
      <ListCard>
        <ExamDateRow />
        <AppearanceRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon={LifeBuoy}
          title={t('settings.support')}
          onPress={() => navigation.navigate('Report')}
        />
        <ListRow
          icon={Info}
          title={t('disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <RemovalCard key={account?.userId} />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
