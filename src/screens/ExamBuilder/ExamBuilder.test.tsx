import { fireEvent, screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { renderExamsTab } from '../../../dev/testing/examSteps';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/renderApp';

const CONTENT = createContent([
  { id: 'fees', mcqCount: 34 },
  { id: 'duty', areaId: 'torts', mcqCount: 6 },
  { id: 'locked', isPremium: true, mcqCount: 100 },
]);

async function openBuilder(content = CONTENT) {
  const runtime = await renderExamsTab(content);
  await pressButton('Build exam · 5 of 5 left');
  return runtime;
}

test('the builder offers the maximum of the free items', async () => {
  await openBuilder();
  fireEvent.changeText(screen.getByLabelText('Questions'), '100');
  expect(screen.getByText('Only 40 are available.')).toBeOnTheScreen();
  await pressButton('Start with 40 questions');
  expect(screen.getByText('Question 1 of 40')).toBeOnTheScreen();
});

test('zero areas block the build', async () => {
  await openBuilder();
  await pressControl('checkbox', 'All areas');
  expect(screen.getByText('Choose at least one area.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
});

test('fewer than 10 items block the build and offer more areas', async () => {
  await openBuilder();
  await pressControl('checkbox', 'torts');
  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
  await pressButton('Use all areas');
  expect(screen.getByText('40 available')).toBeOnTheScreen();
});

test('too few hard items offer to turn "hard only" off', async () => {
  await openBuilder();
  await pressControl('switch', /^Hard questions only/);
  await pressButton('Include all');
  expect(screen.getByRole('switch', { name: /^Hard questions only/ })).not.toBeChecked();
});

test('a time limit out of range blocks the build until the timer is off', async () => {
  await openBuilder();
  fireEvent.changeText(screen.getByLabelText('Time limit'), '181');
  expect(screen.getByText('Enter a number from 5 to 180.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
  await pressControl('switch', 'Timer');
  await pressButton('Start with 25 questions');
  expect(screen.getByText('Untimed')).toBeOnTheScreen();
});

test('a stepper moves to the next multiple of 5', async () => {
  await openBuilder();
  fireEvent.changeText(screen.getByLabelText('Questions'), '12');
  await pressButton('Increase Questions');
  expect(screen.getByLabelText('Questions')).toHaveDisplayValue('15');
});

test('a double tap on Start uses one build', async () => {
  const { usage } = await openBuilder();
  const button = screen.getByRole('button', { name: 'Start with 25 questions' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(300);
  expect(usage.getState().examBuildsUsed).toBe(1);
});

test('without content the builder offers a download', async () => {
  await openBuilder(createContent([]));
  expect(screen.getByText('Connect to download questions')).toBeOnTheScreen();
});
