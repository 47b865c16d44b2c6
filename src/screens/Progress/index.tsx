import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { TabHeader } from '../../components/molecules/ScreenHeader';
import { NoContent } from '../../components/organisms/NoContent';
import { Screen } from '../../components/templates/Screen';
import { useCatalog, useSummary } from '../../hooks/useStores';
import { AreaMasteryCard } from './components/AreaMasteryCard';
import { ExamScoresCard } from './components/ExamScoresCard';
import { OverviewCard } from './components/OverviewCard';

export function ProgressScreen() {
  const { t } = useTranslation();
  const hasContent = useCatalog().sets.length > 0;
  const summary = useSummary();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen isTab scrollRef={scrollRef} header={<TabHeader title={t('common.tabs.Progress')} />}>
      {hasContent ? (
        <>
          <OverviewCard summary={summary} />
          <ExamScoresCard summary={summary} />
          <AreaMasteryCard summary={summary} />
        </>
      ) : (
        <NoContent />
      )}
    </Screen>
  );
}
