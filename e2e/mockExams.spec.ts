import { countSectionQuestions, measureFormat } from '../src/domain/exams/mockExam';
import type { Content, ExamFormat } from '../src/domain/types';
import { createEmail, signInFromSettings, startSignedIn, waitForBackup } from './support/account';
import { scoreResponse } from './support/essays';
import {
  answerQuestions,
  expectHeading,
  finishSection,
  getSecondsLeft,
  lockAllButFirstSet,
  matchActiveTerm,
  openLastPage,
  openMockExam,
  relaunchApp,
  serveContent,
  startMockExam,
  startNextSection,
  submitExam,
} from './support/exams';
import { expect, test } from './support/fixtures';
import { fetchContent, getButton, openTab, startAsGuest } from './support/learner';

const ESSAY_TEXT = 'The claim is timely because the period was tolled.';

function findFormat({ examFormats }: Content, formatId: string): ExamFormat {
  const format = examFormats.find(({ id }) => id === formatId);
  if (!format) throw new Error(`No published format has formatId ${formatId}`);
  return format;
}

for (const formatId of ['knowledge', 'core-competency', 'advanced']) {
  test(`the ${formatId} mock exam has its published length and time`, async ({ page, stack }) => {
    const format = findFormat(await fetchContent(stack.apiUrl), formatId);
    const { questionCount, timeLimitMin } = measureFormat(format);
    await startAsGuest(page);
    await openMockExam(page, format.name);
    await startMockExam(page);
    await expectHeading(page, `Question 1 of ${questionCount}`);
    expect(Math.ceil((await getSecondsLeft(page)) / 60)).toBe(timeLimitMin);
    await submitExam(page);
    await expect(page.getByLabel(`Skipped: ${questionCount}`)).toBeVisible();
  });
}

test('a mock exam that the free sets cannot fill says so before it starts', async ({
  page,
  stack,
}) => {
  const content = await fetchContent(stack.apiUrl);
  await serveContent(page, lockAllButFirstSet(content));
  await startAsGuest(page);
  await openMockExam(page, findFormat(content, 'advanced').name);
  await expect(page.getByText(/^The free sets are \d+ questions short/)).toBeVisible();
  await expect(getButton(page, 'Start mock exam')).toBeHidden();
  await startMockExam(page);
});

test('the sectioned exam times and reports each section, with matching and an essay', async ({
  page,
  stack,
}) => {
  test.slow();
  const content = await fetchContent(stack.apiUrl);
  const { name, sections } = findFormat(content, 'sectioned');
  const [first, second, ...others] = sections;
  await page.clock.install();
  await startAsGuest(page);
  await openMockExam(page, name);
  await startMockExam(page);

  await expectHeading(page, `Question 1 of ${countSectionQuestions(first)}`);
  await answerQuestions(page, content.items, [true]);
  await openLastPage(page);
  await expect(page.getByTestId('definition')).toHaveCount(first.matchingCount + 1);
  for (let index = 0; index < first.matchingCount; index += 1) {
    await matchActiveTerm(page, content.items);
  }
  await page.clock.fastForward(first.timeLimitMin * 60_000);
  await expectHeading(page, `Time is up for ${first.name}`);

  await startNextSection(page);
  expect(Math.ceil((await getSecondsLeft(page)) / 60)).toBe(second.timeLimitMin);
  await openLastPage(page);
  await page.getByRole('radio', { name: 'Your response' }).click();
  await page.getByRole('textbox', { name: 'Your response' }).fill(ESSAY_TEXT);
  await relaunchApp(page);
  await getButton(page, 'Resume exam').click();
  await page.getByRole('radio', { name: 'Your response' }).click();
  await expect(page.getByRole('textbox', { name: 'Your response' })).toHaveValue(ESSAY_TEXT);

  for (const section of others) {
    await finishSection(page);
    await startNextSection(page);
    await expectHeading(page, `Question 1 of ${countSectionQuestions(section)}`);
  }
  await submitExam(page);
  const correctCount = 1 + first.matchingCount;
  await expect(page.getByLabel(`Correct: ${correctCount}`)).toBeVisible();
  await expect(page.getByRole('group').filter({ hasText: 'Time ran out' })).toContainText(
    `${correctCount} of ${countSectionQuestions(first)}`,
  );
  await getButton(page, /^Score your essay/).click();
  await scoreResponse(page, [1, 1, 1, 1]);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^See your essay score/)).toBeVisible();
  await expect(page.getByLabel(`Correct: ${correctCount}`)).toBeVisible();
});

test('a sectioned exam that a guest started opens on the account’s other phone', async ({
  page,
  stack,
  createDevice,
}) => {
  test.slow();
  const content = await fetchContent(stack.apiUrl);
  const { name, sections } = findFormat(content, 'sectioned');
  const email = createEmail();
  await startAsGuest(page);
  await openMockExam(page, name);
  await startMockExam(page);
  await answerQuestions(page, content.items, [true, false]);
  await relaunchApp(page);
  await signInFromSettings(page, stack.apiUrl, email);
  await openTab(page, 'Exams');
  await getButton(page, 'Resume exam').click();
  for (let index = 1; index < sections.length; index += 1) {
    await finishSection(page);
    await startNextSection(page);
  }
  await submitExam(page);
  await getButton(page, 'Close').click();
  await openTab(page, 'Settings');
  await waitForBackup(page);

  const otherPhone = await createDevice();
  await startSignedIn(otherPhone, stack.apiUrl, email);
  await openTab(otherPhone, 'Exams');
  await getButton(otherPhone, new RegExp(`%.*${name}`)).click();
  await expect(otherPhone.getByLabel('Correct: 1')).toBeVisible();
  await expect(otherPhone.getByLabel('Wrong: 1')).toBeVisible();
  await expectHeading(otherPhone, 'By section');
});
