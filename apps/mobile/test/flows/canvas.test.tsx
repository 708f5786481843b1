import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildCard, TestAccount, type TestOperation } from '../../../../scripts/testAccount';
import {
  handleGestureEnd,
  handleTouchesDown,
  handleTouchesMove,
} from '../../src/canvas/gestures/touchHandlers';
import { openCanvases, type OpenCanvas } from '../../src/canvas/openCanvases';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function openBoard(operations: TestOperation[]) {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike', operations);
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await screen.findByRole('button', { name: 'Add idea' });
  return { boardId, getSavedBoard: () => account.getBoard(boardId) };
}

function pinchTo(boardId: string, zoom: number) {
  const { state } = openCanvases.get(boardId) as OpenCanvas;
  const scale = zoom / state.camera.value.zoom;
  const getTouches = (span: number) =>
    [-1, 1].map(id => ({ id, x: 160 + (id * span) / 2, y: 290 }));
  handleTouchesDown(state, getTouches(100), false);
  handleTouchesMove(state, getTouches(100 * scale));
  handleGestureEnd(state);
}

it('shows the title alone at 0.4× and the details at 1.5×', async () => {
  const fields = {
    title: 'Station exit',
    notes: 'Busy at eight',
    status: 'exploring',
    tags: ['mornings'],
  };
  const { boardId } = await openBoard([buildCard(fields)]);

  pinchTo(boardId, 0.4);
  expect(await screen.findByLabelText('Idea: Station exit')).toBeOnTheScreen();
  pinchTo(boardId, 1.5);

  expect(await screen.findByText('150%')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Idea: Station exit. Busy at eight. Exploring. #mornings')
  ).toBeOnTheScreen();
});

it('adds a connected idea from a card’s handle', async () => {
  const parentId = randomUUID();
  const { getSavedBoard } = await openBoard([buildCard({ title: 'Station exit' }, parentId)]);

  await activateCanvasElement('Add idea connected to Station exit');
  await typeText('Title', 'Early start');
  await pressButton('Close');

  await waitFor(async () => {
    const { cards, connections } = await getSavedBoard();
    expect(cards).toContainEqual(expect.objectContaining({ title: 'Early start' }));
    expect(connections).toMatchObject([{ fromCardId: parentId }]);
  });
});

it('connects two cards with the connect tool', async () => {
  const cards = [buildCard({ title: 'Station exit' }), buildCard({ title: 'Market', y: 200 })];
  const { getSavedBoard } = await openBoard(cards);

  await pressButton('Connect');
  await activateCanvasElement('Idea: Station exit');
  await activateCanvasElement('Idea: Market');

  await waitFor(async () =>
    expect((await getSavedBoard()).connections).toMatchObject([
      { fromCardId: cards[0]?.recordId, toCardId: cards[1]?.recordId },
    ])
  );
});

it('deletes a selected card and brings it back with undo', async () => {
  await openBoard([buildCard({ title: 'Station exit' })]);

  await activateCanvasElement('Idea: Station exit', { actionName: 'longpress' });
  await pressButton('Delete');
  expect(await screen.findByText('A blank sheet')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await screen.findByLabelText('Idea: Station exit')).toBeOnTheScreen();
});

it('renames the board from its header', async () => {
  const { getSavedBoard } = await openBoard([]);

  await pressButton(/^Coffee bike/);
  await typeText('Board title', 'Tea trike');
  await pressButton('Save');

  await waitFor(async () => expect((await getSavedBoard()).board.title).toBe('Tea trike'));
});

it('leaves the board from the header while a tool is active', async () => {
  const { boardId } = await openBoard([]);
  await pressButton('Pen');
  await screen.findByLabelText('Pen palette');

  await pressButton('Back');

  await waitFor(() => expect(openCanvases.has(boardId)).toBe(false));
});

it('leaves the tool, then the board, on the system’s back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () =>
    act(() => void addListener.mock.calls.at(-1)?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  const { boardId } = await openBoard([]);
  await pressButton('Pen');
  await screen.findByLabelText('Pen palette');

  pressBack();
  await waitFor(() => expect(screen.queryByLabelText('Pen palette')).toBeNull());
  expect(openCanvases.has(boardId)).toBe(true);

  pressBack();
  await waitFor(() => expect(openCanvases.has(boardId)).toBe(false));
});
