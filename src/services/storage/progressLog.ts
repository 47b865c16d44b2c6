import { uuidv7 } from 'uuidv7';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressRecord } from '../../domain/progressRecords';
import type { Database } from './database';
import { chunkSchema, type Partition, partitionSchema } from './progressSchemas';

export interface RecordRange {
  records: ProgressRecord[];
  /** The read of a chunk failed, so records are missing that a later read may return. */
  hasUnreadableChunk: boolean;
}

export const CHUNK_SIZE = 50;

/** The list of partitions is the only way to their chunks, so it is stored twice. */
const MANIFEST_KEYS = ['progress/manifest', 'progress/manifest-copy'];

const getChunkIndex = (offset: number) => Math.floor(offset / CHUNK_SIZE);
const getChunkKey = (partitionId: string, index: number) => `progress/${partitionId}/${index}`;

function listChunkIndexes(startOffset: number, endOffset: number): number[] {
  if (startOffset >= endOffset) return [];
  const firstIndex = getChunkIndex(startOffset);
  const chunkCount = getChunkIndex(endOffset - 1) - firstIndex + 1;
  return Array.from({ length: chunkCount }, (_, index) => firstIndex + index);
}

async function loadManifest(database: Database): Promise<Partition[]> {
  const copies = await database.readMany(MANIFEST_KEYS, v.array(partitionSchema));
  const partitions = copies.find((copy) => copy.status === 'found')?.value;
  if (!partitions && copies.some((copy) => copy.status === 'unreadable')) {
    throw new Error(`Stored values ${MANIFEST_KEYS.join(' and ')} are unreadable`);
  }
  return partitions ?? [];
}

/**
 * The learner's history: append-only partitions, each stored in chunks of `CHUNK_SIZE` records.
 * An append rewrites only the last chunk and the manifest.
 */
export class ProgressLog {
  /** Changes with every append and partition update. */
  readonly manifest: StoreApi<{ partitions: Partition[] }>;

  private constructor(
    private readonly database: Database,
    partitions: Partition[],
    /** The records of each partition's partly filled last chunk, by partition id. */
    private readonly openChunks: Map<string, ProgressRecord[]>,
  ) {
    this.manifest = createStore(() => ({ partitions }));
  }

  static async load(database: Database): Promise<ProgressLog> {
    const partitions = await loadManifest(database);
    const openChunks = new Map<string, ProgressRecord[]>();
    for (const partition of partitions.filter(({ length }) => length % CHUNK_SIZE > 0)) {
      const chunkIndex = getChunkIndex(partition.length);
      const chunk = await database.read(getChunkKey(partition.id, chunkIndex), chunkSchema);
      if (chunk.value) openChunks.set(partition.id, chunk.value);
      // Appending continues in the next chunk, so that the damaged one is never overwritten.
      else partition.length = (chunkIndex + 1) * CHUNK_SIZE;
    }
    return new ProgressLog(database, partitions, openChunks);
  }

  listPartitions(): Partition[] {
    return this.manifest.getState().partitions;
  }

  getPartition(partitionId: string): Partition {
    const partition = this.listPartitions().find(({ id }) => id === partitionId);
    if (!partition) throw new Error(`No partition has partitionId ${partitionId}`);
    return partition;
  }

  createPartition(ownerId: string | null, origin: Partition['origin']): Partition {
    const partition: Partition = {
      id: uuidv7(),
      ownerId,
      origin,
      length: 0,
      uploadedOffset: 0,
      confirmedOffset: 0,
      failedIds: [],
    };
    this.saveManifest([...this.listPartitions(), partition]);
    return partition;
  }

  findOrCreatePartition(ownerId: string | null, origin: Partition['origin']): Partition {
    const partition = this.listPartitions().find(
      (candidate) => candidate.ownerId === ownerId && candidate.origin === origin,
    );
    return partition ?? this.createPartition(ownerId, origin);
  }

  updatePartition(partitionId: string, changes: Partial<Omit<Partition, 'id'>>): void {
    this.saveManifest(
      this.listPartitions().map((partition) =>
        partition.id === partitionId ? { ...partition, ...changes } : partition,
      ),
    );
  }

  removePartition(partitionId: string): void {
    for (const index of listChunkIndexes(0, this.getPartition(partitionId).length)) {
      this.database.remove(getChunkKey(partitionId, index));
    }
    this.openChunks.delete(partitionId);
    this.saveManifest(this.listPartitions().filter(({ id }) => id !== partitionId));
  }

  append(partitionId: string, records: readonly ProgressRecord[]): void {
    const { length } = this.getPartition(partitionId);
    const openChunkRecords = [...(this.openChunks.get(partitionId) ?? []), ...records];
    listChunkIndexes(length, length + records.length).forEach((chunkIndex, position) => {
      const chunk = openChunkRecords.slice(position * CHUNK_SIZE, (position + 1) * CHUNK_SIZE);
      this.database.write(getChunkKey(partitionId, chunkIndex), chunk);
      this.openChunks.set(partitionId, chunk.length < CHUNK_SIZE ? chunk : []);
    });
    this.updatePartition(partitionId, { length: length + records.length });
  }

  /** Reads the records from `startOffset` up to `endOffset`, skipping damaged chunks. */
  async readRange(
    partitionId: string,
    startOffset: number,
    endOffset: number,
  ): Promise<RecordRange> {
    const chunkIndexes = listChunkIndexes(startOffset, endOffset);
    const chunks = await this.database.readMany(
      chunkIndexes.map((index) => getChunkKey(partitionId, index)),
      chunkSchema,
    );
    const records = chunkIndexes.flatMap((chunkIndex, position) => {
      const chunkOffset = chunkIndex * CHUNK_SIZE;
      const chunk = chunks[position]?.value ?? [];
      return chunk.slice(Math.max(startOffset - chunkOffset, 0), endOffset - chunkOffset);
    });
    return { records, hasUnreadableChunk: chunks.some(({ status }) => status === 'unreadable') };
  }

  private saveManifest(partitions: Partition[]): void {
    for (const key of MANIFEST_KEYS) this.database.write(key, partitions);
    this.manifest.setState({ partitions });
  }
}
