import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import { normalizeEmail } from '../domain/signIn';
import { ITEM_REASONS, type Report } from '../domain/support/reportForm';
import { getApiFailure } from '../services/api/apiError';
import { postReport } from '../services/api/supportApi';
import { createTaskQueue } from '../services/scheduling';
import { loadOptionalStore } from '../services/storage/persistedStore';
import type { CoreRuntime } from './coreRuntime';

/** After `queued` and `rateLimited` the report is stored and retried; after the last two it is not. */
export type SubmitOutcome = 'sent' | 'queued' | 'rateLimited' | 'rejected' | 'queueFull';

export interface ReportQueue extends StoreApi<{ reports: Report[] }> {
  /** Stores `report`, then tries to send the queue. */
  submitReport(report: Report): Promise<SubmitOutcome>;
  /** Sends the queue in order, up to the first report that must be retried. */
  sendQueuedReports(): Promise<void>;
}

export const MAX_QUEUED_REPORTS = 100;

const queueSchema = v.object({
  reports: v.array(
    v.object({
      id: v.string(),
      itemId: v.optional(v.string()),
      reason: v.picklist([...ITEM_REASONS, 'support']),
      message: v.string(),
      replyEmail: v.optional(v.string()),
    }),
  ),
});

export async function loadReportQueue(core: CoreRuntime): Promise<ReportQueue> {
  const { accountDeletion, database, http, services } = core;
  const store = await loadOptionalStore(database, 'reports', queueSchema, { reports: [] });
  const enqueue = createTaskQueue();
  const rejectedIds = new Set<string>();
  let retryAt = 0;

  accountDeletion.subscribe(({ email }) =>
    store.setState(({ reports }) => ({
      reports: reports.filter(({ replyEmail = '' }) => normalizeEmail(replyEmail) !== email),
    })),
  );

  /** Returns false if `report` must be sent again later. */
  async function sendReport(report: Report): Promise<boolean> {
    try {
      await postReport(http, report);
      return true;
    } catch (error) {
      const { status, errorCode, retryAfterMs } = getApiFailure(error);
      retryAt = retryAfterMs > 0 ? Date.now() + retryAfterMs : 0;
      // Only the API's own verdict is final. A proxy's 400 has no `errorCode`.
      if (status !== 400 || errorCode === undefined) return false;
      services.crashReporter.reportError(
        new Error(`Report ${report.id} was refused: ${errorCode}`),
      );
      rejectedIds.add(report.id);
      return true;
    }
  }

  async function sendInOrder(): Promise<void> {
    for (const report of store.getState().reports) {
      if (Date.now() < retryAt || !(await sendReport(report))) return;
      store.setState(({ reports }) => ({ reports: reports.filter(({ id }) => id !== report.id) }));
    }
  }

  async function submitReport(report: Report): Promise<SubmitOutcome> {
    if (store.getState().reports.length >= MAX_QUEUED_REPORTS) return 'queueFull';
    store.setState(({ reports }) => ({ reports: [...reports, report] }));
    await enqueue(sendInOrder);
    if (rejectedIds.has(report.id)) return 'rejected';
    if (!store.getState().reports.includes(report)) return 'sent';
    return Date.now() < retryAt ? 'rateLimited' : 'queued';
  }

  return { ...store, submitReport, sendQueuedReports: () => enqueue(sendInOrder) };
}
