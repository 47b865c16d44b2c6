import fc from 'fast-check';

import { createPaper } from '../../dev/testing/examFixtures';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { chooseOption } from '../domain/exams/answerSheet';
import { readExamDocument } from '../services/storage/documentStorage';

// More answers than a chunk of the log holds, so that the end of the exam spans several values.
const QUESTION_COUNT = 60;
const PAPER = createPaper({ questionCount: QUESTION_COUNT });

const getExam = (runtime) => runtime.examRunner.store.getState().exam;

/** Stands for the process ending: what has not reached `storage` is lost. */
function killAndRelaunch(storage) {
  storage.remainingWriteCount = 0;
  const nextStorage = storage.clone();
  return loadTestRuntime({ storage: nextStorage }).then((runtime) => ({
    ...runtime,
    storage: nextStorage,
  }));
}

async function describeState(runtime) {
  const { exams, statsByItemId } = runtime.summary.getState();
  const documents = await Promise.all(
    exams.map(({ id }) => readExamDocument(runtime.database, id)),
  );
  return {
    buildCount: runtime.usage.getState().examBuildsUsed,
    runningAnswerCount: getExam(runtime) && Object.keys(getExam(runtime).sheet.choices).length,
    scoredAnswerCounts: documents.map(({ value }) => Object.keys(value.answers).length),
    attemptCount: [...statsByItemId.values()].reduce((total, stats) => total + stats.seen, 0),
  };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('a failed write', () => {
  const STEPS = [
    (examRunner) => examRunner.startExam(PAPER),
    (examRunner) =>
      PAPER.questions.forEach((_, index) =>
        examRunner.updateSheet((sheet) => chooseOption(sheet, index, 0)),
      ),
    (examRunner) => examRunner.submitSection(),
  ];
  const UNSCORED = { scoredAnswerCounts: [], attemptCount: 0 };
  const STATES_BY_WRITE_COUNT = [
    { buildCount: 0, runningAnswerCount: null, ...UNSCORED },
    { buildCount: 1, runningAnswerCount: 0, ...UNSCORED },
    { buildCount: 1, runningAnswerCount: 60, ...UNSCORED },
    { buildCount: 1, runningAnswerCount: null, scoredAnswerCounts: [60], attemptCount: 60 },
  ];

  async function runExam(successfulWriteCount) {
    const storage = new MemoryStorage();
    const runtime = await loadTestRuntime({ storage });
    storage.remainingWriteCount = successfulWriteCount;
    for (const runStep of STEPS) {
      runStep(runtime.examRunner);
      await runtime.database.flush().catch(() => undefined);
    }
    return { ...runtime, storage };
  }

  test.each([0, 1, 2, 3])('after %i writes leaves the state of that step', async (writeCount) => {
    const { storage } = await runExam(writeCount);
    expect(await describeState(await killAndRelaunch(storage))).toEqual(
      STATES_BY_WRITE_COUNT[writeCount],
    );
  });

  test.each([0, 1, 2])('after %i writes is reported and retried', async (writeCount) => {
    const { storage, database } = await runExam(writeCount);
    expect(database.health.getState().hasWriteError).toBe(true);
    storage.remainingWriteCount = Infinity;
    await database.flush();
    expect(await describeState(await killAndRelaunch(storage))).toEqual(
      STATES_BY_WRITE_COUNT.at(-1),
    );
  });
});

test('an exam is scored exactly once wherever the app is killed', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('answer', 'answer', 'answer', 'wait', 'submit'),
    questionIndex: fc.nat(QUESTION_COUNT - 1),
    clockOffsetMin: fc.integer({ min: -60, max: 6 }),
    kill: fc.constantFrom('none', 'beforeWrite', 'afterWrite'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12 }), async (steps) => {
      let runtime = await killAndRelaunch(new MemoryStorage());
      runtime.examRunner.startExam(PAPER);
      await runtime.database.flush();
      for (const { action, questionIndex, clockOffsetMin, kill } of steps) {
        const { examRunner, database, storage } = runtime;
        if (action === 'wait') jest.setSystemTime(Date.now() + clockOffsetMin * 60_000);
        if (action === 'answer')
          examRunner.updateSheet((sheet) => chooseOption(sheet, questionIndex, 0));
        if (action === 'submit') examRunner.submitSection();
        examRunner.checkClock();
        if (kill !== 'beforeWrite') await database.flush();
        if (kill !== 'none') runtime = await killAndRelaunch(storage);
      }
      runtime.examRunner.submitSection();
      await runtime.database.flush();
      const state = await describeState(await killAndRelaunch(runtime.storage));
      expect(state).toMatchObject({ buildCount: 1, runningAnswerCount: null });
      expect(state.scoredAnswerCounts).toEqual([state.attemptCount]);
    }),
    { seed: 5, numRuns: 60 },
  );
});
