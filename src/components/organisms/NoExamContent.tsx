import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useContentDownload } from '../../hooks/useContentDownload';
import { EmptyState } from '../molecules/EmptyState';

/** Stands in for the builder or the mock exams before the first download has succeeded. */
export function NoExamContent() {
  const { t } = useTranslation();
  const { isFetching, refetch } = useContentDownload();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('study.noContent.title')}
      message={t('exams.noContent')}
      action={{
        label: t('common.retry'),
        icon: RefreshCw,
        isLoading: isFetching,
        onPress: () => void refetch(),
      }}
    />
  );
}
