import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { TestAccount } from '../../scripts/testAccount';

const TOKEN_KEY = 'holt.sessionToken';
/** Console output of the browser and of libraries; anything else fails the test. */
const EXTERNAL_MESSAGES = [
  /Failed to load resource/,
  /WebSocket connection to/,
  /GL Driver Message|WebGL/,
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

interface Fixtures {
  /** A new account. `page` is signed in to it once `openApp` has run. */
  account: TestAccount;
  /** Signs `page` in as `account` and opens Boards. */
  openApp: () => Promise<void>;
  /** Opens Boards on a second device. */
  openDevice: (account: TestAccount) => Promise<Page>;
  consoleProblems: string[];
}

function collectConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', error => problems.push(String(error.error().stack)));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXTERNAL_MESSAGES.some(pattern => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
}

async function signIn(page: Page, account: TestAccount) {
  // Any same-origin document gives access to localStorage without starting the app.
  await page.route('**/blank', route => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [TOKEN_KEY, account.token]
  );
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Boards' })).toBeVisible();
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.TEST_PREVIEW_URL),
  account: async ({}, use) => use(await TestAccount.create()),
  openApp: ({ page, account }, use) => use(() => signIn(page, account)),
  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      collectConsoleProblems(context, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
