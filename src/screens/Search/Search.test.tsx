import { act, fireEvent, screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing/renderApp';

const content = createContent([
  { id: 'retainer', termCount: 1 },
  { id: 'codicil', termCount: 1, isPremium: true },
]);

async function searchFor(query) {
  const runtime = await renderApp({ content });
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search terms and questions'), query);
  await advanceTime(100);
  return runtime;
}

test('the index is not built until Search opens', async () => {
  const { queryClient } = await renderApp({ content });
  const countIndexes = () => queryClient.getQueriesData({ queryKey: ['searchIndex'] }).length;
  expect(countIndexes()).toBe(0);
  await pressButton('Search');
  expect(countIndexes()).toBe(1);
});

test('a result shows its definition and leads to its set', async () => {
  await searchFor('Retaner');
  expect(screen.getByText('retainer definition 1')).toBeOnTheScreen();
  await pressButton('Open the set retainer');
  expect(screen.getByText('Key rule of retainer')).toBeOnTheScreen();
});

test('a locked result shows only its title and leads to the Paywall', async () => {
  await searchFor('codicil');
  expect(screen.queryByText('codicil definition 1')).toBeNull();
  await pressButton('codicil term 1, locked, Premium');
  expect(screen.getByText('Unlimited exams')).toBeOnTheScreen();
});

test('a locked answer becomes searchable with Premium', async () => {
  const { entitlement } = await searchFor('codicil definition');
  expect(screen.getByText('Nothing found for “codicil definition”')).toBeOnTheScreen();
  act(() => entitlement.setState({ isPremium: true, source: 'store' }));
  await advanceTime(100);
  expect(screen.getByText('codicil definition 1')).toBeOnTheScreen();
});

test('clearing the field returns to the introduction', async () => {
  await searchFor('retainer');
  await pressButton('Clear search');
  expect(screen.getByText('Look anything up')).toBeOnTheScreen();
});
