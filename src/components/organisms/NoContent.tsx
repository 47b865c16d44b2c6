import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDownloadFailure, useContentDownload } from '../../hooks/useContentDownload';
import { EmptyState } from '../molecules/EmptyState';

/** Replaces a screen's content until a download succeeds. `skeleton` shows during the first try. */
export function NoContent({ skeleton }: { skeleton?: ReactNode }) {
  const { t } = useTranslation();
  const { isFetching, isFetched, error, refetch } = useContentDownload();
  if (skeleton && isFetching && !isFetched) return skeleton;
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
