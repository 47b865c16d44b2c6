import type { Attempt, EssayResponse, ExamSession, HardMark } from './types';

/** What lists and charts need of a finished exam. The whole session is stored separately. */
export type ExamSummary = Pick<
  ExamSession,
  'id' | 'formatId' | 'areaIds' | 'startedAt' | 'endedAt' | 'state' | 'scorePct'
> & { questionCount: number };

export type EssaySummary = Omit<EssayResponse, 'text'>;

/** An immutable entry of the learner's history. */
export type ProgressRecord =
  | { kind: 'attempt'; data: Attempt }
  | { kind: 'hardMark'; data: HardMark }
  | { kind: 'exam'; data: ExamSummary }
  | { kind: 'essay'; data: EssaySummary };

export function summarizeExam(session: ExamSession): ExamSummary {
  const { id, formatId, areaIds, startedAt, endedAt, state, scorePct, itemIds } = session;
  const questionCount = itemIds.length;
  return { id, formatId, areaIds, startedAt, endedAt, state, scorePct, questionCount };
}

export function summarizeEssay({ text, ...summary }: EssayResponse): EssaySummary {
  return summary;
}

export function getRecordTimestamp(record: ProgressRecord): number {
  switch (record.kind) {
    case 'attempt':
      return Date.parse(record.data.answeredAt);
    case 'hardMark':
      return Date.parse(record.data.markedAt);
    case 'exam':
      return Date.parse(record.data.endedAt);
    case 'essay':
      return Date.parse(record.data.submittedAt);
  }
}

/** Orders by timestamp, then id, so that every device derives the same stats. */
export function sortRecords(records: readonly ProgressRecord[]): ProgressRecord[] {
  return records
    .map((record) => ({ record, timestamp: getRecordTimestamp(record) }))
    .sort(
      (left, right) =>
        left.timestamp - right.timestamp || (left.record.data.id < right.record.data.id ? -1 : 1),
    )
    .map(({ record }) => record);
}
