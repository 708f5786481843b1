import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than the slowest motion token, so that JavaScript-driven animations have ended. */
const ANIMATION_DURATION_MS = 600;
const REDRAW_FRAME_COUNT = 4;
/** These projects vary the layout, which the colour scheme does not affect. */
const LIGHT_ONLY_PROJECTS = ['landscape', 'large-text'];

async function auditAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so the audit needs no second page to merge results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`)
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Resolves after the app has rendered the scheme and the canvas has drawn it. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async frameCount => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, REDRAW_FRAME_COUNT);
}

async function captureColorScheme(page: Page, name: string, colorScheme: 'light' | 'dark') {
  const projectName = test.info().project.name;
  await page.screenshot({ path: `screenshots/${projectName}-${colorScheme}/${name}.png` });
  if (projectName === 'phone') await auditAccessibility(page, `${name} (${colorScheme})`);
}

/**
 * Writes screenshots/<project>-<scheme>/<name>.png. The `phone` project also audits the screen
 * with axe.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureColorScheme(page, name, 'light');
  if (LIGHT_ONLY_PROJECTS.includes(test.info().project.name)) return;
  await setColorScheme(page, 'dark');
  await captureColorScheme(page, name, 'dark');
  await setColorScheme(page, 'light');
}
