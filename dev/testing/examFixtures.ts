import { buildCatalog } from '../../src/domain/catalog';
import { buildCustomPaper, type ExamSettings } from '../../src/domain/exams/customExam';
import type { FormatSection, MockContext } from '../../src/domain/exams/mockExam';
import type { ExamPaper } from '../../src/domain/exams/paper';
import type { Content, EssayPrompt, ExamFormat } from '../../src/domain/types';
import { createContent } from './contentFixtures';
import { createSeededRandom } from './seededRandom';

/** A free learner with no history, unless `overrides` says otherwise. */
export function createBuildContext(
  content: Content,
  overrides: Partial<MockContext> = {},
): MockContext {
  return {
    catalog: buildCatalog(content),
    statsByItemId: new Map(),
    hasPremium: false,
    essays: [],
    random: createSeededRandom(1),
    ...overrides,
  };
}

/** Defaults to ten multiple-choice questions in five minutes. */
export function createPaper(settings: Partial<ExamSettings> = {}): ExamPaper {
  return buildCustomPaper(
    { areaIds: ['ethics'], isHardOnly: false, questionCount: 10, timeLimitMin: 5, ...settings },
    createBuildContext(createContent([{ id: 'fees', mcqCount: 100 }])),
  );
}

/** Each section defaults to ten minutes of ethics, with every count at 0. */
export function createMockFormat(sections: Partial<FormatSection>[]): ExamFormat {
  return {
    id: 'mock',
    name: 'Trial run',
    description: 'A format for tests',
    order: 1,
    sections: sections.map((section, index) => ({
      name: `Part ${index + 1}`,
      timeLimitMin: 10,
      mcqCount: 0,
      tfCount: 0,
      matchingCount: 0,
      essayCount: 0,
      areaWeights: [{ areaId: 'ethics', weight: 1 }],
      ...section,
    })),
  };
}

export function createMockEssayPrompt(id: string, isPremium = false): EssayPrompt {
  return {
    id,
    areaId: 'ethics',
    title: id,
    order: 1,
    isPremium,
    timeLimitMin: 30,
    task: `Task of ${id}`,
    facts: `Facts of ${id}`,
    authorities: [],
    modelAnswer: `Model answer of ${id}`,
    rubric: { analysis: [], organization: [], grammar: [], concision: [] },
  };
}
