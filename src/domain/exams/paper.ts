import type { EssayPrompt, ExamQuestion } from '../types';

export interface PaperSection {
  name: string;
  /** Absent for an untimed exam. */
  timeLimitMin?: number;
  essayPrompt?: EssayPrompt;
}

/** The content of an exam, copied at its start. An exam from the builder has one section. */
export interface ExamPaper {
  formatId?: string;
  areaIds: string[];
  sections: PaperSection[];
  /** In the order shown, section by section. */
  questions: ExamQuestion[];
}

export interface PageQuestion {
  question: ExamQuestion;
  /** The position in `ExamPaper.questions`. */
  index: number;
  /** The number that the learner sees. It starts at 1 in each section. */
  number: number;
}

/** One question, or the terms of one matching question, which share their options. */
export interface QuestionPage {
  kind: 'choice' | 'matching';
  entries: [PageQuestion, ...PageQuestion[]];
}

/** What the simulator shows at one time. */
export type ExamPage = QuestionPage | { kind: 'essay'; prompt: EssayPrompt };

function continuesMatching(page: QuestionPage, question: ExamQuestion): boolean {
  return (
    page.kind === 'matching' &&
    question.kind === 'match' &&
    page.entries[0].question.options.join('\n') === question.options.join('\n')
  );
}

export function listSectionQuestions(paper: ExamPaper, sectionIndex: number): PageQuestion[] {
  return paper.questions
    .map((question, index) => ({ question, index }))
    .filter(({ question }) => question.sectionIndex === sectionIndex)
    .map((entry, position) => ({ ...entry, number: position + 1 }));
}

export function listSectionPages(paper: ExamPaper, sectionIndex: number): ExamPage[] {
  const pages: QuestionPage[] = [];
  for (const entry of listSectionQuestions(paper, sectionIndex)) {
    const lastPage = pages.at(-1);
    const kind = entry.question.kind === 'match' ? 'matching' : 'choice';
    if (lastPage && continuesMatching(lastPage, entry.question)) lastPage.entries.push(entry);
    else pages.push({ kind, entries: [entry] });
  }
  const prompt = paper.sections[sectionIndex]?.essayPrompt;
  return prompt ? [...pages, { kind: 'essay', prompt }] : pages;
}

export function listPageQuestions(page: ExamPage): PageQuestion[] {
  return page.kind === 'essay' ? [] : page.entries;
}
