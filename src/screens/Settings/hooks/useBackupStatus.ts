import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSync } from '../../../hooks/useSync';
import {
  countFailedRecords,
  countPendingRecords,
  readLocalRecords,
} from '../../../services/sync/partitions';

/** A longer queue is not read just to tell its answers from its other records. */
const MAX_READ_RECORDS = 2000;

export function useBackupStatus(userId: string) {
  const { t } = useTranslation();
  const { log } = useRuntime();
  const { options, syncNow } = useSync();
  const { isError, isFetching } = useQuery({ ...options, enabled: false, refetchInterval: false });
  const pendingCount = useStore(log.manifest, () => countPendingRecords(log, userId));
  const failedCount = useStore(log.manifest, () => countFailedRecords(log, userId));
  const isQueueShort = pendingCount <= MAX_READ_RECORDS;
  const { data: answerCount = pendingCount } = useQuery({
    queryKey: ['pendingAnswerCount', userId, pendingCount],
    queryFn: async () => {
      const records = await readLocalRecords(log, userId, 'uploadedOffset');
      return records.filter(({ kind }) => kind === 'attempt').length;
    },
    enabled: useIsFocused() && isQueueShort,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function getLabel(): string {
    if (pendingCount > 0) {
      return isQueueShort && answerCount > 0
        ? t('settings.backup.answers', { count: answerCount })
        : t('settings.backup.changes', { count: pendingCount });
    }
    if (isFetching) return t('settings.backup.running');
    if (isError) return t('settings.backup.interrupted');
    if (failedCount > 0) return t('settings.backup.rejected', { count: failedCount });
    return t('settings.backup.done');
  }

  return { label: getLabel(), hasPendingRecords: pendingCount > 0, isError, isFetching, syncNow };
}
