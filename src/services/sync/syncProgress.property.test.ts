import fc from 'fast-check';

import { onlineNetwork } from '../../../dev/testing/standInAdapter';
import {
  ANN,
  BEN,
  createStandIn,
  listServerIds,
  TestDevice,
} from '../../../dev/testing/TestDevice';

const EMAILS = [ANN, BEN];
const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['answer', 'answer', 'answer', 'mark', 'exam', 'sync', 'sync', 'sync'],
    ...['signIn', 'signIn', 'signOut', 'expire', 'reset', 'relaunch'],
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  email: fc.constantFrom(...EMAILS),
  itemId: fc.constantFrom('a', 'b', 'c'),
  correct: fc.boolean(),
  fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse', 'signOutInFlight'),
  faultyRequestIndex: fc.nat(3),
});

/**
 * What each account must end with, from rules alone. `entries` holds every record made, with its
 * `email` (null while it is a guest's), and whether its device has seen it acknowledged.
 */
class Model {
  entries = [];

  listIds(email) {
    const entries = this.entries.filter((entry) => entry.email === email && !entry.isCleared);
    return entries.map(({ id }) => id).sort();
  }

  clearAnswers(isAffected) {
    for (const entry of this.entries) entry.isCleared ||= !entry.isExam && isAffected(entry);
  }
}

async function recordStep(device, model, step) {
  const { recorder } = device.runtime;
  const { userId = null, email = null } = device.getAccount() ?? {};
  if (step.action === 'answer') recorder.recordAnswer({ ...step, mode: 'mcq' });
  if (step.action === 'mark') recorder.markHard([step.itemId]);
  if (step.action === 'exam') device.recordExam();
  const ids = await device.listStoredIds(userId);
  const id = ids.find((candidate) => model.entries.every((entry) => entry.id !== candidate));
  model.entries.push({ id, device, email, isGuestMade: !email, isExam: step.action === 'exam' });
}

/** Notes the guest-made records before `uploadedOffset`, which a later reset no longer spares. */
async function noteAcknowledgements(device, model) {
  const { log } = device.runtime;
  for (const { id, uploadedOffset } of log.listPartitions()) {
    for (const { data } of (await log.readRange(id, 0, uploadedOffset)).records) {
      const entry = model.entries.find((candidate) => candidate.id === data.id);
      if (entry.device === device) entry.isAcknowledged = true;
    }
  }
}

function createFaultyNetwork(device, model, { fault, faultyRequestIndex }) {
  const email = device.getAccount()?.email;
  let requestIndex = -1;
  return async (request, forward) => {
    requestIndex += 1;
    const currentFault = requestIndex === faultyRequestIndex ? fault : 'none';
    if (currentFault === 'lostRequest') return null;
    const response = forward();
    if (request.url.pathname === '/progress/reset' && response.status === 200) {
      await noteAcknowledgements(device, model);
      model.clearAnswers(
        (entry) => entry.email === email && (!entry.isGuestMade || entry.isAcknowledged),
      );
    }
    if (currentFault === 'signOutInFlight') void device.signOut();
    return currentFault === 'lostResponse' ? null : response;
  };
}

async function signIn(device, model, email) {
  await device.signOut();
  await device.signIn(email);
  for (const entry of model.entries) if (entry.device === device) entry.email ??= email;
}

/** Resolves when `request` fails for a reason that the test injected. */
function ignoreInjectedFailure(request) {
  return request.catch((error) => {
    if (!/^(Network Error|Status 401|The session ended)/.test(error.message)) throw error;
  });
}

async function runStep(device, model, step) {
  const isGuest = !device.getAccount();
  switch (step.action) {
    case 'sync':
    case 'reset':
      device.network = createFaultyNetwork(device, model, step);
      await ignoreInjectedFailure(step.action === 'sync' ? device.sync() : device.resetProgress());
      device.network = onlineNetwork;
      if (isGuest && step.action === 'reset') {
        model.clearAnswers((entry) => entry.device === device && entry.email === null);
      }
      return noteAcknowledgements(device, model);
    case 'signIn':
      return signIn(device, model, step.email);
    case 'signOut':
      return device.signOut();
    case 'expire':
      return device.api.auth.accountsByToken.delete(await device.services.tokenStore.getToken());
    case 'relaunch':
      await device.runtime.database.flush();
      return device.relaunch();
    default:
      return recordStep(device, model, step);
  }
}

async function expectAgreement(api, devices, model, email) {
  for (const device of devices) await signIn(device, model, email);
  for (const device of [...devices, ...devices]) await device.sync();
  const expectedIds = model.listIds(email);
  expect(listServerIds(api, email)).toEqual(expectedIds);
  for (const device of devices) {
    expect(await device.listStoredIds(device.getAccount().userId)).toEqual(expectedIds);
    expect(device.runtime.summary.getState()).toEqual(devices[0].runtime.summary.getState());
    await expectEmptyPull(device);
  }
}

async function expectEmptyPull(device) {
  const pulledAttempts = [];
  device.network = (_request, forward) => {
    const response = forward();
    pulledAttempts.push(...(response.body?.attempts ?? []));
    return response;
  };
  await device.sync();
  expect(pulledAttempts).toEqual([]);
}

afterEach(() => jest.useRealTimers());

test('three devices and two accounts converge with no record lost, doubled or misplaced', async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'performance', 'nextTick'] });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const api = createStandIn();
      api.pageSize = 3;
      const model = new Model();
      const devices = [];
      for (const email of [ANN, ANN, BEN]) devices.push(await TestDevice.launch(api, email));
      for (const step of steps) {
        jest.setSystemTime(Date.now() + 1000);
        await runStep(devices[step.deviceIndex], model, step);
      }
      for (const email of EMAILS) await expectAgreement(api, devices, model, email);
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 50 });
});
