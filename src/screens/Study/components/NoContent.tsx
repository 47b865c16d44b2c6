import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/molecules/EmptyState';
import { getDownloadFailure, useContentDownload } from '../../../hooks/useContentDownload';
import { StudySkeleton } from './StudySkeleton';

/** Study before the first download has succeeded. */
export function NoContent() {
  const { t } = useTranslation();
  const { isFetching, isFetched, error, refetch } = useContentDownload();
  if (isFetching && !isFetched) return <StudySkeleton />;
  const failure = error ? getDownloadFailure(error) : 'connection';
  return (
    <EmptyState
      icon={WifiOff}
      title={t('study.noContent.title')}
      message={t(
        failure === 'connection' ? 'study.noContent.message' : `study.downloadError.${failure}`,
      )}
      action={{
        label: t('common.retry'),
        icon: RefreshCw,
        isLoading: isFetching,
        onPress: () => void refetch(),
      }}
    />
  );
}
