import { createContent } from '../../dev/testing/contentFixtures';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { createResponseAdapter, loadTestRuntime } from '../../dev/testing/testRuntime';
import { ContentWriteError } from './contentStore';

const INITIAL = createContent([
  { id: 'fees', mcqCount: 1 },
  { id: 'duty', mcqCount: 1 },
]);
const UPDATE = createContent([{ id: 'fees', version: 2, tfCount: 1 }], {
  isComplete: false,
  updatedAt: '2027-02-01T00:00:00Z',
});

const listItemIds = (runtime) => runtime.content.getState().catalog.items.map(({ id }) => id);

async function prepareDownload(response) {
  const storage = new MemoryStorage();
  const runtime = await loadTestRuntime({ storage, content: INITIAL });
  runtime.http.defaults.adapter = createResponseAdapter(response);
  return { storage, runtime };
}

test('an update is there after a restart', async () => {
  const { storage, runtime } = await prepareDownload(UPDATE);
  await runtime.content.download();
  expect(listItemIds(await loadTestRuntime({ storage }))).toEqual(['fees-tf-1', 'duty-mcq-1']);
});

test('a response with no new publish changes nothing', async () => {
  const { runtime } = await prepareDownload(createContent([], { isComplete: false }));
  await runtime.content.download();
  expect(listItemIds(runtime)).toEqual(['fees-mcq-1', 'duty-mcq-1']);
});

test.each([
  ['cut-off JSON', JSON.stringify(UPDATE).slice(0, 200)],
  ['a Wi-Fi portal’s page', '<html>Sign in</html>'],
  ['an item without an answer', { ...UPDATE, items: [{ ...UPDATE.items[0], answer: undefined }] }],
])('%s leaves the stored content as it was', async (_, response) => {
  const { storage, runtime } = await prepareDownload(response);
  const expectedValues = new Map(storage.values);
  await expect(runtime.content.download()).rejects.toThrow();
  expect(storage.values).toEqual(expectedValues);
});

test('a failed write leaves the content as it was', async () => {
  const { storage, runtime } = await prepareDownload(UPDATE);
  storage.remainingWriteCount = 0;
  await expect(runtime.content.download()).rejects.toBeInstanceOf(ContentWriteError);
  expect(listItemIds(runtime)).toEqual(['fees-mcq-1', 'duty-mcq-1']);
  expect(listItemIds(await loadTestRuntime({ storage }))).toEqual(['fees-mcq-1', 'duty-mcq-1']);
});

test('with one set corrupt, the others open and the next download is complete', async () => {
  const { storage } = await prepareDownload(UPDATE);
  storage.values.set('content/set/fees', '{broken');
  const runtime = await loadTestRuntime({ storage });
  expect(listItemIds(runtime)).toEqual(['duty-mcq-1']);
  expect(runtime.content.getState().updatedAt).toBeNull();
});

test('the stats of a removed item are kept', async () => {
  const { runtime } = await prepareDownload(UPDATE);
  runtime.recorder.recordAnswer({ itemId: 'fees-mcq-1', mode: 'mcq', correct: true });
  await runtime.content.download();
  expect(runtime.summary.getState().statsByItemId.get('fees-mcq-1').seen).toBe(1);
});
