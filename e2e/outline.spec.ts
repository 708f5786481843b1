import type { Page } from '@playwright/test';
import { buildCard } from '../scripts/testAccount';
import { chooseMenuItem, listSavedRecords, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';

/** Activates a control as assistive technology does: by role and name, with no pointer. */
async function activateButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true, disabled: false }).last();
  await button.press('Enter');
}

test('the main job works through roles and labels, by way of the outline', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await activateButton(page, 'New board');
  await activateButton(page, /^Start with the assistant/);
  await page.getByRole('textbox', { name: 'Your idea' }).fill('A coffee bike for commuters.');
  await activateButton(page, 'Next');
  await activateButton(page, 'Agree and continue');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('There is no queue.');
  await activateButton(page, 'Next');
  await activateButton(page, 'Build board');

  await activateButton(page, 'Board menu');
  await activateButton(page, 'Outline');
  await activateButton(page, 'Actions for There is no queue');
  await activateButton(page, 'Get a perspective');
  await activateButton(page, /^Sceptic, /);
  await expect(page.getByRole('button', { name: /^Suggestion from Sceptic/ })).toBeVisible();
  await activateButton(page, /^Accept suggestion: /);

  await expect(page.getByRole('heading', { name: 'Outline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, level 2$/ })).toBeVisible();
  const boardId = (await account.api.get('/boards')).data.boards[0].id;
  await expect
    .poll(() => listSavedRecords(account, boardId, 'decisions'))
    .toMatchObject([{ action: 'accepted' }]);
});

test('the outline adds a connected idea', async ({ page, account, openApp }) => {
  await account.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Outline');

  await activateButton(page, 'Actions for Station exit');
  await activateButton(page, 'Add a connected idea');
  await page.getByRole('textbox', { name: 'Title' }).fill('Early start');
  await activateButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Early start, level 2' })).toBeVisible();
});

test('the outline of 2,000 cards mounts only the rows near the viewport', async ({
  page,
  account,
  openApp,
}) => {
  const cards = Array.from({ length: 2000 }, (_, index) =>
    buildCard({ title: `Idea ${index}`, y: index * 200 })
  );
  await account.createBoard('Large', cards);
  await openApp();
  await openBoard(page, 'Large');

  await chooseMenuItem(page, 'Outline');
  await page.getByRole('button', { name: 'Idea 5', exact: true }).hover();
  await page.mouse.wheel(0, 600);

  await expect(
    page.getByRole('button', { name: 'Actions for Idea 30', exact: true })
  ).toBeAttached();
  expect(await page.getByRole('button', { name: /^Actions for/ }).count()).toBeLessThan(150);
});
