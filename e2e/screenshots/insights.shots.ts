import { createSeededRandom } from '../../dev/testing/seededRandom';
import { createRealisticHistory } from '../support/deviceData';
import { expect, test } from './fixtures';
import {
  answerQuestions,
  createAttempts,
  createExamRecords,
  getDateIn,
  getPlannedCount,
  listFreeItems,
  startWithHistory,
} from '../support/insights';
import { fetchContent, getButton, openTab } from '../support/learner';
import { captureScreen } from './capture';

test('the plan through a day', async ({ page, stack }) => {
  const items = listFreeItems(await fetchContent(stack.apiUrl)).filter(
    (_, index) => index % 25 === 0,
  );
  const history = createAttempts(items, 14, (_, index) => index % 3 > 0);
  await startWithHistory(page, history, { examDate: getDateIn(146), dailyMinutes: 10 });
  await captureScreen(page, 'plan-not-started');
  const plannedCount = await getPlannedCount(page);
  await getButton(page, 'Start studying').click();
  await answerQuestions(page, 6);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'plan-in-progress');
  await getButton(page, 'Continue studying').click();
  await answerQuestions(page, plannedCount - 6);
  await getButton(page, 'Done').click();
  await captureScreen(page, 'plan-done');
});

test('the plan on a first day and near the exam', async ({ page }) => {
  await startWithHistory(page, []);
  await captureScreen(page, 'plan-first-day');
  await startWithHistory(page, [], { examDate: getDateIn(6), examFormatId: 'knowledge' });
  await captureScreen(page, 'plan-near-exam');
});

test('the plan after a week away', async ({ page, stack }) => {
  const items = listFreeItems(await fetchContent(stack.apiUrl));
  const history = createAttempts(items, 8, (_, index) => index % 7 > 0);
  await startWithHistory(page, history, { examDate: getDateIn(-2) });
  await captureScreen(page, 'plan-backlog-date-passed');
});

test('the plan with nothing left', async ({ page, stack }) => {
  const items = listFreeItems(await fetchContent(stack.apiUrl));
  await startWithHistory(
    page,
    createAttempts(items, 1, () => true),
  );
  await captureScreen(page, 'plan-nothing-left');
});

test('progress of a new learner, and with one exam', async ({ page }) => {
  await startWithHistory(page, []);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-new');
  await startWithHistory(page, createExamRecords([{ scorePct: 65 }]));
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-one-exam');
});

test('progress without content', async ({ page }) => {
  await page.route('**/content*', (route) => route.abort());
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-no-content');
});

test('progress after twelve days', async ({ page, stack }) => {
  const exams = [52, 58, 55, 66, 71, 69, 78].map((scorePct) => ({
    scorePct,
    state: scorePct === 55 ? ('expired' as const) : ('submitted' as const),
  }));
  const history = createRealisticHistory(listFreeItems(await fetchContent(stack.apiUrl)));
  await startWithHistory(page, [...history, ...createExamRecords(exams)]);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress');
  await getButton(page, 'How the likely score works').click();
  await captureScreen(page, 'progress-likely-score');
  await getButton(page, 'Got it').click();
  await page.getByText(/^Get an item right/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'progress-areas');
});

test('progress with 200 exams', async ({ page }) => {
  const random = createSeededRandom(3);
  const exams = Array.from({ length: 200 }, (_, index) => ({
    scorePct: Math.round(30 + index / 4 + random() * 16),
    state: index % 40 === 9 ? ('expired' as const) : ('submitted' as const),
  }));
  await startWithHistory(page, createExamRecords([{ formatId: 'knowledge' }, ...exams]));
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-200-exams');
});

test('search', async ({ page }) => {
  await startWithHistory(page, []);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-idle');
  await page.getByRole('searchbox').fill('depositon');
  await expect(page.getByText(/\d+ results$/)).toBeVisible();
  await captureScreen(page, 'search-results');
  await page
    .getByRole('button', { name: /^Deposition\b/, expanded: false })
    .first()
    .click();
  await captureScreen(page, 'search-expanded');
  await page.getByRole('searchbox').fill('work product');
  await captureScreen(page, 'search-locked');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'search-no-results');
});
