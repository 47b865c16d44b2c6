import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Layout';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/templates/Screen';
import { MIN_QUERY_LENGTH } from '../../domain/insights/search';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import { ResultList } from './components/ResultList';
import { ResultSkeleton } from './components/ResultSkeleton';
import { SearchField } from './components/SearchField';
import { useSearchIndex } from './hooks/useSearchIndex';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const itemCount = useCatalog().items.length;
  const index = useSearchIndex();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  const header = (
    <Row>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <SearchField query={typedQuery} onChange={setTypedQuery} />
    </Row>
  );

  return (
    <Screen header={header} isScrollable={!hasQuery || !index}>
      {hasQuery && (index ? <ResultList index={index} query={query} /> : <ResultSkeleton />)}
      {!hasQuery && (
        <EmptyState
          icon={Search}
          title={t('search.idle.title')}
          message={t('search.idle.message', { count: itemCount })}
        />
      )}
    </Screen>
  );
}
