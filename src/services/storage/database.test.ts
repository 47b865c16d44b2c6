import * as v from 'valibot';

import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import { Database } from './database';
import { encodeValue } from './storedValue';

function openDatabase(texts = {}) {
  const storage = new MemoryStorage(new Map(Object.entries(texts)));
  return { storage, database: new Database(storage) };
}

beforeEach(() => jest.useFakeTimers());

test('the writes of one synchronous block are one transaction', async () => {
  const { storage, database } = openDatabase();
  database.write('first', 1);
  database.write('second', 2);
  await database.flush();
  expect(storage.writeSizes).toHaveLength(1);
});

test('a removed key leaves the storage', async () => {
  const { storage, database } = openDatabase({ key: encodeValue(1) });
  database.remove('key');
  await database.flush();
  expect(storage.values.size).toBe(0);
});

describe('when the disk is full', () => {
  async function failWrite() {
    const { storage, database } = openDatabase({ key: encodeValue(1) });
    storage.remainingWriteCount = 0;
    database.write('key', 2);
    await expect(database.flush()).rejects.toThrow('disk full');
    return { storage, database };
  }

  test('the failure is reported', async () => {
    const { database } = await failWrite();
    expect(database.health.getState().hasWriteError).toBe(true);
  });

  test('the pending value can be read', async () => {
    const { database } = await failWrite();
    expect((await database.read('key', v.number())).value).toBe(2);
  });

  test('the write is retried until it succeeds', async () => {
    const { storage, database } = await failWrite();
    await jest.advanceTimersByTimeAsync(10_000);
    storage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(storage.values.get('key')).toBe(encodeValue(2));
    expect(database.health.getState().hasWriteError).toBe(false);
  });
});

test.each([
  ['cut-off JSON', '{"schemaVersion":1,"val', 'corrupt'],
  ['a value of the wrong type', encodeValue('text'), 'corrupt'],
  ['a value from a later release', '{"schemaVersion":999,"value":1}', 'unreadable'],
])('%s is not read as a value', async (_, text, expectedStatus) => {
  const { database } = openDatabase({ key: text });
  expect((await database.read('key', v.number())).status).toBe(expectedStatus);
});

test('corrupt text is kept when its key is written again', async () => {
  const { storage, database } = openDatabase({ key: '{broken' });
  await database.read('key', v.number());
  database.write('key', 1);
  await database.flush();
  expect(storage.values.get('corrupt/key')).toBe('{broken');
});

test('one unreadable key does not hide the others', async () => {
  const { storage, database } = openDatabase({ first: encodeValue(1), second: encodeValue(2) });
  storage.unreadableKeys.add('first');
  const results = await database.readMany(['first', 'second'], v.number());
  expect(results).toEqual([{ status: 'unreadable' }, { status: 'found', value: 2 }]);
});
