import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Settings')} />}>
      {null}
    </Screen>
  );
}
