import { sumBy } from '../../domain/collections';
import { sortRecords } from '../../domain/progressRecords';
import {
  addRecord,
  canAddRecord,
  cloneSummary,
  createEmptySummary,
  type ProgressSummary,
} from '../../domain/progressSummary';
import { forEachWithYield } from '../scheduling';
import type { ProgressLog } from './progressLog';
import type { Partition } from './progressSchemas';

/** A summary, and how much of each partition it was derived from. */
export interface SummaryCache {
  summary: ProgressSummary;
  offsetsByPartitionId: Record<string, number>;
  /** A chunk could not be read, so this cache must not outlive the process. */
  isPartial: boolean;
}

export function createEmptyCache(): SummaryCache {
  return { summary: createEmptySummary(), offsetsByPartitionId: {}, isPartial: false };
}

export function getCoveredOffset(cache: SummaryCache, partitionId: string): number {
  return cache.offsetsByPartitionId[partitionId] ?? 0;
}

export function countCoveredRecords(cache: SummaryCache): number {
  return sumBy(Object.values(cache.offsetsByPartitionId), (offset) => offset);
}

/** True if `cache` holds no record from outside `partitions`. */
export function isCacheValid(cache: SummaryCache, partitions: Partition[]): boolean {
  return Object.entries(cache.offsetsByPartitionId).every(([partitionId, offset]) =>
    partitions.some(({ id, length }) => id === partitionId && length >= offset),
  );
}

/** True if `cache` holds exactly the records of `partitions`. */
export function isCacheCurrent(cache: SummaryCache, partitions: Partition[]): boolean {
  return (
    isCacheValid(cache, partitions) &&
    partitions.every(({ id, length }) => getCoveredOffset(cache, id) === length)
  );
}

/**
 * Returns a new cache of `partitions`, reading only the records that `cache` lacks. If one of them
 * is older than its item's latest, as when two phones studied offline, the history is replayed.
 */
export async function extendCache(
  log: ProgressLog,
  cache: SummaryCache,
  partitions: Partition[],
): Promise<SummaryCache> {
  if (!isCacheValid(cache, partitions)) return extendCache(log, createEmptyCache(), partitions);
  const offsetsByPartitionId = Object.fromEntries(partitions.map(({ id, length }) => [id, length]));
  const summary = cloneSummary(cache.summary);
  const ranges = await Promise.all(
    partitions.map(({ id, length }) => log.readRange(id, getCoveredOffset(cache, id), length)),
  );
  const records = ranges.flatMap((range) => range.records);
  if (!records.every((record) => canAddRecord(summary, record))) {
    return extendCache(log, createEmptyCache(), partitions);
  }
  await forEachWithYield(sortRecords(records), (record) => addRecord(summary, record));
  const isPartial = cache.isPartial || ranges.some((range) => range.hasUnreadableChunk);
  return { summary, offsetsByPartitionId, isPartial };
}
