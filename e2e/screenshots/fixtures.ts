import { test as stackTest } from '../support/fixtures';
import { emulateFontScale } from './fontScale';

export interface ScreenshotOptions {
  /** The system text size, where 2 is 200%. */
  fontScale: number;
}

export const test = stackTest.extend<ScreenshotOptions>({
  fontScale: [1, { option: true }],

  context: async ({ context, fontScale }, use) => {
    if (fontScale !== 1) await emulateFontScale(context, fontScale);
    await use(context);
  },
});

export { expect } from '@playwright/test';
