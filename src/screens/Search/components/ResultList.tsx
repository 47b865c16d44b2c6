import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AnnouncedText } from '../../../components/atoms/AnnouncedText';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useContentStyle } from '../../../components/templates/Screen';
import { findItemIds, type SearchIndex } from '../../../domain/insights/search';
import { useCatalog } from '../../../hooks/useStores';
import { ResultCard } from './ResultCard';

const MAX_RESULT_COUNT = 50;

interface ResultListProps {
  index: SearchIndex;
  query: string;
}

/** Memoized, so that a keystroke is drawn before its search runs. */
export const ResultList = memo(function ResultList({ index, query }: ResultListProps) {
  const { t } = useTranslation();
  const { itemsById } = useCatalog();
  const contentStyle = useContentStyle();
  const itemIds = findItemIds(index, query);
  const items = itemIds.slice(0, MAX_RESULT_COUNT).flatMap((id) => itemsById.get(id) ?? []);
  const count = itemIds.length;
  return (
    <FlatList
      // A new query starts at the top, with few rows to draw.
      key={query}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ResultCard item={item} />}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        count > 0 ? (
          <AnnouncedText variant="caption" color="textMuted">
            {count > items.length
              ? t('search.limitedCount', { shownCount: items.length, count })
              : t('search.resultCount', { count })}
          </AnnouncedText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('search.noResults.title', { query })}
          message={t('search.noResults.message')}
        />
      }
    />
  );
});
