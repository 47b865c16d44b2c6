import { expect, type Page } from '@playwright/test';
import { getButton } from './learner';

// Steps that involve the Paywall and dev/FakeBilling.ts.

/** For `writeDeviceData`: the stored values of an install that has Premium. */
export const PREMIUM_VALUES = {
  entitlement: { isPremium: true, source: 'store', verifiedAt: '2027-01-01T00:00:00.000Z' },
};

export function getLockedSetRows(page: Page) {
  return page.getByRole('button', { name: / items, locked, Premium$/ });
}

export async function expectPaywall(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: /for one payment/ })).toBeVisible();
}

/** From Study: taps the first locked set, and returns its title. */
export async function openPaywall(page: Page): Promise<string> {
  const row = getLockedSetRows(page).first();
  const [title = ''] = (await row.innerText()).split('\n');
  await row.click();
  await expectPaywall(page);
  return title;
}

/** On the Paywall: buys Premium, after which the app opens what the learner had tapped. */
export async function buyPremium(page: Page): Promise<void> {
  await getButton(page, /^Buy for /).click();
  await expect(page.getByRole('heading', { name: /for one payment/ })).toBeHidden();
}

/** From Study: buys Premium through the first locked set, and returns to Study. */
export async function unlockPremium(page: Page): Promise<void> {
  await openPaywall(page);
  await buyPremium(page);
  await getButton(page, 'Back').click();
}

/** Chooses each of `labels` in the fake store's panel, for example "Pending" or "Unreachable". */
export async function scriptFakeStore(page: Page, ...labels: string[]): Promise<void> {
  await page.evaluate(() => (location.hash = '#store'));
  for (const name of labels) {
    const choice = page.getByRole('radio', { name, exact: true });
    await choice.click();
    await expect(choice).toBeChecked();
  }
  await getButton(page, 'Close panel').click();
}

/** Deletes the app's storage and keeps the fake store's. The app starts at the next `page.goto`. */
export async function uninstallApp(page: Page): Promise<void> {
  await page.goto('/preview.css');
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('pincite').onsuccess = resolve)),
  );
}
