import { screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { getMessages } from '../../../../scripts/testInbox';
import { createFakeServices } from '../fakes/fakeServices';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function createBoard() {
  const owner = await TestAccount.create();
  const boardId = await owner.createBoard('Coffee bike', [buildCard({ title: 'Station exit' })]);
  const getSharing = async () => (await owner.api.get(`/boards/${boardId}/sharing`)).data;
  return { owner, boardId, getSharing };
}

async function openShare() {
  await pressButton(/^Coffee bike/);
  await pressButton('Board menu');
  await pressButton('Share');
}

it('invites an address with a role, and keeps a refused address in the field', async () => {
  const { owner, boardId } = await createBoard();
  const email = `invited-${boardId}@example.com`;
  await renderApp({ account: owner });
  await openShare();

  await typeText('Email address', owner.email);
  await pressButton('Send invitation');
  await screen.findByText('They’re already on this board.');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(owner.email);

  await typeText('Email address', email);
  await pressButton('Role of the invitation: Editor');
  await pressButton(/^Viewer/, 'radio');
  await pressButton('Send invitation');

  await screen.findByRole('button', { name: `Role of ${email}: Viewer` });
  expect(await getMessages(email)).toMatchObject([
    { subject: 'Owner invited you to “Coffee bike”' },
  ]);
});

it('shares the link, and offers to turn it off after a removal', async () => {
  const { owner, boardId, getSharing } = await createBoard();
  await owner.addMember(boardId, await TestAccount.create('Member'), 'viewer');
  const { shareSheet } = await renderApp({ account: owner });
  await openShare();

  await pressButton('Share link');
  expect(shareSheet.sharedTexts[0].text).toBe((await getSharing()).linkUrl);

  await pressButton('Role of Member: Viewer');
  await pressButton('Remove from board');
  await screen.findByText('Remove Member?');
  await pressButton('Remove from board');
  await pressButton('Turn link off');

  await screen.findByRole('radio', { name: 'Off', checked: true });
  expect(await getSharing()).toMatchObject({ linkUrl: null, members: [{ role: 'owner' }] });
});

it('opens a view link that launches the app, where the viewer can only comment', async () => {
  const { owner, boardId, getSharing } = await createBoard();
  await owner.api.put(`/boards/${boardId}/sharing/link`, { linkAccess: 'view' });
  const services = createFakeServices();
  services.links.openLink(new URL((await getSharing()).linkUrl).pathname);

  await renderApp({ account: await TestAccount.create('Viewer'), services });
  await activateCanvasElement(/^Idea: Station exit/);
  await typeText('Add a comment', 'Which exit?');
  await pressButton('Send comment');

  expect(
    screen.queryByRole('button', { name: 'Add idea', includeHiddenElements: true })
  ).toBeNull();
  await waitFor(async () =>
    expect((await owner.getBoard(boardId)).comments).toMatchObject([{ text: 'Which exit?' }])
  );
});

it('joins with a pasted link, then leaves the board', async () => {
  const { owner, boardId, getSharing } = await createBoard();
  await owner.api.put(`/boards/${boardId}/sharing/link`, { linkAccess: 'edit' });
  const { clipboard } = await renderApp({ account: await TestAccount.create('Editor') });
  clipboard.text = (await getSharing()).linkUrl;

  await pressButton('New board');
  await pressButton(/^Join with a link/);
  await pressButton('Paste');
  await screen.findByDisplayValue(clipboard.text);
  await pressButton('Join board');
  await pressButton('Board menu');
  await pressButton('Share');
  await pressButton('Leave board');
  await pressButton('Leave');

  await screen.findByText('Start your first idea');
  expect((await getSharing()).members).toHaveLength(1);
});
