import { chooseMenuItem, getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';
import { createSharedBoard, renameCard } from '../support/sharedBoard';

test('offline, a deleted card and a refused version', async ({ account, openDevice }) => {
  const { boardId, editor, permitId } = await createSharedBoard(account);
  const page = await openDevice(editor);
  await openBoard(page, 'Coffee bike');

  await page.context().setOffline(true);
  await renameCard(page, 'Permit', 'Street trading permit');
  await captureScreen(page, 'offline-canvas');
  await account.applyOperations(boardId, [{ type: 'card:delete', recordId: permitId }]);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'offline-restore-card');
  await getButton(page, 'Restore').tap();

  await page.context().setOffline(true);
  await renameCard(page, 'Station exit', 'East station exit');
  await account.api.delete(`/boards/${boardId}`);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Discard my version')).toBeVisible();
  await captureScreen(page, 'offline-keep-version');
  await getButton(page, 'Discard my version').tap();
  await captureScreen(page, 'offline-discard-version');
});

test('since your last visit', async ({ page, account, openApp }) => {
  const { boardId, editor, permitId, stationId } = await createSharedBoard(account);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Recent changes');
  await captureScreen(page, 'recent-changes-empty');
  await getButton(page, 'Close').tap();

  await page.context().setOffline(true);
  await editor.applyOperations(boardId, [
    { type: 'card:upsert', recordId: stationId, fields: { notes: 'Busiest between 7 and 9.' } },
    {
      type: 'comment:add',
      fields: { cardId: permitId, text: 'The council says it takes six weeks, so apply now.' },
    },
  ]);
  await page.context().setOffline(false);
  const chip = getButton(page, '2 changes since your last visit');
  await expect(chip).toBeVisible();
  await captureScreen(page, 'recent-changes-canvas');
  await chip.tap();
  await captureScreen(page, 'recent-changes-list');
  await getButton(page, 'Step through them').tap();
  await captureScreen(page, 'recent-changes-step');
});
