import { buildCard, TestAccount } from '../../scripts/testAccount';
import { getButton, openBoard } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { InputDevice } from '../support/input';
import { captureScreen } from '../support/screenshot';

test('another person drawing', async ({ page, account, openApp, openDevice }) => {
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ title: 'Ten-cup card', notes: 'Paid up front.', status: 'exploring' }),
  ]);
  const editor = await TestAccount.create('Editor');
  await account.addMember(boardId, editor, 'editor');
  await openApp();
  await openBoard(page, 'Coffee bike');
  const editorPage = await openDevice(editor);
  await openBoard(editorPage, 'Coffee bike');
  await getButton(editorPage, 'Pen').tap();
  await editorPage.getByRole('radio', { name: 'Red' }).tap();

  const { width, height } = editorPage.viewportSize();
  const input = await InputDevice.connect(editorPage);
  for (let index = 0; index <= 24; index++) {
    const angle = Math.PI + index / 5;
    const point = { x: width / 2 + Math.cos(angle) * 125, y: height / 2.2 + Math.sin(angle) * 90 };
    await input.sendPen(index === 0 ? 'mousePressed' : 'mouseMoved', point, 0.3 + index / 40);
  }

  await expect(page.getByTestId('cursor-Editor')).toHaveCSS('opacity', '1');
  await captureScreen(page, 'canvas-presence');

  const edgePoint = { x: width - 12, y: height / 2 };
  await input.sendPen('mouseMoved', edgePoint);
  await captureScreen(page, 'canvas-presence-edge');
  await input.sendPen('mouseReleased', edgePoint, 0);
  await captureScreen(editorPage, 'canvas-stylus');
});
