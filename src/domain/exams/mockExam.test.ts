import fc from 'fast-check';

import { createContent } from '../../../dev/testing/contentFixtures';
import {
  createBuildContext,
  createMockEssayPrompt,
  createMockFormat,
} from '../../../dev/testing/examFixtures';
import { createSeededRandom } from '../../../dev/testing/seededRandom';
import { buildMockPaper, findShortfall, isFormatSupported, measureFormat } from './mockExam';
import { listSectionPages } from './paper';

const CONTENT = createContent(
  [
    { id: 'fees', termCount: 10, tfCount: 6, mcqCount: 20 },
    { id: 'duty', areaId: 'torts', termCount: 4, tfCount: 6, mcqCount: 20 },
    { id: 'locked', isPremium: true, termCount: 10, tfCount: 10, mcqCount: 50 },
  ],
  {
    essayPrompts: [
      createMockEssayPrompt('memo'),
      createMockEssayPrompt('letter'),
      createMockEssayPrompt('brief', true),
    ],
  },
);
const { catalog } = createBuildContext(CONTENT);

function buildPaper(sections, overrides = {}, content = CONTENT) {
  return buildMockPaper(createMockFormat(sections), createBuildContext(content, overrides));
}

test('a mock exam repeats nothing, holds nothing locked, and lacks only what was announced', () => {
  const sectionArbitrary = fc.record({
    mcqCount: fc.nat(20),
    tfCount: fc.nat(6),
    matchingCount: fc.nat(9),
    areaWeights: fc.subarray(
      [
        { areaId: 'ethics', weight: 2 },
        { areaId: 'torts', weight: 1 },
      ],
      { minLength: 1 },
    ),
  });
  const sectionsArbitrary = fc.array(sectionArbitrary, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(sectionsArbitrary, fc.nat(), (sections, seed) => {
      const format = createMockFormat(sections);
      const { questions } = buildPaper(sections, { random: createSeededRandom(seed) });
      const itemIds = questions.map(({ itemId }) => itemId);
      expect(new Set(itemIds).size).toBe(itemIds.length);
      expect(itemIds.filter((itemId) => itemId.startsWith('locked'))).toEqual([]);
      expect(findShortfall(format, catalog, false)?.questionCount ?? 0).toBe(
        measureFormat(format).questionCount - itemIds.length,
      );
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('areas are drawn in proportion to their weights', () => {
  const areaWeights = [
    { areaId: 'ethics', weight: 3 },
    { areaId: 'torts', weight: 1 },
  ];
  const { questions } = buildPaper([{ mcqCount: 20, areaWeights }]);
  expect(questions.filter(({ areaId }) => areaId === 'ethics')).toHaveLength(15);
});

test('missing multiple-choice questions are reported, not replaced with other kinds', () => {
  const format = createMockFormat([{ mcqCount: 25 }]);
  expect(findShortfall(format, catalog, false)).toEqual({ questionCount: 5, essayCount: 0 });
  expect(findShortfall(format, catalog, true)).toBeNull();
});

test('a locked essay does not fill a section', () => {
  const format = createMockFormat([{ essayCount: 1 }, { essayCount: 1 }, { essayCount: 1 }]);
  expect(findShortfall(format, catalog, false)).toEqual({ questionCount: 0, essayCount: 1 });
});

test('an essay that was never scored is preferred', () => {
  const { sections } = buildPaper([{ essayCount: 1 }], { essays: [{ promptId: 'memo' }] });
  expect(sections[0].essayPrompt.id).toBe('letter');
});

test('a section shows true/false, multiple choice, balanced matching, then its essay', () => {
  const paper = buildPaper([{ tfCount: 1, mcqCount: 1, matchingCount: 7, essayCount: 1 }]);
  const pages = listSectionPages(paper, 0).map(
    (page) => page.entries?.map(({ question }) => question.kind).join(' ') ?? page.kind,
  );
  expect(pages).toEqual(['tf', 'mcq', 'match match match match', 'match match match', 'essay']);
});

test('the terms of a matching question share their definitions and one distractor', () => {
  const { questions } = buildPaper([{ matchingCount: 6 }]);
  const { options } = questions[0];
  expect(new Set(options).size).toBe(7);
  expect(questions.map((question) => question.options)).toEqual(Array(6).fill(options));
  expect(options).toEqual(expect.arrayContaining(questions.map(({ answer }) => answer)));
});

test('two terms with the same definition never meet in a matching question', () => {
  const content = createContent([{ id: 'fees', termCount: 3 }]);
  content.items[1].answer = content.items[0].answer;
  expect(buildPaper([{ matchingCount: 3 }], {}, content).questions).toHaveLength(2);
});

test.each([
  [[{ mcqCount: 500 }], true],
  [[{ mcqCount: 300 }, { tfCount: 201 }], false],
  [[{ essayCount: 1 }], false],
  [[{ mcqCount: 10 }, {}], false],
])('support for the sections %j is %j', (sections, expected) => {
  expect(isFormatSupported(createMockFormat(sections))).toBe(expected);
});
