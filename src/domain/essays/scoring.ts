import { sumBy } from '../collections';
import type { EssayPrompt, EssayResponse } from '../types';

export const CRITERIA = ['analysis', 'organization', 'grammar', 'concision'] as const;
export const MAX_CRITERION_SCORE = 4;
export const MAX_ESSAY_SCORE = CRITERIA.length * MAX_CRITERION_SCORE;

export type Criterion = (typeof CRITERIA)[number];
export type EssayScores = EssayResponse['scores'];
/** The indexes of the rubric statements that the learner checked. */
export type CheckedStatements = Partial<Record<Criterion, number[]>>;

/** Scales the share of each criterion's statements that are checked to 0..MAX_CRITERION_SCORE. */
export function computeScores(
  rubric: EssayPrompt['rubric'],
  checked: CheckedStatements,
): EssayScores {
  function computeScore(criterion: Criterion): number {
    const statements = rubric[criterion];
    const checkedCount = statements.filter((_, index) =>
      checked[criterion]?.includes(index),
    ).length;
    return Math.round((MAX_CRITERION_SCORE * checkedCount) / Math.max(statements.length, 1));
  }
  return {
    analysis: computeScore('analysis'),
    organization: computeScore('organization'),
    grammar: computeScore('grammar'),
    concision: computeScore('concision'),
  };
}

export function sumScores(scores: EssayScores): number {
  return sumBy(CRITERIA, (criterion) => scores[criterion]);
}

export function toggleStatement(
  checked: CheckedStatements,
  criterion: Criterion,
  index: number,
): CheckedStatements {
  const indexes = checked[criterion] ?? [];
  const otherIndexes = indexes.filter((checkedIndex) => checkedIndex !== index);
  return { ...checked, [criterion]: indexes.includes(index) ? otherIndexes : [...indexes, index] };
}
