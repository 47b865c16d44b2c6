import type { ExamSummary } from '../../src/domain/progressRecords';

/** A submitted exam of 20 questions from the builder, unless `overrides` says otherwise. */
export function createExamSummary(
  endedAt: number,
  overrides: Partial<ExamSummary> = {},
): ExamSummary {
  return {
    id: `exam-${endedAt}`,
    areaIds: ['ethics'],
    startedAt: new Date(endedAt - 600_000).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    state: 'submitted',
    scorePct: 70,
    questionCount: 20,
    ...overrides,
  };
}
