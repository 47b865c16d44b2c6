import { FSRSAlgorithm, Rating } from 'ts-fsrs';

import { MS_PER_DAY } from './dates';

/** The FSRS memory state of an item. `stability` is in days. */
export interface Memory {
  stability: number;
  difficulty: number;
}

const algorithm = new FSRSAlgorithm({ enable_fuzz: false });

export function updateMemory(memory: Memory | null, elapsedMs: number, correct: boolean): Memory {
  const elapsedDays = memory ? Math.round(elapsedMs / MS_PER_DAY) : 0;
  return algorithm.next_state(memory, elapsedDays, correct ? Rating.Good : Rating.Again);
}
