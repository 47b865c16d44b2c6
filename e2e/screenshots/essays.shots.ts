import {
  fetchEssayPrompt,
  openAssignment,
  openEssays,
  scoreResponse,
  writeResponse,
} from '../support/essays';
import { test } from './fixtures';
import { getButton, startAsGuest } from '../support/learner';
import { captureScreen } from './capture';

test('writing and scoring an essay', async ({ page, stack }) => {
  const prompt = await fetchEssayPrompt(stack.apiUrl, false);
  await startAsGuest(page);
  await openEssays(page);
  await captureScreen(page, 'essays');
  await openAssignment(page, prompt);
  await captureScreen(page, 'essay-start');
  await getButton(page, 'Start writing').click();
  await captureScreen(page, 'essay-assignment');
  await writeResponse(page, prompt.modelAnswer.slice(0, 520));
  await captureScreen(page, 'essay-editor');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'essay-start-draft');
  await getButton(page, 'Continue draft').click();
  await getButton(page, 'Finish').click();
  await captureScreen(page, 'essay-finish');
  await getButton(page, 'Score my response').click();
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'essay-scoring');
  await scoreResponse(page, [2, 4, 3, 2]);
  await captureScreen(page, 'essay-result');
});

test('the timer alone', async ({ page, stack }) => {
  const prompt = await fetchEssayPrompt(stack.apiUrl, false);
  await page.clock.install();
  await startAsGuest(page);
  await openEssays(page);
  await openAssignment(page, prompt);
  await getButton(page, 'Write elsewhere, just time me').click();
  await captureScreen(page, 'essay-timer-only');
  await page.clock.fastForward(prompt.timeLimitMin * 60_000);
  await captureScreen(page, 'essay-time-up');
  await page.clock.fastForward(5000);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'essays-draft');
  await getButton(page, /^Discard draft/).click();
  await captureScreen(page, 'essay-discard');
});

test('essays before the first download', async ({ page }) => {
  await page.route('**/content*', (route) => route.abort());
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await openEssays(page);
  await captureScreen(page, 'essays-empty');
});
