import type { Page } from '@playwright/test';
import type { Item } from '../src/domain/types';
import {
  connectAccount,
  createEmail,
  enterCode,
  fetchCode,
  signInFromSettings,
  signOut,
  startSignedIn,
  submitEmail,
  waitForBackup,
} from './support/account';
import { createAttemptRecord, createHistoryValues, writeDeviceData } from './support/deviceData';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fetchContent,
  findSetRow,
  FREE_SET,
  getButton,
  openSet,
  openTab,
  startAsGuest,
  startMode,
} from './support/learner';

async function fetchSetItems(apiUrl: string): Promise<Item[]> {
  return (await fetchContent(apiUrl)).items.filter(({ setId }) => setId === FREE_SET.id);
}

/** Opens Study as a guest who has mastered the free set and used two exam builds. */
async function startWithMasteredSet(page: Page, apiUrl: string): Promise<void> {
  const records = (await fetchSetItems(apiUrl)).flatMap(({ id }) =>
    [4, 3, 2, 1].map((age) => createAttemptRecord(id, true, Date.now() - age * 60_000)),
  );
  await writeDeviceData(page, { ...createHistoryValues(records), usage: { examBuildsUsed: 2 } });
  await startAsGuest(page);
}

async function expectMastery(page: Page, percent: number): Promise<void> {
  await openTab(page, 'Study');
  await expect(await findSetRow(page, FREE_SET.title)).toHaveAccessibleName(
    new RegExp(` ${percent}%`),
  );
}

async function resetProgress(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Reset progress').click();
  await getButton(page, 'Reset').click();
  await expect(page.getByText('Your progress has been reset.')).toBeVisible();
}

/** Answers `count` questions from Study, and returns to Study. */
async function answerQuestions(page: Page, items: Item[], count: number): Promise<void> {
  await openSet(page);
  await startMode(page, 'Multiple choice');
  for (let index = 0; index < count; index += 1) {
    if (index > 0) await getButton(page, 'Next').click();
    await chooseOption(page, items, true);
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}

test('acceptance 10: ten answers given offline reach the server', async ({
  page,
  context,
  stack,
}) => {
  const email = createEmail();
  await startSignedIn(page, stack.apiUrl, email);
  const server = await connectAccount(stack.apiUrl, email);
  await context.setOffline(true);
  await answerQuestions(page, await fetchSetItems(stack.apiUrl), 10);
  await openTab(page, 'Settings');
  await expect(page.getByText('10 answers waiting')).toBeVisible();
  expect((await server.fetchProgress(null)).attempts).toHaveLength(0);

  await context.setOffline(false);
  await waitForBackup(page);
  expect((await server.fetchProgress(null)).attempts).toHaveLength(10);
});

for (const role of ['guest', 'signed-in learner']) {
  test(`acceptance 12: a ${role}'s reset shows 0% and keeps the builds used`, async ({
    page,
    stack,
  }) => {
    await startWithMasteredSet(page, stack.apiUrl);
    if (role !== 'guest') await signInFromSettings(page, stack.apiUrl, createEmail());
    await expectMastery(page, 100);
    await resetProgress(page);
    await expectMastery(page, 0);

    await page.reload();
    await expect(page.getByRole('radio', { name: 'Core skills' })).toBeVisible();
    await expectMastery(page, 0);
    await openTab(page, 'Exams');
    await expect(page.getByText('3 of 5 left')).toBeVisible();
  });
}

test('a merge, a reset and a deletion reach an open second device', async ({
  page,
  stack,
  createDevice,
}) => {
  const email = createEmail();
  const tablet = await createDevice();
  await startSignedIn(tablet, stack.apiUrl, email);
  await expectMastery(tablet, 0);

  await startWithMasteredSet(page, stack.apiUrl);
  await signInFromSettings(page, stack.apiUrl, email);
  await expectMastery(tablet, 100);

  await resetProgress(page);
  await expectMastery(tablet, 0);

  await openTab(tablet, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();
  await expect(getButton(tablet, /^Sign in/)).toBeVisible();
});

test("progress stays on screen after sign-out, and is not the next account's", async ({
  page,
  stack,
}) => {
  await startWithMasteredSet(page, stack.apiUrl);
  await signInFromSettings(page, stack.apiUrl, createEmail());
  await signOut(page);
  await expectMastery(page, 100);

  const nextEmail = createEmail();
  await signInFromSettings(page, stack.apiUrl, nextEmail);
  await expectMastery(page, 0);
  const server = await connectAccount(stack.apiUrl, nextEmail);
  expect((await server.fetchProgress(null)).attempts).toEqual([]);
});

test('a capitalized address and a code with a space sign in, and a restart keeps the session', async ({
  page,
  stack,
}) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitEmail(page, `${email.toUpperCase()} `);
  await enterCode(page, (await fetchCode(stack.apiUrl, email)).replace(/^\d{3}/, '$& '));
  await openTab(page, 'Settings');
  await waitForBackup(page);

  await page.reload();
  await openTab(page, 'Settings');
  await waitForBackup(page);
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});
