import { test } from './fixtures';
import {
  chooseOption,
  fetchContent,
  finishQuizRound,
  getButton,
  listBoardTerms,
  openSet,
  openTab,
  pairTiles,
  startAsGuest,
  startMode,
} from '../support/learner';
import { captureScreen, startWithProgress } from './capture';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'onboarding');
  await page.getByText('Add your exam date').click();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: / 26, / }).click();
  await captureScreen(page, 'study-goal');
  await page.getByText('Not sure yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'study-goal-formats');
});

test('study before the first download', async ({ page }) => {
  const request = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/content*', (route) => resolve(() => route.abort()));
  });
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await captureScreen(page, 'study-loading');
  await (
    await request
  )();
  await captureScreen(page, 'study-no-content');
});

test('a new learner', async ({ page, context }) => {
  await startAsGuest(page);
  await captureScreen(page, 'study-new');
  await context.setOffline(true);
  await openTab(page, 'Hard');
  await captureScreen(page, 'hard-empty-offline');
});

test('study, set detail and hard', async ({ page, stack }) => {
  await startWithProgress(page, await fetchContent(stack.apiUrl));
  await captureScreen(page, 'study');
  await openTab(page, 'Hard');
  await captureScreen(page, 'hard');
  await page
    .getByText(/more right to clear/)
    .first()
    .click();
  await captureScreen(page, 'hard-expanded');
  await openTab(page, 'Study');
  await openSet(page);
  await captureScreen(page, 'set-detail');
  await page.getByRole('button', { name: /^Interrogatories/ }).click();
  await captureScreen(page, 'set-detail-items');
});

test('flashcards and matching', async ({ page, stack }) => {
  const content = await fetchContent(stack.apiUrl);
  await startWithProgress(page, content);
  await openSet(page);
  await startMode(page, 'Flashcards');
  await getButton(page, 'Know').click();
  await getButton(page, 'Again').click();
  await captureScreen(page, 'flashcard-front');
  await page.getByRole('button', { name: /Tap to flip/ }).click();
  await captureScreen(page, 'flashcard-back');
  await getButton(page, 'Close').click();

  await startMode(page, 'Matching');
  const [first, second, ...others] = await listBoardTerms(page, content.items);
  await pairTiles(page, first, first);
  await pairTiles(page, second, others[0]);
  await page.getByRole('checkbox', { name: second.prompt, exact: true }).click();
  await captureScreen(page, 'matching');
  await page.getByRole('checkbox', { name: second.answer, exact: true }).click();
  for (const term of others) await pairTiles(page, term, term);
  await captureScreen(page, 'matching-summary');
});

test('quizzes', async ({ page, stack }) => {
  const content = await fetchContent(stack.apiUrl);
  await startWithProgress(page, content);
  await openSet(page);
  await startMode(page, 'Multiple choice');
  await captureScreen(page, 'quiz');
  await chooseOption(page, content.items, false);
  await captureScreen(page, 'quiz-wrong');
  await getButton(page, 'Close').click();

  await startMode(page, 'True or false');
  await captureScreen(page, 'true-false');
  await finishQuizRound(page, content.items, (index) => index % 5 > 0);
  await captureScreen(page, 'quiz-summary');
});
