import { screen } from '@testing-library/react-native';

import { createContent } from '../../../../dev/testing/contentFixtures';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { MS_PER_DAY } from '../../../domain/dates';
import { setProfileField } from '../../../stores/settingsStore';

const content = createContent([{ id: 'fees', mcqCount: 2 }]);

const answerItems =
  (correct, items = content.items) =>
  ({ recorder }) =>
    items.forEach(({ id }) => recorder.recordAnswer({ itemId: id, mode: 'mcq', correct }));

async function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
  await advanceTime(60_000);
}

test('one tap starts the plan, and it continues where it was left', async () => {
  await renderApp({ content });
  await pressButton('Start studying');
  await pressButton('Right');
  await pressButton('Close');
  expect(screen.getByText('1 of 2 done · about 1 minute left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
  await pressButton('Continue studying');
  expect(screen.getByTestId('question-prompt')).toHaveTextContent('fees mcq 2');
});

test('a finished plan offers the next items', async () => {
  const bank = createContent([{ id: 'fees', mcqCount: 33 }]);
  await renderApp({ content: bank, prepare: answerItems(true, bank.items.slice(0, 30)) });
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  await pressButton('Study 3 more');
  expect(screen.getByTestId('question-prompt')).toHaveTextContent('fees mcq 31');
});

test('the plan follows the date while the app stays open', async () => {
  await renderApp({ content, prepare: answerItems(false) });
  await advanceDays(1);
  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  await advanceDays(2);
  expect(screen.getByText('Today: 2 reviews')).toBeOnTheScreen();
});

test('with only locked items left, the card offers Premium', async () => {
  await renderApp({ content: createContent([{ id: 'fees', mcqCount: 2, isPremium: true }]) });
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('an exam date that has passed prompts for a new one', async () => {
  const prepare = ({ settings }) => setProfileField(settings, 'examDate', '2020-01-01');
  await renderApp({ content, prepare });
  await pressButton('Your exam date has passed. Set a new one');
  expect(screen.getByText('That date has passed. Choose a new one.')).toBeOnTheScreen();
});
