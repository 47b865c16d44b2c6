import { sumBy } from '../../domain/collections';
import type { ProgressRecord } from '../../domain/progressRecords';
import type { ProgressLog } from '../storage/progressLog';
import type { Partition } from '../storage/progressSchemas';

export function listOwnedPartitions(log: ProgressLog, ownerId: string | null): Partition[] {
  return log.listPartitions().filter((partition) => partition.ownerId === ownerId);
}

/** The account's partitions whose records were made on this phone. */
export function listLocalPartitions(log: ProgressLog, userId: string): Partition[] {
  return listOwnedPartitions(log, userId).filter(({ origin }) => origin !== 'server');
}

/** Like `log.readRange`, but rejects instead of leaving out a chunk that may be intact. */
export async function readCompleteRange(
  log: ProgressLog,
  partitionId: string,
  startOffset: number,
  endOffset: number,
): Promise<ProgressRecord[]> {
  const { records, hasUnreadableChunk } = await log.readRange(partitionId, startOffset, endOffset);
  if (hasUnreadableChunk) {
    throw new Error(`A chunk between offsets ${startOffset} and ${endOffset} is unreadable`);
  }
  return records;
}

/** Reads the account's local records from each partition's `startField` on. */
export async function readLocalRecords(
  log: ProgressLog,
  userId: string,
  startField: 'uploadedOffset' | 'confirmedOffset',
): Promise<ProgressRecord[]> {
  const ranges = await Promise.all(
    listLocalPartitions(log, userId).map((partition) =>
      readCompleteRange(log, partition.id, partition[startField], partition.length),
    ),
  );
  return ranges.flat();
}

export function countPendingRecords(log: ProgressLog, userId: string): number {
  return sumBy(
    listLocalPartitions(log, userId),
    ({ length, uploadedOffset }) => length - uploadedOffset,
  );
}

export function countFailedRecords(log: ProgressLog, userId: string): number {
  return listLocalPartitions(log, userId).flatMap(({ failedIds }) => failedIds).length;
}
