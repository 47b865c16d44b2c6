import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { createScriptedAdapter } from '../../dev/testing/scriptedAdapter';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { MAX_QUEUED_REPORTS } from './reportQueue';

const createReport = (id) => ({ id, itemId: 'fees-mcq-1', reason: 'typo', message: '' });

/** Returns the list to which the id of each posted report is appended. */
function respondWith(runtime, response) {
  const postedIds = [];
  runtime.http.defaults.adapter = createScriptedAdapter(({ data }) => {
    postedIds.push(JSON.parse(data).id);
    return response;
  });
  return postedIds;
}

afterEach(() => jest.restoreAllMocks());

test('reports made offline are sent once, in order, after a restart', async () => {
  const storage = new MemoryStorage();
  const { reportQueue, database } = await loadTestRuntime({ storage });
  expect(await reportQueue.submitReport(createReport('first'))).toBe('queued');
  await reportQueue.submitReport(createReport('second'));
  await database.flush();

  const restarted = await loadTestRuntime({ storage: storage.clone() });
  const postedIds = respondWith(restarted, { status: 202 });
  await Promise.all([1, 2].map(() => restarted.reportQueue.sendQueuedReports()));
  expect(postedIds).toEqual(['first', 'second']);
});

test.each([200, 400, 408, 500])('status %i without an API error keeps it', async (status) => {
  const runtime = await loadTestRuntime();
  respondWith(runtime, { status, data: '<html></html>' });
  expect(await runtime.reportQueue.submitReport(createReport('first'))).toBe('queued');
  expect(runtime.reportQueue.getState().reports).toHaveLength(1);
});

test('after a 429 nothing is sent until Retry-After has passed', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  const runtime = await loadTestRuntime();
  respondWith(runtime, { status: 429, headers: { 'retry-after': '90' } });
  expect(await runtime.reportQueue.submitReport(createReport('first'))).toBe('rateLimited');

  const postedIds = respondWith(runtime, { status: 202 });
  now.mockReturnValue(89_999);
  await runtime.reportQueue.sendQueuedReports();
  expect(postedIds).toEqual([]);
  now.mockReturnValue(90_000);
  await runtime.reportQueue.sendQueuedReports();
  expect(postedIds).toEqual(['first']);
});

test('a report that the API rejects does not block the queue', async () => {
  const runtime = await loadTestRuntime();
  respondWith(runtime, { status: 400, data: { errorCode: 'invalid_request' } });
  expect(await runtime.reportQueue.submitReport(createReport('first'))).toBe('rejected');
  const postedIds = respondWith(runtime, { status: 202 });
  expect(await runtime.reportQueue.submitReport(createReport('second'))).toBe('sent');
  expect(postedIds).toEqual(['second']);
});

test('a full queue refuses a report and drops none', async () => {
  const { reportQueue } = await loadTestRuntime();
  const reports = Array.from({ length: MAX_QUEUED_REPORTS }, (_, id) => createReport(`${id}`));
  reportQueue.setState({ reports });
  expect(await reportQueue.submitReport(createReport('extra'))).toBe('queueFull');
  expect(reportQueue.getState().reports).toEqual(reports);
});

test('deleting an account drops the queued reports that carry its address', async () => {
  const { reportQueue, accountDeletion } = await loadTestRuntime();
  await reportQueue.submitReport({ ...createReport('first'), replyEmail: 'Ann@example.com' });
  await reportQueue.submitReport(createReport('second'));
  accountDeletion.setState({ userId: 'ann', email: 'ann@example.com' });
  expect(reportQueue.getState().reports).toEqual([createReport('second')]);
});
