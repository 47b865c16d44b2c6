import type { Page } from '@playwright/test';
import { buildCatalog, getItemAreaId } from '../src/domain/catalog';
import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  createAttempts,
  createExamRecords,
  listFreeItems,
  startWithHistory,
} from './support/insights';
import { fetchContent, getButton, getShownItem, openTab } from './support/learner';

test('a weak area is marked, and tapping it starts its practice', async ({ page, stack }) => {
  const content = await fetchContent(stack.apiUrl);
  const catalog = buildCatalog(content);
  const items = listFreeItems(content);
  await startWithHistory(
    page,
    createAttempts(items, 1, (item) => getItemAreaId(catalog, item) !== 'ethics'),
  );
  await openTab(page, 'Progress');
  const seenLabel = `seen of ${content.items.length.toLocaleString('en-US')}: ${items.length.toLocaleString('en-US')}`;
  await expect(page.getByRole('group', { name: seenLabel })).toBeVisible();
  await getButton(page, /a weak area/).click();
  expect(getItemAreaId(catalog, await getShownItem(page, content.items))).toBe('ethics');
});

test('the score chart compares only exams of the same format', async ({ page }) => {
  const exams = [{ scorePct: 60 }, { scorePct: 90, formatId: 'knowledge' }, { scorePct: 75 }];
  await startWithHistory(page, createExamRecords(exams));
  await openTab(page, 'Progress');
  await expect(page.getByText('2 exams · up 15 points from the previous')).toBeVisible();
  await expect(page.getByRole('img', { name: /First 60%, best 75%, latest 75%/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Knowledge exam' }).click();
  await expect(page.getByRole('img', { name: /^Knowledge exam: one score, 90%/ })).toBeVisible();
});

test('the likely score appears once there is enough evidence', async ({ page, stack }) => {
  const questions = listFreeItems(await fetchContent(stack.apiUrl)).filter(
    ({ kind }) => kind === 'mcq',
  );
  await startWithHistory(
    page,
    createAttempts(questions.slice(0, 30), 1, () => true),
  );
  await openTab(page, 'Progress');
  await expect(page.getByText(/^Answer 10 more new multiple-choice questions/)).toBeVisible();

  await startWithHistory(
    page,
    createAttempts(questions, 1, (_, index) => index % 4 > 0),
  );
  await openTab(page, 'Progress');
  await expect(
    page.getByRole('group', { name: /^Likely score: (6\d|7[0-4])–(7[6-9]|8\d)%$/ }),
  ).toBeVisible();
  await expect(page.getByText(/Pincite's questions. It doesn't promise a pass/)).toBeVisible();
});

test.describe('streak', () => {
  async function studyAt(page: Page, isoTime: string) {
    await page.clock.setSystemTime(isoTime);
    await page.reload();
    await getButton(page, /^(Start|Continue) studying$/).click();
    await answerQuestions(page, 1);
    await getButton(page, 'Close').click();
  }

  test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('the 25-hour day at the end of daylight saving time counts once', async ({ page }) => {
      await startWithHistory(page, []);
      await studyAt(page, '2027-11-06T12:00:00-04:00');
      await studyAt(page, '2027-11-07T00:10:00-04:00');
      await studyAt(page, '2027-11-07T23:50:00-05:00');
      await expect(getButton(page, '2-day streak')).toBeVisible();
    });
  });

  test.describe('while traveling', () => {
    // An empty id leaves the time zone override to the test.
    test.use({ timezoneId: '' });

    test('Monday in Los Angeles and Tuesday in New York are two days in either zone', async ({
      page,
      context,
    }) => {
      const session = await context.newCDPSession(page);
      const setTimeZone = (timezoneId: string) =>
        session.send('Emulation.setTimezoneOverride', { timezoneId });
      await startWithHistory(page, []);
      await setTimeZone('America/Los_Angeles');
      await studyAt(page, '2027-03-01T23:30:00-08:00');
      await setTimeZone('America/New_York');
      await studyAt(page, '2027-03-02T20:00:00-05:00');
      await expect(getButton(page, '2-day streak')).toBeVisible();
      await setTimeZone('America/Los_Angeles');
      await page.reload();
      await expect(getButton(page, '2-day streak')).toBeVisible();
    });
  });
});
