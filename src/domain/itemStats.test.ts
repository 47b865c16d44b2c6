import { createStats } from '../../dev/testing/statsFixtures';
import { countAnswersToClearHard, EMPTY_STATS, getItemStatus, getNextTimestamp } from './itemStats';

test.each([
  ['W W', 'learning'],
  ['C W W', 'hard'],
  ['W C W', 'hard'],
  ['W W C', 'hard'],
  ['C C W', 'learning'],
  ['C W W C C', 'hard'],
  ['W W W W C C C', 'learning'],
  ['W W W W C C C W', 'hard'],
  ['W W C C C', 'learning'],
  ['W C W C C C', 'mastered'],
  ['C C C', 'learning'],
  ['C C C C', 'mastered'],
  ['C C C C W', 'mastered'],
  ['W M', 'hard'],
  ['C C C C M C C', 'hard'],
  ['W M C C C', 'learning'],
])('the history %s has status %s', (history, expectedStatus) => {
  expect(getItemStatus(createStats(history))).toBe(expectedStatus);
});

test('an item without records is new', () => {
  expect(getItemStatus(EMPTY_STATS)).toBe('new');
});

test('a hard mark changes neither seen nor correct', () => {
  expect(createStats('C M')).toMatchObject({ seen: 1, correct: 1 });
});

test('each correct answer brings a hard item one closer to clearing', () => {
  expect(countAnswersToClearHard(createStats('W W W C'))).toBe(2);
});

test('a record made after the clock was set back still follows the latest', () => {
  expect(getNextTimestamp(createStats('C', 5000), 1000)).toBe(5001);
});
