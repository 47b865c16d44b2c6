import { createContent, createItems } from '../../dev/testing/contentFixtures';
import { createSeededRandom } from '../../dev/testing/seededRandom';
import { createStatsMap } from '../../dev/testing/statsFixtures';
import { buildCatalog } from './catalog';
import { listModeItems, prioritizeItems, splitIntoRounds } from './rounds';

function countModeItems(spec, mode, includeQuestions) {
  const catalog = buildCatalog(createContent([{ id: 'fees', ...spec }]));
  return listModeItems(catalog, 'fees', mode, includeQuestions).length;
}

test.each([
  ['match', 6, [6]],
  ['match', 7, [4, 3]],
  ['match', 13, [5, 4, 4]],
  ['mcq', 3, [3]],
  ['mcq', 26, [13, 13]],
])('%s splits %i items into rounds of %j', (mode, termCount, expectedSizes) => {
  const rounds = splitIntoRounds(createItems({ id: 'fees', termCount }), mode);
  expect(rounds.map((round) => round.length)).toEqual(expectedSizes);
});

test.each(['flashcard', 'match', 'tf', 'mcq'])('a set of only terms works in mode %s', (mode) => {
  expect(countModeItems({ termCount: 4 }, mode)).toBe(4);
});

test.each(['match', 'tf', 'mcq'])('a single term is too few for mode %s', (mode) => {
  expect(countModeItems({ termCount: 1 }, mode)).toBe(0);
});

test('flashcards include questions on request', () => {
  expect(countModeItems({ termCount: 1, mcqCount: 2 }, 'flashcard', true)).toBe(3);
});

test('hard items come first, then unseen ones', () => {
  const items = createItems({ id: 'fees', mcqCount: 3 });
  const stats = createStatsMap({ 'fees-mcq-1': 'C', 'fees-mcq-3': 'W W W' });
  const itemIds = prioritizeItems(items, stats, createSeededRandom(1)).map(({ id }) => id);
  expect(itemIds).toEqual(['fees-mcq-3', 'fees-mcq-2', 'fees-mcq-1']);
});

test('among unseen items, questions come before terms', () => {
  const items = createItems({ id: 'fees', termCount: 2, mcqCount: 2 });
  const kinds = prioritizeItems(items, new Map(), createSeededRandom(1)).map(({ kind }) => kind);
  expect(kinds).toEqual(['mcq', 'mcq', 'term', 'term']);
});
