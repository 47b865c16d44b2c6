import * as v from 'valibot';

import type { ProgressRecord } from '../../domain/progressRecords';
import {
  attemptSchema,
  essayResponseSchema,
  examSessionSchema,
  hardMarkSchema,
} from '../api/recordSchemas';

export const examSummarySchema = v.object({
  ...v.pick(examSessionSchema, [
    'id',
    'formatId',
    'areaIds',
    'startedAt',
    'endedAt',
    'state',
    'scorePct',
  ]).entries,
  questionCount: v.number(),
});

export const essaySummarySchema = v.omit(essayResponseSchema, ['text']);

export const chunkSchema: v.GenericSchema<ProgressRecord[]> = v.array(
  v.variant('kind', [
    v.object({ kind: v.literal('attempt'), data: attemptSchema }),
    v.object({ kind: v.literal('hardMark'), data: hardMarkSchema }),
    v.object({ kind: v.literal('exam'), data: examSummarySchema }),
    v.object({ kind: v.literal('essay'), data: essaySummarySchema }),
  ]),
);

export const partitionSchema = v.object({
  id: v.string(),
  /** Null for the guest's partition. */
  ownerId: v.nullable(v.string()),
  /** Where the records came from: made here as a guest, made here signed in, or pulled. */
  origin: v.picklist(['guest', 'account', 'server']),
  /** The offset of the next record. */
  length: v.number(),
  /** The server has acknowledged or rejected every record before this offset. */
  uploadedOffset: v.number(),
  /** No record before this offset can come back in a later pull. */
  confirmedOffset: v.number(),
  /** Records that the server rejected. */
  failedIds: v.array(v.string()),
});

export type Partition = v.InferOutput<typeof partitionSchema>;
