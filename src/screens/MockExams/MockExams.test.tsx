import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createMockEssayPrompt, createMockFormat } from '../../../dev/testing/examFixtures';
import { renderExamsTab, submitExam } from '../../../dev/testing/examSteps';
import { pressButton, pressControl } from '../../../dev/testing/renderApp';

async function openMockExam(sections) {
  const runtime = await renderExamsTab(
    createContent(
      [
        { id: 'fees', termCount: 3, mcqCount: 2 },
        { id: 'locked', isPremium: true, mcqCount: 10 },
      ],
      { examFormats: [createMockFormat(sections)], essayPrompts: [createMockEssayPrompt('memo')] },
    ),
  );
  await pressButton(/^Full-length mock exam/);
  await pressButton(/^Trial run/);
  return runtime;
}

function matchActiveTerm() {
  const [number] = /\d+/.exec(screen.getByTestId('active-term').props.children);
  return pressControl('radio', `fees definition ${number}`);
}

test('a sectioned exam is one build, and its essay stays out of the score', async () => {
  const { usage } = await openMockExam([{ matchingCount: 2 }, { essayCount: 1 }]);
  await pressButton('Start mock exam');
  expect(screen.getByText('Questions 1–2')).toBeOnTheScreen();
  await matchActiveTerm();
  await matchActiveTerm();
  await pressButton('Finish');
  await pressButton('End section');
  await pressButton('Start section 2 of 2');
  await pressControl('radio', 'Your response');
  fireEvent.changeText(screen.getByLabelText('Your response'), 'My essay');
  await submitExam();
  expect(screen.getByLabelText('Score: 100%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Score your essay/ })).toBeOnTheScreen();
  expect(usage.getState().examBuildsUsed).toBe(1);
});

test('a double tap on a definition matches one term', async () => {
  await openMockExam([{ matchingCount: 2 }]);
  await pressButton('Start mock exam');
  const [firstTerm] = screen.getAllByRole('radio', { name: /^fees term/ });
  fireEvent.press(screen.getAllByTestId('definition')[0]);
  fireEvent.press(screen.getAllByTestId('definition')[0]);
  expect(firstTerm).not.toBeChecked();
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('the open keyboard replaces the footer with a Done button', async () => {
  await openMockExam([{ mcqCount: 1, essayCount: 1 }]);
  await pressButton('Start mock exam');
  await pressButton('Next');
  await pressControl('radio', 'Your response');
  const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test.each([
  [5, 'The free sets are 3 questions short of this exam. Premium has enough.'],
  [20, 'This exam is 18 questions short for now. You can build a shorter one.'],
])('an exam of %i questions that cannot be filled says so', async (mcqCount, message) => {
  await openMockExam([{ mcqCount }]);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start mock exam' })).toBeNull();
});
