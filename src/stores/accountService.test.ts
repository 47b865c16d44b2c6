import {
  interceptPath,
  lostResponseNetwork,
  offlineNetwork,
  onlineNetwork,
} from '../../dev/testing/standInAdapter';
import { ANN, BEN, createStandIn, listServerIds, TestDevice } from '../../dev/testing/TestDevice';

let api;
let device;

beforeEach(async () => {
  api = createStandIn();
  device = await TestDevice.launch(api);
});

async function signInWithHistory() {
  await device.signIn(ANN);
  device.recordAnswers(3);
  device.recordExam();
  await device.sync();
}

describe('sign-in and sign-out', () => {
  test("a guest's records join the account once, however often it signs in", async () => {
    device.recordAnswers(3);
    for (let count = 0; count < 2; count += 1) {
      await device.signIn(ANN);
      await device.sync();
      await device.signOut();
    }
    expect(listServerIds(api, ANN)).toHaveLength(3);
    expect(device.countVisibleAnswers()).toBe(3);
  });

  test("a sign-in over an open session uploads none of the first account's answers", async () => {
    await device.signIn(ANN);
    device.recordAnswers(3);
    await device.signIn(BEN);
    await device.sync();
    expect(listServerIds(api, BEN)).toEqual([]);
    expect(api.auth.accountsByToken.size).toBe(1);
  });

  test('sign-out revokes the token and removes it from the keychain', async () => {
    await device.signIn(ANN);
    await device.signOut();
    expect(api.auth.accountsByToken.size).toBe(0);
    expect(await device.services.tokenStore.getToken()).toBeNull();
  });

  test("B neither sees nor uploads A's pending answers, which upload when A returns", async () => {
    await device.signIn(ANN);
    device.recordAnswers(2);
    await device.signOut();
    await device.signIn(BEN);
    await device.sync();
    expect(device.countVisibleAnswers()).toBe(0);
    expect(listServerIds(api, BEN)).toEqual([]);
    await device.signOut();
    await device.signIn(ANN);
    await device.sync();
    expect(listServerIds(api, ANN)).toHaveLength(2);
  });

  test('a 401 drops to guest with the data, and the pending answer uploads once', async () => {
    await device.signIn(ANN);
    device.recordAnswers(1);
    api.auth.accountsByToken.clear();
    await expect(device.sync()).rejects.toThrow('401');
    expect(device.runtime.session.getState()).toMatchObject({ account: null, expiredEmail: ANN });
    expect(device.countVisibleAnswers()).toBe(1);
    await device.signIn(ANN);
    await device.sync();
    expect(listServerIds(api, ANN)).toHaveLength(1);
  });

  test('a session whose token is missing from the keychain expires', async () => {
    await device.signIn(ANN);
    await device.services.tokenStore.clearToken();
    await device.sync();
    expect(device.runtime.session.getState()).toMatchObject({ account: null, expiredEmail: ANN });
  });

  test('a keychain that cannot be read fails the sync and keeps the session', async () => {
    await device.signIn(ANN);
    jest.spyOn(device.services.tokenStore, 'getToken').mockRejectedValueOnce(new Error('Locked'));
    await expect(device.sync()).rejects.toThrow('Locked');
    expect(device.getAccount().email).toBe(ANN);
  });

  test.each(['unauthorized', 'account_deleted'])(
    "A's late %s does not touch B",
    async (errorCode) => {
      await device.signIn(ANN);
      device.network = interceptPath('/progress', async () => {
        await device.signOut();
        await device.signIn(BEN);
        device.recordAnswers(1);
        return { status: 401, body: { errorCode, message: '' } };
      });
      await device.sync();
      expect(device.getAccount().email).toBe(BEN);
      expect(device.countVisibleAnswers()).toBe(1);
    },
  );
});

describe('reset', () => {
  test('clears unsynced guest answers too, and keeps exams and the build counter', async () => {
    device.recordAnswers(2);
    device.recordExam();
    device.runtime.usage.setState({ examBuildsUsed: 2 });
    await device.signIn(ANN);
    await device.resetProgress();
    await device.sync();
    expect(device.countVisibleAnswers()).toBe(0);
    expect(device.runtime.summary.getState().exams).toHaveLength(1);
    expect(device.runtime.usage.getState().examBuildsUsed).toBe(2);
    expect(listServerIds(api, ANN)).toHaveLength(1);
  });

  test('needs a connection when signed in', async () => {
    await signInWithHistory();
    device.network = offlineNetwork;
    await expect(device.resetProgress()).rejects.toThrow('Network Error');
    expect(device.countVisibleAnswers()).toBe(3);
  });

  test("a guest's hides the last account's records until it signs in again", async () => {
    await signInWithHistory();
    await device.signOut();
    device.recordAnswers(2);
    device.network = offlineNetwork;
    await device.resetProgress();
    expect(device.countVisibleAnswers()).toBe(0);
    device.network = onlineNetwork;
    await device.signIn(ANN);
    expect(device.countVisibleAnswers()).toBe(3);
  });
});

describe('deletion', () => {
  const deleteAccount = () => device.runtime.accounts.service.deleteAccount();

  test('leaves nothing of the account in storage, and keeps the build counter', async () => {
    await signInWithHistory();
    device.recordAnswers(300, 'studied-item');
    await device.sync();
    device.runtime.usage.setState({ examBuildsUsed: 2 });
    const { userId } = device.getAccount();
    await deleteAccount();
    await device.runtime.database.flush();
    const storedText = JSON.stringify([...device.storage.values]);
    expect(storedText).not.toMatch(new RegExp(`${userId}|${ANN}|studied-item|document`));
    expect(device.runtime.accountDeletion.getState()).toEqual({ userId, email: ANN });
    expect(device.runtime.usage.getState().examBuildsUsed).toBe(2);
  });

  test('reaches another device at its next sync', async () => {
    await signInWithHistory();
    const tablet = await TestDevice.launch(api, ANN);
    await tablet.sync();
    await deleteAccount();
    await expect(tablet.sync()).rejects.toThrow('401');
    expect(tablet.runtime.session.getState()).toMatchObject({ account: null, expiredEmail: null });
    expect(tablet.countVisibleAnswers()).toBe(0);
  });

  test('succeeds when it is repeated after a lost response', async () => {
    await signInWithHistory();
    device.network = lostResponseNetwork;
    await expect(deleteAccount()).rejects.toThrow('Network Error');
    device.network = onlineNetwork;
    await deleteAccount();
    expect(device.countVisibleAnswers()).toBe(0);
  });

  test("does not take a Wi-Fi portal's 200 for success", async () => {
    await signInWithHistory();
    device.network = () => ({ status: 200, body: '<html></html>' });
    await expect(deleteAccount()).rejects.toThrow('200');
    expect(device.countVisibleAnswers()).toBe(3);
  });
});
