import { writeDeviceData } from './support/deviceData';
import {
  answerQuestions,
  crossOutOption,
  expectHeading,
  getSecondsLeft,
  openBuilder,
  openGrid,
  relaunchApp,
  serveContent,
  startExam,
  submitExam,
} from './support/exams';
import { expect, test } from './support/fixtures';
import { chooseOption, fetchContent, getButton, openTab, startAsGuest } from './support/learner';
import { expectPaywall } from './support/premium';

const MINUTE_MS = 60_000;

test('acceptance 5: the fifth free build runs, and the next opens the Paywall', async ({
  page,
}) => {
  await writeDeviceData(page, { usage: { examBuildsUsed: 4 } });
  await startAsGuest(page);
  await openTab(page, 'Exams');
  await expect(getButton(page, 'Build exam · 1 of 5 left')).toBeVisible();
  await startExam(page);
  await submitExam(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Build exam · 0 of 5 left').click();
  await expectPaywall(page);
});

test('acceptance 6: asked for 100 of 40 available items, the builder offers 40', async ({
  page,
  stack,
}) => {
  const content = await fetchContent(stack.apiUrl);
  const freeSetIds = content.sets.filter((set) => !set.isPremium).map((set) => set.id);
  const freeItems = content.items.filter((item) => freeSetIds.includes(item.setId));
  const items = [
    ...freeItems.filter((item) => item.kind !== 'term').slice(0, 40),
    ...content.items.filter((item) => !freeSetIds.includes(item.setId)),
  ];
  await serveContent(page, { ...content, items });
  await startAsGuest(page);
  await openBuilder(page);
  await page.getByRole('textbox', { name: 'Questions' }).fill('100');
  await expect(page.getByText('Only 40 are available.')).toBeVisible();
  await getButton(page, 'Use 40').click();
  await expect(page.getByRole('textbox', { name: 'Questions' })).toHaveValue('40');
  await getButton(page, 'Start with 40 questions').click();
  await expectHeading(page, 'Question 1 of 40');
});

test('acceptance 7: an idle 5-minute exam expires with its unanswered items wrong', async ({
  page,
}) => {
  await page.clock.install();
  await startAsGuest(page);
  await startExam(page, 10, 5);
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(page.getByLabel('Score: 0%')).toBeVisible();
  await expect(page.getByLabel('Skipped: 10')).toBeVisible();
  await expect(page.getByLabel('Time: 5:00')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Missed 10' })).toBeChecked();
  await expect(page.getByText('Unanswered, scored as wrong').first()).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^0%.*Time ran out/)).toBeVisible();
});

test('acceptance 8: a killed exam resumes with its answers and less time', async ({
  page,
  stack,
}) => {
  const { items } = await fetchContent(stack.apiUrl);
  await startAsGuest(page);
  await startExam(page, 10, 30);
  await answerQuestions(page, items, [true, true]);
  const item = await chooseOption(page, items, true);
  await page.getByRole('checkbox', { name: 'Flag' }).click();
  const secondsBefore = await getSecondsLeft(page);

  await relaunchApp(page, 10 * MINUTE_MS);
  await getButton(page, 'Resume exam').click();
  await expectHeading(page, 'Question 3 of 10');
  await expectHeading(page, item.prompt);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
  await expect(page.getByRole('checkbox', { name: 'Flag' })).toBeChecked();
  const secondsLost = secondsBefore - (await getSecondsLeft(page));
  expect(secondsLost).toBeGreaterThanOrEqual(600);
  expect(secondsLost).toBeLessThan(690);
  await submitExam(page);
  await expect(page.getByLabel('Score: 30%')).toBeVisible();
});

test('setting the clock back and relaunching gains no time', async ({ page }) => {
  await page.clock.install();
  await startAsGuest(page);
  await startExam(page, 10, 5);
  await page.clock.fastForward(2 * MINUTE_MS);
  await expect.poll(() => getSecondsLeft(page)).toBeLessThanOrEqual(180);
  await relaunchApp(page, -60 * MINUTE_MS);
  const secondsLeft = await getSecondsLeft(page);
  expect(secondsLeft).toBeLessThanOrEqual(180);
  await expect.poll(() => getSecondsLeft(page)).toBeLessThan(secondsLeft);
});

test('an exam that ran out while the app was closed is expired at launch', async ({ page }) => {
  await startAsGuest(page);
  await startExam(page, 10, 5);
  await relaunchApp(page, 6 * MINUTE_MS);
  await expect(getButton(page, /Time ran out.*10 questions · 5 min/)).toHaveCount(1);
});

test('an offline exam is reviewed, and its missed questions go to Hard', async ({
  page,
  context,
  stack,
}) => {
  const { items } = await fetchContent(stack.apiUrl);
  await startAsGuest(page);
  await context.setOffline(true);
  await startExam(page, 10, 30);
  const [missedItem] = await answerQuestions(page, items, [false, ...Array(7).fill(true)]);
  await openGrid(page);
  await getButton(page, 'Submit').click();
  await expect(page.getByText(/^2 questions are unanswered/)).toBeVisible();
  await getButton(page, 'Submit exam').click();

  await expect(page.getByLabel('Score: 70%')).toBeVisible();
  const card = page.getByTestId('review-card').filter({ hasText: missedItem.prompt });
  await card.getByRole('button', { name: 'Show explanation' }).click();
  await expect(card).toContainText(String(missedItem.explanation));
  await getButton(page, 'Add 3 to Hard').click();
  await getButton(page, 'Close').click();
  await openTab(page, 'Hard');
  await expect(page.getByRole('radio', { name: /^Hard.*3/ })).toBeChecked();
});

test('a long press crosses out an option without choosing it', async ({ page }) => {
  await startAsGuest(page);
  await startExam(page, 10, 30);
  await crossOutOption(page, 1);
  await expect(page.getByRole('radio', { name: /, crossed out$/ })).not.toBeChecked();
});

test('a double tap on Next advances once', async ({ page }) => {
  await startAsGuest(page);
  await startExam(page, 10, 30);
  await getButton(page, 'Next').dblclick();
  await openGrid(page);
  await getButton(page, 'Back').click();
  await expectHeading(page, 'Question 2 of 10');
});

test('leaving asks first, and a discarded exam keeps its build used', async ({ page }) => {
  await startAsGuest(page);
  await startExam(page, 10, 30);
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave for now').click();
  await getButton(page, 'Discard exam').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Build exam · 4 of 5 left')).toBeVisible();
  await expect(page.getByText('No exams yet')).toBeVisible();
});
