import { defineConfig } from '@playwright/test';
import which from 'which';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--enable-unsafe-swiftshader'],
};

const screenshotProjects = Object.entries({
  small: { viewport: { width: 320, height: 568 } },
  phone: { viewport: PHONE_VIEWPORT },
  tablet: { viewport: { width: 1180, height: 820 } },
  landscape: { viewport: { width: 844, height: 390 } },
  'large-text': {
    viewport: PHONE_VIEWPORT,
    // Twice the default of 16 px, which the preview treats as a system text size of 200%.
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
    },
  },
}).map(([name, use]) => ({ name, use, testDir: 'e2e/screenshots', timeout: 240_000 }));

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
    launchOptions,
  },
  projects: process.env.SCREENSHOTS
    ? screenshotProjects
    : [
        {
          name: 'e2e',
          testDir: 'e2e',
          testIgnore: 'screenshots/**',
          use: { viewport: PHONE_VIEWPORT },
        },
      ],
});
