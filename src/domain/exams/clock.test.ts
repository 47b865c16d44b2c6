import fc from 'fast-check';

import { advanceClock, getUrgency, startClock } from './clock';

const MINUTE_MS = 60_000;

/** Starts a clock at minute 0 and reads it at each of `minutes`. */
function getElapsedMinutes(minutes) {
  const readings = minutes.map((minute) => minute * MINUTE_MS);
  return readings.reduce(advanceClock, startClock(0)).elapsedMs / MINUTE_MS;
}

test.each([
  ['sleep counts', [1, 7], 7],
  ['setting the clock back gains nothing', [2, -58], 2],
  ['counting goes on after the clock is set back', [2, -58, -57], 3],
  ['sleep counts after the clock is set back', [2, -58, -52], 8],
  ['setting the clock right again costs nothing', [2, -58, -57, 4], 4],
])('%s', (_name, minutes, expected) => {
  expect(getElapsedMinutes(minutes)).toBe(expected);
});

test('elapsed time never decreases and never trails the wall clock', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e7, max: 1e7 })), (readings) => {
      let clock = startClock(0);
      for (const now of readings) {
        const next = advanceClock(clock, now);
        expect(next.elapsedMs).toBeGreaterThanOrEqual(Math.max(clock.elapsedMs, now));
        clock = next;
      }
    }),
    { seed: 8 },
  );
});

test.each([
  [301, 60, 'normal'],
  [300, 60, 'low'],
  [121, 10, 'normal'],
  [120, 10, 'low'],
  [60, 10, 'critical'],
])('%i seconds left of %i minutes is %s', (seconds, limitMinutes, expected) => {
  expect(getUrgency(seconds * 1000, limitMinutes * MINUTE_MS)).toBe(expected);
});
