import { expect, type Page } from '@playwright/test';
import type { Content, Item } from '../../src/domain/types';
import { chooseOption, getButton, openTab } from './learner';
import { buyPremium } from './premium';

// Steps that a learner takes in the builder and the simulator.

/** Replaces the body of each content response, for a test that needs a bank of a given size. */
export async function serveContent(page: Page, content: Content): Promise<void> {
  await page.route('**/content*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: content }),
  );
}

export function lockAllButFirstSet(content: Content): Content {
  return { ...content, sets: content.sets.map((set, index) => ({ ...set, isPremium: index > 0 })) };
}

export async function openBuilder(page: Page): Promise<void> {
  await openTab(page, 'Exams');
  await getButton(page, /^Build exam/).click();
}

/** From a tab: builds an exam from all areas and opens its first question. */
export async function startExam(page: Page, questionCount = 10, minutes = 5): Promise<void> {
  await openBuilder(page);
  await page.getByRole('textbox', { name: 'Questions' }).fill(String(questionCount));
  await page.getByRole('textbox', { name: 'Time limit' }).fill(String(minutes));
  await getButton(page, `Start with ${questionCount} questions`).click();
  await expectHeading(page, `Question 1 of ${questionCount}`);
}

export async function openMockExam(page: Page, name: string): Promise<void> {
  await openTab(page, 'Exams');
  await getButton(page, /^Full-length mock exam/).click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** On a mock exam's introduction: buys Premium if the free sets cannot fill it, and starts it. */
export async function startMockExam(page: Page): Promise<void> {
  const unlockButton = getButton(page, 'Unlock with Premium');
  const startButton = getButton(page, 'Start mock exam');
  await expect(unlockButton.or(startButton)).toBeVisible();
  if (await unlockButton.isVisible()) {
    await unlockButton.click();
    await buyPremium(page);
    await getButton(page, 'Done').click();
  }
  await startButton.click();
  await expectHeading(page, /^Question 1 of/);
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Answers one question per entry of `outcomes`, moving on after each. Returns their items. */
export async function answerQuestions(page: Page, items: Item[], outcomes: boolean[]) {
  const askedItems: Item[] = [];
  for (const isCorrect of outcomes) {
    askedItems.push(await chooseOption(page, items, isCorrect));
    await getButton(page, 'Next').click();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  }
  return askedItems;
}

export async function openGrid(page: Page): Promise<void> {
  await getButton(page, /^All questions/).click();
}

export async function submitExam(page: Page): Promise<void> {
  await openGrid(page);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit exam').click();
  await expectHeading(page, 'Results');
}

export async function finishSection(page: Page): Promise<void> {
  await openGrid(page);
  await getButton(page, 'Finish').click();
  await getButton(page, 'End section').click();
}

export async function startNextSection(page: Page): Promise<void> {
  await getButton(page, /^Start section/).click();
}

/** Opens the last page of the current section, which holds its matching question or essay. */
export async function openLastPage(page: Page): Promise<void> {
  await openGrid(page);
  await getButton(page, /, Unanswered$/)
    .last()
    .click();
}

export async function crossOutOption(page: Page, index: number): Promise<void> {
  await page.getByTestId('option').nth(index).click({ delay: 1200 });
}

export async function getSecondsLeft(page: Page): Promise<number> {
  const text = await page
    .getByLabel(/^Time left/)
    .filter({ visible: true })
    // Study stays mounted behind Exams, and shows the same timer.
    .last()
    .textContent();
  return String(text)
    .split(':')
    .reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** Kills the app, moves the wall clock by `offsetMs`, and launches it again on the Exams tab. */
export async function relaunchApp(page: Page, offsetMs = 0): Promise<void> {
  // A transaction opened now completes after every write that the app has issued.
  await page.evaluate(async () => {
    const request = indexedDB.open('pincite');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('entries');
    transaction.objectStore('entries').count();
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    request.result.close();
  });
  const now = await page.evaluate(() => Date.now());
  await page.goto('/preview.css');
  await page.clock.setSystemTime(now + offsetMs);
  await page.goto('/');
  await openTab(page, 'Exams');
}

/** On a matching question: gives the active term its own definition. */
export async function matchActiveTerm(page: Page, items: Item[]): Promise<void> {
  const term = await page
    .getByRole('radiogroup', { name: 'Terms' })
    .getByRole('radio', { checked: true })
    .textContent();
  const definitions = await page.getByTestId('definition').allTextContents();
  const index = definitions.findIndex((definition) =>
    items.some(({ prompt, answer }) => prompt === term && answer === definition),
  );
  await page.getByTestId('definition').nth(index).click();
  await expect(page.getByTestId('definition').nth(index)).toHaveAccessibleName(/, matched to /);
}
