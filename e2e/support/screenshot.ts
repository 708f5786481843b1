import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than the slowest motion token, so that JavaScript-driven animations have ended. */
const ANIMATION_DURATION_MS = 600;

async function auditAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`)
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Writes screenshots/<project>/<name>.png and, at phone size, audits the screen with axe. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
  if (projectName.startsWith('phone')) await auditAccessibility(page, name);
}
