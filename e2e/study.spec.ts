import type { Page } from '@playwright/test';
import type { Item } from '../src/domain/types';
import { createAttemptRecord, createHistoryValues, writeDeviceData } from './support/deviceData';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fetchContent,
  finishQuizRound,
  FREE_SET,
  getButton,
  listBoardTerms,
  openSet,
  openTab,
  pairTiles,
  startAsGuest,
  startMode,
} from './support/learner';

let items: Item[];

test.beforeEach(async ({ stack }) => {
  items = (await fetchContent(stack.apiUrl)).items.filter((item) => item.setId === FREE_SET.id);
});

/** Answers the only item of the list that the Hard tab shows. */
async function practiceListedItem(page: Page, isCorrect: boolean): Promise<void> {
  await getButton(page, 'Practice these').click();
  await finishQuizRound(page, items, () => isCorrect);
  await getButton(page, 'Done').click();
}

async function finishMatchingRound(page: Page): Promise<void> {
  for (const term of await listBoardTerms(page, items)) await pairTiles(page, term, term);
}

test('acceptance 1: a new install offline shows the empty state, and Retry lists the sets', async ({
  page,
}) => {
  await page.route('**/content*', (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await expect(page.getByText('Connect to download questions')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Judgment and analysis')).toBeVisible();
  await expect(page.getByRole('button', { name: / items, 0% mastered/ }).first()).toBeVisible();
});

test('acceptance 3: an item answered wrong in 2 of 3 attempts shows in the Hard tab', async ({
  page,
}) => {
  await startAsGuest(page);
  await openSet(page);
  await startMode(page, 'Multiple choice');
  const item = await chooseOption(page, items, false);
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Hard');
  await page.getByRole('radio', { name: 'Weak · 1' }).click();
  await practiceListedItem(page, false);
  await practiceListedItem(page, true);

  await page.getByRole('radio', { name: 'Hard · 1' }).click();
  await expect(page.getByText(item.prompt)).toBeVisible();
});

test('acceptance 4: a hard item answered correctly 3 times in a row leaves Hard', async ({
  page,
}) => {
  const misses = [3, 2, 1].map((age) =>
    createAttemptRecord(items[0].id, false, Date.now() - age * 1000),
  );
  await writeDeviceData(page, createHistoryValues(misses));
  await startAsGuest(page);
  await openTab(page, 'Hard');
  for (const remainingCount of [3, 2, 1]) {
    await expect(page.getByText(`${remainingCount} more right to clear`)).toBeVisible();
    await practiceListedItem(page, true);
  }
  await expect(page.getByText('No hard questions yet — keep practising.')).toBeVisible();
});

test('acceptance 11: a finished matching game shows time and errors, and records attempts', async ({
  page,
}) => {
  await startAsGuest(page);
  await openSet(page);
  await startMode(page, 'Matching');
  const terms = await listBoardTerms(page, items);
  await pairTiles(page, terms[0], terms[1]);
  await finishMatchingRound(page);
  await expect(page.getByLabel(/^Time: \d+:\d\d$/)).toBeVisible();
  await expect(page.getByLabel('Errors: 1')).toBeVisible();

  await page.reload();
  await openSet(page);
  await expect(
    page.getByText(`${terms.length} of ${items.length} seen · 80% correct`),
  ).toBeVisible();
});

test('all four modes work offline, and their progress is there after a reload', async ({
  page,
  context,
}) => {
  await startAsGuest(page);
  await openSet(page);
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await startMode(page, 'Flashcards');
  const termCount = items.filter((item) => item.kind === 'term').length;
  for (let index = 0; index < termCount; index += 1) await getButton(page, 'Know').click();
  await getButton(page, 'Done').click();
  await startMode(page, 'Matching');
  await finishMatchingRound(page);
  await getButton(page, 'Close').click();
  for (const mode of ['True or false', 'Multiple choice']) {
    await startMode(page, mode);
    await finishQuizRound(page, items);
    await getButton(page, 'Close').click();
  }
  const progress = page.getByText(/seen · 100% correct/);
  const expectedProgress = (await progress.textContent()) ?? '';

  await context.setOffline(false);
  await page.reload();
  await openSet(page);
  await expect(progress).toHaveText(expectedProgress);
});

test('dragging a flashcard to the right marks it as known', async ({ page }) => {
  await startAsGuest(page);
  await openSet(page);
  await startMode(page, 'Flashcards');
  await page.getByTestId('card-front').hover();
  await page.mouse.down();
  await page.mouse.move(380, 420, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('1 known')).toBeVisible();
});
