import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/molecules/ScreenHeader';
import { NoContent } from '../../components/organisms/NoContent';
import { Screen } from '../../components/templates/Screen';
import { useCatalog } from '../../hooks/useStores';
import { AreaList } from './components/AreaList';
import { HeaderActions } from './components/HeaderActions';
import { StudySkeleton } from './components/StudySkeleton';

export function StudyScreen() {
  const { t } = useTranslation();
  const hasContent = useCatalog().sets.length > 0;
  return (
    <Screen
      isTab
      isScrollable={!hasContent}
      header={
        <TabHeader title={t('common.tabs.Study')} trailing={hasContent && <HeaderActions />} />
      }
    >
      {hasContent ? <AreaList /> : <NoContent skeleton={<StudySkeleton />} />}
    </Screen>
  );
}
