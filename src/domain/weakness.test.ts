import { createContent } from '../../dev/testing/contentFixtures';
import { createStatsMap } from '../../dev/testing/statsFixtures';
import { buildCatalog } from './catalog';
import { buildReviewLists, isWeakArea } from './weakness';

const catalog = buildCatalog(
  createContent([
    { id: 'fees', areaId: 'ethics', mcqCount: 2 },
    { id: 'duty', areaId: 'torts', mcqCount: 2 },
    { id: 'paid', areaId: 'torts', mcqCount: 1, isPremium: true },
  ]),
);

function listIds(listName, histories, hasPremium = false) {
  return buildReviewLists(catalog, createStatsMap(histories), hasPremium)[listName].map(
    ({ id }) => id,
  );
}

describe('isWeakArea', () => {
  const overall = { attemptCount: 100, correctCount: 70 };

  test.each([
    [60, true],
    [61, false],
  ])('%i%% against 70%% overall gives %s', (correctCount, expected) => {
    expect(isWeakArea({ attemptCount: 100, correctCount }, overall)).toBe(expected);
  });

  test('an area without attempts is not weak', () => {
    expect(isWeakArea({ attemptCount: 0, correctCount: 0 }, overall)).toBe(false);
  });
});

test('a learning item whose latest answer was wrong is weak', () => {
  expect(listIds('weak', { 'fees-mcq-1': 'C W' })).toEqual(['fees-mcq-1']);
});

test('an earlier miss makes an item weak only in a weak area', () => {
  const histories = { 'fees-mcq-1': 'W C', 'fees-mcq-2': 'C C C C C C C C', 'duty-mcq-1': 'W C' };
  expect(listIds('weak', histories)).toEqual(['duty-mcq-1']);
});

test('a hard item is not also weak', () => {
  expect(listIds('weak', { 'fees-mcq-1': 'W W W' })).toEqual([]);
});

test.each([
  [false, []],
  [true, ['paid-mcq-1']],
])('with hasPremium %s, the hard premium items are %j', (hasPremium, expectedIds) => {
  expect(listIds('hard', { 'paid-mcq-1': 'W W W' }, hasPremium)).toEqual(expectedIds);
});

test('a removed item is not listed', () => {
  expect(listIds('hard', { removed: 'W W W' })).toEqual([]);
});
