import type { Page } from '@playwright/test';
import { getButton, getCard, openBoard, openCard } from './support/canvas';
import { expect, test } from './support/fixtures';
import { createSharedBoard, renameCard, saveTitle } from './support/sharedBoard';

/** Unlike airplane mode, this lets the page load, and the device still reports a network. */
async function blockServer(page: Page) {
  const state = { isBlocked: true };
  await page.route('**/api/v1/**', route => (state.isBlocked ? route.abort() : route.continue()));
  await page.routeWebSocket(/socket\.io/, socket =>
    state.isBlocked ? socket.close() : void socket.connectToServer()
  );
  return () => void (state.isBlocked = false);
}

async function hasStoredValue(page: Page, text: string) {
  const storageState = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(storageState).includes(text);
}

test(
  'a card added in airplane mode reaches the other device, and chat is disabled meanwhile',
  { tag: '@acceptance-12' },
  async ({ page, account, openApp, openDevice }) => {
    const { editor } = await createSharedBoard(account);
    const otherPage = await openDevice(editor);
    await openBoard(otherPage, 'Coffee bike');
    await openApp();
    await openBoard(page, 'Coffee bike');

    await page.context().setOffline(true);
    await getButton(page, 'Add idea').tap();
    await saveTitle(page, 'Rain cover');
    await expect(page.getByText('Offline · 2 unsent')).toBeVisible();
    await getButton(page, 'Needs a connection').tap();
    await expect(page.getByRole('button', { name: /^Send/ })).toBeDisabled();
    await getButton(page, 'Back').tap();
    await expect(getCard(otherPage, 'Rain cover')).toBeHidden();
    await page.context().setOffline(false);

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await expect(getCard(otherPage, 'Rain cover')).toBeAttached();
    await expect(getButton(page, 'Ask')).toBeVisible();
  }
);

test('a cold start with no server opens a board and keeps text that was being typed', async ({
  page,
  account,
  openApp,
}) => {
  const { boardId } = await createSharedBoard(account);
  await openApp();
  await expect.poll(() => hasStoredValue(page, 'compactedLength')).toBe(true);
  const unblockServer = await blockServer(page);

  await page.reload();
  await openBoard(page, 'Coffee bike');
  await openCard(page, 'Permit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Street permit');
  await expect.poll(() => hasStoredValue(page, 'Street permit')).toBe(true);
  await page.reload();
  await openBoard(page, 'Coffee bike');

  await expect(getCard(page, 'Street permit')).toBeVisible();
  await expect(page.getByText('Offline · 1 unsent')).toBeVisible();
  unblockServer();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible({ timeout: 30_000 });
  expect((await account.getBoard(boardId)).cards).toContainEqual(
    expect.objectContaining({ title: 'Street permit' })
  );
});

test('a remote edit leaves the text and caret of someone typing alone', async ({
  page,
  account,
  openApp,
}) => {
  const { boardId, editor, permitId } = await createSharedBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await openCard(page, 'Permit');
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.press('Home');
  await page.keyboard.type('Str');

  await editor.applyOperations(boardId, [
    { type: 'card:upsert', recordId: permitId, fields: { title: 'Licence', notes: 'By Friday' } },
  ]);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('By Friday');
  await page.keyboard.type('eet ');

  await expect(title).toHaveValue('Street Permit');
});

test('changes since the last visit are marked, and can be stepped through', async ({
  page,
  account,
  openApp,
  openDevice,
}) => {
  const { boardId, editor, stationId } = await createSharedBoard(account);
  await openApp();
  await expect.poll(() => hasStoredValue(page, 'compactedLength')).toBe(true);
  const otherPage = await openDevice(editor);
  await openBoard(otherPage, 'Coffee bike');
  await renameCard(otherPage, 'Permit', 'Street permit');
  await expect(otherPage.getByText('Saved', { exact: true })).toBeVisible();
  await editor.applyOperations(boardId, [
    { type: 'card:upsert', recordId: stationId, fields: { x: 4000, y: 4000 } },
  ]);

  await page.reload();
  await expect(page.getByRole('button', { name: /^Coffee bike.*new changes/ })).toBeVisible();
  await openBoard(page, 'Coffee bike');
  await getButton(page, '2 changes since your last visit').tap();
  await getButton(page, 'Step through them').tap();
  await getButton(page, 'Next change').tap();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await getButton(page, 'Done').tap();

  await expect(getCard(page, 'Street permit')).toBeInViewport();
  await expect(getCard(page, 'Station exit')).toBeHidden();
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('button', { name: /^Coffee bike/ })).not.toHaveAccessibleName(
    /new changes/
  );
});
