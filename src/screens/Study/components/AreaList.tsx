import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';

import { Stack } from '../../../components/atoms/Layout';
import { ChipBar } from '../../../components/molecules/ChipBar';
import { Notice } from '../../../components/molecules/Notice';
import { useContentStyle } from '../../../components/templates/Screen';
import { type Catalog, getAreaSets } from '../../../domain/catalog';
import { getDownloadFailure, useContentDownload } from '../../../hooks/useContentDownload';
import { useCatalog, useHasPremium, useSummary } from '../../../hooks/useStores';
import { useToast } from '../../../hooks/useToast';
import { useColors } from '../../../theme';
import { AreaCard } from './AreaCard';
import { DailyPlanCard } from './DailyPlanCard';

const FILTERS = ['all', 'core', 'substantive', 'free'] as const;

type Filter = (typeof FILTERS)[number];

function listSections(catalog: Catalog, filter: Filter) {
  return catalog.areas
    .filter((area) => filter === 'all' || filter === 'free' || area.group === filter)
    .map((area) => ({
      area,
      sets: getAreaSets(catalog, area.id).filter((set) => filter !== 'free' || !set.isPremium),
    }))
    .filter(({ sets }) => sets.length > 0);
}

export function AreaList() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const summary = useSummary();
  const hasPremium = useHasPremium();
  const colors = useColors();
  const showToast = useToast();
  const contentStyle = useContentStyle({ isTab: true });
  const { error, refetch } = useContentDownload();
  const [selectedFilter, setFilter] = useState<Filter>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const filters = FILTERS.filter((value) => value !== 'free' || !hasPremium);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const failure = error && getDownloadFailure(error);

  async function refreshContent() {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result.error)
      showToast(t(`study.downloadError.${getDownloadFailure(result.error)}`), 'error');
  }

  return (
    <FlatList
      ref={listRef}
      data={listSections(catalog, filter)}
      keyExtractor={({ area }) => area.id}
      renderItem={({ item }) => <AreaCard {...item} summary={summary} />}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      contentContainerStyle={contentStyle}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textMuted}
          onRefresh={() => void refreshContent()}
        />
      }
      ListHeaderComponent={
        <Stack gap="sm">
          {failure && failure !== 'connection' && (
            <Notice
              tone="warning"
              message={t(`study.downloadError.${failure}`)}
              action={{ label: t('common.retry'), onPress: () => void refreshContent() }}
            />
          )}
          <DailyPlanCard />
          <ChipBar
            choices={filters.map((value) => ({ value, label: t(`study.groups.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </Stack>
      }
    />
  );
}
