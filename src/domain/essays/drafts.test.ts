import { addElapsedTime, countWords } from './drafts';

const MINUTE_MS = 60_000;
const LIMIT_MS = 45 * MINUTE_MS;

test.each([
  ['', 0],
  [' \n ', 0],
  ['Rule 12(b)(6)\n\napplies. ', 3],
])('%j has %i words', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

test.each([
  ['a tick counts', 5000, 1000, 6000],
  ['a tick counts past the limit', LIMIT_MS, 1000, LIMIT_MS + 1000],
  ['a clock that is set back adds nothing', 5000, -60 * MINUTE_MS, 5000],
  ['a locked phone counts', 0, 6 * MINUTE_MS, 6 * MINUTE_MS],
  ['a night in the background stops at the limit', 5000, 600 * MINUTE_MS, LIMIT_MS],
  ['a suspension in overtime adds nothing', LIMIT_MS + 5000, MINUTE_MS, LIMIT_MS + 5000],
])('%s', (_, elapsedMs, intervalMs, expected) => {
  expect(addElapsedTime(elapsedMs, intervalMs, LIMIT_MS)).toBe(expected);
});
