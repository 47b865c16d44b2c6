import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressRecord } from '../domain/progressRecords';
import { addRecord, cloneSummary, type ProgressSummary } from '../domain/progressSummary';
import { createTaskQueue } from '../services/scheduling';
import type { Database } from '../services/storage/database';
import type { ProgressLog } from '../services/storage/progressLog';
import type { Partition } from '../services/storage/progressSchemas';
import {
  countCoveredRecords,
  createEmptyCache,
  extendCache,
  getCoveredOffset,
  isCacheCurrent,
  isCacheValid,
} from '../services/storage/summaryCache';
import { loadSnapshot, saveSnapshot } from '../services/storage/summarySnapshot';
import type { SessionStore } from './sessionStore';

/**
 * The summary of the visible partitions. The state is a new object after every change, but its
 * collections are updated in place: memoize on the state, never on one of its fields.
 */
export interface SummaryStore extends StoreApi<ProgressSummary> {
  /** Appends `records`, made on this device just now, and updates the summary synchronously. */
  appendRecords(partition: Partition, records: ProgressRecord[]): void;
  /** Call after any other change to the log or to the session's `visibleUserId`. */
  refresh(): Promise<void>;
  /** Stores a snapshot if the next launch would otherwise replay many records. */
  saveSnapshotIfStale(): Promise<void>;
}

const MAX_REPLAYED_RECORDS = 200;

export async function loadSummaryStore(
  database: Database,
  log: ProgressLog,
  session: SessionStore,
): Promise<SummaryStore> {
  let cache = await loadSnapshot(database);
  let snapshot = { ...cache };
  const store = createStore(() => cache.summary);
  const enqueue = createTaskQueue();
  const publishSummary = () => store.setState({ ...cache.summary }, true);

  function listVisiblePartitions(): Partition[] {
    const { visibleUserId } = session.getState();
    return log
      .listPartitions()
      .filter(({ ownerId }) => ownerId === null || ownerId === visibleUserId);
  }

  function appendRecords(partition: Partition, records: ProgressRecord[]): void {
    const { id, length } = log.getPartition(partition.id);
    log.append(id, records);
    // A partition that is hidden, or that a refresh is still reading, is left to `refresh`.
    const isVisible = listVisiblePartitions().some((visible) => visible.id === id);
    if (!isVisible || getCoveredOffset(cache, id) !== length) return;
    records.forEach((record) => addRecord(cache.summary, record));
    cache.offsetsByPartitionId = { ...cache.offsetsByPartitionId, [id]: length + records.length };
    publishSummary();
  }

  async function applyPendingRecords(): Promise<void> {
    let next = cache;
    // Records can be appended, and the session can change, while the log is being read.
    while (!isCacheCurrent(next, listVisiblePartitions())) {
      next = await extendCache(log, next, listVisiblePartitions());
    }
    if (next === cache) return;
    cache = next;
    publishSummary();
  }

  function refresh(): Promise<void> {
    if (!isCacheValid(cache, listVisiblePartitions())) {
      // Another account's or deleted records leave the screen at once.
      cache = createEmptyCache();
      publishSummary();
    }
    return enqueue(applyPendingRecords);
  }

  async function saveSnapshotIfStale(): Promise<void> {
    const isFresh =
      isCacheValid(snapshot, listVisiblePartitions()) &&
      countCoveredRecords(cache) - countCoveredRecords(snapshot) < MAX_REPLAYED_RECORDS;
    if (isFresh || cache.isPartial) return;
    const next = { ...cache, summary: cloneSummary(cache.summary) };
    try {
      await saveSnapshot(database, next);
      snapshot = next;
    } catch {
      // The snapshot is only a cache: without it, the next launch replays more of the log.
    }
  }

  await refresh();
  return {
    ...store,
    appendRecords,
    refresh,
    saveSnapshotIfStale: () => enqueue(saveSnapshotIfStale),
  };
}
