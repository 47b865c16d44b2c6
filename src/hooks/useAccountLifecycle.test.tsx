import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from '../../dev/testing/renderApp';
import { renderWithStandIn } from '../../dev/testing/renderWithStandIn';
import { interceptPath, offlineNetwork, onlineNetwork } from '../../dev/testing/standInAdapter';
import { ANN, listServerIds } from '../../dev/testing/TestDevice';
import { openEventSocket } from '../services/sync/eventSocket';
import { setProfileField } from '../stores/settingsStore';

jest.mock('../services/sync/eventSocket', () => ({ openEventSocket: jest.fn(() => jest.fn()) }));

beforeEach(() => jest.clearAllMocks());

function recordAnswer({ recorder }) {
  act(() => recorder.recordAnswer({ itemId: 'fees-mcq-1', mode: 'mcq', correct: true }));
}

async function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}

function spyOnPath(connection, pathname) {
  const network = jest.fn(onlineNetwork);
  connection.network = interceptPath(pathname, network);
  return network;
}

const emitEvent = (type) => act(() => openEventSocket.mock.lastCall[0].onEvent(type));

test('steady answering is uploaded as it goes', async () => {
  const { api, runtime } = await renderWithStandIn({ email: ANN });
  for (let count = 0; count < 8; count += 1) {
    recordAnswer(runtime);
    await advanceTime(600);
  }
  expect(listServerIds(api, ANN)).toHaveLength(8);
});

test('a guest uploads nothing', async () => {
  const { connection, runtime } = await renderWithStandIn();
  connection.network = jest.fn(onlineNetwork);
  recordAnswer(runtime);
  await advanceTime(60_000);
  expect(connection.network).not.toHaveBeenCalled();
});

test('a profile edit and a used build are uploaded', async () => {
  const { api, runtime } = await renderWithStandIn({ email: ANN });
  act(() => setProfileField(runtime.settings, 'dailyMinutes', 45));
  act(() => runtime.usage.setState({ examBuildsUsed: 1 }));
  await advanceTime(2500);
  expect(api.auth.accountsByEmail.get(ANN)).toMatchObject({
    profile: { dailyMinutes: 45 },
    examBuildsUsed: 1,
  });
});

test('a failed sync is retried with backoff, which further answers do not shorten', async () => {
  const { api, connection, runtime } = await renderWithStandIn({ email: ANN });
  connection.network = jest.fn(offlineNetwork);
  for (let count = 0; count < 20; count += 1) {
    recordAnswer(runtime);
    await advanceTime(3000);
  }
  expect([5, 6]).toContain(connection.network.mock.calls.length);
  connection.network = onlineNetwork;
  await advanceTime(120_000);
  expect(listServerIds(api, ANN)).toHaveLength(20);
});

test('a reconnect syncs without waiting for the backoff', async () => {
  const { api, connection, runtime } = await renderWithStandIn({ email: ANN });
  connection.network = offlineNetwork;
  act(() => onlineManager.setOnline(false));
  recordAnswer(runtime);
  await advanceTime(2100);
  connection.network = onlineNetwork;
  act(() => onlineManager.setOnline(true));
  await advanceTime(100);
  expect(listServerIds(api, ANN)).toHaveLength(1);
});

test('leaving the foreground uploads at once and closes the socket', async () => {
  const { api, runtime } = await renderWithStandIn({ email: ANN });
  await setAppState('active');
  const closeSocket = openEventSocket.mock.results.at(-1).value;
  recordAnswer(runtime);
  await setAppState('background');
  expect(listServerIds(api, ANN)).toHaveLength(1);
  expect(closeSocket).toHaveBeenCalled();
  await setAppState('active');
  expect(openEventSocket).toHaveBeenCalledTimes(2);
});

test('progress_updated starts a pull', async () => {
  const { connection } = await renderWithStandIn({ email: ANN });
  await setAppState('active');
  const pull = spyOnPath(connection, '/progress');
  emitEvent('progress_updated');
  await advanceTime(1000);
  expect(pull).toHaveBeenCalledTimes(1);
});

test("content_updated starts a guest's download after a random part of 20 seconds", async () => {
  const { connection } = await renderWithStandIn();
  await setAppState('active');
  const download = spyOnPath(connection, '/content');
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.75);
  emitEvent('content_updated');
  emitEvent('content_updated');
  random.mockRestore();
  await advanceTime(14_900);
  expect(download).not.toHaveBeenCalled();
  await advanceTime(200);
  expect(download).toHaveBeenCalledTimes(1);
});
