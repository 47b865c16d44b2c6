import * as v from 'valibot';

import type { Area, Content, EssayPrompt, ExamFormat, Item, StudySet } from '../../domain/types';

// Responses and stored values are checked with the same schemas. The annotations tie each one to
// the type that is generated from the OpenAPI file.

const strings = v.array(v.string());

export const areaSchema: v.GenericSchema<Area> = v.object({
  id: v.string(),
  name: v.string(),
  shortName: v.string(),
  group: v.picklist(['core', 'substantive']),
  order: v.number(),
});

export const studySetSchema: v.GenericSchema<StudySet> = v.object({
  id: v.string(),
  areaId: v.string(),
  title: v.string(),
  order: v.number(),
  isPremium: v.boolean(),
  keyRules: strings,
  version: v.number(),
  updatedAt: v.string(),
});

export const exhibitSchema = v.object({ id: v.string(), altText: v.string() });

export const itemSchema: v.GenericSchema<Item> = v.object({
  id: v.string(),
  setId: v.string(),
  kind: v.picklist(['term', 'tf', 'mcq']),
  prompt: v.string(),
  answer: v.string(),
  options: strings,
  explanation: v.optional(v.string()),
  authority: v.optional(v.string()),
  exhibit: v.optional(exhibitSchema),
});

export const examFormatSchema: v.GenericSchema<ExamFormat> = v.object({
  id: v.string(),
  name: v.string(),
  description: v.string(),
  order: v.number(),
  sections: v.array(
    v.object({
      name: v.string(),
      timeLimitMin: v.number(),
      mcqCount: v.number(),
      tfCount: v.number(),
      matchingCount: v.number(),
      essayCount: v.number(),
      areaWeights: v.array(v.object({ areaId: v.string(), weight: v.number() })),
    }),
  ),
});

export const essayPromptSchema: v.GenericSchema<EssayPrompt> = v.object({
  id: v.string(),
  areaId: v.string(),
  title: v.string(),
  order: v.number(),
  isPremium: v.boolean(),
  timeLimitMin: v.number(),
  task: v.string(),
  facts: v.string(),
  authorities: v.array(v.object({ title: v.string(), text: v.string() })),
  modelAnswer: v.string(),
  rubric: v.object({
    analysis: strings,
    organization: strings,
    grammar: strings,
    concision: strings,
  }),
});

/** The items are left to `itemSchema`, so that they can be checked without blocking input. */
export const contentEnvelopeSchema: v.GenericSchema<Omit<Content, 'items'> & { items: unknown[] }> =
  v.object({
    areas: v.array(areaSchema),
    sets: v.array(studySetSchema),
    items: v.array(v.unknown()),
    deletedSetIds: strings,
    examFormats: v.array(examFormatSchema),
    essayPrompts: v.array(essayPromptSchema),
    isComplete: v.boolean(),
    updatedAt: v.string(),
  });
