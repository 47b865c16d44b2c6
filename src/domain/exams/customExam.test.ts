import fc from 'fast-check';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createBuildContext } from '../../../dev/testing/examFixtures';
import { createSeededRandom } from '../../../dev/testing/seededRandom';
import { createStats, createStatsMap } from '../../../dev/testing/statsFixtures';
import { buildCustomPaper, listAvailableItems, parseInRange, TIME_LIMIT_RANGE } from './customExam';

const AREA_IDS = ['ethics', 'torts', 'probate'];

function buildItemIds(sets, settings, overrides = {}) {
  const { questions } = buildCustomPaper(
    { areaIds: AREA_IDS, isHardOnly: false, ...settings },
    createBuildContext(createContent(sets), overrides),
  );
  return questions.map((question) => question.itemId).sort();
}

const setArbitrary = fc.record({
  areaId: fc.constantFrom(...AREA_IDS),
  isPremium: fc.boolean(),
  termCount: fc.nat(12),
  tfCount: fc.nat(12),
  mcqCount: fc.nat(25),
});

const buildArbitrary = fc
  .record({
    sets: fc.array(setArbitrary, { minLength: 1, maxLength: 8 }),
    areaIds: fc.subarray(AREA_IDS, { minLength: 1 }),
    questionCount: fc.integer({ min: 10, max: 100 }),
    hasPremium: fc.boolean(),
    seed: fc.nat(),
  })
  .map(({ sets, hasPremium, seed, ...choices }) => {
    const content = createContent(sets.map((set, index) => ({ ...set, id: `set${index}` })));
    const context = createBuildContext(content, { hasPremium, random: createSeededRandom(seed) });
    const settings = { ...choices, isHardOnly: false };
    return { context, settings, questions: buildCustomPaper(settings, context).questions };
  });

function assertForEveryBuild(check) {
  fc.assert(fc.property(buildArbitrary, check), { seed: 3, numRuns: 150 });
}

test('a built exam never repeats an item', () => {
  assertForEveryBuild(({ questions }) => {
    expect(new Set(questions.map(({ itemId }) => itemId)).size).toBe(questions.length);
  });
});

test('a built exam never holds a locked item or one from another area', () => {
  assertForEveryBuild(({ questions, settings, context: { catalog, hasPremium } }) => {
    const sets = questions.map(({ itemId }) =>
      catalog.setsById.get(catalog.itemsById.get(itemId).setId),
    );
    expect(sets.filter((set) => set.isPremium && !hasPremium)).toEqual([]);
    expect(sets.filter((set) => !settings.areaIds.includes(set.areaId))).toEqual([]);
  });
});

test('a built exam holds the requested count, or every available item', () => {
  assertForEveryBuild(({ questions, settings, context }) => {
    const availableCount = listAvailableItems(settings, context).length;
    expect(questions).toHaveLength(Math.min(settings.questionCount, availableCount));
  });
});

test('every question offers its answer among at least two options', () => {
  assertForEveryBuild(({ questions }) => {
    expect(
      questions.every(({ options, answer }) => options.length > 1 && options.includes(answer)),
    ).toBe(true);
  });
});

test('questions are spread evenly, and a small area yields to the others', () => {
  const sets = [
    { id: 'a', areaId: 'ethics', mcqCount: 50 },
    { id: 'b', areaId: 'torts', mcqCount: 50 },
    { id: 'c', areaId: 'probate', mcqCount: 2 },
  ];
  const setIds = buildItemIds(sets, { questionCount: 12 }).map((itemId) => itemId[0]);
  expect(setIds.join('')).toBe('aaaaabbbbbcc');
});

test('seen questions come before unseen terms', () => {
  const statsByItemId = createStatsMap({ 'a-mcq-1': 'C', 'a-tf-1': 'C' });
  const sets = [{ id: 'a', termCount: 5, tfCount: 1, mcqCount: 1 }];
  expect(buildItemIds(sets, { questionCount: 2 }, { statsByItemId })).toEqual([
    'a-mcq-1',
    'a-tf-1',
  ]);
});

test('unseen items come first, then those seen longest ago', () => {
  const statsByItemId = new Map([
    ['a-mcq-1', createStats('C', 300)],
    ['a-mcq-2', createStats('C', 100)],
    ['a-mcq-3', createStats('C', 200)],
  ]);
  const itemIds = buildItemIds([{ id: 'a', mcqCount: 4 }], { questionCount: 2 }, { statsByItemId });
  expect(itemIds).toEqual(['a-mcq-2', 'a-mcq-4']);
});

test('"hard only" draws only hard items', () => {
  const statsByItemId = createStatsMap({ 'a-mcq-1': 'W W W', 'a-mcq-2': 'W' });
  const settings = { questionCount: 10, isHardOnly: true };
  expect(buildItemIds([{ id: 'a', mcqCount: 4 }], settings, { statsByItemId })).toEqual([
    'a-mcq-1',
  ]);
});

test.each([
  ['5', 5],
  ['180', 180],
  [' 60', 60],
  ['4', null],
  ['181', null],
  ['', null],
  ['7.5', null],
  ['1e2', null],
])('the time limit %j parses as %j', (text, expected) => {
  expect(parseInRange(text, TIME_LIMIT_RANGE)).toBe(expected);
});
