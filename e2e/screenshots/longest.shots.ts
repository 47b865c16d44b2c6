import type { Page } from '@playwright/test';
import type { Content, Item } from '../../src/domain/types';
import { expectHeading, serveContent, startExam, submitExam } from '../support/exams';
import {
  chooseOption,
  fetchContent,
  FREE_SET,
  getButton,
  getShownItem,
  openSet,
  startAsGuest,
  startMode,
} from '../support/learner';
import { captureScreen } from './capture';
import { test } from './fixtures';

function listLongest(items: Item[], count: number, getText: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => getText(b).length - getText(a).length).slice(0, count);
}

function getLongestWord(text: string): string {
  return text.split(/[\s/-]/).sort((a, b) => b.length - a.length)[0] ?? '';
}

/** A bank of one free set, which holds the items with the longest prompts, options and words. */
function keepLongestItems(content: Content): Content {
  const terms = content.items.filter(({ kind }) => kind === 'term');
  const questions = content.items.filter(({ kind, exhibit }) => kind === 'mcq' && !exhibit);
  const items = new Set([
    ...listLongest(terms, 2, ({ prompt }) => prompt),
    ...listLongest(terms, 2, ({ prompt }) => getLongestWord(prompt)),
    ...listLongest(terms, 2, ({ answer }) => answer),
    ...listLongest(questions, 5, ({ prompt }) => prompt),
    ...listLongest(questions, 5, ({ options }) => String(options)),
  ]);
  return {
    ...content,
    sets: content.sets.filter(({ id }) => id === FREE_SET.id),
    items: [...items].map((item) => ({ ...item, setId: FREE_SET.id })),
  };
}

/** Steps through a quiz round of `items`, and captures the longest prompt and the longest options. */
async function captureLongestQuestions(page: Page, items: Item[]): Promise<void> {
  const itemsByName = {
    prompt: listLongest(items, 1, ({ prompt }) => prompt)[0],
    options: listLongest(items, 1, ({ options }) => String(options))[0],
  };
  for (let number = 1; number <= items.length; number += 1) {
    await expectHeading(page, `Question ${number} of ${items.length}`);
    const shownItem = await getShownItem(page, items);
    const [name] = Object.entries(itemsByName).find(([, item]) => item === shownItem) ?? [];
    if (name) await captureScreen(page, `longest-${name}`);
    await chooseOption(page, items, false);
    if (name) await captureScreen(page, `longest-${name}-wrong`);
    await getButton(page, /^(Next|See results)$/).click();
  }
  await captureScreen(page, 'longest-summary');
}

test('the longest items', async ({ page, stack }) => {
  const content = keepLongestItems(await fetchContent(stack.apiUrl));
  await serveContent(page, content);
  await startAsGuest(page);
  await openSet(page);
  await startMode(page, 'Flashcards');
  await captureScreen(page, 'longest-flashcard-front');
  await page.getByRole('button', { name: /Tap to flip/ }).click();
  await captureScreen(page, 'longest-flashcard-back');
  await getButton(page, 'Close').click();
  await startMode(page, 'Matching');
  await captureScreen(page, 'longest-matching');
  await getButton(page, 'Close').click();
  await startMode(page, 'Multiple choice');
  await captureLongestQuestions(page, content.items);
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await startExam(page);
  await chooseOption(page, content.items, false);
  await captureScreen(page, 'longest-exam');
  await submitExam(page);
  await getButton(page, 'Show explanation').first().click();
  await captureScreen(page, 'longest-exam-review');
});
