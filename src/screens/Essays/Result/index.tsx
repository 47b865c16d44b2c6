import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../../components/atoms/Skeleton';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/templates/Screen';
import { UnavailableScreen } from '../../../components/templates/UnavailableScreen';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../navigation/types';
import { readEssayDocument } from '../../../services/storage/documentStorage';
import { radii } from '../../../theme';
import { ScoredResponse } from '../components/ScoredResponse';

export function EssayResultScreen({ route }: ScreenProps<'EssayResult'>) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { responseId } = route.params;
  const { data: result } = useQuery({
    queryKey: ['essayResponse', responseId],
    queryFn: () => readEssayDocument(database, responseId),
  });

  if (!result) {
    return (
      <Screen header={<ScreenHeader title={t('essays.result.title')} />}>
        <Skeleton height={190} borderRadius={radii.hero} />
        <Skeleton height={240} borderRadius={radii.card} />
      </Screen>
    );
  }
  if (!result.value) {
    return (
      <UnavailableScreen
        title={t('essays.result.unreadableTitle')}
        message={t('essays.result.unreadableMessage')}
      />
    );
  }
  return <ScoredResponse response={result.value} />;
}
