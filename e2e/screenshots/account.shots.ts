import type { Page } from '@playwright/test';
import {
  createEmail,
  enterCode,
  fetchCode,
  signInFromSettings,
  submitEmail,
} from '../support/account';
import { expect, test } from './fixtures';
import {
  chooseOption,
  fetchContent,
  getButton,
  openSet,
  openTab,
  startAsGuest,
  startMode,
} from '../support/learner';
import { captureScreen } from './capture';

const TOAST_TIMEOUT_MS = 10_000;

function refuseNextRequest(page: Page, path: string, status: number, errorCode: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const response = { status, headers, json: { errorCode, message: '' } };
  return page.route(`**${path}*`, (route) => route.fulfill(response), { times: 1 });
}

async function captureDialog(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page, /^(Cancel|Done)$/).click();
}

test('signing in', async ({ page, stack }) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'account-email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await refuseNextRequest(page, '/auth/code', 429, 'rate_limited');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'account-email-rate-limited');
  await submitEmail(page, email);
  await enterCode(page, '481');
  await captureScreen(page, 'account-code');
  await enterCode(page, (await fetchCode(stack.apiUrl, email)) === '000000' ? '111111' : '000000');
  await captureScreen(page, 'account-code-wrong');
  await refuseNextRequest(page, '/auth/verify', 400, 'code_expired');
  await enterCode(page, '123456');
  await captureScreen(page, 'account-code-expired');
});

test("a guest's settings", async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'account-settings-guest');
  await captureDialog(page, /^Appearance/, 'account-appearance');
  for (const title of ['Disclaimer', 'Privacy']) {
    await getButton(page, title).click();
    await captureScreen(page, `account-${title.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }
});

test("an account's settings", async ({ page, context, stack }) => {
  await startAsGuest(page);
  await signInFromSettings(page, stack.apiUrl, createEmail());
  await expect(page.getByText(/^Signed in as/)).toBeHidden({ timeout: TOAST_TIMEOUT_MS });
  await captureScreen(page, 'account-settings');
  await captureDialog(page, 'Reset progress', 'account-reset');
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'account-settings-end');

  await context.setOffline(true);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();
  await captureScreen(page, 'account-delete-offline');
  await getButton(page, 'Cancel').click();

  await openTab(page, 'Study');
  await openSet(page);
  await startMode(page, 'Multiple choice');
  await chooseOption(page, (await fetchContent(stack.apiUrl)).items, true);
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Retry').waitFor();
  await captureDialog(page, 'Sign out', 'account-sign-out');
  await captureScreen(page, 'account-settings-waiting');

  await refuseNextRequest(page, '/progress', 401, 'unauthorized');
  await context.setOffline(false);
  await getButton(page, /^Sign in again/).waitFor();
  await captureScreen(page, 'account-settings-expired');
});
