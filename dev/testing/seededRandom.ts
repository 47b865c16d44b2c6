import type { Random } from '../../src/domain/random';

/** A 32-bit linear congruential generator, which is enough for repeatable test data. */
export function createSeededRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
