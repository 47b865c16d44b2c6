import { getRecordTimestamp, type ProgressRecord } from '../../domain/progressRecords';
import type { ProgressLog } from '../storage/progressLog';
import type { Partition } from '../storage/progressSchemas';
import { listOwnedPartitions, readCompleteRange } from './partitions';

interface ClearOptions {
  /** Null for the guest. */
  ownerId: string | null;
  /** When the account was reset. Without it, no attempt or mark is kept. */
  resetAt?: string | null;
  /** Runs first in the transaction that replaces the partitions, and throws to cancel it. */
  beforeCommit(): void;
}

/** What is retained of the first `readOffset` records of a partition. */
interface RetainedRecords {
  readOffset: number;
  synced: ProgressRecord[];
  unsynced: ProgressRecord[];
}

const NOTHING_READ: RetainedRecords = { readOffset: 0, synced: [], unsynced: [] };

const isDocument = ({ kind }: ProgressRecord) => kind === 'exam' || kind === 'essay';

async function readRetainedRecords(
  log: ProgressLog,
  { id, origin, length, uploadedOffset }: Partition,
  earlier: RetainedRecords,
  resetAt: ClearOptions['resetAt'],
): Promise<RetainedRecords> {
  const splitOffset = Math.max(origin === 'server' ? length : uploadedOffset, earlier.readOffset);
  const synced = await readCompleteRange(log, id, earlier.readOffset, splitOffset);
  const unsynced = await readCompleteRange(log, id, splitOffset, length);
  const isExemptFromReset = (record: ProgressRecord) =>
    resetAt != null && (origin === 'guest' || getRecordTimestamp(record) >= Date.parse(resetAt));
  return {
    readOffset: length,
    synced: [...earlier.synced, ...synced.filter(isDocument)],
    unsynced: [
      ...earlier.unsynced,
      ...unsynced.filter((record) => isDocument(record) || isExemptFromReset(record)),
    ],
  };
}

function replacePartition(log: ProgressLog, partition: Partition, retained: RetainedRecords): void {
  const { synced, unsynced } = retained;
  log.removePartition(partition.id);
  if (synced.length + unsynced.length === 0) return;
  const { id } = log.createPartition(partition.ownerId, partition.origin);
  log.append(id, [...synced, ...unsynced]);
  log.updatePartition(id, {
    uploadedOffset: synced.length,
    failedIds: partition.failedIds.filter((failedId) =>
      synced.some(({ data }) => data.id === failedId),
    ),
  });
}

/**
 * Removes the attempts and hard marks of `ownerId` in one transaction. Exams and essays stay, and
 * so do unsynced records that were made as a guest or after `resetAt`.
 */
export async function clearAnswers(log: ProgressLog, options: ClearOptions): Promise<void> {
  const retainedById = new Map<string, RetainedRecords>();
  const getRetainedRecords = ({ id }: Partition) => retainedById.get(id) ?? NOTHING_READ;
  const findUnreadPartition = () =>
    listOwnedPartitions(log, options.ownerId).find(
      (partition) => getRetainedRecords(partition).readOffset < partition.length,
    );

  // The learner can answer while the log is being read.
  for (let unread = findUnreadPartition(); unread; unread = findUnreadPartition()) {
    const retained = await readRetainedRecords(
      log,
      unread,
      getRetainedRecords(unread),
      options.resetAt,
    );
    retainedById.set(unread.id, retained);
  }

  options.beforeCommit();
  for (const partition of listOwnedPartitions(log, options.ownerId)) {
    replacePartition(log, partition, getRetainedRecords(partition));
  }
}
