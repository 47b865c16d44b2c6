import fc from 'fast-check';

import { createSearchIndex, findItemIds, indexItem } from './search';

const ITEMS = [
  { id: 'duty', kind: 'mcq', prompt: 'Which element of negligence comes first?', answer: 'Duty' },
  { id: 'negligence', kind: 'term', prompt: 'Negligence', answer: 'A failure to use due care' },
  { id: 'cy-pres', kind: 'term', prompt: 'Cy près', answer: 'As near as possible' },
  { id: 'lien', kind: 'term', prompt: 'Mechanic’s lien', answer: 'A claim for unpaid work' },
  { id: 'tort', kind: 'term', prompt: 'Tort', answer: 'A civil wrong' },
  { id: 'port', kind: 'tf', prompt: 'A port is a venue', answer: 'false', authority: 'Rule 1234' },
];

function searchItems(query, isOpen = true) {
  const index = createSearchIndex();
  ITEMS.forEach((item) => indexItem(index, { setId: 'set', options: [], ...item }, isOpen));
  return findItemIds(index, query);
}

test.each([
  ['another case', 'NEGLIGENCE', ['negligence', 'duty']],
  ['an unfinished word', 'negl', ['negligence', 'duty']],
  ['a wrong letter', 'negligance', ['negligence', 'duty']],
  ['swapped letters', 'neglignece', ['negligence', 'duty']],
  ['a missing accent', 'cy pres', ['cy-pres']],
  ['an extra accent', 'tórt', ['tort']],
  ['a straight apostrophe', "mechanic's lien", ['lien']],
  ['no apostrophe', 'mechanics lien', ['lien']],
  ['words of a definition', 'civil wrong', ['tort']],
  ['an authority', 'rule 1234', ['port']],
])('finds a query with %s', (_name, query, expectedIds) => {
  expect(searchItems(query)).toEqual(expectedIds);
});

test('a word that matches as typed brings no near misses', () => {
  expect(searchItems('tort')).toEqual(['tort']);
});

test.each(['rule 1235', 'false', '§ ?', 'tort xylophone'])('"%s" matches nothing', (query) => {
  expect(searchItems(query)).toEqual([]);
});

test('a locked item is found by its prompt, and never by its answer', () => {
  expect(searchItems('element negligence', false)).toEqual(['duty']);
  expect(searchItems('element duty', false)).toEqual([]);
});

test('any text is a valid query', () => {
  const query = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('constructor', '__proto__'),
  );
  const property = fc.property(query, (text) => searchItems(text).length <= ITEMS.length);
  fc.assert(property, { seed: 1 });
});
