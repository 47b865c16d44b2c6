import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createPaper } from '../../../dev/testing/examFixtures';
import { renderSimulator, waitForResults } from '../../../dev/testing/examSteps';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/renderApp';

const openSimulator = () =>
  renderSimulator(createContent([{ id: 'fees', mcqCount: 100 }]), createPaper());
const getNextButton = () => screen.getByRole('button', { name: 'Next' });

test('an answer is selected without feedback', async () => {
  await openSimulator();
  await pressControl('radio', 'Wrong 1');
  expect(screen.getByRole('radio', { name: 'Wrong 1' })).toBeChecked();
  expect(screen.queryByText(/^Explanation/)).toBeNull();
});

test('the grid shows answered and flagged questions, and opens one', async () => {
  await openSimulator();
  await pressControl('radio', 'Right');
  await pressControl('checkbox', 'Flag');
  await pressButton('All questions, 1 of 10 answered');
  expect(screen.getByRole('button', { name: 'Question 1, Answered, Flagged' })).toBeOnTheScreen();
  await pressButton('Question 7, Unanswered');
  expect(screen.getByText('Question 7 of 10')).toBeOnTheScreen();
});

test('a screen reader can cross out an option', async () => {
  await openSimulator();
  fireEvent(screen.getByRole('radio', { name: 'Wrong 2' }), 'accessibilityAction');
  expect(screen.getByRole('radio', { name: 'Wrong 2, crossed out' })).toBeOnTheScreen();
});

test('two taps on Next, 100 ms apart, advance once and answer nothing', async () => {
  await openSimulator();
  fireEvent.press(getNextButton());
  await advanceTime(100);
  fireEvent.press(getNextButton());
  fireEvent.press(screen.getByRole('radio', { name: 'Right' }));
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('0/10')).toBeOnTheScreen();
});

test('with a tap every 150 ms for two seconds, every second tap registers', async () => {
  await openSimulator();
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 150) {
    fireEvent.press(getNextButton());
    await advanceTime(150);
  }
  expect(screen.getByText('Question 8 of 10')).toBeOnTheScreen();
});

test('a timer tick does not re-render the section', async () => {
  await openSimulator();
  const timeBefore = screen.getByLabelText(/^Time left/).props.children;
  // The section calls this hook once per render.
  expect(useKeepAwake).toHaveBeenCalled();
  useKeepAwake.mockClear();
  await advanceTime(3000);
  expect(screen.getByLabelText(/^Time left/)).not.toHaveTextContent(timeBefore);
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('after 6 locked minutes, a 5-minute exam is expired on unlock', async () => {
  const { summary } = await openSimulator();
  jest.setSystemTime(Date.now() + 6 * 60_000);
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  expect(summary.getState().exams).toMatchObject([{ state: 'expired' }]);
  await waitForResults();
  expect(screen.getByLabelText('Skipped: 10')).toBeOnTheScreen();
});

test('an exam that expires under a report shows its results afterwards', async () => {
  await openSimulator();
  await pressButton('Report a problem');
  jest.setSystemTime(Date.now() + 6 * 60_000);
  await advanceTime(1000);
  expect(screen.queryByText('Results')).toBeNull();
  await pressButton('Close');
  await waitForResults();
  expect(screen.getByText('Results')).toBeOnTheScreen();
});

test('leaving asks first, and the exam can be resumed', async () => {
  await openSimulator();
  await pressButton('Next');
  await pressButton('Close');
  await pressButton('Keep working');
  await pressButton('Close');
  await pressButton('Leave for now');
  await pressButton('Resume exam');
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
});
