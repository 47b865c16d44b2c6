import { screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { pressButton, pressControl, pressTab, renderApp } from '../../../dev/testing/renderApp';

const content = createContent([
  { id: 'fees', areaId: 'ethics', mcqCount: 1 },
  { id: 'duty', areaId: 'torts', tfCount: 1 },
]);

async function openHardTab(prepare) {
  await renderApp({ content, prepare });
  await pressTab('Hard');
}

test('without hard items the tab shows its empty state', async () => {
  await openHardTab();
  expect(screen.getByText('No hard questions yet — keep practising.')).toBeOnTheScreen();
});

test('the area filter narrows the list', async () => {
  await openHardTab(({ recorder }) => recorder.markHard(['fees-mcq-1', 'duty-tf-1']));
  await pressControl('radio', 'torts 1');
  expect(screen.getByText('duty tf 1')).toBeOnTheScreen();
  expect(screen.queryByText('fees mcq 1')).toBeNull();
});

test('a missed item is listed under Weak', async () => {
  await openHardTab(({ recorder }) =>
    recorder.recordAnswer({ itemId: 'fees-mcq-1', mode: 'mcq', correct: false }),
  );
  await pressControl('radio', 'Weak · 1');
  expect(screen.getByText('fees mcq 1')).toBeOnTheScreen();
});

test('Hard practice asks a true/false item with two options', async () => {
  await openHardTab(({ recorder }) => recorder.markHard(['duty-tf-1']));
  await pressButton('Practice these');
  expect(screen.getAllByTestId('option')).toHaveLength(2);
});

test('an empty Hard list leads to the weak items', async () => {
  await openHardTab(({ recorder }) =>
    recorder.recordAnswer({ itemId: 'fees-mcq-1', mode: 'mcq', correct: false }),
  );
  await pressButton('See 1 weak item');
  expect(screen.getByText('fees mcq 1')).toBeOnTheScreen();
});
