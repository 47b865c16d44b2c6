import { fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';

import { createContent } from '../../../dev/testing/contentFixtures';
import { createExamSummary } from '../../../dev/testing/examSummaryFixtures';
import { pressButton, pressTab, renderApp } from '../../../dev/testing/renderApp';

const content = createContent([
  { id: 'fees', areaId: 'ethics', mcqCount: 40 },
  { id: 'duty', areaId: 'torts', mcqCount: 10 },
  { id: 'wills', areaId: 'probate', mcqCount: 10, isPremium: true },
]);

async function openProgress(prepare = undefined) {
  await renderApp({ content, prepare });
  await pressTab('Progress');
}

function answerFreeItems({ recorder }) {
  for (const { id, setId } of content.items.slice(0, 50)) {
    recorder.recordAnswer({ itemId: id, mode: 'mcq', correct: setId === 'fees' });
  }
}

test('a new learner is told what the likely score and the chart need', async () => {
  await openProgress();
  expect(screen.getByText(/^Answer 40 more new multiple-choice questions/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a practice exam' })).toBeOnTheScreen();
});

test('answers show as a streak, items seen and a likely score', async () => {
  await openProgress(answerFreeItems);
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('seen of 60: 50')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Likely score: \d+–\d+%$/)).toBeOnTheScreen();
});

test('a weak area leads to its practice', async () => {
  await openProgress(answerFreeItems);
  await pressButton(/^Practice torts, a weak area/);
  expect(screen.getByTestId('question-prompt')).toHaveTextContent(/^duty mcq/);
});

test('an area without a free set leads to the Paywall', async () => {
  await openProgress();
  await pressButton(/^Practice probate/);
  expect(screen.getByText('Unlimited exams')).toBeOnTheScreen();
});

test.each([1, 200])('the chart draws and describes %i exams', async (examCount) => {
  await openProgress(({ summary, log }) => {
    const records = Array.from({ length: examCount }, (_, index) => ({
      kind: 'exam',
      data: createExamSummary(Date.UTC(2026, 0, 1 + index), { scorePct: 64, state: 'expired' }),
    }));
    summary.appendRecords(log.findOrCreatePartition(null, 'guest'), records);
  });
  const chart = screen.getByLabelText(new RegExp(`64%.* Time ran out in ${examCount}\\.$`));
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.UNSAFE_getByType(Polyline).props.points.split(' ')).toHaveLength(examCount);
});
