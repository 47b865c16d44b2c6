import type { ProgressRecord } from '../../domain/progressRecords';
import { canAddRecord, type ProgressSummary } from '../../domain/progressSummary';
import { listOwnedPartitions, readLocalRecords } from './partitions';
import type { SyncContext } from './syncContext';

const toIdSet = (records: ProgressRecord[]) => new Set(records.map(({ data }) => data.id));

/** False if `summary` proves that `record` is new: it is later than all of its item's records. */
function mayContainRecord(summary: ProgressSummary, record: ProgressRecord): boolean {
  if (record.kind === 'exam') return summary.exams.some(({ id }) => id === record.data.id);
  if (record.kind === 'essay') return summary.essays.some(({ id }) => id === record.data.id);
  return !canAddRecord(summary, record);
}

/**
 * Returns a function that drops the pulled records that this phone already holds. Its own recent
 * uploads are recognized by id. The whole history is read, once, only if another record may be a
 * duplicate, as after a lost cursor or a restore of the server's database.
 */
export async function createDuplicateFilter({ log, summary, userId }: SyncContext) {
  await summary.refresh();
  let unconfirmedIds: Set<string> | undefined;
  let storedIds: Set<string> | undefined;

  async function readStoredIds(): Promise<Set<string>> {
    const ranges = await Promise.all(
      listOwnedPartitions(log, userId).map(({ id, length }) => log.readRange(id, 0, length)),
    );
    return toIdSet(ranges.flatMap(({ records }) => records));
  }

  return async function dropDuplicates(records: ProgressRecord[]): Promise<ProgressRecord[]> {
    if (records.length === 0) return records;
    unconfirmedIds ??= toIdSet(await readLocalRecords(log, userId, 'confirmedOffset'));
    const candidates = records.filter(({ data }) => !unconfirmedIds?.has(data.id));
    if (!storedIds && candidates.some((record) => mayContainRecord(summary.getState(), record))) {
      storedIds = await readStoredIds();
    }
    return candidates.filter(({ data }) => !storedIds?.has(data.id));
  };
}
