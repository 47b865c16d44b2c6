import * as v from 'valibot';

import type { RunningExam } from '../../domain/exams/runningExam';
import { essayPromptSchema } from '../api/contentSchemas';
import { examQuestionSchema } from '../api/recordSchemas';
import type { Database } from './database';
import type { ReadResult } from './storedValue';

// Each part of a running exam is a value of its own, so that an answer rewrites no question and a
// timer tick rewrites no answer.

const PART_NAMES = ['paper', 'sheet', 'timing', 'essayTexts'] as const;

const indexes = v.array(v.number());
const clockSchema = v.object({
  startedAt: v.number(),
  elapsedMs: v.number(),
  checkedAt: v.number(),
});

const paperSchema = v.object({
  formatId: v.optional(v.string()),
  areaIds: v.array(v.string()),
  sections: v.array(
    v.object({
      name: v.string(),
      timeLimitMin: v.optional(v.number()),
      essayPrompt: v.optional(essayPromptSchema),
    }),
  ),
  questions: v.array(examQuestionSchema),
});

const sheetSchema = v.object({
  choices: v.record(v.string(), v.number()),
  crossedOut: v.record(v.string(), indexes),
  flagged: indexes,
  pageIndex: v.number(),
});

const timingSchema = v.object({
  startedAt: v.number(),
  finishedClocks: v.array(clockSchema),
  clock: v.nullable(clockSchema),
});

const getPartKey = (examId: string, partName: (typeof PART_NAMES)[number]) =>
  `exams/${examId}/${partName}`;

export async function readRunningExam(
  database: Database,
  id: string,
): Promise<ReadResult<RunningExam>> {
  const parts = await Promise.all([
    database.read(getPartKey(id, 'paper'), paperSchema),
    database.read(getPartKey(id, 'sheet'), sheetSchema),
    database.read(getPartKey(id, 'timing'), timingSchema),
    database.read(getPartKey(id, 'essayTexts'), v.record(v.string(), v.string())),
  ]);
  const [{ value: paper }, { value: sheet }, { value: timing }, { value: essayTexts }] = parts;
  if (paper && sheet && timing && essayTexts) {
    return { status: 'found', value: { id, paper, sheet, timing, essayTexts } };
  }
  return { status: parts.some(({ status }) => status === 'unreadable') ? 'unreadable' : 'corrupt' };
}

/** Writes the parts of `exam` that differ from those of `previous`. */
export function writeRunningExam(database: Database, exam: RunningExam, previous?: RunningExam) {
  for (const name of PART_NAMES) {
    if (exam[name] !== previous?.[name]) database.write(getPartKey(exam.id, name), exam[name]);
  }
}

export function removeRunningExam(database: Database, id: string): void {
  for (const name of PART_NAMES) database.remove(getPartKey(id, name));
}
