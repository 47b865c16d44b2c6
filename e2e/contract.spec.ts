import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { createStandInServer } from '../dev/standin/createStandInServer';
import { loadContent } from '../dev/standin/loadContent';
import { StandInApi } from '../dev/standin/StandInApi';
import { getContentDirectory } from '../scripts/lib/environment';
import { listenOnFreePort } from '../scripts/lib/network';
import type { Content } from '../src/domain/types';
import { type AccountApi, createAccountApi } from '../src/services/api/accountApi';
import { getApiFailure } from '../src/services/api/apiError';
import { requestCode, verifyCode } from '../src/services/api/authApi';
import { fetchContent } from '../src/services/api/contentApi';
import { createHttpClient, isConnectionError } from '../src/services/api/httpClient';
import { connectAccount, createEmail, fetchCode, fetchToken } from './support/account';
import { expect, test as stackTest } from './support/fixtures';

// The app's own API client against both servers, so that the stand-in cannot drift.

const TIMESTAMP = '2027-01-02T03:04:05.678Z';

interface Fixtures {
  serverName: 'Go server' | 'stand-in';
  apiUrl: string;
  api: AccountApi;
}

/** Parsed once per worker. */
let content: Content | undefined;

const test = stackTest.extend<Fixtures>({
  serverName: ['stand-in', { option: true }],
  apiUrl: async ({ serverName, stack }, use) => {
    if (serverName === 'Go server') return use(stack.apiUrl);
    const directory = getContentDirectory();
    content ??= loadContent(directory);
    const server = createStandInServer(new StandInApi(content), directory);
    await use(`http://127.0.0.1:${await listenOnFreePort(server)}`);
    server.close().closeAllConnections();
  },
  api: async ({ apiUrl }, use) => use(await connectAccount(apiUrl, createEmail())),
});

function createAttempt(itemId = 'item') {
  return {
    id: randomUUID(),
    itemId,
    mode: 'mcq',
    correct: true,
    answeredAt: TIMESTAMP,
    localDate: '2027-01-01',
  };
}

function createDocuments() {
  const times = { startedAt: TIMESTAMP, endedAt: TIMESTAMP };
  const exam = { areaIds: ['a'], itemIds: ['i'], answers: { i: '§ 1' }, flagged: [], ...times };
  const scores = { analysis: 1, organization: 2, grammar: 3, concision: 4 };
  const essay = {
    promptId: 'p',
    text: '“Text”',
    scores,
    elapsedSeconds: 5,
    submittedAt: TIMESTAMP,
  };
  return {
    hardMarks: [{ id: randomUUID(), itemId: 'item', markedAt: TIMESTAMP }],
    examSessions: [{ id: randomUUID(), ...exam, state: 'submitted', scorePct: 12.5 }],
    essayResponses: [{ id: randomUUID(), ...essay }],
  };
}

async function uploadEveryKind(api: AccountApi) {
  const records = { attempts: [createAttempt()], ...createDocuments() };
  for (const field of Object.keys(records) as (keyof typeof records)[]) {
    await api.uploadRecords(field, records[field], 0);
  }
  return records;
}

async function expectRefusal(request: Promise<unknown>, status: number, errorCode: string) {
  const failure = getApiFailure(await request.catch((error: unknown) => error));
  expect(failure).toMatchObject({ status, errorCode });
  return failure;
}

for (const serverName of ['Go server', 'stand-in'] as const) {
  test.describe(serverName, () => {
    test.use({ serverName });

    test('the content needs no token', async ({ apiUrl }) => {
      const { items } = await fetchContent(createHttpClient(apiUrl), null);
      expect(items.length).toBeGreaterThan(0);
    });

    test("NetInfo's reachability probe needs no token", async ({ apiUrl }) => {
      expect((await createHttpClient(apiUrl).head('/healthz')).status).toBe(200);
    });

    test('a code works once, for any spelling of the address', async ({ apiUrl }) => {
      const [http, email] = [createHttpClient(apiUrl), createEmail()];
      await requestCode(http, `${email.toUpperCase()} `);
      const code = await fetchCode(apiUrl, email);
      await verifyCode(http, email, code.replace(/^\d{3}/, '$& '));
      await expectRefusal(verifyCode(http, email, code), 400, 'code_expired');
    });

    test('five wrong tries void a code', async ({ apiUrl }) => {
      const [http, email] = [createHttpClient(apiUrl), createEmail()];
      await requestCode(http, email);
      const code = await fetchCode(apiUrl, email);
      const wrongCode = code === '000000' ? '111111' : '000000';
      for (let count = 0; count < 5; count += 1) {
        await expectRefusal(verifyCode(http, email, wrongCode), 400, 'code_incorrect');
      }
      await expectRefusal(verifyCode(http, email, code), 400, 'code_expired');
    });

    test('a malformed address is refused', async ({ apiUrl }) => {
      await expectRefusal(requestCode(createHttpClient(apiUrl), 'ann'), 400, 'invalid_request');
    });

    test('records come back unchanged, to their own account only', async ({ api, apiUrl }) => {
      const records = await uploadEveryKind(api);
      expect(await api.fetchProgress(null)).toMatchObject(records);
      const otherApi = await connectAccount(apiUrl, createEmail());
      expect((await otherApi.fetchProgress(null)).attempts).toEqual([]);
    });

    test('a repeated id is ignored', async ({ api }) => {
      const attempt = createAttempt();
      await api.uploadRecords('attempts', [attempt], 0);
      const result = await api.uploadRecords('attempts', [attempt, createAttempt()], 0);
      expect(result).toEqual({ storedCount: 1 });
    });

    test('pages follow commit order and skip nothing', async ({ api }) => {
      const batches = Array.from({ length: 5 }, () =>
        Array.from({ length: 500 }, () => createAttempt()),
      );
      for (const batch of batches) await api.uploadRecords('attempts', batch, 0);
      const first = await api.fetchProgress(null);
      const second = await api.fetchProgress(first.nextCursor);
      expect([first.hasMore, second.hasMore]).toEqual([true, false]);
      expect([...first.attempts, ...second.attempts]).toEqual(batches.flat());
      expect((await api.fetchProgress(second.nextCursor)).attempts).toEqual([]);
    });

    test('a 422 names the invalid record and stores nothing', async ({ api }) => {
      const invalid = createAttempt('');
      const upload = api.uploadRecords('attempts', [createAttempt(), invalid], 0);
      expect((await expectRefusal(upload, 422, 'invalid_records')).rejectedIds).toEqual([
        invalid.id,
      ]);
      expect((await api.fetchProgress(null)).attempts).toEqual([]);
    });

    test('a batch of 501 is too large', async ({ api }) => {
      const attempts = Array.from({ length: 501 }, () => createAttempt());
      await expectRefusal(api.uploadRecords('attempts', attempts, 0), 413, 'body_too_large');
    });

    test('a reset keeps exams and essays, and counts once per id', async ({ api }) => {
      const records = await uploadEveryKind(api);
      const resetId = randomUUID();
      const reset = await api.resetProgress(resetId);
      expect(await api.resetProgress(resetId)).toEqual({ ...reset, resetGeneration: 1 });
      const expected = { ...records, ...reset, attempts: [], hardMarks: [] };
      expect(await api.fetchProgress(null)).toMatchObject(expected);
      const staleUpload = api.uploadRecords('attempts', [createAttempt()], 0);
      await expectRefusal(staleUpload, 409, 'reset_generation_mismatch');
    });

    test('the profile starts empty and is replaced', async ({ api }) => {
      const empty = { examDate: null, examFormatId: null, dailyMinutes: null };
      expect(await api.fetchProfile()).toEqual(empty);
      await api.putProfile({ ...empty, dailyMinutes: 30 });
      await api.putProfile({ ...empty, examDate: '2027-05-01' });
      expect(await api.fetchProfile()).toEqual({ ...empty, examDate: '2027-05-01' });
    });

    test('the higher build counter wins', async ({ api }) => {
      await api.putUsage(3);
      await api.putUsage(1);
      expect(await api.fetchUsage()).toEqual({ examBuildsUsed: 3 });
    });

    test('a revoked token is refused', async ({ api }) => {
      await api.revokeToken();
      await expectRefusal(api.fetchUsage(), 401, 'unauthorized');
    });

    test('deletion ends every token, and the address starts anew', async ({ apiUrl }) => {
      const email = createEmail();
      const phone = await connectAccount(apiUrl, email);
      const tablet = await connectAccount(apiUrl, email);
      await uploadEveryKind(phone);
      await phone.deleteAccount();
      await expectRefusal(tablet.fetchUsage(), 401, 'account_deleted');
      expect((await (await connectAccount(apiUrl, email)).fetchProgress(null)).attempts).toEqual(
        [],
      );
    });

    test('an upload is announced to a socket that sent the token', async ({ apiUrl }) => {
      const token = await fetchToken(apiUrl, createEmail());
      const api = createAccountApi(createHttpClient(apiUrl), token);
      const messages: unknown[] = [];
      const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/events`);
      socket.on('message', (data) => messages.push(JSON.parse(String(data))));
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      // The server does not acknowledge the token, so an upload can precede the subscription.
      await expect(async () => {
        await api.uploadRecords('attempts', [createAttempt()], 0);
        expect(messages).toContainEqual({ type: 'progress_updated' });
      }).toPass();
      socket.close();
    });
  });
}

test("the stand-in's switches refuse, disconnect and delay", async ({ api, apiUrl }) => {
  const http = createHttpClient(apiUrl);
  await http.put('/dev/switches', { refusalStatus: 429 });
  expect((await expectRefusal(api.fetchUsage(), 429, 'rate_limited')).retryAfterMs).toBe(60_000);
  await http.put('/dev/switches', { isOffline: true });
  expect(await api.fetchUsage().catch(isConnectionError)).toBe(true);
  await http.put('/dev/switches', { delayMs: 2000 });
  await expect(http.get('/healthz', { timeout: 100 })).rejects.toThrow('timeout');
  await http.put('/dev/switches', {});
  expect(await api.fetchUsage()).toEqual({ examBuildsUsed: 0 });
});
