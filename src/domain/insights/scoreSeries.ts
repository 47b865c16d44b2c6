import { groupBy } from '../collections';
import { subtractScores } from '../exams/results';
import type { ExamSummary } from '../progressRecords';

/** Exams whose scores can be compared: those of one format, oldest first. */
export interface ScoreSeries {
  /** `BUILDER_FORMAT_ID` for exams from the builder. */
  formatId: string;
  exams: ExamSummary[];
  latest: ExamSummary;
  /** The latest score minus the one before it, in whole points; null with one exam. */
  change: number | null;
}

export const BUILDER_FORMAT_ID = '';

/** `exams` is ordered oldest first. The series of the latest exam comes first. */
export function listScoreSeries(exams: readonly ExamSummary[]): ScoreSeries[] {
  const groups = groupBy([...exams].reverse(), (exam) => exam.formatId ?? BUILDER_FORMAT_ID);
  return [...groups].map(([formatId, group]) => {
    const [latest, previous] = group as [ExamSummary, ...ExamSummary[]];
    const change = previous ? subtractScores(latest.scorePct, previous.scorePct) : null;
    return { formatId, exams: group.reverse(), latest, change };
  });
}
