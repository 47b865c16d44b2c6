import { type ProgressRecord, summarizeEssay, summarizeExam } from '../../domain/progressRecords';
import type { ProgressPage } from '../api/accountApi';
import { writeEssayDocument, writeExamDocument } from '../storage/documentStorage';
import { clearAnswers } from './clearAnswers';
import { createDuplicateFilter } from './duplicateFilter';
import { listLocalPartitions, listOwnedPartitions } from './partitions';
import type { SyncContext } from './syncContext';

type ResetState = Pick<ProgressPage, 'resetGeneration' | 'resetAt'>;

function listRecords(page: ProgressPage): ProgressRecord[] {
  return [
    ...page.attempts.map((data) => ({ kind: 'attempt' as const, data })),
    ...page.hardMarks.map((data) => ({ kind: 'hardMark' as const, data })),
    ...page.examSessions.map((exam) => ({ kind: 'exam' as const, data: summarizeExam(exam) })),
    ...page.essayResponses.map((essay) => ({
      kind: 'essay' as const,
      data: summarizeEssay(essay),
    })),
  ];
}

/** Stores `newRecords`, their documents and the cursor of `page` in one transaction. */
function storePage(context: SyncContext, page: ProgressPage, newRecords: ProgressRecord[]): void {
  const { database, log, userId } = context;
  context.assertActive();
  if (page.nextCursor !== context.getCheckpoint().cursor) {
    context.setCheckpoint({ cursor: page.nextCursor, resetGeneration: page.resetGeneration });
  }
  if (newRecords.length === 0) return;
  const newIds = new Set(newRecords.map(({ data }) => data.id));
  const isNew = ({ id }: { id: string }) => newIds.has(id);
  page.examSessions.filter(isNew).forEach((exam) => writeExamDocument(database, exam));
  page.essayResponses.filter(isNew).forEach((essay) => writeEssayDocument(database, essay));
  log.append(log.findOrCreatePartition(userId, 'server').id, newRecords);
}

/** Everything acknowledged before a completed pull is behind the cursor. */
function confirmUploads({ log, userId }: SyncContext): void {
  for (const { id, uploadedOffset, confirmedOffset } of listLocalPartitions(log, userId)) {
    if (confirmedOffset < uploadedOffset) {
      log.updatePartition(id, { confirmedOffset: uploadedOffset });
    }
  }
}

/** Brings this phone to the server's `resetGeneration`. The next pull starts from the beginning. */
export async function applyReset(context: SyncContext, reset: ResetState): Promise<void> {
  const { resetGeneration, resetAt } = reset;
  const localGeneration = context.getCheckpoint().resetGeneration;
  function restartPull(): void {
    context.assertActive();
    context.setCheckpoint({ cursor: null, resetGeneration });
  }
  if (resetGeneration > localGeneration) {
    await clearAnswers(context.log, {
      ownerId: context.userId,
      resetAt,
      beforeCommit: restartPull,
    });
    await context.summary.refresh();
  } else if (resetGeneration < localGeneration) {
    // The server's database was restored from a backup, which is no reason to drop anything.
    restartPull();
  }
}

/** Appends the records after the cursor to the log. The caller refreshes the summary. */
export async function pullProgress(context: SyncContext): Promise<void> {
  const dropDuplicates = await createDuplicateFilter(context);
  const { resetGeneration } = context.getCheckpoint();
  // Without a partition, as after the loss of the manifest, the cursor describes nothing here.
  const hasRecords = listOwnedPartitions(context.log, context.userId).length > 0;
  let cursor = hasRecords ? context.getCheckpoint().cursor : null;
  let page: ProgressPage;
  do {
    page = await context.api.fetchProgress(cursor);
    if (page.resetGeneration !== resetGeneration) {
      await applyReset(context, page);
      return pullProgress(context);
    }
    storePage(context, page, await dropDuplicates(listRecords(page)));
    cursor = page.nextCursor;
    // Waiting for the disk keeps the memory of a long pull to one page.
    if (page.hasMore) await context.database.flush();
  } while (page.hasMore);
  confirmUploads(context);
}
