import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Stack } from '../../components/atoms/Layout';
import { ChipBar } from '../../components/molecules/ChipBar';
import { EmptyState } from '../../components/molecules/EmptyState';
import { TabHeader } from '../../components/molecules/ScreenHeader';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { Screen, useContentStyle } from '../../components/templates/Screen';
import { LIST_WINDOW } from '../../config/listWindow';
import { getItemAreaId } from '../../domain/catalog';
import { groupBy } from '../../domain/collections';
import { getStats } from '../../domain/itemStats';
import { buildReviewLists, type ReviewLists } from '../../domain/weakness';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useHasPremium, useSummary } from '../../hooks/useStores';
import { HardItemCard } from './components/HardItemCard';

const LIST_NAMES = ['hard', 'weak'] as const;

export function HardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const summary = useSummary();
  const hasPremium = useHasPremium();
  const [listName, setListName] = useState<keyof ReviewLists>('hard');
  const [selectedAreaId, setSelectedAreaId] = useState<string | null>(null);

  const lists = useMemo(
    () => buildReviewLists(catalog, summary.statsByItemId, hasPremium),
    [catalog, summary, hasPremium],
  );
  const itemsByAreaId = groupBy(lists[listName], (item) => getItemAreaId(catalog, item));
  // The filter lapses when the last item of its area leaves the list.
  const areaItems = selectedAreaId === null ? undefined : itemsByAreaId.get(selectedAreaId);
  const items = areaItems ?? lists[listName];
  const hasItems = items.length > 0;
  const contentStyle = useContentStyle({ isTab: true, hasFooter: hasItems });

  const areaChoices = catalog.areas.flatMap((area) => {
    const count = itemsByAreaId.get(area.id)?.length;
    return count
      ? { value: area.id, label: t('hard.areaFilter', { area: area.shortName, count }) }
      : [];
  });

  const filters = (
    <Stack gap="sm">
      <SegmentedControl
        choices={LIST_NAMES.map((name) => ({
          value: name,
          label: t(`hard.lists.${name}`, { count: lists[name].length }),
        }))}
        value={listName}
        onChange={setListName}
      />
      {hasItems && (
        <ChipBar
          choices={[{ value: null, label: t('common.allAreas') }, ...areaChoices]}
          value={areaItems ? selectedAreaId : null}
          onChange={setSelectedAreaId}
        />
      )}
    </Stack>
  );

  const emptyAction =
    listName === 'hard' && lists.weak.length > 0
      ? {
          label: t('hard.showWeak', { count: lists.weak.length }),
          onPress: () => setListName('weak'),
        }
      : {
          label: t('hard.goToStudy'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Study' }),
        };

  function startPractice() {
    navigation.navigate('Practice', { mode: 'mcq', itemIds: items.map(({ id }) => id) });
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.Hard')} />}
      footer={hasItems && <Button label={t('hard.practice')} onPress={startPractice} />}
    >
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <HardItemCard item={item} stats={getStats(summary.statsByItemId, item.id)} />
        )}
        {...LIST_WINDOW}
        initialNumToRender={3}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          <EmptyState
            icon={Target}
            tone="accent"
            title={t(`hard.empty.${listName}.title`)}
            message={t(`hard.empty.${listName}.message`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
