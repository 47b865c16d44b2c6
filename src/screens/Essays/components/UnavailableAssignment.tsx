import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '../../../components/templates/UnavailableScreen';

export function UnavailableAssignment() {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      title={t('essays.unavailable.title')}
      message={t('essays.unavailable.message')}
    />
  );
}
