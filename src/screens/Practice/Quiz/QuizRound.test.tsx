import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createContent } from '../../../../dev/testing/contentFixtures';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function startQuiz(spec, modeTitle = 'Multiple choice') {
  const runtime = await renderApp({ content: createContent([{ id: 'fees', ...spec }]) });
  await pressButton(/^fees, /);
  await pressButton(modeTitle);
  return runtime;
}

function countAttempts(runtime) {
  return runtime.log.listPartitions()[0]?.length ?? 0;
}

test('an answer shows the verdict, the explanation and the authority', async () => {
  await startQuiz({ mcqCount: 1 });
  await pressButton('Wrong 1');
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText('Explanation of mcq 1')).toBeOnTheScreen();
  expect(screen.getByText('Rule 1')).toBeOnTheScreen();
});

test('a wrong answer is announced with the right one', async () => {
  await startQuiz({ mcqCount: 1 });
  await pressButton('Wrong 1');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not quite. The answer is: Right',
  );
});

test('a true/false round ends with its score', async () => {
  await startQuiz({ tfCount: 2 }, 'True or false');
  await pressButton('True');
  await pressButton('Next');
  await pressButton('False');
  await pressButton('See results');
  expect(screen.getByLabelText('Score: 50%')).toBeOnTheScreen();
});

test('retrying asks only the missed questions', async () => {
  await startQuiz({ mcqCount: 2 });
  await pressButton('Right');
  await pressButton('Next');
  const missedPrompt = screen.getByTestId('question-prompt').props.children;
  await pressButton('Wrong 1');
  await pressButton('See results');
  await pressButton('Retry 1 missed');
  expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
  expect(screen.getByTestId('question-prompt')).toHaveTextContent(missedPrompt);
});

test('a second tap 100 ms after Next advances once and answers nothing', async () => {
  const runtime = await startQuiz({ mcqCount: 3 });
  await pressButton('Right');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  fireEvent.press(screen.getByRole('button', { name: 'Right' }));
  expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  expect(countAttempts(runtime)).toBe(1);
});

test('a blocked tap does not extend the guard', async () => {
  const runtime = await startQuiz({ mcqCount: 2 });
  await pressButton('Right');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await advanceTime(150);
    fireEvent.press(screen.getByRole('button', { name: 'Right' }));
  }
  expect(countAttempts(runtime)).toBe(2);
});

test('leaving mid-round keeps the answers given', async () => {
  await startQuiz({ mcqCount: 3 });
  await pressButton('Right');
  await pressButton('Close');
  expect(screen.getByText('1 of 3 seen · 100% correct')).toBeOnTheScreen();
});

test('Add to Hard marks a lucky guess', async () => {
  const runtime = await startQuiz({ mcqCount: 1 });
  await pressButton('Right');
  await pressButton('Add to Hard');
  expect(runtime.summary.getState().statsByItemId.get('fees-mcq-1').isHard).toBe(true);
});
