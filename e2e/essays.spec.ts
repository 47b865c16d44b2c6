import { createEmail, signInFromSettings, startSignedIn } from './support/account';
import {
  fetchEssayPrompt,
  finishWriting,
  getResponseInput,
  openAssignment,
  openEssays,
  scoreResponse,
  writeResponse,
} from './support/essays';
import { expect, test } from './support/fixtures';
import { getButton, startAsGuest } from './support/learner';
import { buyPremium } from './support/premium';

const RESPONSE_TEXT = 'The owner is <b>probably</b> liable under § 12.';

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await openEssays(page);
});

test('a draft survives a restart, and is scored offline', async ({ page, context, stack }) => {
  const prompt = await fetchEssayPrompt(stack.apiUrl, false);
  await openAssignment(page, prompt);
  await getButton(page, 'Start writing').click();
  await writeResponse(page, RESPONSE_TEXT);
  // A later timer tick shows that the event loop has had time to commit the text.
  const timer = getButton(page, /^Pause timer/);
  await expect(timer).not.toHaveText(await timer.innerText());

  await page.reload();
  await openEssays(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: /8 words/ }).click();
  await expect(getResponseInput(page)).toHaveValue(RESPONSE_TEXT);

  await finishWriting(page);
  const { analysis, grammar } = prompt.rubric;
  await scoreResponse(page, [analysis.length, 0, grammar.length, 0]);
  await expect(page.getByText('8/16')).toBeVisible();

  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'In progress' })).toBeHidden();
  await page.getByRole('button', { name: /Self-score 8 of 16/ }).click();
  await page.getByRole('radio', { name: 'Your response' }).click();
  await expect(page.getByText(RESPONSE_TEXT)).toBeVisible();
});

test('a locked assignment opens after the purchase', async ({ page, stack }) => {
  const prompt = await fetchEssayPrompt(stack.apiUrl, true);
  await openAssignment(page, prompt);
  await buyPremium(page);
  await expect(page.getByRole('heading', { name: prompt.title })).toBeVisible();
  await expect(getButton(page, 'Start writing')).toBeVisible();
});

test("a guest's scored response reaches the account's second phone", async ({
  page,
  stack,
  createDevice,
}) => {
  const prompt = await fetchEssayPrompt(stack.apiUrl, false);
  await openAssignment(page, prompt);
  await getButton(page, 'Start writing').click();
  await writeResponse(page, RESPONSE_TEXT);
  await finishWriting(page);
  await scoreResponse(page, [0, prompt.rubric.organization.length, 0, 0]);
  for (const name of ['Done', 'Back', 'Back']) await getButton(page, name).click();
  const email = createEmail();
  await signInFromSettings(page, stack.apiUrl, email);

  const secondPhone = await createDevice();
  await startSignedIn(secondPhone, stack.apiUrl, email);
  await openEssays(secondPhone);
  await secondPhone.getByRole('button', { name: /Self-score 4 of 16/ }).click();
  await secondPhone.getByRole('radio', { name: 'Your response' }).click();
  await expect(secondPhone.getByText(RESPONSE_TEXT)).toBeVisible();
});
