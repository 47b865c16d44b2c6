import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';

export function ExamsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Exams')} />}>
      {null}
    </Screen>
  );
}
