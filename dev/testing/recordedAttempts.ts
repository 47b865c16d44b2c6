import type { Attempt } from '../../src/domain/types';
import type { ProgressLog } from '../../src/services/storage/progressLog';

/** Every attempt in the log, in the order in which each partition recorded them. */
export async function listRecordedAttempts(log: ProgressLog): Promise<Attempt[]> {
  const ranges = await Promise.all(
    log.listPartitions().map(({ id, length }) => log.readRange(id, 0, length)),
  );
  return ranges.flatMap(({ records }) =>
    records.flatMap((record) => (record.kind === 'attempt' ? record.data : [])),
  );
}
