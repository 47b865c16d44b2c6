import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { expect, type Page } from '@playwright/test';
import { type AccountApi, createAccountApi } from '../../src/services/api/accountApi';
import { requestCode, verifyCode } from '../../src/services/api/authApi';
import { createHttpClient } from '../../src/services/api/httpClient';
import { getButton, openTab } from './learner';

/** Tests share a server, so each needs an address of its own. */
export function createEmail(): string {
  return `ann.${randomUUID().slice(0, 6)}@example.com`;
}

export async function fetchCode(apiUrl: string, email: string): Promise<string> {
  const response = await axios.get<{ code: string }>(`${apiUrl}/dev/mail`, { params: { email } });
  return response.data.code;
}

/** Signs in without a browser. */
export async function fetchToken(apiUrl: string, email: string): Promise<string> {
  const http = createHttpClient(apiUrl);
  await requestCode(http, email);
  return (await verifyCode(http, email, await fetchCode(apiUrl, email))).token;
}

/** A client for checking what the server holds for `email`. */
export async function connectAccount(apiUrl: string, email: string): Promise<AccountApi> {
  return createAccountApi(createHttpClient(apiUrl), await fetchToken(apiUrl, email));
}

/** From the email screen to the code screen. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Opens a new install and signs in from Onboarding, ending on Study with its content. */
export async function startSignedIn(page: Page, apiUrl: string, email: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitEmail(page, email);
  await enterCode(page, await fetchCode(apiUrl, email));
  await expect(page.getByRole('radio', { name: 'Core skills' })).toBeVisible();
}

/** Signs a guest in, from any tab, ending on Settings with the first sync done. */
export async function signInFromSettings(page: Page, apiUrl: string, email: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Sign in/).click();
  await submitEmail(page, email);
  await enterCode(page, await fetchCode(apiUrl, email));
  await waitForBackup(page);
}

/** Call on Settings. */
export async function waitForBackup(page: Page): Promise<void> {
  await expect(page.getByText('All progress is backed up')).toBeVisible({ timeout: 30_000 });
}

/** Call on Settings. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, /^Sign in/)).toBeVisible();
}
