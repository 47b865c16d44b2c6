import { createContent } from '../../dev/testing/contentFixtures';
import { findOpenItems } from './access';
import { applyContentUpdate, buildCatalog } from './catalog';

const catalog = buildCatalog(
  createContent([
    { id: 'fees', mcqCount: 2 },
    { id: 'paid', mcqCount: 1, isPremium: true },
  ]),
);

function listItemIdsAfter(specs, overrides) {
  return applyContentUpdate(catalog, createContent(specs, overrides)).items.map(({ id }) => id);
}

test('a newer version of a set replaces its items and leaves other sets', () => {
  const itemIds = listItemIdsAfter([{ id: 'fees', version: 2, tfCount: 1 }], { isComplete: false });
  expect(itemIds).toEqual(['fees-tf-1', 'paid-mcq-1']);
});

test('a deleted set goes with its items', () => {
  const overrides = { isComplete: false, areas: catalog.areas, deletedSetIds: ['fees'] };
  expect(listItemIdsAfter([], overrides)).toEqual(['paid-mcq-1']);
});

test('a complete response drops every set that it lacks', () => {
  expect(listItemIdsAfter([{ id: 'duty', mcqCount: 1 }], { isComplete: true })).toEqual([
    'duty-mcq-1',
  ]);
});

test('findOpenItems leaves out locked and removed items', () => {
  const items = findOpenItems(catalog, ['paid-mcq-1', 'removed', 'fees-mcq-2'], false);
  expect(items.map(({ id }) => id)).toEqual(['fees-mcq-2']);
});
