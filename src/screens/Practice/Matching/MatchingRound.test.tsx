import { screen } from '@testing-library/react-native';

import { createContent } from '../../../../dev/testing/contentFixtures';
import { listRecordedAttempts } from '../../../../dev/testing/recordedAttempts';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function startMatching(termCount) {
  const runtime = await renderApp({ content: createContent([{ id: 'fees', termCount }]) });
  await pressButton(/^fees, /);
  await pressButton('Matching');
  return runtime;
}

async function pairTiles(...pairs) {
  for (const [termNumber, definitionNumber] of pairs) {
    await pressControl('checkbox', `fees term ${termNumber}`);
    await pressControl('checkbox', `fees definition ${definitionNumber}`);
  }
}

test('a correct pair is locked', async () => {
  await startMatching(2);
  await pairTiles([1, 1]);
  expect(screen.getByRole('checkbox', { name: 'fees term 1, matched' })).toBeDisabled();
});

test('the summary shows the time and the error count', async () => {
  await startMatching(2);
  await advanceTime(60_000);
  await pairTiles([1, 2], [1, 1], [2, 2]);
  expect(screen.getByLabelText('Time: 1:01')).toBeOnTheScreen();
  expect(screen.getByLabelText('Errors: 1')).toBeOnTheScreen();
});

test('each term gets one attempt, correct only without an error', async () => {
  const { log } = await startMatching(2);
  await pairTiles([1, 2], [1, 2], [1, 1], [2, 2]);
  expect(await listRecordedAttempts(log)).toMatchObject([
    { itemId: 'fees-term-1', mode: 'match', correct: false },
    { itemId: 'fees-term-2', mode: 'match', correct: true },
  ]);
});

test('seven terms start with a board of four', async () => {
  await startMatching(7);
  expect(screen.getAllByTestId('term-tile')).toHaveLength(4);
});
