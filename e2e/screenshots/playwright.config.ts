import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './fixtures';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: '../support/globalSetup.ts',
  timeout: 240_000,
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `${size}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: 'large-text', use: { viewport: VIEWPORTS.small, fontScale: 2 } },
  ],
});
