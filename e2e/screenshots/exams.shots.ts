import { writeDeviceData } from '../support/deviceData';
import {
  answerQuestions,
  crossOutOption,
  finishSection,
  lockAllButFirstSet,
  matchActiveTerm,
  openBuilder,
  openGrid,
  openLastPage,
  openMockExam,
  serveContent,
  startExam,
  startMockExam,
  startNextSection,
  submitExam,
} from '../support/exams';
import { test } from './fixtures';
import { fetchContent, getButton, openTab, startAsGuest } from '../support/learner';
import { captureScreen, startWithProgress } from './capture';

const TOAST_MS = 5000;

test('exams before the first download', async ({ page }) => {
  await page.route('**/content*', (route) => route.abort());
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await openBuilder(page);
  await captureScreen(page, 'exam-builder-no-content');
});

test('exam builder', async ({ page }) => {
  await writeDeviceData(page, { usage: { examBuildsUsed: 2 } });
  await startAsGuest(page);
  await openTab(page, 'Exams');
  await captureScreen(page, 'exams-empty');
  await openBuilder(page);
  await captureScreen(page, 'exam-builder');
  await page.getByRole('checkbox', { name: 'Judgment' }).click();
  await page.getByRole('textbox', { name: 'Questions' }).fill('100');
  await page.getByRole('textbox', { name: 'Time limit' }).fill('200');
  await captureScreen(page, 'exam-builder-maximum');
  await page.getByRole('switch', { name: /^Hard questions only/ }).click();
  await getButton(page, /^Show all/).click();
  await captureScreen(page, 'exam-builder-too-few');
});

test('exam simulator and results', async ({ page, stack }) => {
  const content = await fetchContent(stack.apiUrl);
  await page.clock.install();
  await startWithProgress(page, content);
  await startExam(page, 20, 30);
  await page.clock.fastForward('24:30');
  await answerQuestions(page, content.items, [false, ...Array(13).fill(true), false, true]);
  await page.getByRole('checkbox', { name: 'Flag' }).click();
  await page.getByTestId('option').first().click();
  await crossOutOption(page, 1);
  await captureScreen(page, 'exam-simulator');
  await page.clock.fastForward('00:45');
  await openGrid(page);
  await captureScreen(page, 'exam-grid');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'exam-submit');
  await getButton(page, 'Submit exam').click();
  await captureScreen(page, 'exam-results');
  await getButton(page, 'Show explanation').first().click();
  await page.getByText('Report a problem').scrollIntoViewIfNeeded();
  await captureScreen(page, 'exam-results-review');
  await getButton(page, 'Close').click();

  await startExam(page, 10, 5);
  await page.clock.fastForward('04:05');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'exam-leave');
  await getButton(page, 'Leave for now').click();
  await captureScreen(page, 'exams-running');
  await page.clock.fastForward('01:00');
  await page.waitForTimeout(TOAST_MS);
  await captureScreen(page, 'exams');
  await getButton(page, /Time ran out/).click();
  await captureScreen(page, 'exam-results-expired');
});

test('a mock exam that the free sets cannot fill', async ({ page, stack }) => {
  await serveContent(page, lockAllButFirstSet(await fetchContent(stack.apiUrl)));
  await startAsGuest(page);
  await openMockExam(page, 'Knowledge exam');
  await captureScreen(page, 'mock-intro-shortfall');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'mock-formats-shortfall');
});

test('mock exams', async ({ page, stack }) => {
  const { items } = await fetchContent(stack.apiUrl);
  await startAsGuest(page);
  await openMockExam(page, 'Knowledge exam');
  await captureScreen(page, 'mock-intro');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'mock-formats');
  await getButton(page, /^Sectioned exam/).click();
  await captureScreen(page, 'mock-intro-sectioned');
  await startMockExam(page);
  await answerQuestions(page, items, [true, true, true]);
  await openLastPage(page);
  await matchActiveTerm(page, items);
  await matchActiveTerm(page, items);
  await page.waitForTimeout(TOAST_MS);
  await captureScreen(page, 'mock-matching');
  await finishSection(page);
  await captureScreen(page, 'mock-break');
  await startNextSection(page);
  await openLastPage(page);
  await captureScreen(page, 'mock-essay-assignment');
  await page.getByRole('radio', { name: 'Your response' }).click();
  await page.getByRole('textbox').fill('The first question is whether the notice was timely.');
  await captureScreen(page, 'mock-essay');
  for (let index = 0; index < 3; index += 1) {
    await finishSection(page);
    await startNextSection(page);
  }
  await submitExam(page);
  await captureScreen(page, 'mock-results');
});
