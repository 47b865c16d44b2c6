import { type ProgressRecord, summarizeEssay, summarizeExam } from '../../domain/progressRecords';
import type { EssayResponse, ExamSession } from '../../domain/types';
import { essayResponseSchema, examSessionSchema } from '../api/recordSchemas';
import type { Database } from './database';
import type { ReadResult } from './storedValue';

// A finished exam or essay is too large for a chunk of the log. The log holds its summary, and the
// whole document is a value of its own.

const getDocumentKey = (recordId: string) => `progress/document/${recordId}`;

/** Returns the record to append to the log in the same transaction. */
export function writeExamDocument(database: Database, session: ExamSession): ProgressRecord {
  database.write(getDocumentKey(session.id), session);
  return { kind: 'exam', data: summarizeExam(session) };
}

/** Returns the record to append to the log in the same transaction. */
export function writeEssayDocument(database: Database, response: EssayResponse): ProgressRecord {
  database.write(getDocumentKey(response.id), response);
  return { kind: 'essay', data: summarizeEssay(response) };
}

export function readExamDocument(database: Database, id: string): Promise<ReadResult<ExamSession>> {
  return database.read(getDocumentKey(id), examSessionSchema);
}

export function readEssayDocument(
  database: Database,
  id: string,
): Promise<ReadResult<EssayResponse>> {
  return database.read(getDocumentKey(id), essayResponseSchema);
}

export function removeDocument(database: Database, recordId: string): void {
  database.remove(getDocumentKey(recordId));
}
