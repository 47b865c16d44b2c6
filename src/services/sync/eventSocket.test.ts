import { openEventSocket } from './eventSocket';

let sockets;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn(() => this.onclose());
  constructor(readonly url) {
    sockets.push(this);
  }
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

async function connect(token = 'token') {
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn() };
  const getToken = async () => token;
  const close = openEventSocket({ apiBaseUrl: 'https://api.test', getToken, ...handlers });
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].onopen();
  return { ...handlers, close };
}

async function measureReconnectionMs() {
  const closedAt = Date.now();
  sockets.at(-1).onclose();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

test('the token is the first message and is not in the URL', async () => {
  await connect();
  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token"}']]);
});

test('a guest sends nothing', async () => {
  await connect(null);
  expect(sockets[0].send).not.toHaveBeenCalled();
});

test('malformed and unknown messages are ignored', async () => {
  const { onEvent } = await connect();
  for (const data of ['{', '{"type":"new"}', '{"type":"content_updated"}']) {
    sockets[0].onmessage({ data });
  }
  expect(onEvent.mock.calls).toEqual([['content_updated']]);
});

test('the reconnection delay doubles up to two minutes', async () => {
  await connect();
  const delays = [];
  while (delays.length < 8) delays.push((await measureReconnectionMs()) / 1000);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('a stable connection restarts the backoff', async () => {
  const { onOpen } = await connect();
  await measureReconnectionMs();
  sockets.at(-1).onopen();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await measureReconnectionMs()).toBe(2000);
  expect(onOpen.mock.calls).toEqual([[false], [true]]);
});

test('a closed socket does not reconnect', async () => {
  (await connect()).close();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
