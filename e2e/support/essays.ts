import type { Locator, Page } from '@playwright/test';
import type { EssayPrompt } from '../../src/domain/types';
import { fetchContent, getButton, openTab } from './learner';

export async function fetchEssayPrompt(apiUrl: string, isPremium: boolean): Promise<EssayPrompt> {
  const { essayPrompts } = await fetchContent(apiUrl);
  const prompt = essayPrompts.find((candidate) => candidate.isPremium === isPremium);
  if (!prompt) throw new Error(`No essay prompt has isPremium ${isPremium}`);
  return prompt;
}

export async function openEssays(page: Page): Promise<void> {
  await openTab(page, 'Exams');
  await page.getByRole('button', { name: /^Essay practice/ }).click();
}

export async function openAssignment(page: Page, prompt: EssayPrompt): Promise<void> {
  await page
    .getByRole('button', { name: `${prompt.timeLimitMin} min` })
    .filter({ hasText: prompt.title })
    .click();
}

export function getResponseInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your response' });
}

export async function writeResponse(page: Page, text: string): Promise<void> {
  await page.getByRole('radio', { name: 'Your response' }).click();
  await getResponseInput(page).fill(text);
}

export async function finishWriting(page: Page): Promise<void> {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Score my response').click();
}

/** Checks the first `checkedCounts[index]` statements of each criterion, and saves the score. */
export async function scoreResponse(page: Page, checkedCounts: number[]): Promise<void> {
  for (const [stepIndex, checkedCount] of checkedCounts.entries()) {
    for (let index = 0; index < checkedCount; index += 1) {
      await page.getByRole('checkbox').nth(index).click();
    }
    await getButton(
      page,
      stepIndex + 1 < checkedCounts.length ? 'Next' : 'Save self-score',
    ).click();
  }
}
