import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useExhibitDownload } from './useExhibitDownload';
import { useRuntime } from './useRuntime';

export const REPORT_RETRY_MS = 60_000;

/** Sends queued reports at launch, on reconnect, on return to the foreground and at intervals. */
function useReportUpload(): void {
  const { reportQueue } = useRuntime();
  const hasQueuedReports = useStore(reportQueue, ({ reports }) => reports.length > 0);
  useQuery({
    queryKey: ['reportUpload'],
    queryFn: () => reportQueue.sendQueuedReports().then(() => null),
    refetchOnReconnect: true,
    refetchInterval: hasQueuedReports ? REPORT_RETRY_MS : false,
  });
}

export function useSupportLifecycle(): void {
  useExhibitDownload();
  useReportUpload();
}
