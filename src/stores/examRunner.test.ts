import { createContent } from '../../dev/testing/contentFixtures';
import {
  createBuildContext,
  createMockEssayPrompt,
  createMockFormat,
  createPaper,
} from '../../dev/testing/examFixtures';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { chooseOption } from '../domain/exams/answerSheet';
import { buildMockPaper } from '../domain/exams/mockExam';
import { readExamDocument } from '../services/storage/documentStorage';

const STARTED_AT = Date.parse('2027-03-01T10:00:00Z');

const getExam = (runtime) => runtime.examRunner.store.getState().exam;
const setMinute = (minute) => jest.setSystemTime(STARTED_AT + minute * 60_000);

async function startExam(paper = createPaper()) {
  const storage = new MemoryStorage();
  const runtime = await loadTestRuntime({ storage });
  const examId = runtime.examRunner.startExam(paper);
  return { ...runtime, storage, examId };
}

async function relaunchApp({ database, storage }) {
  await database.flush();
  const runtime = await loadTestRuntime({ storage: storage.clone() });
  runtime.examRunner.checkClock();
  return runtime;
}

function answerCorrectly(runtime, questionIndex) {
  const { options, answer } = getExam(runtime).paper.questions[questionIndex];
  runtime.examRunner.updateSheet((sheet) =>
    chooseOption(sheet, questionIndex, options.indexOf(answer)),
  );
}

function signIn({ session }, userId) {
  session.setState({ account: { userId, email: `${userId}@example.com` }, visibleUserId: userId });
}

beforeEach(() => jest.useFakeTimers({ now: STARTED_AT, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('builds', () => {
  test('a double start uses one build', async () => {
    const { examRunner, usage } = await startExam();
    expect(examRunner.startExam(createPaper())).toBeNull();
    expect(usage.getState().examBuildsUsed).toBe(1);
  });

  test('a sixth free build is refused', async () => {
    const { examRunner, usage } = await loadTestRuntime();
    usage.setState({ examBuildsUsed: 5 });
    expect(examRunner.startExam(createPaper())).toBeNull();
  });

  test('a premium build is neither limited nor counted', async () => {
    const { examRunner, usage, entitlement } = await loadTestRuntime();
    usage.setState({ examBuildsUsed: 5 });
    entitlement.setState({ isPremium: true });
    expect(examRunner.startExam(createPaper())).not.toBeNull();
    expect(usage.getState().examBuildsUsed).toBe(5);
  });

  test('discarding records nothing and leaves no value behind', async () => {
    const runtime = await startExam();
    answerCorrectly(runtime, 0);
    runtime.examRunner.discardExam(runtime.examId);
    const { log, usage } = await relaunchApp(runtime);
    expect([log.listPartitions(), usage.getState().examBuildsUsed]).toEqual([[], 1]);
    expect([...runtime.storage.values.keys()].join()).not.toContain(runtime.examId);
  });
});

describe('time', () => {
  test('an exam that ran out while the app was closed ends at its deadline', async () => {
    const runtime = await startExam();
    answerCorrectly(runtime, 0);
    setMinute(90);
    const [exam] = (await relaunchApp(runtime)).summary.getState().exams;
    expect(exam).toMatchObject({ state: 'expired', scorePct: 10 });
    expect(Date.parse(exam.endedAt) - Date.parse(exam.startedAt)).toBe(5 * 60_000);
  });

  test('an answer after the deadline does not count', async () => {
    const runtime = await startExam();
    setMinute(6);
    answerCorrectly(runtime, 0);
    expect(runtime.summary.getState().exams).toMatchObject([{ state: 'expired', scorePct: 0 }]);
  });

  test('an untimed exam never expires', async () => {
    const runtime = await startExam(createPaper({ timeLimitMin: undefined }));
    setMinute(100_000);
    expect(getExam(await relaunchApp(runtime)).id).toBe(runtime.examId);
  });

  test('each section has its own limit, and a break uses none of it', async () => {
    const essayPrompts = [createMockEssayPrompt('memo')];
    const context = createBuildContext(
      createContent([{ id: 'fees', mcqCount: 4 }], { essayPrompts }),
    );
    const format = createMockFormat([{ mcqCount: 2 }, { mcqCount: 2, essayCount: 1 }]);
    const runtime = await startExam(buildMockPaper(format, context));
    const { examRunner, database, examId } = runtime;
    setMinute(60);
    examRunner.checkClock();
    examRunner.startNextSection();
    answerCorrectly(runtime, 2);
    examRunner.setEssayText('My essay');
    setMinute(63.01);
    examRunner.submitSection();
    expect((await readExamDocument(database, examId)).value).toMatchObject({
      scorePct: 25,
      sections: [
        { elapsedSeconds: 600 },
        { elapsedSeconds: 180, essayPromptId: 'memo', essayText: 'My essay' },
      ],
    });
  });
});

describe('ownership', () => {
  test("a guest's exam joins the account that signs in", async () => {
    const runtime = await startExam();
    signIn(runtime, 'ann');
    runtime.examRunner.submitSection();
    expect(runtime.log.listPartitions()).toMatchObject([{ ownerId: 'ann', length: 1 }]);
  });

  test('an exam that ends after a sign-out is recorded for its owner', async () => {
    const runtime = await startExam();
    signIn(runtime, 'ann');
    runtime.session.setState({ account: null });
    runtime.examRunner.submitSection();
    expect(runtime.log.listPartitions()).toMatchObject([{ ownerId: 'ann', length: 1 }]);
  });

  test('another account neither sees nor replaces an exam', async () => {
    const runtime = await startExam();
    signIn(runtime, 'ann');
    signIn(runtime, 'bob');
    expect(getExam(runtime)).toBeNull();
    runtime.examRunner.startExam(createPaper());
    const relaunched = await relaunchApp(runtime);
    signIn(relaunched, 'ann');
    expect(getExam(relaunched).id).toBe(runtime.examId);
  });

  test.each([
    ['ann', false],
    ['bob', true],
  ])("after deleting %s, ann's exam is kept: %j", async (userId, expected) => {
    const runtime = await startExam();
    signIn(runtime, 'ann');
    runtime.accountDeletion.setState({ userId });
    expect(getExam(await relaunchApp(runtime)) !== null).toBe(expected);
  });
});

describe('storage', () => {
  test('the last answer of 100 is a write of under 1,500 characters', async () => {
    const runtime = await startExam(createPaper({ questionCount: 100 }));
    for (let index = 0; index < 100; index += 1) {
      answerCorrectly(runtime, index);
      await runtime.database.flush();
    }
    expect(runtime.storage.writeSizes.at(-1)).toBeLessThan(1500);
  });

  test('an exam that cannot be read opens at a later launch', async () => {
    const { database, storage, examId } = await startExam();
    await database.flush();
    storage.unreadableKeys.add(`exams/${examId}/sheet`);
    const damaged = await loadTestRuntime({ storage });
    expect(getExam(damaged)).toBeNull();
    expect(getExam(await relaunchApp({ ...damaged, storage })).id).toBe(examId);
  });

  test('a corrupt exam is reported and does not block a new one', async () => {
    const runtime = await startExam();
    await runtime.database.flush();
    runtime.storage.values.set(`exams/${runtime.examId}/paper`, '{');
    const { database, examRunner } = await relaunchApp(runtime);
    expect(database.health.getState().hasDamagedData).toBe(true);
    expect(examRunner.startExam(createPaper())).not.toBeNull();
  });
});
