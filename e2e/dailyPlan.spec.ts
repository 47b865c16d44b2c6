import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  createAttempts,
  getDateIn,
  getPlannedCount,
  listFreeItems,
  startWithHistory,
} from './support/insights';
import { fetchContent, getButton, getShownItem } from './support/learner';

test('the plan is worked offline, keeps its count across a restart, and ends done', async ({
  page,
  context,
}) => {
  test.slow();
  await startWithHistory(page, [], { dailyMinutes: 10 });
  const plannedCount = await getPlannedCount(page);
  await getButton(page, 'Start studying').click();
  await answerQuestions(page, 3);
  await getButton(page, 'Close').click();
  await expect(page.getByText(`3 of ${plannedCount} done`)).toBeVisible();

  await page.reload();
  await expect(page.getByText(`3 of ${plannedCount} done`)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Continue studying').click();
  await answerQuestions(page, plannedCount - 3);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Done for today' })).toBeVisible();
  await expect(getButton(page, '1-day streak')).toBeVisible();
});

test('an item that was missed two days ago is asked first', async ({ page, stack }) => {
  const content = await fetchContent(stack.apiUrl);
  const missedItems = listFreeItems(content).slice(-1);
  await startWithHistory(
    page,
    createAttempts(missedItems, 2, () => false),
  );
  await expect(page.getByRole('heading', { name: /^Today: 1 review, \d+ new$/ })).toBeVisible();
  await getButton(page, 'Start studying').click();
  expect((await getShownItem(page, content.items)).prompt).toBe(missedItems[0].prompt);
});

test('more daily minutes give a longer plan, and a near exam says what will not fit', async ({
  page,
}) => {
  await startWithHistory(page, [], { examDate: getDateIn(3), dailyMinutes: 10 });
  await expect(page.getByText(/^At 10 min a day, about [\d,]+ items won't fit/)).toBeVisible();
  const plannedCount = await getPlannedCount(page);
  await getButton(page, /^3 days to your exam/).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await getButton(page, 'Done').click();
  await expect.poll(() => getPlannedCount(page)).toBeGreaterThan(2 * plannedCount);
});

test('an exam date that has passed prompts for a new one', async ({ page }) => {
  await startWithHistory(page, [], { examDate: getDateIn(-2) });
  await getButton(page, 'Your exam date has passed. Set a new one').click();
  await expect(page.getByRole('heading', { name: 'Your exam', exact: true })).toBeVisible();
});
