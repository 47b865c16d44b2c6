import { toPercent } from '../mastery';
import type { ExamSession } from '../types';
import { type AnswerSheet, EMPTY_SHEET } from './answerSheet';
import { advanceClock, getLimitMs, type SectionClock, startClock } from './clock';
import type { ExamPaper, PaperSection } from './paper';
import { tallyQuestions } from './results';

export interface ExamTiming {
  startedAt: number;
  /** The final clock of each finished section. Its length is the current section's index. */
  finishedClocks: SectionClock[];
  /** Null during the break before a section, and after the last one. */
  clock: SectionClock | null;
}

export interface RunningExam {
  id: string;
  paper: ExamPaper;
  sheet: AnswerSheet;
  timing: ExamTiming;
  /** By section index. */
  essayTexts: Partial<Record<number, string>>;
}

export function createRunningExam(id: string, paper: ExamPaper, now: number): RunningExam {
  const timing = { startedAt: now, finishedClocks: [], clock: startClock(now) };
  return { id, paper, sheet: EMPTY_SHEET, timing, essayTexts: {} };
}

export function getSectionIndex(exam: RunningExam): number {
  return exam.timing.finishedClocks.length;
}

export function isExamOver(exam: RunningExam): boolean {
  return getSectionIndex(exam) === exam.paper.sections.length;
}

export function getCurrentSection(exam: RunningExam): PaperSection {
  const section = exam.paper.sections[getSectionIndex(exam)];
  if (!section) throw new Error(`Exam ${exam.id} has no section at index ${getSectionIndex(exam)}`);
  return section;
}

export function getEssayText(exam: RunningExam): string {
  return exam.essayTexts[getSectionIndex(exam)] ?? '';
}

export function hasEssayText(exam: RunningExam): boolean {
  return getEssayText(exam).trim() !== '';
}

export function startSection(exam: RunningExam, now: number): RunningExam {
  if (exam.timing.clock) return exam;
  return { ...exam, timing: { ...exam.timing, clock: startClock(now) } };
}

export function finishSection(exam: RunningExam): RunningExam {
  const { clock, finishedClocks } = exam.timing;
  if (!clock) return exam;
  const elapsedMs = Math.min(clock.elapsedMs, getLimitMs(getCurrentSection(exam)));
  return {
    ...exam,
    sheet: { ...exam.sheet, pageIndex: 0 },
    timing: {
      ...exam.timing,
      finishedClocks: [...finishedClocks, { ...clock, elapsedMs }],
      clock: null,
    },
  };
}

/** Brings the clock up to `now`, and finishes the section if its time has run out. */
export function advanceExam(exam: RunningExam, now: number): RunningExam {
  if (!exam.timing.clock) return exam;
  const clock = advanceClock(exam.timing.clock, now);
  const advanced = { ...exam, timing: { ...exam.timing, clock } };
  return clock.elapsedMs >= getLimitMs(getCurrentSection(exam))
    ? finishSection(advanced)
    : advanced;
}

export function hasSectionExpired({ paper, timing }: RunningExam, sectionIndex: number): boolean {
  const elapsedMs = timing.finishedClocks[sectionIndex]?.elapsedMs ?? 0;
  return elapsedMs >= getLimitMs(paper.sections[sectionIndex] ?? {});
}

/** Scores an exam that is over. It is `expired` if the time of any section ran out. */
export function scoreExam(exam: RunningExam): ExamSession {
  const { id, paper, sheet, timing, essayTexts } = exam;
  const { formatId, areaIds, questions } = paper;
  const answers = Object.fromEntries(
    questions.flatMap(({ itemId, options }, index) => {
      const answer = options[sheet.choices[index] ?? -1];
      return answer === undefined ? [] : [[itemId, answer]];
    }),
  );
  const sections = paper.sections.map(({ name, timeLimitMin, essayPrompt }, index) => ({
    name,
    timeLimitMin,
    elapsedSeconds: Math.floor((timing.finishedClocks[index]?.elapsedMs ?? 0) / 1000),
    essayPromptId: essayPrompt?.id,
    essayText: essayTexts[index],
  }));
  const sectionEnds = timing.finishedClocks.map((clock) => clock.startedAt + clock.elapsedMs);
  return {
    id,
    formatId,
    areaIds,
    itemIds: questions.map((question) => question.itemId),
    questions,
    sections,
    answers,
    flagged: questions
      .filter((_, index) => sheet.flagged.includes(index))
      .map(({ itemId }) => itemId),
    timeLimitMin: sections.length === 1 ? sections[0]?.timeLimitMin : undefined,
    startedAt: new Date(timing.startedAt).toISOString(),
    endedAt: new Date(Math.max(...sectionEnds)).toISOString(),
    state: sections.some((_, index) => hasSectionExpired(exam, index)) ? 'expired' : 'submitted',
    scorePct: toPercent(tallyQuestions(questions, answers).correctCount, questions.length),
  };
}
