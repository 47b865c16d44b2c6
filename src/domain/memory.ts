import { FSRSAlgorithm, Rating } from 'ts-fsrs';

import { MS_PER_DAY } from './dates';

/** The FSRS memory state of an item. `stability` is in days. */
export interface Memory {
  stability: number;
  difficulty: number;
}

/** Below FSRS's default of 0.9: with limited time, covering more items raises the score more. */
const TARGET_RETENTION = 0.7;

const algorithm = new FSRSAlgorithm({ enable_fuzz: false, request_retention: TARGET_RETENTION });

export function updateMemory(memory: Memory | null, elapsedMs: number, correct: boolean): Memory {
  // An item that is answered correctly at first sight was usually known before.
  if (!memory) return algorithm.next_state(null, 0, correct ? Rating.Easy : Rating.Again);
  const elapsedDays = Math.round(elapsedMs / MS_PER_DAY);
  return algorithm.next_state(memory, elapsedDays, correct ? Rating.Good : Rating.Again);
}

/** The days from an item's latest answer until its review is due; at least 1. */
export function getReviewIntervalDays(memory: Memory): number {
  return algorithm.next_interval(memory.stability, 0);
}

/** The probability of recall `elapsedDays` after an item's latest answer. */
export function predictRecall(memory: Memory, elapsedDays: number): number {
  return algorithm.forgetting_curve(elapsedDays, memory.stability);
}
