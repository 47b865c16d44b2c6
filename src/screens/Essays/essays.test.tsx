import { act, fireEvent, screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../../../dev/testing/renderApp';

const prompt = {
  id: 'memo',
  areaId: 'ethics',
  title: 'A screening memo',
  order: 1,
  isPremium: false,
  timeLimitMin: 1,
  task: 'The task',
  facts: 'The facts',
  authorities: [{ title: 'Rule 1', text: 'The rule' }],
  modelAnswer: 'The model text',
  rubric: {
    analysis: ['Spots the issue', 'Applies the rule'],
    organization: ['Has headings'],
    grammar: ['Has no fragments'],
    concision: ['Is short'],
  },
};

async function openEssays({ essayPrompts = [prompt], ...options } = {}) {
  const content = createContent([{ id: 'fees', termCount: 4 }], { essayPrompts });
  const runtime = await renderApp({ content, ...options });
  await pressTab('Exams');
  await pressButton(/^Essay practice/);
  return runtime;
}

async function startWriting(text, options) {
  const runtime = await openEssays(options);
  await pressButton(/A screening memo/);
  await pressButton('Start writing');
  await pressControl('radio', 'Your response');
  fireEvent.changeText(screen.getByLabelText('Your response'), text);
  return runtime;
}

async function finishWriting() {
  await pressButton('Finish');
  await pressButton('Score my response');
}

async function goToLastCriterion() {
  for (let step = 0; step < 3; step += 1) await pressButton('Next');
}

function prepareDraft(fields) {
  return ({ essayDrafts }) => {
    const { id } = essayDrafts.createDraft({ ownerId: null, promptId: 'memo', isTimerOnly: false });
    essayDrafts.updateDraft(id, { text: 'Two words', ...fields });
  };
}

test('the text and the time of a draft survive a kill', async () => {
  const storage = new MemoryStorage();
  await startWriting('Screen the paralegal.', { storage });
  await advanceTime(20_000);
  const storageAtKill = storage.clone();
  screen.unmount();

  await openEssays({ storage: storageAtKill });
  await pressButton(/3 words · 0:20 used/);
  expect(screen.getByDisplayValue('Screen the paralegal.')).toBeOnTheScreen();
  expect(screen.getByText('0:40')).toBeOnTheScreen();
});

test('a double tap on Start creates one draft', async () => {
  const { essayDrafts } = await openEssays();
  await pressButton(/A screening memo/);
  const startButton = screen.getByRole('button', { name: 'Start writing' });
  act(() => [1, 2].forEach(() => fireEvent.press(startButton)));
  await advanceTime(100);
  expect(essayDrafts.getState().drafts).toHaveLength(1);
});

test('a paused timer stands still', async () => {
  await startWriting('Text');
  await pressButton(/^Pause timer/);
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Resume timer. 1:00 left' })).toBeOnTheScreen();
});

test('past the time limit the text stays, and the overtime is shown', async () => {
  await startWriting('Text');
  await advanceTime(62_000);
  expect(screen.getByText('+0:02')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Text')).toBeOnTheScreen();
});

test('a double tap on Save records one response in place of the draft', async () => {
  const runtime = await startWriting('Screen the paralegal.');
  await finishWriting();
  expect(screen.getByText('The model text')).toBeOnTheScreen();
  await pressControl('checkbox', 'Spots the issue');
  await goToLastCriterion();
  await pressControl('checkbox', 'Is short');
  const saveButton = screen.getByRole('button', { name: 'Save self-score' });
  act(() => [1, 2].forEach(() => fireEvent.press(saveButton)));

  expect(screen.getByText('6/16')).toBeOnTheScreen();
  expect(runtime.summary.getState().essays).toMatchObject([
    { scores: { analysis: 2, organization: 0, grammar: 0, concision: 4 } },
  ]);
  expect(runtime.essayDrafts.getState().drafts).toEqual([]);
});

test('going back a criterion keeps its checked statements', async () => {
  await startWriting('Screen the paralegal.');
  await finishWriting();
  await pressControl('checkbox', 'Spots the issue');
  await pressButton('Next');
  await pressButton('Previous');
  expect(screen.getByRole('checkbox', { name: 'Spots the issue' })).toBeChecked();
});

test('leaving self-scoring asks first, and keeps the draft', async () => {
  await startWriting('Screen the paralegal.');
  await finishWriting();
  await pressControl('checkbox', 'Spots the issue');
  await pressButton('Close');
  await pressButton('Leave');
  await pressButton('Continue draft');
  expect(screen.getByDisplayValue('Screen the paralegal.')).toBeOnTheScreen();
});

test('the timer alone leads to self-scoring without a text field', async () => {
  const runtime = await openEssays();
  await pressButton(/A screening memo/);
  await pressButton('Write elsewhere, just time me');
  expect(screen.queryByLabelText('Your response')).toBeNull();
  await advanceTime(30_000);
  await finishWriting();
  await goToLastCriterion();
  await pressButton('Save self-score');
  expect(runtime.summary.getState().essays).toMatchObject([{ elapsedSeconds: 30 }]);
});

test('a draft is discarded only after a question', async () => {
  const { essayDrafts } = await openEssays({ prepare: prepareDraft() });
  await pressButton('Discard draft: A screening memo');
  expect(essayDrafts.getState().drafts).toHaveLength(1);
  await pressButton('Discard draft');
  expect(essayDrafts.getState().drafts).toEqual([]);
});

test("another account's draft is not listed", async () => {
  await openEssays({ prepare: prepareDraft({ ownerId: 'ann' }) });
  expect(screen.queryByText(/2 words/)).toBeNull();
});

test('the draft of a locked assignment opens without the assignment', async () => {
  await openEssays({ essayPrompts: [{ ...prompt, isPremium: true }], prepare: prepareDraft() });
  await pressButton(/2 words/);
  expect(screen.getByDisplayValue('Two words')).toBeOnTheScreen();
  expect(screen.queryByText('The facts', { includeHiddenElements: true })).toBeNull();
});

test("a signed-out account's draft is scored for that account", async () => {
  const { log } = await openEssays({
    prepare: (runtime) => {
      runtime.session.setState({ visibleUserId: 'ann' });
      prepareDraft({ ownerId: 'ann' })(runtime);
    },
  });
  await pressButton(/2 words/);
  await finishWriting();
  await goToLastCriterion();
  await pressButton(/^Save/);
  expect(log.listPartitions()).toMatchObject([{ ownerId: 'ann', length: 1 }]);
});
