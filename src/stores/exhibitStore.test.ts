import {
  createExhibitAdapter,
  createExhibitContent,
  EXHIBIT_URI,
} from '../../dev/testing/exhibitFixtures';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { createResponseAdapter, loadTestRuntime } from '../../dev/testing/testRuntime';

let storage;
let runtime;

beforeEach(async () => {
  storage = new MemoryStorage();
  runtime = await loadTestRuntime({ storage, content: createExhibitContent(['grid', 'tree']) });
});

async function downloadExhibits(readyIds) {
  runtime.http.defaults.adapter = createExhibitAdapter(readyIds);
  const missingCount = await runtime.exhibits.downloadMissing();
  await runtime.database.flush();
  return missingCount;
}

const listStoredIds = () => runtime.exhibits.getState().exhibits.map(({ id }) => id);

test('after a restart an image is read offline, and only when asked for', async () => {
  await downloadExhibits(['grid', 'tree']);
  const restartedStorage = storage.clone();
  const { exhibits } = await loadTestRuntime({ storage: restartedStorage });
  expect(await exhibits.downloadMissing()).toBe(0);
  expect(restartedStorage.readKeys).not.toContain('exhibits/image/grid');
  expect(await exhibits.readImage('grid')).toBe(EXHIBIT_URI);
});

test('an exhibit that is not ready holds back no other, and is fetched later', async () => {
  expect(await downloadExhibits(['tree'])).toBe(1);
  expect(await downloadExhibits(['grid'])).toBe(0);
  expect(listStoredIds()).toEqual(['tree', 'grid']);
});

test("a Wi-Fi portal's page is not stored as an image", async () => {
  runtime.http.defaults.adapter = createResponseAdapter('<html></html>');
  expect(await runtime.exhibits.downloadMissing()).toBe(2);
});

test('an image that does not fit on the disk counts as missing', async () => {
  storage.remainingWriteCount = 0;
  expect(await downloadExhibits(['grid', 'tree'])).toBe(2);
});

test('an exhibit that leaves the catalog is kept for the exams that show it', async () => {
  await downloadExhibits(['grid', 'tree']);
  const update = { ...createExhibitContent(['tree']), updatedAt: '2027-02-01T00:00:00Z' };
  runtime.http.defaults.adapter = createResponseAdapter(update);
  await runtime.content.download();
  await downloadExhibits([]);
  expect(await runtime.exhibits.readImage('grid')).toBe(EXHIBIT_URI);
});

test('a corrupt image is downloaded again', async () => {
  await downloadExhibits(['grid', 'tree']);
  storage.values.set('exhibits/image/grid', '{');
  expect(await runtime.exhibits.readImage('grid')).toBeNull();
  await downloadExhibits(['grid']);
  expect(await runtime.exhibits.readImage('grid')).toBe(EXHIBIT_URI);
});

test('the aspect ratio comes from the image’s header', async () => {
  await downloadExhibits(['grid']);
  expect(runtime.exhibits.getState().exhibits).toEqual([{ id: 'grid', aspectRatio: 2 }]);
});

test('an unreadable index does not stop the launch', async () => {
  storage.unreadableKeys.add('exhibits/index');
  expect((await loadTestRuntime({ storage })).exhibits.getState().exhibits).toEqual([]);
});
