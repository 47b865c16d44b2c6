import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { readEssayDocument, readExamDocument } from '../services/storage/documentStorage';
import { countPendingRecords } from '../services/sync/partitions';
import deviceDataV1 from './fixtures/deviceData.v1.json';

// A fixture is a phone's whole storage at one schemaVersion. It is never edited.

describe.each([[1, deviceDataV1]])('device data of version %i', (_, values) => {
  let runtime;

  function loadFixture(entries) {
    return loadTestRuntime({ storage: new MemoryStorage(new Map(entries)) });
  }

  beforeAll(async () => {
    runtime = await loadFixture(Object.entries(values));
  });

  test('opens without damage', () => {
    expect(runtime.database.health.getState().hasDamagedData).toBe(false);
  });

  test('keeps the content and its exhibits', async () => {
    expect(runtime.content.getState().catalog).toMatchObject({
      items: [{ id: 'deeds-mcq-1' }, { id: 'deeds-mcq-2' }],
      examFormats: [expect.anything()],
      essayPrompts: [expect.anything()],
    });
    expect(await runtime.exhibits.readImage('grid')).toMatch(/^data:image\/png/);
  });

  test('keeps the answers and hard marks', () => {
    const { statsByItemId } = runtime.summary.getState();
    expect(statsByItemId.get('deeds-mcq-1')).toMatchObject({ seen: 203, isHard: false });
    expect(statsByItemId.get('deeds-mcq-2')).toMatchObject({ seen: 2, isHard: true });
  });

  test('holds a history that rebuilds the same stats as its snapshot', async () => {
    const rebuilt = await loadFixture(
      Object.entries(values).filter(([key]) => !key.startsWith('summary/')),
    );
    expect(rebuilt.summary.getState().statsByItemId).toEqual(
      runtime.summary.getState().statsByItemId,
    );
  });

  test('keeps the finished exam and the scored essay', async () => {
    const { exams, essays } = runtime.summary.getState();
    expect((await readExamDocument(runtime.database, exams[0].id)).value.state).toBe('submitted');
    expect((await readEssayDocument(runtime.database, essays[0].id)).value.text).toBe(
      '§ 1 applies.',
    );
  });

  test('keeps the running exam and the essay draft', () => {
    expect(runtime.examRunner.store.getState().exam).not.toBeNull();
    expect(runtime.essayDrafts.getState().drafts).toMatchObject([{ text: 'Question presented' }]);
  });

  test('keeps the account and what waits to be uploaded', () => {
    const { account } = runtime.session.getState();
    expect(account.email).toBe('ann@example.com');
    expect(countPendingRecords(runtime.log, account.userId)).toBe(3);
    expect(runtime.reportQueue.getState().reports).toMatchObject([{ message: 'A typo' }]);
  });

  test('keeps the settings, the entitlement and the build counter', () => {
    expect(runtime.settings.getState().profile.examDate).toBe('2027-04-15');
    expect(runtime.entitlement.getState().isPremium).toBe(true);
    expect(runtime.usage.getState().examBuildsUsed).toBe(2);
  });
});
