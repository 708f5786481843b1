import { defineConfig } from '@playwright/test';
import which from 'which';

const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const screenshotProjects = Object.entries(SCREEN_SIZES).flatMap(([sizeName, viewport]) =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${sizeName}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 1.5 },
  }))
);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  // WebGL is rasterised in software, so one browser can occupy two cores.
  workers: '25%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: process.env.SCREENSHOTS
    ? screenshotProjects
    : [
        {
          name: 'e2e',
          testDir: 'e2e',
          testIgnore: 'screenshots/**',
          use: { viewport: SCREEN_SIZES.phone },
        },
      ],
});
