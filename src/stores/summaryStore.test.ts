import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { CHUNK_SIZE } from '../services/storage/progressLog';

function recordAnswers(runtime, answerCount, itemCount = 100) {
  for (let index = 0; index < answerCount; index += 1) {
    runtime.recorder.recordAnswer({
      itemId: `item-${index % itemCount}`,
      mode: 'mcq',
      correct: index % 3 > 0,
    });
  }
  return runtime.database.flush();
}

async function createStoredHistory(answerCount) {
  const storage = new MemoryStorage();
  const runtime = await loadTestRuntime({ storage });
  await recordAnswers(runtime, answerCount);
  const getChunkKey = (index) => `progress/${runtime.log.listPartitions()[0].id}/${index}`;
  return { storage, runtime, getChunkKey };
}

function countAnswers(runtime) {
  return [...runtime.summary.getState().statsByItemId.values()].reduce(
    (total, { seen }) => total + seen,
    0,
  );
}

const relaunch = (storage) => loadTestRuntime({ storage });

test('20,000 attempts are all read after a restart', async () => {
  const { storage } = await createStoredHistory(20_000);
  expect(countAnswers(await relaunch(storage))).toBe(20_000);
});

test('an answer writes as much after 5,000 attempts as after 100', async () => {
  async function measureAnswer(answerCount) {
    const { storage, runtime } = await createStoredHistory(answerCount);
    await recordAnswers(runtime, 1);
    return storage.writeSizes.at(-1);
  }
  expect((await measureAnswer(5000)) - (await measureAnswer(100))).toBeLessThan(10);
});

describe('with a snapshot', () => {
  async function createSnapshotAndAnswer() {
    const history = await createStoredHistory(20 * CHUNK_SIZE);
    await history.runtime.summary.saveSnapshotIfStale();
    await recordAnswers(history.runtime, 3);
    return { ...history, storage: history.storage.clone() };
  }

  test('launch reads no chunk that it covers', async () => {
    const { storage, getChunkKey } = await createSnapshotAndAnswer();
    await relaunch(storage);
    expect(storage.readKeys).not.toContain(getChunkKey(19));
  });

  test('launch restores the same summary', async () => {
    const { storage, runtime } = await createSnapshotAndAnswer();
    expect((await relaunch(storage)).summary.getState()).toEqual(runtime.summary.getState());
  });

  test('a corrupt shard is rebuilt from the log', async () => {
    const { storage, runtime } = await createSnapshotAndAnswer();
    storage.values.set('summary/stats/0', '{broken');
    expect((await relaunch(storage)).summary.getState()).toEqual(runtime.summary.getState());
  });
});

describe('with damaged storage', () => {
  test('a corrupt chunk loses only its own records', async () => {
    const { storage, getChunkKey } = await createStoredHistory(3 * CHUNK_SIZE);
    storage.values.set(getChunkKey(1), '{broken');
    expect(countAnswers(await relaunch(storage))).toBe(2 * CHUNK_SIZE);
  });

  test('an unreadable last chunk is not overwritten by the next answer', async () => {
    const { storage, getChunkKey } = await createStoredHistory(10);
    storage.unreadableKeys.add(getChunkKey(0));
    await recordAnswers(await relaunch(storage), 1);
    expect(countAnswers(await relaunch(storage.clone()))).toBe(11);
  });

  test('a corrupt manifest is read from its copy', async () => {
    const { storage } = await createStoredHistory(10);
    storage.values.set('progress/manifest', '{broken');
    expect(countAnswers(await relaunch(storage))).toBe(10);
  });

  test('an unreadable entitlement stops the launch instead of resetting it', async () => {
    const storage = new MemoryStorage();
    storage.unreadableKeys.add('entitlement');
    await expect(relaunch(storage)).rejects.toThrow('entitlement is unreadable');
  });
});

test.each([0, 1, 2, 3])(
  'after write %i of a round fails, the next launch has the answers before it',
  async (writeIndex) => {
    jest.useFakeTimers();
    const { storage, runtime } = await createStoredHistory(CHUNK_SIZE - 2);
    storage.remainingWriteCount = writeIndex;
    for (let index = 0; index < 4; index += 1) await recordAnswers(runtime, 1).catch(() => {});
    expect(countAnswers(await relaunch(storage.clone()))).toBe(CHUNK_SIZE - 2 + writeIndex);
    jest.useRealTimers();
  },
);

test('another account’s records leave the summary at once', async () => {
  const runtime = await loadTestRuntime();
  runtime.session.setState({
    account: { userId: 'first', email: 'first@example.com' },
    visibleUserId: 'first',
  });
  await recordAnswers(runtime, 5);
  runtime.session.setState({
    account: { userId: 'second', email: 'second@example.com' },
    visibleUserId: 'second',
  });
  void runtime.summary.refresh();
  expect(countAnswers(runtime)).toBe(0);
});

test('an answer given during a refresh is counted once', async () => {
  const { runtime } = await createStoredHistory(5);
  const [partition] = runtime.log.listPartitions();
  const { records } = await runtime.log.readRange(partition.id, 0, 5);
  runtime.log.append(runtime.log.createPartition(null, 'server').id, records.map(withNewId));
  const refresh = runtime.summary.refresh();
  await Promise.resolve();
  await recordAnswers(runtime, 1);
  await refresh;
  expect(countAnswers(runtime)).toBe(11);
});

function withNewId(record) {
  return { ...record, data: { ...record.data, id: randomUUID() } };
}

test('stats do not depend on the order in which records arrive', async () => {
  const attempt = fc.record({
    id: fc.uuid(),
    itemId: fc.constantFrom('first', 'second'),
    mode: fc.constant('tf'),
    correct: fc.boolean(),
    answeredAt: fc.integer({ min: 1, max: 8 }).map((day) => `2027-01-0${day}T12:00:00Z`),
  });
  async function deriveStats(batches) {
    const { log, summary } = await loadTestRuntime();
    const partition = log.createPartition(null, 'server');
    for (const batch of batches) {
      log.append(
        partition.id,
        batch.map((data) => ({ kind: 'attempt', data })),
      );
      await summary.refresh();
    }
    return summary.getState().statsByItemId;
  }
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(attempt, { selector: ({ id }) => id }), async (attempts) => {
      expect(await deriveStats(attempts.map((data) => [data]))).toEqual(
        await deriveStats([attempts]),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
