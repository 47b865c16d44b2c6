import { screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createPaper } from '../../../dev/testing/examFixtures';
import { renderSimulator, submitExam, waitForResults } from '../../../dev/testing/examSteps';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { pressButton, pressControl, pressTab, renderApp } from '../../../dev/testing/renderApp';

const CONTENT = createContent([{ id: 'fees', mcqCount: 100 }]);

/** One correct and flagged, one wrong, one unanswered. */
async function finishExam() {
  const runtime = await renderSimulator(CONTENT, createPaper({ questionCount: 3 }));
  await pressControl('radio', 'Right');
  await pressControl('checkbox', 'Flag');
  await pressButton('Next');
  await pressControl('radio', 'Wrong 2');
  await submitExam();
  return runtime;
}

test('results show the score and review the missed questions', async () => {
  await finishExam();
  expect(screen.getByLabelText('Score: 33%')).toBeOnTheScreen();
  expect(screen.getByText(/3 of 3 questions were new to you/)).toBeOnTheScreen();
  expect(screen.getByText('Your answer: Wrong 2')).toBeOnTheScreen();
  expect(screen.getByText('Unanswered, scored as wrong')).toBeOnTheScreen();
  expect(screen.getAllByText('Correct: Right')).toHaveLength(2);
});

test('a flagged question opens with its explanation and authority', async () => {
  await finishExam();
  await pressControl('radio', 'Flagged 1');
  await pressButton('Show explanation');
  expect(screen.getByText(/^Explanation of mcq/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Authority: Rule/)).toBeOnTheScreen();
});

test('the missed questions are added to Hard', async () => {
  const { summary } = await finishExam();
  await pressButton('Add 2 to Hard');
  const stats = [...summary.getState().statsByItemId.values()];
  expect(stats.filter(({ isHard }) => isHard)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Missed questions are in Hard' })).toBeDisabled();
});

test('results that cannot be read offer a retry', async () => {
  const storage = new MemoryStorage();
  await renderApp({
    storage,
    content: CONTENT,
    prepare: async ({ examRunner, database }) => {
      const examId = examRunner.startExam(createPaper());
      examRunner.submitSection();
      await database.flush();
      storage.unreadableKeys.add(`progress/document/${examId}`);
    },
  });
  await pressTab('Exams');
  await pressButton(/10 questions/);
  expect(await screen.findByText("Couldn't open these results")).toBeOnTheScreen();
  storage.unreadableKeys.clear();
  await pressButton('Retry');
  await waitForResults();
  expect(screen.getByLabelText('Score: 0%')).toBeOnTheScreen();
});
