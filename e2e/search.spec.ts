import { expect, test } from './support/fixtures';
import { findLockedTerm, listFreeItems, startWithHistory } from './support/insights';
import { fetchContent, getButton } from './support/learner';

test('a misspelled term is found offline, and expands to its explanation', async ({
  page,
  context,
  stack,
}) => {
  const [term] = listFreeItems(await fetchContent(stack.apiUrl)).filter(
    ({ kind, prompt, explanation }) =>
      kind === 'term' && /^[a-z]{10,}$/i.test(prompt) && explanation,
  );
  await startWithHistory(page, []);
  await context.setOffline(true);
  await getButton(page, 'Search').click();
  await page
    .getByRole('searchbox')
    .pressSequentially(`${term.prompt.slice(0, 4)}${term.prompt.slice(5)}`.toUpperCase());
  await page.getByRole('button').filter({ hasText: term.answer }).click();
  await expect(page.getByText(String(term.explanation))).toBeVisible();
});

test('a locked result shows no answer and leads to the Paywall', async ({ page, stack }) => {
  const term = findLockedTerm(await fetchContent(stack.apiUrl));
  await startWithHistory(page, []);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(term.prompt);
  const result = getButton(page, `${term.prompt}, locked, Premium`).first();
  await expect(result).toBeVisible();
  await expect(page.getByText(term.answer)).toHaveCount(0);
  await result.click();
  await expect(page.getByText('Unlimited exams', { exact: true })).toBeVisible();
});
