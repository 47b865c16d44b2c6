import MiniSearch, { type SearchOptions } from 'minisearch';

import type { Item } from '../types';

interface SearchDocument {
  id: string;
  isOpen: boolean;
  term?: string;
  question?: string;
  answer?: string;
}

export type SearchIndex = MiniSearch<SearchDocument>;

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;
/** Two swapped letters are two edits. */
const MAX_EDIT_DISTANCE = 2;

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'\u2019]/g;
const splitWords: (text: string) => string[] = MiniSearch.getDefault('tokenize');

function tokenizeText(text: string): string[] {
  return splitWords(text.normalize('NFD').replace(COMBINING_MARKS_AND_APOSTROPHES, ''));
}

/** Short words and numbers, such as a rule's, must be exact. */
function limitEditDistance(word: string, editDistance: number): number {
  return /\d/.test(word) ? 0 : Math.max(0, Math.min(editDistance, word.length - 3));
}

const SEARCH_OPTIONS: SearchOptions = {
  combineWith: 'AND',
  boost: { term: 8, question: 1.5 },
  boostDocument: (_id, _word, fields) => (fields?.isOpen ? 1.5 : 1),
  prefix: (word, index, words) => word.length > 3 || index === words.length - 1,
};

export function createSearchIndex(): SearchIndex {
  return new MiniSearch({
    fields: ['term', 'question', 'answer'],
    storeFields: ['isOpen'],
    tokenize: tokenizeText,
    searchOptions: SEARCH_OPTIONS,
  });
}

/** Only the prompt of a locked item is indexed, since a match on its answer would reveal it. */
export function indexItem(index: SearchIndex, item: Item, isOpen: boolean): void {
  const answer = item.kind === 'tf' ? '' : item.answer;
  index.add({
    id: item.id,
    isOpen,
    [item.kind === 'term' ? 'term' : 'question']: item.prompt,
    answer: isOpen ? `${answer} ${item.authority ?? ''}` : undefined,
  });
}

/** Returns the matches that need the fewest edits per word, the best match first. */
export function findItemIds(index: SearchIndex, query: string): string[] {
  for (let editDistance = 0; editDistance <= MAX_EDIT_DISTANCE; editDistance += 1) {
    const results = index.search(query, { fuzzy: (word) => limitEditDistance(word, editDistance) });
    if (results.length > 0) return results.map(({ id }) => String(id));
  }
  return [];
}
