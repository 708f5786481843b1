import { TestAccount } from '../../scripts/testAccount';
import { getButton, getCard, getCenter, openBoard, pinch } from '../support/canvas';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('sample board', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create('Owner', 'sample@example.com'));
  await openBoard(page, 'Coffee bike');
  await captureScreen(page, 'canvas-overview');

  await pinch(page, await getCenter(getCard(page, 'Coffee bike')), 2.4);
  await captureScreen(page, 'canvas-detail');

  await getButton(page, 'Pen').tap();
  await captureScreen(page, 'canvas-pen');
  await getButton(page, 'Pen').tap();

  await getButton(page, 'Board menu').tap();
  await captureScreen(page, 'canvas-menu');
});

test('blank board, shapes and selection', async ({ page, account, openApp }) => {
  await account.createBoard('Untitled');
  await openApp();
  await openBoard(page, 'Untitled');
  await captureScreen(page, 'canvas-blank');

  await getButton(page, 'Add shape').tap();
  await captureScreen(page, 'canvas-shapes');
  await getButton(page, 'Ellipse').tap();
  await captureScreen(page, 'canvas-selection');
});
