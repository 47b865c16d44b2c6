import { expect, type Locator, type Page } from '@playwright/test';
import type { Content, Item } from '../../src/domain/types';

// Steps that a learner takes, shared by the end-to-end tests and the screenshots.

export const FREE_SET = { id: 'litigation-discovery', title: 'Discovery' };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function fetchContent(apiUrl: string): Promise<Content> {
  return (await (await fetch(`${apiUrl}/content`)).json()) as Content;
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens a new install and goes past Onboarding, to Study with its content. */
export async function startAsGuest(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await expect(page.getByRole('radio', { name: 'Core skills' })).toBeVisible();
}

/** Scrolls Study's virtualized list until the row of the set is in view. */
export async function findSetRow(page: Page, title: string): Promise<Locator> {
  const row = page
    .getByRole('button', { name: `${title}, ` })
    .filter({ has: page.getByText(title, { exact: true }) });
  await expect(async () => {
    if ((await row.count()) === 0) {
      await page
        .getByRole('button', { name: / items, / })
        .last()
        .scrollIntoViewIfNeeded();
    }
    await expect(row).toBeVisible({ timeout: 300 });
    // The list unmounts a row that stays far from the viewport.
    await row.scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(row).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  return row;
}

export async function openSet(page: Page, title = FREE_SET.title): Promise<void> {
  // The list can unmount the row again while it measures the rows above it.
  await expect(async () => (await findSetRow(page, title)).click({ timeout: 3000 })).toPass();
}

export async function startMode(page: Page, modeTitle: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${modeTitle} `) }).click();
}

/** The item whose prompt a quiz or an exam is showing. */
export async function getShownItem(page: Page, items: Item[]): Promise<Item> {
  const prompt = await page.getByTestId('question-prompt').filter({ visible: true }).textContent();
  // A few questions share a prompt and differ only in their options.
  const optionTexts = await page.getByTestId('option').filter({ visible: true }).allTextContents();
  const hasShownOptions = ({ options }: Item) =>
    options.every((option) => optionTexts.some((text) => text.endsWith(option)));
  const item = items.find((candidate) => candidate.prompt === prompt && hasShownOptions(candidate));
  if (!item) throw new Error(`No item has the prompt "${prompt}"`);
  return item;
}

/** Chooses the right option or a wrong one, and returns the item that was asked. */
export async function chooseOption(page: Page, items: Item[], isCorrect: boolean): Promise<Item> {
  const item = await getShownItem(page, items);
  const definition = page.getByTestId('proposed-definition');
  const isTermJudged = (await definition.count()) > 0;
  const answer = isTermJudged
    ? String((await definition.textContent()) === item.answer)
    : item.answer;
  const label = { true: 'True', false: 'False' }[answer] ?? answer;
  const answerText = page.getByText(label, { exact: true }).last();
  const options = page.getByTestId('option').filter({ visible: true });
  await options
    .filter(isCorrect ? { has: answerText } : { hasNot: answerText })
    .first()
    .click();
  return item;
}

/** Answers every question of a quiz round, through to its summary. */
export async function finishQuizRound(
  page: Page,
  items: Item[],
  isCorrect: (index: number) => boolean = () => true,
): Promise<void> {
  const position = await page.getByRole('heading', { name: /^Question 1 of/ }).textContent();
  const questionCount = Number(position?.split(' ').at(-1));
  for (let index = 0; index < questionCount; index += 1) {
    await chooseOption(page, items, isCorrect(index));
    await getButton(page, index + 1 < questionCount ? 'Next' : 'See results').click();
  }
  await expect(page.getByRole('heading', { name: 'Round complete' })).toBeVisible();
}

/** The terms on the matching board, in the order shown. */
export async function listBoardTerms(page: Page, items: Item[]): Promise<Item[]> {
  await expect(page.getByTestId('term-tile').first()).toBeVisible();
  const prompts = await page.getByTestId('term-tile').allTextContents();
  return prompts.flatMap((prompt) => items.find((item) => item.prompt === prompt) ?? []);
}

export async function pairTiles(page: Page, term: Item, definition: Item): Promise<void> {
  await page.getByRole('checkbox', { name: term.prompt, exact: true }).click();
  await page.getByRole('checkbox', { name: definition.answer, exact: true }).click();
}
