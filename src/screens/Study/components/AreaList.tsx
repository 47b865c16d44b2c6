import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { Stack } from '../../../components/atoms/Layout';
import { ChipBar } from '../../../components/molecules/ChipBar';
import { Notice } from '../../../components/molecules/Notice';
import { RunningExamCard } from '../../../components/organisms/RunningExamCard';
import { useContentStyle } from '../../../components/templates/Screen';
import { LIST_WINDOW } from '../../../config/listWindow';
import { getDownloadFailure, useContentDownload } from '../../../hooks/useContentDownload';
import { useCatalog, useHasPremium, useSummary } from '../../../hooks/useStores';
import { useToast } from '../../../hooks/useToast';
import { useColors } from '../../../theme';
import { buildStudyRows, type Filter, FILTERS, type StudyRow } from '../studyRows';
import { AreaRow } from './AreaRow';
import { DailyPlanCard } from './DailyPlanCard';
import { SetRow } from './SetRow';

function renderRow({ item: row }: { item: StudyRow }) {
  if (row.kind === 'area')
    return <AreaRow area={row.area} setCount={row.setCount} masteryPct={row.masteryPct} />;
  return (
    <SetRow
      set={row.set}
      itemCount={row.itemCount}
      seenCount={row.seenCount}
      masteryPct={row.masteryPct}
      isLast={row.isLast}
    />
  );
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
  const rows = useMemo(
    () => buildStudyRows(catalog, summary.statsByItemId, filter),
    [catalog, summary, filter],
  );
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
      data={rows}
      renderItem={renderRow}
      {...LIST_WINDOW}
      contentContainerStyle={[contentStyle, styles.list]}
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
          <RunningExamCard />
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

const styles = StyleSheet.create({ list: { gap: 0 } });
