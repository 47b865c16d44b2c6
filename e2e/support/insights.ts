import type { Page } from '@playwright/test';
import { createExamSummary } from '../../dev/testing/examSummaryFixtures';
import { listOpenItems } from '../../src/domain/access';
import { buildCatalog } from '../../src/domain/catalog';
import { MS_PER_DAY, toLocalDate } from '../../src/domain/dates';
import type { ExamSummary, ProgressRecord } from '../../src/domain/progressRecords';
import type { Content, Item, Profile } from '../../src/domain/types';
import { createAttemptRecord, createHistoryValues, writeDeviceData } from './deviceData';
import { expect } from './fixtures';
import { getButton } from './learner';

// Device states and steps for the daily plan, Progress and search.

export const getDaysAgo = (dayCount: number) => Date.now() - dayCount * MS_PER_DAY;
export const getDateIn = (dayCount: number) => toLocalDate(getDaysAgo(-dayCount));

export function listFreeItems(content: Content): Item[] {
  return listOpenItems(buildCatalog(content), false);
}

export function findLockedTerm(content: Content): Item {
  const freeItems = new Set(listFreeItems(content));
  const term = content.items.find((item) => item.kind === 'term' && !freeItems.has(item));
  if (!term) throw new Error('content.items has no term in a premium set');
  return term;
}

export function createAttempts(
  items: Item[],
  daysAgo: number,
  isCorrect: (item: Item, index: number) => boolean,
): ProgressRecord[] {
  return items.map((item, index) =>
    createAttemptRecord(item.id, isCorrect(item, index), getDaysAgo(daysAgo)),
  );
}

/** One exam a day, up to yesterday. */
export function createExamRecords(exams: Partial<ExamSummary>[]): ProgressRecord[] {
  return exams.map((exam, index) => ({
    kind: 'exam',
    data: createExamSummary(getDaysAgo(exams.length - index), exam),
  }));
}

/** Opens Study as a guest who is past Onboarding, with `records` and `profile` on the device. */
export async function startWithHistory(
  page: Page,
  records: ProgressRecord[],
  profile: Partial<Profile> = {},
): Promise<void> {
  await writeDeviceData(page, {
    ...createHistoryValues(records),
    settings: {
      hasOnboarded: true,
      appearance: 'system',
      includeQuestionsInFlashcards: false,
      profile: { examDate: null, examFormatId: null, dailyMinutes: null, ...profile },
      unsyncedProfileFields: [],
    },
  });
  await page.goto('/');
  await expect(getButton(page, 'Search')).toBeVisible();
}

/** The number of items that the plan card announces for today. */
export async function getPlannedCount(page: Page): Promise<number> {
  const title = await page.getByRole('heading', { name: /^Today: / }).textContent();
  return (title?.match(/\d+/g) ?? []).reduce((total, count) => total + Number(count), 0);
}

/** Answers `count` questions of a started plan with their first option, across rounds. */
export async function answerQuestions(page: Page, count: number): Promise<void> {
  const options = page.getByTestId('option').filter({ visible: true });
  const nextRound = page.getByRole('button', { name: /^Next round/ });
  for (let index = 0; index < count; index += 1) {
    await expect(options.first().or(nextRound)).toBeVisible();
    if (await nextRound.isVisible()) await nextRound.click();
    await options.first().click();
    await getButton(page, /^(Next|See results)$/).click();
  }
}
