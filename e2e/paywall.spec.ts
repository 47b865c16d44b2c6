import type { Page } from '@playwright/test';
import { buildCatalog, getAreaSets } from '../src/domain/catalog';
import { expect, test } from './support/fixtures';
import { fetchContent, findSetRow, getButton, startAsGuest } from './support/learner';
import {
  buyPremium,
  getLockedSetRows,
  openPaywall,
  scriptFakeStore,
  uninstallApp,
} from './support/premium';

/** Study's list is virtualized, so this scrolls to the last set of every area. */
async function expectAllSetsUnlocked(page: Page, apiUrl: string): Promise<void> {
  const catalog = buildCatalog(await fetchContent(apiUrl));
  for (const area of catalog.areas) {
    const lastSet = getAreaSets(catalog, area.id).at(-1)!;
    await findSetRow(page, lastSet.title);
    await expect(getLockedSetRows(page)).toHaveCount(0);
  }
}

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
});

test('acceptance 2: a free learner who opens a premium set sees the Paywall', async ({
  page,
  stack,
}) => {
  const { items } = await fetchContent(stack.apiUrl);
  await openPaywall(page);
  const itemCount = items.length.toLocaleString('en-US');
  await expect(page.getByText(`All ${itemCount} questions and terms`)).toBeVisible();
  await expect(getButton(page, 'Buy for $19.99')).toBeVisible();
});

test('acceptance 9: a purchase unlocks all sets, and Restore unlocks them after a reinstall', async ({
  page,
  stack,
}) => {
  test.slow();
  const title = await openPaywall(page);
  await buyPremium(page);
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expectAllSetsUnlocked(page, stack.apiUrl);

  await uninstallApp(page);
  await startAsGuest(page);
  await openPaywall(page);
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expectAllSetsUnlocked(page, stack.apiUrl);
});

test('a pending purchase that clears unlocks Premium at the next launch', async ({ page }) => {
  await scriptFakeStore(page, 'Pending');
  await openPaywall(page);
  await getButton(page, /^Buy for /).click();
  await expect(page.getByText(/Your purchase is pending/)).toBeVisible();

  await scriptFakeStore(page, 'Owned');
  await page.reload();
  await expect(page.getByText('Premium is unlocked. Thank you!')).toBeVisible();
  await expect(page.getByRole('button', { name: / items, 0% mastered/ }).first()).toBeVisible();
  await expect(getLockedSetRows(page)).toHaveCount(0);
});

test('the Paywall opened offline gets its price on reconnect', async ({ page, context }) => {
  await context.setOffline(true);
  await openPaywall(page);
  await expect(page.getByText(/Connect to buy or restore Premium/)).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, 'Buy for $19.99')).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('a link beside the phone frame opens the fake store', async ({ page }) => {
    await page.getByRole('link', { name: 'Fake store' }).click();
    await expect(page.getByRole('radio', { name: 'Purchased' })).toBeChecked();
  });
});
