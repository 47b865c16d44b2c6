import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { Content, Item } from '../../src/domain/types';
import type { Schemas } from './protocol';

type ItemFile = Omit<Schemas['ItemSource'], 'exhibit'> & {
  exhibit?: { file: string; altText: string };
};
type SetFile = Omit<Schemas['SetSource'], 'items'> & { items: ItemFile[] };

function readYaml<Value>(filePath: string): Value {
  return parse(readFileSync(filePath, 'utf8')) as Value;
}

function readYamlDirectory<Value>(directory: string): Value[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => readYaml<Value>(path.join(directory, name)));
}

/** An exhibit's id is its file name. */
function toItem({ exhibit, options = [], answer, ...item }: ItemFile, setId: string): Item {
  return {
    ...item,
    setId,
    // YAML reads an unquoted `true` or `30` as a boolean or a number.
    answer: String(answer),
    options: options.map(String),
    exhibit: exhibit && { id: exhibit.file, altText: exhibit.altText },
  };
}

/** Reads a content directory as one complete `GET /content` response, without validating it. */
export function loadContent(directory: string): Content {
  const updatedAt = new Date().toISOString();
  const sets = readYamlDirectory<SetFile>(path.join(directory, 'sets'));
  return {
    areas: readYaml(path.join(directory, 'areas.yaml')),
    examFormats: readYaml(path.join(directory, 'exam-formats.yaml')),
    essayPrompts: readYamlDirectory(path.join(directory, 'essays')),
    sets: sets.map(({ items, ...set }) => ({ ...set, version: 1, updatedAt })),
    items: sets.flatMap((set) => set.items.map((item) => toItem(item, set.id))),
    deletedSetIds: [],
    isComplete: true,
    updatedAt,
  };
}
