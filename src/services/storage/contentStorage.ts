import * as v from 'valibot';

import { buildCatalog, type Catalog, getSetItems } from '../../domain/catalog';
import {
  areaSchema,
  essayPromptSchema,
  examFormatSchema,
  itemSchema,
  studySetSchema,
} from '../api/contentSchemas';
import type { Database } from './database';

export interface StoredContent {
  catalog: Catalog;
  /** The `since` of the next download. Null asks for everything. */
  updatedAt: string | null;
}

const INDEX_KEY = 'content/index';
const getSetKey = (setId: string) => `content/set/${setId}`;
const getEssayKey = (promptId: string) => `content/essay/${promptId}`;

const indexSchema = v.object({
  updatedAt: v.nullable(v.string()),
  areas: v.array(areaSchema),
  examFormats: v.array(examFormatSchema),
  setIds: v.array(v.string()),
  essayPromptIds: v.array(v.string()),
});

const storedSetSchema = v.object({ set: studySetSchema, items: v.array(itemSchema) });

type ContentIndex = v.InferOutput<typeof indexSchema>;

const EMPTY_INDEX: ContentIndex = {
  updatedAt: null,
  areas: [],
  examFormats: [],
  setIds: [],
  essayPromptIds: [],
};

/** Opens whatever is intact. If a part is damaged, the next download fetches everything. */
export async function loadContent(database: Database): Promise<StoredContent> {
  const { value: index = EMPTY_INDEX } = await database.read(INDEX_KEY, indexSchema);
  const [setResults, essayResults] = await Promise.all([
    database.readMany(index.setIds.map(getSetKey), storedSetSchema),
    database.readMany(index.essayPromptIds.map(getEssayKey), essayPromptSchema),
  ]);
  const storedSets = setResults.flatMap((result) => result.value ?? []);
  const isIntact = [...setResults, ...essayResults].every((result) => result.status === 'found');
  return {
    updatedAt: isIntact ? index.updatedAt : null,
    catalog: buildCatalog({
      areas: index.areas,
      examFormats: index.examFormats,
      sets: storedSets.map(({ set }) => set),
      items: storedSets.flatMap(({ items }) => items),
      essayPrompts: essayResults.flatMap((result) => result.value ?? []),
    }),
  };
}

/** Writes the difference between `previous` and `next` in one transaction. */
export function saveContent(
  database: Database,
  previous: Catalog,
  { catalog: next, updatedAt }: StoredContent,
): Promise<void> {
  const index: ContentIndex = {
    updatedAt,
    areas: next.areas,
    examFormats: next.examFormats,
    setIds: next.sets.map((set) => set.id),
    essayPromptIds: next.essayPrompts.map((prompt) => prompt.id),
  };
  const values = new Map<string, unknown>([[INDEX_KEY, index]]);
  for (const set of previous.sets) {
    if (!next.setsById.has(set.id)) values.set(getSetKey(set.id), undefined);
  }
  for (const set of next.sets) {
    const isDownloaded = set !== previous.setsById.get(set.id);
    if (isDownloaded) values.set(getSetKey(set.id), { set, items: getSetItems(next, set.id) });
  }
  for (const prompt of previous.essayPrompts) values.set(getEssayKey(prompt.id), undefined);
  for (const prompt of next.essayPrompts) values.set(getEssayKey(prompt.id), prompt);
  return database.writeOnce(values);
}
