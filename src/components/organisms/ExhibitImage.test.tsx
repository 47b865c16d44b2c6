import { act, screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createExhibitAdapter, createExhibitContent } from '../../../dev/testing/exhibitFixtures';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { buildCatalog } from '../../domain/catalog';
import { EXHIBIT_RETRY_MS } from '../../hooks/useExhibitDownload';

const ENLARGE_LABEL = 'Enlarge exhibit. Drawing of grid';

async function openQuestion(readyIds) {
  const runtime = await renderApp({
    content: createExhibitContent(['grid']),
    prepare: ({ http }) => void (http.defaults.adapter = createExhibitAdapter(readyIds)),
  });
  await pressButton(/^deeds, /);
  await pressButton('Multiple choice');
  await advanceTime(100);
  return runtime;
}

test('a downloaded exhibit enlarges on a tap', async () => {
  await openQuestion(['grid']);
  await pressButton(ENLARGE_LABEL);
  expect(screen.getByRole('img', { name: 'Drawing of grid' })).toBeOnTheScreen();
});

test('a missing exhibit shows its alt text, and Retry downloads it', async () => {
  const { http } = await openQuestion([]);
  expect(screen.getByText('Drawing of grid')).toBeOnTheScreen();
  http.defaults.adapter = createExhibitAdapter(['grid']);
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: ENLARGE_LABEL })).toBeOnTheScreen();
});

test('a missing exhibit is retried without a tap', async () => {
  const { http } = await openQuestion([]);
  http.defaults.adapter = createExhibitAdapter(['grid']);
  await advanceTime(EXHIBIT_RETRY_MS);
  expect(screen.getByRole('button', { name: ENLARGE_LABEL })).toBeOnTheScreen();
});

test('a copy of a question falls back to the alt text if its exhibit was never stored', async () => {
  const { content } = await openQuestion([]);
  const catalog = buildCatalog(createContent([{ id: 'deeds', mcqCount: 1 }]));
  act(() => content.setState({ catalog, updatedAt: '2027-02-01T00:00:00Z' }));
  await advanceTime(100);
  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  expect(screen.getByText('Drawing of grid')).toBeOnTheScreen();
});
