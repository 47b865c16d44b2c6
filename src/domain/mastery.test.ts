import { createItems } from '../../dev/testing/contentFixtures';
import { createStatsMap } from '../../dev/testing/statsFixtures';
import { computeMastery, toPercent } from './mastery';

const items = createItems({ id: 'fees', mcqCount: 4 });

test('mastery is the share of mastered items', () => {
  const stats = createStatsMap({ 'fees-mcq-1': 'C C C C', 'fees-mcq-2': 'C C C' });
  expect(computeMastery(items, stats).masteryPct).toBe(25);
});

test('stats of a removed item count in no figure', () => {
  const mastery = computeMastery(items, createStatsMap({ removed: 'C C C C' }));
  expect(mastery).toMatchObject({ masteryPct: 0, seenCount: 0, accuracyPct: null });
});

test('a share just short of the total does not round up to 100', () => {
  expect(toPercent(299, 300)).toBe(99);
});
