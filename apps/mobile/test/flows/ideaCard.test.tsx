import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Modal, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function openCard(fields: Record<string, unknown> = {}) {
  const account = await TestAccount.create();
  const categoryId = randomUUID();
  const boardId = await account.createBoard('Coffee bike', [
    {
      type: 'category:upsert',
      recordId: categoryId,
      fields: { name: 'Location', color: '#3E8FB8', order: 0 },
    },
    buildCard({ title: 'Station exit', categoryId, ...fields }),
  ]);
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await activateCanvasElement(/: Station exit/);
  return (expectedBoard: object) =>
    waitFor(async () => expect(await account.getBoard(boardId)).toMatchObject(expectedBoard));
}

async function reopenCard() {
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await activateCanvasElement(/: Station exit/);
}

it('saves typing when the app goes to the background', async () => {
  const expectSavedBoard = await openCard({ kind: 'checklist' });
  await typeText('Add an item', 'Insurance');
  await typeText('Notes', 'Busy at eight');

  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('background')));

  await expectSavedBoard({
    cards: [{ notes: 'Busy at eight' }],
    checklistItems: [{ text: 'Insurance' }],
  });
});

it('keeps an unsent comment until it is sent', async () => {
  const expectSavedBoard = await openCard();
  await typeText('Add a comment', 'Roadworks until March');

  await reopenCard();
  await pressButton('Send comment');

  await expectSavedBoard({ comments: [{ text: 'Roadworks until March' }] });
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

it('unpins a card and turns it into a cluster', async () => {
  const expectSavedBoard = await openCard({ isPinned: true });

  await pressButton('Card options');
  await pressButton(/^Unpin/);
  await pressButton('Card options');
  await pressButton(/^Make it a cluster/);

  await expectSavedBoard({ cards: [{ kind: 'cluster', isPinned: false }] });
});

it('closes only the top sheet on the back button or the VoiceOver escape gesture', async () => {
  await openCard();
  await pressButton('Card options');
  await screen.findByText('Make it a cluster');

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByText('Make it a cluster'), 'accessibilityEscape');
  } else {
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  }

  await waitFor(() => expect(screen.queryByText('Make it a cluster')).toBeNull());
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('uses no Modal for a sheet on iOS, where closing one blocks the next presentation', async () => {
  await openCard();

  await pressButton('Card options');

  await screen.findByText('Make it a cluster');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

it('presents the decision history over the whole card sheet', async () => {
  await openCard();

  await pressButton('History');

  await waitFor(() => {
    const routes = screen.UNSAFE_getAllByType(ScreenStackItem);
    expect(routes.at(-1)?.props.stackPresentation).toBe('fullScreenModal');
  });
});

it('shows a recoloured and renamed category on its card', async () => {
  const expectSavedBoard = await openCard();
  await pressButton('Category: Location');
  await pressButton('Edit categories');

  await pressButton('Location, 1 card');
  await pressButton('Plum', 'radio');
  await typeText('Category name', 'Place');
  await pressButton('Back');

  await screen.findByRole('button', { name: 'Category: Place' });
  await expectSavedBoard({ categories: [{ name: 'Place', color: '#AD5FA3' }] });
});

it('shows a status change in the history of the card', async () => {
  await openCard();

  await pressButton('Exploring', 'radio');
  await pressButton('History');

  expect(await screen.findByText('Explored · You')).toBeOnTheScreen();
});
