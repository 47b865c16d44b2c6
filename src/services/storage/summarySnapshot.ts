import * as v from 'valibot';

import { splitIntoBatches } from '../../domain/collections';
import type { ItemStats } from '../../domain/itemStats';
import type { Database } from './database';
import { essaySummarySchema, examSummarySchema } from './progressSchemas';
import { createEmptyCache, type SummaryCache } from './summaryCache';

// The stored form of a SummaryCache, which spares the launch from reading the history.

const HEADER_KEY = 'summary/header';
const getShardKey = (index: number) => `summary/stats/${index}`;
const ROWS_PER_SHARD = 300;

const headerSchema = v.object({
  offsetsByPartitionId: v.record(v.string(), v.number()),
  shardCount: v.number(),
  studyDates: v.array(v.string()),
  unrehearsedAnswers: v.array(
    v.object({ itemId: v.string(), correct: v.boolean(), answeredAt: v.number() }),
  ),
  exams: v.array(examSummarySchema),
  essays: v.array(essaySummarySchema),
});

const reviewStateSchema = v.object({
  seen: v.number(),
  correct: v.number(),
  lastAnsweredAt: v.number(),
  memory: v.nullable(v.object({ stability: v.number(), difficulty: v.number() })),
});

const statsSchema: v.GenericSchema<ItemStats> = v.object({
  ...reviewStateSchema.entries,
  last5: v.array(v.boolean()),
  correctStreak: v.number(),
  isHard: v.boolean(),
  updatedAt: v.number(),
  previousDay: v.nullable(reviewStateSchema),
});

const shardSchema = v.array(v.tuple([v.string(), statsSchema]));

function listShardKeys(shardCount: number): string[] {
  return Array.from({ length: shardCount }, (_, index) => getShardKey(index));
}

/** Returns an empty cache if the snapshot is missing or damaged; the log then rebuilds it. */
export async function loadSnapshot(database: Database): Promise<SummaryCache> {
  const { value: header } = await database.read(HEADER_KEY, headerSchema);
  if (!header) return createEmptyCache();
  const shards = await database.readMany(listShardKeys(header.shardCount), shardSchema);
  if (shards.some((shard) => shard.status !== 'found')) return createEmptyCache();
  const { offsetsByPartitionId, studyDates, unrehearsedAnswers, exams, essays } = header;
  const statsByItemId = new Map(shards.flatMap((shard) => shard.value ?? []));
  return {
    summary: { statsByItemId, studyDates: new Set(studyDates), unrehearsedAnswers, exams, essays },
    offsetsByPartitionId,
    isPartial: false,
  };
}

/** Replaces the snapshot. `cache` must not change until the returned promise settles. */
export async function saveSnapshot(database: Database, cache: SummaryCache): Promise<void> {
  const { statsByItemId, studyDates, unrehearsedAnswers, exams, essays } = cache.summary;
  const shards = splitIntoBatches([...statsByItemId], ROWS_PER_SHARD);
  const header: v.InferOutput<typeof headerSchema> = {
    offsetsByPartitionId: cache.offsetsByPartitionId,
    shardCount: shards.length,
    studyDates: [...studyDates],
    unrehearsedAnswers,
    exams,
    essays,
  };
  const { value: previous } = await database.read(HEADER_KEY, headerSchema);
  const values = new Map<string, unknown>([[HEADER_KEY, header]]);
  for (const key of listShardKeys(previous?.shardCount ?? 0)) values.set(key, undefined);
  shards.forEach((shard, index) => values.set(getShardKey(index), shard));
  // The snapshot must never describe records that are not on disk.
  await database.flush();
  await database.writeOnce(values);
}
