import { MS_PER_DAY, toLocalDate } from './dates';
import { applyAnswer, applyHardMark, getStats, type ItemStats } from './itemStats';
import {
  type EssaySummary,
  type ExamSummary,
  getRecordTimestamp,
  type ProgressRecord,
} from './progressRecords';
import type { Attempt } from './types';

/** A multiple-choice or exam answer to an item that was new or not seen for 14 days. */
export interface UnrehearsedAnswer {
  itemId: string;
  correct: boolean;
  answeredAt: number;
}

/** Everything that screens derive from the history. Lists are ordered oldest first. */
export interface ProgressSummary {
  statsByItemId: Map<string, ItemStats>;
  /** The local dates (YYYY-MM-DD) with at least one attempt. */
  studyDates: Set<string>;
  unrehearsedAnswers: UnrehearsedAnswer[];
  exams: ExamSummary[];
  essays: EssaySummary[];
}

const UNREHEARSED_AFTER_MS = 14 * MS_PER_DAY;
const MAX_UNREHEARSED_ANSWERS = 600;

export function createEmptySummary(): ProgressSummary {
  return {
    statsByItemId: new Map(),
    studyDates: new Set(),
    unrehearsedAnswers: [],
    exams: [],
    essays: [],
  };
}

export function cloneSummary(summary: ProgressSummary): ProgressSummary {
  return {
    statsByItemId: new Map(summary.statsByItemId),
    studyDates: new Set(summary.studyDates),
    unrehearsedAnswers: [...summary.unrehearsedAnswers],
    exams: [...summary.exams],
    essays: [...summary.essays],
  };
}

/** Breaks a tie of timestamps by id, so that the order of insertion does not matter. */
function insertInOrder<Value>(
  values: Value[],
  value: Value,
  getSortKey: (value: Value) => [timestamp: number, id: string],
): void {
  const [timestamp, id] = getSortKey(value);
  const isLater = ([otherTimestamp, otherId]: [number, string]) =>
    otherTimestamp === timestamp ? otherId > id : otherTimestamp > timestamp;
  let index = values.length;
  while (index > 0 && isLater(getSortKey(values[index - 1] as Value))) index -= 1;
  values.splice(index, 0, value);
}

function addAttempt(summary: ProgressSummary, attempt: Attempt, answeredAt: number): void {
  const { itemId, correct, mode } = attempt;
  const stats = getStats(summary.statsByItemId, itemId);
  const isUnrehearsed =
    stats.seen === 0 || answeredAt - stats.lastAnsweredAt >= UNREHEARSED_AFTER_MS;
  if (isUnrehearsed && (mode === 'mcq' || mode === 'exam')) {
    const answers = summary.unrehearsedAnswers;
    insertInOrder(answers, { itemId, correct, answeredAt }, (answer) => [
      answer.answeredAt,
      answer.itemId,
    ]);
    if (answers.length > MAX_UNREHEARSED_ANSWERS) answers.shift();
  }
  summary.statsByItemId.set(itemId, applyAnswer(stats, correct, answeredAt));
  summary.studyDates.add(attempt.localDate ?? toLocalDate(answeredAt));
}

/** False if `record` belongs before one that `summary` already holds for the same item. */
export function canAddRecord(summary: ProgressSummary, record: ProgressRecord): boolean {
  if (record.kind === 'exam' || record.kind === 'essay') return true;
  const stats = summary.statsByItemId.get(record.data.itemId);
  return !stats || getRecordTimestamp(record) > stats.updatedAt;
}

/** Mutates `summary`, so that the cost of a record does not depend on the size of the history. */
export function addRecord(summary: ProgressSummary, record: ProgressRecord): void {
  const timestamp = getRecordTimestamp(record);
  switch (record.kind) {
    case 'attempt':
      return addAttempt(summary, record.data, timestamp);
    case 'hardMark': {
      const stats = getStats(summary.statsByItemId, record.data.itemId);
      summary.statsByItemId.set(record.data.itemId, applyHardMark(stats, timestamp));
      return;
    }
    case 'exam':
      return insertInOrder(summary.exams, record.data, (exam) => [
        Date.parse(exam.endedAt),
        exam.id,
      ]);
    case 'essay':
      return insertInOrder(summary.essays, record.data, (essay) => [
        Date.parse(essay.submittedAt),
        essay.id,
      ]);
  }
}
