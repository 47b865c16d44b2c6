import { screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createResponseAdapter } from '../../../dev/testing/testRuntime';

const content = createContent([
  { id: 'fees', mcqCount: 2 },
  { id: 'paid', mcqCount: 2, isPremium: true },
]);

test('without content, Retry downloads the sets', async () => {
  const { http } = await renderApp();
  expect(screen.getByText('Connect to download questions')).toBeOnTheScreen();
  http.defaults.adapter = createResponseAdapter(content);
  await pressButton('Retry');
  expect(screen.getByText('fees')).toBeOnTheScreen();
});

test('a malformed update is reported above the stored sets', async () => {
  await renderApp({
    content,
    prepare: ({ http }) => void (http.defaults.adapter = createResponseAdapter('{"sets')),
  });
  expect(screen.getByText(/didn't download properly/)).toBeOnTheScreen();
  expect(screen.getByText('fees')).toBeOnTheScreen();
});

test('a premium set is labelled as locked', async () => {
  await renderApp({ content });
  expect(screen.getByRole('button', { name: 'paid, 2 items, locked, Premium' })).toBeOnTheScreen();
});

test('the Free filter hides premium sets', async () => {
  await renderApp({ content });
  await pressControl('radio', 'Free');
  expect(screen.queryByText('paid')).toBeNull();
});

test('a mode with too few items is disabled with the reason', async () => {
  await renderApp({ content });
  await pressButton(/^fees, /);
  expect(screen.getByRole('button', { name: 'Needs at least 2 terms' })).toBeDisabled();
});

test('a failed save is shown', async () => {
  const storage = new MemoryStorage();
  await renderApp({ content, storage });
  await pressButton(/^fees, /);
  await pressButton('Multiple choice');
  storage.remainingWriteCount = 0;
  await pressButton('Right');
  expect(screen.getByText(/isn't saved yet/)).toBeOnTheScreen();
});
