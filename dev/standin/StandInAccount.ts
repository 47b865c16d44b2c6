import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import type { Profile } from '../../src/domain/types';
import type { RecordField } from '../../src/services/api/accountApi';
import {
  attemptSchema,
  essayResponseSchema,
  examSessionSchema,
  hardMarkSchema,
} from '../../src/services/api/recordSchemas';
import { parseBody, Refusal, type Schemas } from './protocol';

interface Row {
  sequence: number;
  field: RecordField;
  record: { id: string };
}

const MAX_BATCH_SIZE = 500;

const RECORD_SCHEMAS = {
  attempts: attemptSchema,
  hardMarks: hardMarkSchema,
  examSessions: examSessionSchema,
  essayResponses: essayResponseSchema,
};

const batchSchema = v.looseObject({ resetGeneration: v.optional(v.number(), 0) });
const recordListSchema = v.array(v.looseObject({ id: v.string() }));
const sharedFieldsSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  itemId: v.optional(v.pipe(v.string(), v.nonEmpty(), v.maxLength(200))),
});

function parseRecords(field: RecordField, records: unknown): Row['record'][] {
  if (!v.is(recordListSchema, records)) {
    throw new Refusal(400, 'invalid_request', `${field} must be an array of records`);
  }
  if (records.length > MAX_BATCH_SIZE) {
    throw new Refusal(413, 'body_too_large', `${field} has over ${MAX_BATCH_SIZE} records`);
  }
  const rejectedRecords = records
    .filter((record) => !v.is(sharedFieldsSchema, record) || !v.is(RECORD_SCHEMAS[field], record))
    .map(({ id }) => ({ id, reason: 'The record does not match its schema' }));
  if (rejectedRecords.length > 0) {
    throw new Refusal(422, 'invalid_records', 'No record was stored', rejectedRecords);
  }
  return records;
}

/** One user's rows, in commit order. */
export class StandInAccount {
  readonly userId = randomUUID();
  profile: Profile = { examDate: null, examFormatId: null, dailyMinutes: null };
  examBuildsUsed = 0;
  isDeleted = false;
  resetGeneration = 0;

  private readonly rowsById = new Map<string, Row>();
  private readonly resetIds = new Set<string>();
  private lastSequence = 0;
  private resetAt: string | null = null;

  constructor(private readonly onChange: () => void) {}

  listRecordIds(): string[] {
    return [...this.rowsById.keys()];
  }

  storeBatch(field: RecordField, body?: string): Schemas['UploadResult'] {
    const batch = parseBody(batchSchema, body);
    const records = parseRecords(field, batch[field]);
    if (batch.resetGeneration !== this.resetGeneration) {
      const message = `The account's resetGeneration is ${this.resetGeneration}`;
      throw new Refusal(409, 'reset_generation_mismatch', message);
    }
    const newRecords = records.filter(({ id }) => !this.rowsById.has(id));
    for (const record of newRecords) {
      this.lastSequence += 1;
      this.rowsById.set(record.id, { sequence: this.lastSequence, field, record });
    }
    if (newRecords.length > 0) this.onChange();
    return { storedCount: newRecords.length };
  }

  readPage(cursor: number, pageSize: number): Schemas['ProgressPage'] {
    const unreadRows = [...this.rowsById.values()].filter(({ sequence }) => sequence > cursor);
    const rows = unreadRows.slice(0, pageSize);
    const listRecords = <Field extends RecordField>(field: Field) =>
      rows
        .filter((row) => row.field === field)
        .map(({ record }) => record) as Schemas['ProgressPage'][Field];
    return {
      attempts: listRecords('attempts'),
      hardMarks: listRecords('hardMarks'),
      examSessions: listRecords('examSessions'),
      essayResponses: listRecords('essayResponses'),
      resetGeneration: this.resetGeneration,
      resetAt: this.resetAt,
      nextCursor: String(rows.at(-1)?.sequence ?? this.lastSequence),
      hasMore: unreadRows.length > pageSize,
    };
  }

  resetProgress(resetId: string): Schemas['ResetResult'] {
    if (this.resetAt === null || !this.resetIds.has(resetId)) {
      this.resetIds.add(resetId);
      this.resetGeneration += 1;
      this.resetAt = new Date().toISOString();
      for (const [id, { field }] of this.rowsById) {
        if (field === 'attempts' || field === 'hardMarks') this.rowsById.delete(id);
      }
      this.onChange();
    }
    return { resetGeneration: this.resetGeneration, resetAt: this.resetAt };
  }
}
