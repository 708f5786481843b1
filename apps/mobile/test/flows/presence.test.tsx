import { screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';

it('shows who else is here, and jumps to them', async () => {
  const [owner, editor] = [await TestAccount.create(), await TestAccount.create('Editor')];
  const boardId = await owner.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit' }),
    buildCard({ title: 'Market', x: 400 }),
    buildCard({ title: 'Harbour', x: 30_000 }),
  ]);
  await owner.addMember(boardId, editor, 'editor');
  await renderApp({ account: owner });
  await pressButton(/^Coffee bike/);
  const socket = io(process.env.TEST_SERVER_URL, {
    transports: ['websocket'],
    auth: { token: editor.token },
  });

  try {
    await socket.emitWithAck('join', { boardId });
    await waitFor(() => {
      socket.emit('cursor', { boardId, pointer: { x: 30_100, y: 30 } });
      screen.getByRole('button', { name: 'Go to Editor' });
    });
    expect(screen.queryByRole('button', { name: /^Idea: Harbour/ })).toBeNull();
    await pressButton('Go to Editor');

    await screen.findByRole('button', { name: /^Idea: Harbour/ });
  } finally {
    socket.disconnect();
  }
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Go to Editor' })).toBeNull());
});
