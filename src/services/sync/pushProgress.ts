import { splitEvenly, splitIntoBatches } from '../../domain/collections';
import type { ProgressRecord } from '../../domain/progressRecords';
import type { RecordField } from '../api/accountApi';
import { getApiFailure } from '../api/apiError';
import type { Database } from '../storage/database';
import { readEssayDocument, readExamDocument } from '../storage/documentStorage';
import { listLocalPartitions, readCompleteRange } from './partitions';
import type { SyncContext } from './syncContext';

interface Payload {
  id: string;
}

const MAX_BATCH_SIZE = 500;

/** Exams and essays go in small batches, so that a slow connection stays within the timeout. */
const UPLOADS = [
  { kind: 'attempt', field: 'attempts', batchSize: MAX_BATCH_SIZE },
  { kind: 'hardMark', field: 'hardMarks', batchSize: MAX_BATCH_SIZE },
  { kind: 'exam', field: 'examSessions', batchSize: 1 },
  { kind: 'essay', field: 'essayResponses', batchSize: 5 },
] as const;

/** Returns undefined if the record's document is missing or corrupt. */
async function readPayload(database: Database, { kind, data }: ProgressRecord) {
  if (kind === 'attempt' || kind === 'hardMark') return data;
  const readDocument = kind === 'exam' ? readExamDocument : readEssayDocument;
  const document = await readDocument(database, data.id);
  if (document.status === 'unreadable') throw new Error(`Document ${data.id} is unreadable`);
  return document.value;
}

/** Returns the ids that the server rejected. Rejects on a failure that a retry may overcome. */
async function uploadBatch(
  context: SyncContext,
  field: RecordField,
  payloads: Payload[],
): Promise<string[]> {
  if (payloads.length === 0) return [];
  try {
    await context.api.uploadRecords(field, payloads, context.getCheckpoint().resetGeneration);
    return [];
  } catch (error) {
    const { status, errorCode, rejectedIds } = getApiFailure(error);
    if (status !== 400 && status !== 413 && status !== 422) throw error;
    const remaining = payloads.filter(({ id }) => !rejectedIds.includes(id));
    if (remaining.length < payloads.length) {
      return [...rejectedIds, ...(await uploadBatch(context, field, remaining))];
    }
    if (payloads.length === 1) {
      // Only the API's own verdict fails a record: a 413 or a proxy's 400 is retried.
      if (errorCode !== 'invalid_request' && errorCode !== 'invalid_records') throw error;
      return payloads.map(({ id }) => id);
    }
    const failedIds: string[] = [];
    for (const half of splitEvenly(payloads, 2)) {
      failedIds.push(...(await uploadBatch(context, field, half)));
    }
    return failedIds;
  }
}

/** Returns the ids of the records that can never be uploaded. */
async function uploadRecords(context: SyncContext, records: ProgressRecord[]): Promise<string[]> {
  const failedIds: string[] = [];
  for (const { kind, field, batchSize } of UPLOADS) {
    const recordsOfKind = records.filter((record) => record.kind === kind);
    for (const batch of splitIntoBatches(recordsOfKind, batchSize)) {
      const payloads: Payload[] = [];
      for (const record of batch) {
        const payload = await readPayload(context.database, record);
        if (payload) payloads.push(payload);
        else failedIds.push(record.data.id);
      }
      failedIds.push(...(await uploadBatch(context, field, payloads)));
    }
  }
  return failedIds;
}

/** Uploads the account's records from each `uploadedOffset` on, until none is pending. */
export async function pushProgress(context: SyncContext): Promise<void> {
  const { database, log, userId } = context;
  const findPendingPartition = () =>
    listLocalPartitions(log, userId).find(({ length, uploadedOffset }) => uploadedOffset < length);

  for (let pending = findPendingPartition(); pending; pending = findPendingPartition()) {
    const { id, origin, length, uploadedOffset } = pending;
    // Until its new ownerId is on disk, a restart could give a guest's partition to another account.
    if (origin === 'guest') await database.flush();
    const endOffset = Math.min(uploadedOffset + MAX_BATCH_SIZE, length);
    const records = await readCompleteRange(log, id, uploadedOffset, endOffset);
    const failedIds = [...pending.failedIds, ...(await uploadRecords(context, records))];
    context.assertActive();
    log.updatePartition(id, { uploadedOffset: endOffset, failedIds });
  }
}
