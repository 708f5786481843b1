import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildCard, buildConnection, TestAccount } from '../../../../scripts/testAccount';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

/** Opens "Permit", which is connected to "Market" and has an editor's comment. "Stall" is apart. */
async function openCard(fields: Record<string, unknown> = {}) {
  const [owner, editor] = [await TestAccount.create(), await TestAccount.create('Editor')];
  const [cardId, marketId] = [randomUUID(), randomUUID()];
  const boardId = await owner.createBoard('Coffee bike', [
    buildCard({ title: 'Permit', ...fields }, cardId),
    buildCard({ title: 'Market', y: 200 }, marketId),
    buildCard({ title: 'Stall', y: 400 }),
    buildConnection(cardId, marketId),
  ]);
  await owner.addMember(boardId, editor, 'editor');
  await editor.applyOperations(boardId, [
    { type: 'comment:add', fields: { cardId, text: 'Buy now' } },
  ]);
  await renderApp({ account: owner });
  await pressButton(/^Coffee bike/);
  await activateCanvasElement(/: Permit/);
  const expectSavedRecord = (table: string, expected: object) =>
    waitFor(async () =>
      expect((await owner.getBoard(boardId))[table]).toContainEqual(
        expect.objectContaining(expected)
      )
    );
  return { boardId, cardId, owner, editor, expectSavedRecord };
}

it('answers a question with a connected idea, and marks it decided', async () => {
  const { cardId, expectSavedRecord } = await openCard({ kind: 'sticky' });

  await pressButton('Answer');
  await screen.findByPlaceholderText('What’s the idea?');
  await typeText('Title', 'Ask the council');
  await pressButton('Close');

  await expectSavedRecord('cards', { title: 'Ask the council' });
  await expectSavedRecord('cards', { id: cardId, status: 'decided' });
});

it('adds an idea that is connected to the card', async () => {
  const { cardId, expectSavedRecord } = await openCard();

  fireEvent.press(
    within(await screen.findByLabelText('Idea card')).getByRole('button', { name: 'Add idea' })
  );
  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
  await typeText('Title', 'Ask the council');
  await pressButton('Connections, 1');

  expect(await screen.findByRole('button', { name: 'Permit' })).toBeOnTheScreen();
  await expectSavedRecord('cards', { title: 'Ask the council' });
  await expectSavedRecord('cards', { id: cardId, title: 'Permit', status: 'open' });
});

it('connects the card to one that is then chosen on the canvas', async () => {
  await openCard();

  await pressButton('Connect');
  await screen.findByText('Now tap the card to connect it to');
  await activateCanvasElement('Idea: Stall');
  await activateCanvasElement(/: Permit/);

  expect(await screen.findByRole('button', { name: 'Connections, 2' })).toBeOnTheScreen();
});

async function openCardWithConflictingNotes() {
  const { boardId, cardId, editor, expectSavedRecord } = await openCard();
  await typeText('Notes', 'Apply by April');
  await editor.applyOperations(boardId, [
    {
      type: 'card:upsert',
      recordId: cardId,
      fields: { notes: 'Apply by May' },
    },
  ]);
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  return { cardId, expectSavedRecord };
}

it('asks before discarding another version, which cannot be undone', async () => {
  const { cardId, expectSavedRecord } = await openCardWithConflictingNotes();

  await pressButton('Discard this version');
  await screen.findByText('Discard this version?');
  await pressButton('Discard');

  await expectSavedRecord('conflictingValues', { cardId, deletedAt: expect.any(String) });
});

it('keeps both versions of notes that two people wrote at once', async () => {
  const { cardId, expectSavedRecord } = await openCardWithConflictingNotes();

  await pressButton('Keep both');

  await expectSavedRecord('cards', { id: cardId, notes: 'Apply by May\n\nApply by April' });
});

it('closes the card when its board is deleted', async () => {
  const { owner, boardId } = await openCard();

  await owner.api.delete(`/boards/${boardId}`);

  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  expect(await screen.findByText(/no longer shared with you/)).toBeOnTheScreen();
});

it('closes the card, and not a route that has opened above it', async () => {
  await openCard();
  const closeButton = await screen.findByRole('button', { name: 'Close' });
  await pressButton('History');

  fireEvent.press(closeButton);

  await waitFor(() =>
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull()
  );
  expect(screen.getByText('Card history')).toBeOnTheScreen();
});

it('disconnects a card', async () => {
  const { expectSavedRecord } = await openCard();

  await pressButton('Connections, 1');
  await pressButton('Disconnect Market');

  await screen.findByText('This card isn’t connected to any other.');
  await expectSavedRecord('connections', { deletedAt: expect.any(String) });
});

it('removes a tag on the second tap', async () => {
  const { cardId, expectSavedRecord } = await openCard({ tags: ['legal', 'urgent'] });

  await pressButton('Tag legal');
  await pressButton('Remove tag legal');

  await expectSavedRecord('cards', { id: cardId, tags: ['urgent'] });
});

it('reports another person’s comment', async () => {
  await openCard();

  await pressButton('Options for comment by Editor');
  await pressButton('Report comment');
  await pressButton('Spam or a scam', 'radio');
  await pressButton('Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
});

it.each([
  ['New tag', ['Add tag'], 40],
  ['Add an item', [], 200],
  ['Category name', ['Category: No category', 'Edit categories', 'Add category'], 30],
])('says when text pasted into "%s" is cut', async (label, buttonNames, maxLength) => {
  await openCard({ kind: 'checklist' });
  for (const name of buttonNames) {
    fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
  }

  await typeText(label, 'a'.repeat(300));

  expect(await screen.findByText(`That’s the limit of ${maxLength} characters.`)).toBeOnTheScreen();
});
