import { canOpen, listOpenItems } from '../access';
import type { Catalog } from '../catalog';
import { splitEvenly, sumBy } from '../collections';
import type { EssaySummary } from '../progressRecords';
import { listDistractors } from '../questions';
import { shuffle } from '../random';
import type { EssayPrompt, ExamFormat, ExamQuestion, Item } from '../types';
import type { ExamPaper } from './paper';
import { type BuildContext, copyQuestion, drawItems } from './selection';

export type FormatSection = ExamFormat['sections'][number];

export interface MockContext extends BuildContext {
  /** The learner's scored essays, oldest first. */
  essays: readonly EssaySummary[];
}

/** What the learner's items lack to fill a format. */
export interface Shortfall {
  questionCount: number;
  essayCount: number;
}

/** The API's limit on `ExamSession.questions`. */
const MAX_QUESTION_COUNT = 500;
const MAX_TERMS_PER_MATCHING = 6;

export function countSectionQuestions(section: FormatSection): number {
  return section.mcqCount + section.tfCount + section.matchingCount;
}

export function measureFormat({ sections }: ExamFormat) {
  return {
    questionCount: sumBy(sections, countSectionQuestions),
    essayCount: sumBy(sections, (section) => section.essayCount),
    timeLimitMin: sumBy(sections, (section) => section.timeLimitMin),
  };
}

/** False for a format with an empty section, no objective score, or too many questions to sync. */
export function isFormatSupported(format: ExamFormat): boolean {
  const { questionCount } = measureFormat(format);
  return (
    questionCount > 0 &&
    questionCount <= MAX_QUESTION_COUNT &&
    format.sections.every((section) => countSectionQuestions(section) + section.essayCount > 0)
  );
}

/** Keeps one term of any that read alike, so that a matching question has one solution. */
function listDistinctTerms(items: readonly Item[]): Item[] {
  const seenTexts = new Set<string>();
  return items.filter(({ kind, prompt, answer }) => {
    if (kind !== 'term') return false;
    const texts = [prompt.toLowerCase(), answer.toLowerCase()];
    if (texts.some((text) => seenTexts.has(text))) return false;
    texts.forEach((text) => seenTexts.add(text));
    return true;
  });
}

/** The terms share one list: their definitions and a distractor, which defeats elimination. */
function copyMatching(terms: Item[], sectionIndex: number, context: BuildContext): ExamQuestion[] {
  const { catalog, random } = context;
  const definitions = terms.map((term) => term.answer);
  const distractors = terms
    .flatMap((term) => listDistractors(catalog, term))
    .filter((distractor) => !definitions.includes(distractor));
  const options = shuffle([...definitions, ...shuffle(distractors, random).slice(0, 1)], random);
  return terms.map((term) => ({
    ...copyQuestion(term, sectionIndex, context),
    kind: 'match',
    options,
  }));
}

/** Prompts that were never scored come first, then those scored longest ago. */
function rankEssayPrompts({ catalog, hasPremium, essays, random }: MockContext): EssayPrompt[] {
  const recencyByPromptId = new Map(essays.map(({ promptId }, index) => [promptId, index]));
  const getRecency = ({ id }: EssayPrompt) => recencyByPromptId.get(id) ?? -1;
  const prompts = catalog.essayPrompts.filter((prompt) => canOpen(prompt, hasPremium));
  return shuffle(prompts, random).sort((left, right) => getRecency(left) - getRecency(right));
}

/** Fills each count of `format` only with items of its own kind. Check `findShortfall` first. */
export function buildMockPaper(format: ExamFormat, context: MockContext): ExamPaper {
  const openItems = listOpenItems(context.catalog, context.hasPremium);
  const pools = {
    tf: openItems.filter(({ kind }) => kind === 'tf'),
    mcq: openItems.filter(({ kind }) => kind === 'mcq'),
    term: listDistinctTerms(openItems),
  };

  function takeItems(kind: Item['kind'], count: number, section: FormatSection): Item[] {
    const items = new Set(drawItems(pools[kind], section.areaWeights, count, context));
    pools[kind] = pools[kind].filter((item) => !items.has(item));
    return [...items];
  }

  const questions = format.sections.flatMap((section, sectionIndex) => {
    const items = [
      ...takeItems('tf', section.tfCount, section),
      ...takeItems('mcq', section.mcqCount, section),
    ];
    const terms = takeItems('term', section.matchingCount, section);
    const termGroups = splitEvenly(terms, Math.ceil(terms.length / MAX_TERMS_PER_MATCHING));
    return [
      ...items.map((item) => copyQuestion(item, sectionIndex, context)),
      ...termGroups.flatMap((group) => copyMatching(group, sectionIndex, context)),
    ];
  });
  const essayPrompts = rankEssayPrompts(context);
  return {
    formatId: format.id,
    areaIds: [...new Set(questions.map((question) => question.areaId))],
    sections: format.sections.map(({ name, timeLimitMin, essayCount }) => ({
      name,
      timeLimitMin,
      essayPrompt: essayCount > 0 ? essayPrompts.shift() : undefined,
    })),
    questions,
  };
}

/** Returns null if `format` can be filled. History and chance change no count of a paper. */
export function findShortfall(
  format: ExamFormat,
  catalog: Catalog,
  hasPremium: boolean,
): Shortfall | null {
  const context = { catalog, hasPremium, statsByItemId: new Map(), essays: [], random: () => 0 };
  const { questions, sections } = buildMockPaper(format, context);
  const expected = measureFormat(format);
  const questionCount = expected.questionCount - questions.length;
  const essayCount = expected.essayCount - sections.filter((section) => section.essayPrompt).length;
  return questionCount + essayCount > 0 ? { questionCount, essayCount } : null;
}
