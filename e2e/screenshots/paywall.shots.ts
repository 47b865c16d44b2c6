import { test } from './fixtures';
import { getButton, openTab, startAsGuest } from '../support/learner';
import { buyPremium, openPaywall, scriptFakeStore } from '../support/premium';
import { captureScreen } from './capture';

test('paywall outcomes', async ({ page }) => {
  await startAsGuest(page);
  await openPaywall(page);
  await captureScreen(page, 'paywall');
  await getButton(page, 'Restore purchase').click();
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const outcome of ['Failed', 'Pending']) {
    await scriptFakeStore(page, outcome);
    await getButton(page, /^Buy for /).click();
    await captureScreen(page, `paywall-${outcome.toLowerCase()}`);
  }
  await page.evaluate(() => (location.hash = '#store'));
  await captureScreen(page, 'paywall-dev-panel');
});

test('paywall without a price', async ({ page, context }) => {
  await startAsGuest(page);
  const namesByConnection = { Slow: 'loading', 'No store': 'no-store', Unreachable: 'unreachable' };
  for (const [connection, name] of Object.entries(namesByConnection)) {
    await scriptFakeStore(page, connection);
    await page.reload();
    await openPaywall(page);
    await captureScreen(page, `paywall-${name}`);
  }
  await context.setOffline(true);
  await captureScreen(page, 'paywall-offline');
});

test('paywall after a purchase', async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Get Premium/ }).click();
  await buyPremium(page);
  await captureScreen(page, 'paywall-purchased');
});
