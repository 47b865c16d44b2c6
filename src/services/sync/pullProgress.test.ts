import { randomUUID } from 'node:crypto';

import { interceptPath, onlineNetwork } from '../../../dev/testing/standInAdapter';
import { ANN, createStandIn, listServerIds, TestDevice } from '../../../dev/testing/TestDevice';
import { readEssayDocument, readExamDocument } from '../storage/documentStorage';

let api;
let phone;
let tablet;

beforeEach(async () => {
  api = createStandIn();
  phone = await TestDevice.launch(api, ANN);
  tablet = await TestDevice.launch(api, ANN);
});

test('answers, marks, exams and essays reach a second device', async () => {
  const scores = { analysis: 1, organization: 2, grammar: 3, concision: 4 };
  const submittedAt = new Date().toISOString();
  const essay = {
    id: randomUUID(),
    promptId: 'p',
    text: '§ 1',
    scores,
    elapsedSeconds: 9,
    submittedAt,
  };
  phone.recordAnswers(2);
  phone.runtime.recorder.markHard(['item']);
  phone.runtime.recorder.recordEssay(essay, phone.getAccount().userId);
  const exam = phone.recordExam();
  await phone.sync();
  await tablet.sync();
  expect(tablet.runtime.summary.getState()).toEqual(phone.runtime.summary.getState());
  expect((await readExamDocument(tablet.runtime.database, exam.id)).value).toEqual(exam);
  expect((await readEssayDocument(tablet.runtime.database, essay.id)).value).toEqual(essay);
});

test('an interrupted pull resumes at its cursor after a relaunch', async () => {
  api.pageSize = 10;
  phone.recordAnswers(35);
  await phone.sync();
  tablet.network = (request, forward) => (request.url.search === '?cursor=20' ? null : forward());
  await expect(tablet.sync()).rejects.toThrow('Network Error');
  await tablet.relaunch();
  const queries = [];
  tablet.network = interceptPath('/progress', (request, forward) => {
    queries.push(request.url.search);
    return forward();
  });
  await tablet.sync();
  expect(queries).toEqual(['?cursor=20', '?cursor=30']);
  expect(tablet.countVisibleAnswers()).toBe(35);
});

test('a routine sync reads only the last chunk of a long history', async () => {
  phone.recordAnswers(1020);
  await phone.sync();
  await phone.sync();
  phone.recordAnswers(1);
  tablet.recordAnswers(1, 'other-item');
  await tablet.sync();
  phone.storage.readKeys.length = 0;
  await phone.sync();
  await phone.sync();
  expect(phone.countVisibleAnswers()).toBe(1022);
  expect(new Set(phone.storage.readKeys).size).toBeLessThanOrEqual(2);
});

test('a server that sends its history again doubles nothing', async () => {
  tablet.recordAnswers(2);
  tablet.recordExam();
  await tablet.sync();
  phone.recordAnswers(3);
  await phone.sync();
  await phone.sync();
  phone.network = (request, forward) => {
    request.url.searchParams.delete('cursor');
    return forward();
  };
  await phone.sync();
  expect(await phone.listStoredIds(phone.getAccount().userId)).toEqual(listServerIds(api, ANN));
});

test('a corrupt sync state doubles nothing', async () => {
  tablet.recordAnswers(3);
  await tablet.sync();
  await phone.sync();
  phone.storage.values.set('accounts', '{');
  await phone.relaunch();
  await phone.sync();
  expect(phone.countVisibleAnswers()).toBe(3);
});

test('a device that lost its manifest downloads the history again', async () => {
  phone.recordAnswers(3);
  await phone.sync();
  await phone.sync();
  phone.storage.values.set('progress/manifest', '{').set('progress/manifest-copy', '{');
  await phone.relaunch();
  await phone.sync();
  expect(phone.countVisibleAnswers()).toBe(3);
});

describe('a reset on another device', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout', 'performance', 'nextTick'] }));
  afterEach(() => jest.useRealTimers());
  const advanceClock = () => jest.setSystemTime(Date.now() + 60_000);

  test('drops earlier answers, synced or not, and keeps later ones and exams', async () => {
    phone.recordAnswers(5);
    await phone.sync();
    phone.recordAnswers(3);
    phone.recordExam();
    advanceClock();
    await tablet.resetProgress();
    advanceClock();
    phone.recordAnswers(1);
    await phone.sync();
    expect(phone.countVisibleAnswers()).toBe(1);
    expect(phone.runtime.summary.getState().exams).toHaveLength(1);
    expect(listServerIds(api, ANN)).toHaveLength(2);
  });

  test('spares earlier answers that were made as a guest', async () => {
    await phone.signOut();
    phone.recordAnswers(2);
    advanceClock();
    await tablet.resetProgress();
    await phone.signIn(ANN);
    await phone.sync();
    expect(listServerIds(api, ANN)).toHaveLength(2);
  });

  test('is applied when it falls between the pull and the push', async () => {
    phone.recordAnswers(2);
    advanceClock();
    phone.network = interceptPath('/attempts', async (_request, forward) => {
      phone.network = onlineNetwork;
      await tablet.resetProgress();
      return forward();
    });
    await phone.sync();
    expect(phone.countVisibleAnswers()).toBe(0);
    expect(listServerIds(api, ANN)).toEqual([]);
  });

  test('keeps an answer that is given while the log is being read', async () => {
    phone.recordAnswers(5);
    await phone.sync();
    await phone.sync();
    advanceClock();
    await tablet.resetProgress();
    const { getMany } = phone.storage;
    jest.spyOn(phone.storage, 'getMany').mockImplementationOnce((keys) => {
      phone.recordAnswers(1);
      return getMany.call(phone.storage, keys);
    });
    await phone.sync();
    expect(phone.countVisibleAnswers()).toBe(1);
  });
});
