import { useScrollToTop } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmptyState } from '../../components/molecules/EmptyState';
import { TabHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useSummary } from '../../hooks/useStores';
import { AreaMasteryCard } from './components/AreaMasteryCard';
import { ExamScoresCard } from './components/ExamScoresCard';
import { OverviewCard } from './components/OverviewCard';

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        <EmptyState
          icon={ChartColumn}
          title={t('progress.noContent.title')}
          message={t('progress.noContent.message')}
          action={{
            label: t('progress.noContent.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Study' }),
          }}
        />
      )}
    </Screen>
  );
}
