import { randomUUID } from 'node:crypto';
import { buildCard, type TestOperation } from '../scripts/testAccount';
import { chooseMenuItem, getButton, listSavedRecords, openBoard, openCard } from './support/canvas';
import { expect, test } from './support/fixtures';

const CARD_TITLES = ['Station exit', 'Saturday market'];

function buildCategorisedCards(): TestOperation[] {
  const categoryId = randomUUID();
  const fields = { name: 'Location', color: '#3E8FB8', order: 0 };
  return [
    { type: 'category:upsert', recordId: categoryId, fields },
    ...CARD_TITLES.map((title, index) => buildCard({ title, categoryId, y: index * 160 })),
  ];
}

test(
  'recolouring and renaming a category updates its cards',
  { tag: '@acceptance-10' },
  async ({ page, account, openApp }) => {
    const boardId = await account.createBoard('Coffee bike', buildCategorisedCards());
    await openApp();
    await openBoard(page, 'Coffee bike');

    await chooseMenuItem(page, 'Categories');
    await getButton(page, 'Location, 2 cards').tap();
    await page.getByRole('radio', { name: 'Plum' }).tap();
    await page.getByLabel('Category name').fill('Place');
    await getButton(page, 'Back').tap();

    for (const title of CARD_TITLES) {
      await openCard(page, title);
      const categoryDot = getButton(page, 'Category: Place').locator('div:empty');
      await expect(categoryDot).toHaveCSS('background-color', 'rgb(173, 95, 163)');
      await getButton(page, 'Close').tap();
    }
    await expect
      .poll(() => listSavedRecords(account, boardId, 'categories'))
      .toMatchObject([{ name: 'Place', color: '#AD5FA3' }]);
  }
);

test('deleting a category keeps its cards, which can join a new one', async ({
  page,
  account,
  openApp,
}) => {
  await account.createBoard('Coffee bike', buildCategorisedCards());
  await openApp();
  await openBoard(page, 'Coffee bike');

  await chooseMenuItem(page, 'Categories');
  await getButton(page, 'Location, 2 cards').tap();
  await getButton(page, 'Delete category').tap();
  await getButton(page, 'Add category').tap();
  await page.getByLabel('Category name').fill('Money');
  await getButton(page, 'Back').tap();
  await openCard(page, 'Station exit');
  await getButton(page, 'Category: No category').tap();
  await page.getByRole('radio', { name: 'Money' }).tap();

  await expect(getButton(page, 'Category: Money')).toBeVisible();
});
