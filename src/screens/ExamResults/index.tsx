import { useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../components/atoms/Layout';
import { Skeleton } from '../../components/atoms/Skeleton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { readExamDocument } from '../../services/storage/documentStorage';
import { radii } from '../../theme';
import { ResultsView } from './components/ResultsView';

export function ExamResultsScreen({ route }: ScreenProps<'ExamResults'>) {
  const { t } = useTranslation();
  const { examId } = route.params;
  const { database } = useRuntime();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['exam', examId],
    queryFn: () => readExamDocument(database, examId),
    refetchOnWindowFocus: false,
  });
  const header = <ScreenHeader leaveAction="close" title={t('exams.results.title')} />;

  if (data?.value) return <ResultsView session={data.value} header={header} />;
  return (
    <Screen header={header}>
      {data ? (
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title={t('exams.results.errorTitle')}
          message={t('exams.results.errorMessage')}
          action={{
            label: t('common.retry'),
            isLoading: isFetching,
            onPress: () => void refetch(),
          }}
        />
      ) : (
        <Stack accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton height={190} borderRadius={radii.hero} />
          <Skeleton height={150} borderRadius={radii.card} />
          <Skeleton height={150} borderRadius={radii.card} />
        </Stack>
      )}
    </Screen>
  );
}
