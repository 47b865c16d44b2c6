import * as v from 'valibot';

import type {
  Attempt,
  EssayResponse,
  ExamQuestion,
  ExamSession,
  HardMark,
} from '../../domain/types';
import { exhibitSchema } from './contentSchemas';

const strings = v.array(v.string());

const timestamp = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value)), 'Expected an RFC 3339 timestamp'),
);

export const attemptSchema = v.object({
  id: v.string(),
  itemId: v.string(),
  mode: v.picklist(['flashcard', 'match', 'tf', 'mcq', 'exam']),
  correct: v.boolean(),
  answeredAt: timestamp,
  localDate: v.optional(v.string()),
}) satisfies v.GenericSchema<Attempt>;

export const hardMarkSchema = v.object({
  id: v.string(),
  itemId: v.string(),
  markedAt: timestamp,
}) satisfies v.GenericSchema<HardMark>;

export const examQuestionSchema = v.object({
  itemId: v.string(),
  areaId: v.string(),
  kind: v.picklist(['mcq', 'tf', 'term', 'match']),
  prompt: v.string(),
  options: strings,
  answer: v.string(),
  explanation: v.optional(v.string()),
  authority: v.optional(v.string()),
  exhibit: v.optional(exhibitSchema),
  isNew: v.boolean(),
  sectionIndex: v.number(),
}) satisfies v.GenericSchema<ExamQuestion>;

export const examSectionSchema = v.object({
  name: v.string(),
  timeLimitMin: v.optional(v.number()),
  elapsedSeconds: v.number(),
  essayPromptId: v.optional(v.string()),
  essayText: v.optional(v.string()),
});

export const examSessionSchema = v.object({
  id: v.string(),
  formatId: v.optional(v.string()),
  areaIds: strings,
  itemIds: strings,
  questions: v.optional(v.array(examQuestionSchema)),
  sections: v.optional(v.array(examSectionSchema)),
  answers: v.record(v.string(), v.string()),
  flagged: strings,
  timeLimitMin: v.optional(v.number()),
  startedAt: timestamp,
  endedAt: timestamp,
  state: v.picklist(['submitted', 'expired']),
  scorePct: v.number(),
}) satisfies v.GenericSchema<ExamSession>;

export const essayResponseSchema = v.object({
  id: v.string(),
  promptId: v.string(),
  examSessionId: v.optional(v.string()),
  text: v.string(),
  scores: v.object({
    analysis: v.number(),
    organization: v.number(),
    grammar: v.number(),
    concision: v.number(),
  }),
  elapsedSeconds: v.number(),
  submittedAt: timestamp,
}) satisfies v.GenericSchema<EssayResponse>;
