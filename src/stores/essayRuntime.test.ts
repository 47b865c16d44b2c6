import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';

let storage;
let runtime;

beforeEach(async () => {
  storage = new MemoryStorage();
  runtime = await loadTestRuntime({ storage });
});

function writeDraft(ownerId, text) {
  const { id } = runtime.essayDrafts.createDraft({ ownerId, promptId: 'memo', isTimerOnly: false });
  runtime.essayDrafts.updateDraft(id, { text });
  return id;
}

function signIn(userId) {
  const account = { userId, email: `${userId}@example.com` };
  runtime.session.setState({ account, visibleUserId: userId });
}

async function listDraftsAfterRestart() {
  await runtime.database.flush();
  const { essayDrafts } = await loadTestRuntime({ storage: storage.clone() });
  return essayDrafts.getState().drafts.map(({ ownerId, text }) => [ownerId, text]);
}

test("a guest's draft joins the next account, beside that account's own", async () => {
  writeDraft('ann', 'Signed in');
  writeDraft(null, 'As a guest');
  signIn('ann');
  expect(await listDraftsAfterRestart()).toEqual([
    ['ann', 'Signed in'],
    ['ann', 'As a guest'],
  ]);
});

test("an account's draft does not move to another account", async () => {
  writeDraft('ann', 'By Ann');
  signIn('bob');
  expect(await listDraftsAfterRestart()).toEqual([['ann', 'By Ann']]);
});

test("deleting an account removes its drafts from storage, and nobody else's", async () => {
  writeDraft('ann', 'By Ann');
  writeDraft('bob', 'By Bob');
  await runtime.database.flush();
  runtime.accountDeletion.setState({ userId: 'ann' });
  expect(await listDraftsAfterRestart()).toEqual([['bob', 'By Bob']]);
  expect([...storage.values.values()].join()).not.toContain('By Ann');
});

test('a keystroke does not rewrite other drafts', async () => {
  writeDraft(null, 'x'.repeat(20_000));
  const id = writeDraft(null, 'A');
  await runtime.database.flush();
  runtime.essayDrafts.updateDraft(id, { text: 'An' });
  await runtime.database.flush();
  expect(storage.writeSizes.at(-1)).toBeLessThan(300);
});

test('a draft that is unreadable at one launch is back at the next', async () => {
  const id = writeDraft(null, 'First');
  await runtime.database.flush();
  storage.unreadableKeys.add(`essays/draft/${id}`);
  runtime = await loadTestRuntime({ storage });
  writeDraft(null, 'Second');
  expect(await listDraftsAfterRestart()).toEqual([
    [null, 'First'],
    [null, 'Second'],
  ]);
});
