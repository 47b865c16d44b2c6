import { ANN, BEN, createStandIn, listServerIds, TestDevice } from '../../dev/testing/TestDevice';

// Fake timers discard the write retries of a killed app. Yielding to the event loop needs them to run.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

/**
 * Runs `act` with the first, second, … storage write failing, until it completes with none failing.
 * Each time the app is then killed, and `verify` gets the next launch.
 */
async function failEachWrite({ arrange, act, verify }) {
  let allowedWriteCount = 0;
  for (let isComplete = false; !isComplete; allowedWriteCount += 1) {
    const device = await TestDevice.launch(createStandIn());
    await arrange(device);
    await device.runtime.database.flush();
    jest.setSystemTime(Date.now() + 60_000);
    device.storage.remainingWriteCount = allowedWriteCount;
    await act(device).catch((error) => expect(error.message).toMatch('disk full'));
    await device.runtime.database.flush().catch(() => undefined);
    isComplete = device.storage.remainingWriteCount > 0;
    await device.relaunch();
    expect(device.runtime.database.health.getState().hasDamagedData).toBe(false);
    await verify(device);
  }
  expect(allowedWriteCount).toBeGreaterThan(2);
}

async function uploadFromAnotherDevice(api, answerCount) {
  const tablet = await TestDevice.launch(api, ANN);
  tablet.recordAnswers(answerCount, 'other-item');
  await tablet.sync();
  api.pageSize = 100;
}

test('a sign-in merge survives each failed write', () =>
  failEachWrite({
    async arrange(device) {
      await uploadFromAnotherDevice(device.api, 250);
      device.recordAnswers(60);
    },
    act: (device) => device.signIn(ANN).then(() => device.sync()),
    async verify(device) {
      expect([60, 160, 260, 310]).toContain(device.countVisibleAnswers());
      if (!device.getAccount()) await device.signIn(ANN);
      await device.sync();
      expect(device.countVisibleAnswers()).toBe(310);
      expect(listServerIds(device.api, ANN)).toHaveLength(310);
    },
  }));

test("a failed write during a change of account never gives one's records to the other", () =>
  failEachWrite({
    async arrange(device) {
      await device.signIn(ANN);
      device.recordAnswers(2);
    },
    async act(device) {
      await device.signOut();
      device.recordAnswers(1);
      await device.signIn(BEN);
      await device.sync();
    },
    async verify(device) {
      await device.sync();
      await device.signOut();
      await device.signIn(ANN);
      await device.sync();
      const annIds = listServerIds(device.api, ANN);
      expect(annIds.length).toBeGreaterThanOrEqual(2);
      expect(listServerIds(device.api, BEN).filter((id) => annIds.includes(id))).toEqual([]);
    },
  }));

test("an account's reset survives each failed write", () =>
  failEachWrite({
    async arrange(device) {
      await uploadFromAnotherDevice(device.api, 250);
      await device.signIn(ANN);
      device.recordAnswers(60);
      device.recordExam();
      await device.sync();
      device.recordAnswers(10);
    },
    act: (device) => device.resetProgress(),
    async verify(device) {
      expect([0, 320]).toContain(device.countVisibleAnswers());
      await device.sync();
      expect(device.countVisibleAnswers()).toBe(0);
      expect(device.runtime.summary.getState().exams).toHaveLength(1);
    },
  }));

test("a guest's reset happens wholly or not at all", () =>
  failEachWrite({
    async arrange(device) {
      device.recordAnswers(250);
      device.recordExam();
      await device.runtime.summary.saveSnapshotIfStale();
    },
    act: (device) => device.resetProgress(),
    async verify(device) {
      expect([0, 250]).toContain(device.countVisibleAnswers());
      expect(device.runtime.summary.getState().exams).toHaveLength(1);
    },
  }));
