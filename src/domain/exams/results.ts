import { groupBy } from '../collections';
import type { ExamSummary } from '../progressRecords';
import type { ExamQuestion, ExamSession } from '../types';
import { isWeakArea } from '../weakness';

/** What scores are coloured against. It is not any body's pass mark. */
export const PRACTICE_TARGET_PCT = 70;

/** A single question says too little to call its area weak. */
const MIN_WEAK_AREA_QUESTIONS = 2;

export type Outcome = 'correct' | 'wrong' | 'unanswered';
export type ReviewFilter = 'missed' | 'flagged' | 'all';

type Answers = ExamSession['answers'];

export interface Tally {
  questionCount: number;
  correctCount: number;
  wrongCount: number;
  unansweredCount: number;
}

export function getOutcome({ itemId, answer }: ExamQuestion, answers: Answers): Outcome {
  if (answers[itemId] === undefined) return 'unanswered';
  return answers[itemId] === answer ? 'correct' : 'wrong';
}

export function tallyQuestions(questions: readonly ExamQuestion[], answers: Answers): Tally {
  const countOutcome = (outcome: Outcome) =>
    questions.filter((question) => getOutcome(question, answers) === outcome).length;
  return {
    questionCount: questions.length,
    correctCount: countOutcome('correct'),
    wrongCount: countOutcome('wrong'),
    unansweredCount: countOutcome('unanswered'),
  };
}

/** One entry per answered question. Unanswered questions write no attempt. */
export function listGradedAnswers({ questions = [], answers }: ExamSession) {
  return questions.flatMap((question) => {
    const outcome = getOutcome(question, answers);
    const correct = outcome === 'correct';
    return outcome === 'unanswered'
      ? []
      : { itemId: question.itemId, mode: 'exam' as const, correct };
  });
}

/** Weakest area first. */
export function listAreaResults({ questions = [], answers }: ExamSession) {
  const toCounts = (tally: Tally) => ({ ...tally, attemptCount: tally.questionCount });
  const getAccuracy = (tally: Tally) => tally.correctCount / tally.questionCount;
  const overall = toCounts(tallyQuestions(questions, answers));
  return [...groupBy(questions, (question) => question.areaId)]
    .map(([areaId, areaQuestions]) => {
      const tally = tallyQuestions(areaQuestions, answers);
      const isWeak =
        areaQuestions.length >= MIN_WEAK_AREA_QUESTIONS && isWeakArea(toCounts(tally), overall);
      return { areaId, tally, isWeak };
    })
    .sort((left, right) => getAccuracy(left.tally) - getAccuracy(right.tally));
}

export function listSectionResults({ sections = [], questions = [], answers }: ExamSession) {
  return sections.map((section, index) => ({
    ...section,
    hasExpired: section.elapsedSeconds >= (section.timeLimitMin ?? Infinity) * 60,
    tally: tallyQuestions(
      questions.filter(({ sectionIndex }) => sectionIndex === index),
      answers,
    ),
  }));
}

export function listReviewQuestions(session: ExamSession): Record<ReviewFilter, ExamQuestion[]> {
  const { questions = [], answers, flagged } = session;
  return {
    missed: questions.filter((question) => getOutcome(question, answers) !== 'correct'),
    flagged: questions.filter(({ itemId }) => flagged.includes(itemId)),
    all: questions,
  };
}

/** The time spent in sections, which leaves out the breaks between them. */
export function getExamDurationSeconds(
  exam: Pick<ExamSession, 'sections' | 'startedAt' | 'endedAt'>,
) {
  return (
    exam.sections?.reduce((total, section) => total + section.elapsedSeconds, 0) ??
    (Date.parse(exam.endedAt) - Date.parse(exam.startedAt)) / 1000
  );
}

/** The difference of two scores as they are shown, in whole points. */
export function subtractScores(latestPct: number, previousPct: number): number {
  return Math.round(latestPct) - Math.round(previousPct);
}

/** The change in points since the previous exam of the same format; null for the first. */
export function getScoreChange(history: readonly ExamSummary[], exam: ExamSession): number | null {
  const comparable = history.filter(({ formatId }) => formatId === exam.formatId);
  const previous = comparable[comparable.findIndex(({ id }) => id === exam.id) - 1];
  return previous ? subtractScores(exam.scorePct, previous.scorePct) : null;
}
