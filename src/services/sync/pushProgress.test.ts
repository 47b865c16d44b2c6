import {
  interceptPath,
  lostResponseNetwork,
  offlineNetwork,
  onlineNetwork,
} from '../../../dev/testing/standInAdapter';
import { ANN, createStandIn, listServerIds, TestDevice } from '../../../dev/testing/TestDevice';
import { countFailedRecords, countPendingRecords } from './partitions';

let api;
let device;

beforeEach(async () => {
  api = createStandIn();
  device = await TestDevice.launch(api, ANN);
});

function getQueueCounts() {
  const { userId } = device.getAccount();
  return {
    pending: countPendingRecords(device.runtime.log, userId),
    failed: countFailedRecords(device.runtime.log, userId),
  };
}

const countBatch = (request) => JSON.parse(request.body).attempts.length;

test('an answer to an item that the server no longer has is stored', async () => {
  device.recordAnswers(1, 'removed-item');
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(1);
});

test('300 queued answers and one more during the upload make 301', async () => {
  device.network = offlineNetwork;
  device.recordAnswers(300);
  await expect(device.sync()).rejects.toThrow('Network Error');
  device.network = interceptPath('/attempts', (request, forward) => {
    if (countBatch(request) === 300) device.recordAnswers(1);
    return forward();
  });
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(301);
  expect(getQueueCounts()).toEqual({ pending: 0, failed: 0 });
});

test('a queue of 1,200 goes up in batches of at most 500', async () => {
  const batchSizes = [];
  device.network = interceptPath('/attempts', (request, forward) => {
    batchSizes.push(countBatch(request));
    return forward();
  });
  device.recordAnswers(1200);
  await device.sync();
  expect(batchSizes).toEqual([500, 500, 200]);
});

test.each([false, true])('a lost response stores once (relaunch: %s)', async (isRelaunched) => {
  device.recordAnswers(3);
  device.network = interceptPath('/attempts', lostResponseNetwork);
  await expect(device.sync()).rejects.toThrow('Network Error');
  if (isRelaunched) await device.relaunch();
  device.network = onlineNetwork;
  await device.sync();
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(3);
  expect(device.countVisibleAnswers()).toBe(3);
});

test.each([
  [200, '<html>Accept the terms to go online</html>'],
  [400, '<html>Bad request</html>'],
  [408, undefined],
  [413, { errorCode: 'body_too_large', message: '' }],
  [429, { errorCode: 'rate_limited', message: '' }],
  [500, { errorCode: 'internal', message: '' }],
  [502, '<html>Bad gateway</html>'],
])('status %i marks no record failed or synced', async (status, body) => {
  device.recordAnswers(4);
  device.network = interceptPath('/attempts', () => ({ status, body }));
  await expect(device.sync()).rejects.toThrow();
  expect(getQueueCounts()).toEqual({ pending: 4, failed: 0 });
});

test('a 413 splits the batch', async () => {
  device.recordAnswers(10);
  device.network = interceptPath('/attempts', (request, forward) =>
    countBatch(request) > 3 ? { status: 413 } : forward(),
  );
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(10);
});

test('a 422 fails the records that it names, keeps them here and stores the rest', async () => {
  device.recordAnswers(2);
  device.recordAnswers(1, 'x'.repeat(201));
  device.recordAnswers(2);
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(4);
  expect(getQueueCounts()).toEqual({ pending: 0, failed: 1 });
  expect(device.countVisibleAnswers()).toBe(5);
});

test('a 400 is narrowed to the record that causes it', async () => {
  device.recordAnswers(4);
  device.recordAnswers(1, 'malformed');
  device.network = interceptPath('/attempts', (request, forward) =>
    request.body.includes('malformed')
      ? { status: 400, body: { errorCode: 'invalid_request', message: '' } }
      : forward(),
  );
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(4);
  expect(getQueueCounts()).toEqual({ pending: 0, failed: 1 });
});

test('an unreadable chunk stays pending and uploads once it can be read', async () => {
  device.recordAnswers(3);
  await device.runtime.database.flush();
  device.storage.unreadableKeys.add(`progress/${device.runtime.log.listPartitions()[0].id}/0`);
  await expect(device.sync()).rejects.toThrow('unreadable');
  device.storage.unreadableKeys.clear();
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(3);
});

test('an exam whose document is corrupt fails alone', async () => {
  const exam = device.recordExam();
  device.recordAnswers(1);
  await device.runtime.database.flush();
  device.storage.values.set(`progress/document/${exam.id}`, '{');
  await device.sync();
  expect(listServerIds(api, ANN)).toHaveLength(1);
  expect(getQueueCounts()).toEqual({ pending: 0, failed: 1 });
});
