import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findProgram } from '../../scripts/lib/processes';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

/** Launches the installed Chromium, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH || findProgram('chromium') };
}
