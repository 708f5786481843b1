import type { Page } from '@playwright/test';
import { buildCard, TestAccount } from '../scripts/testAccount';
import { getMessages } from '../scripts/testInbox';
import {
  chooseMenuItem,
  dragCard,
  getButton,
  getCard,
  listSavedRecords,
  openBoard,
  openCard,
  waitForCameraRest,
} from './support/canvas';
import { expect, test } from './support/fixtures';
import { openShare } from './support/sharing';
import { enterCode, requestSignInEmail } from './support/signIn';

const TITLE = 'Coffee bike';
const CARD_TITLE = 'Station exit';

function createBoard(account: TestAccount) {
  return account.createBoard(TITLE, [buildCard({ title: CARD_TITLE })]);
}

async function getLinkUrl(account: TestAccount, boardId: string): Promise<string | null> {
  return (await account.api.get(`/boards/${boardId}/sharing`)).data.linkUrl;
}

async function joinWithLink(page: Page, linkUrl: string) {
  await getButton(page, 'New board').tap();
  await page.getByRole('button', { name: /^Join with a link/ }).tap();
  await page.getByRole('textbox', { name: 'Board link' }).fill(`Have a look: ${linkUrl}.`);
  await getButton(page, 'Join board').tap();
}

test(
  'a viewer who came by link cannot move a card, and can comment',
  { tag: '@acceptance-08' },
  async ({ page, account, openApp, openDevice }) => {
    const boardId = await createBoard(account);
    await openApp();
    await openShare(page, TITLE);
    await page.getByRole('radio', { name: 'Can view' }).tap();
    await expect(getButton(page, 'Share link')).toBeVisible();

    const viewerPage = await openDevice(await TestAccount.create('Viewer'));
    await viewerPage.goto(new URL(await getLinkUrl(account, boardId)).pathname);
    await expect(viewerPage.getByText('View only')).toBeVisible();
    await dragCard(viewerPage, CARD_TITLE, { x: 40, y: 90 });
    await waitForCameraRest(viewerPage);
    await openCard(viewerPage, CARD_TITLE);
    await viewerPage.getByRole('textbox', { name: 'Add a comment' }).fill('Which exit?');
    await getButton(viewerPage, 'Send comment').tap();

    // Edits are sent in order, so a move would have arrived before the comment.
    await expect
      .poll(() => listSavedRecords(account, boardId, 'comments'))
      .toMatchObject([{ text: 'Which exit?' }]);
    expect(await listSavedRecords(account, boardId, 'cards')).toMatchObject([{ x: 0, y: 0 }]);
    await expect(getButton(page, 'Role of Viewer: Viewer')).toBeVisible();
  }
);

test('an invitation link survives sign-in under another address', async ({ page, account }) => {
  const boardId = await createBoard(account);
  const email = `invited-${boardId}@example.com`;
  await account.api.post(`/boards/${boardId}/sharing/invitations`, { email, role: 'editor' });
  const [message] = await getMessages(email);

  await page.goto(/\/join\/\S+/.exec(message.text)[0]);
  await enterCode(page, (await requestSignInEmail(page)).code);
  await page.getByRole('textbox', { name: /name/i }).fill('Editor');
  await page.getByRole('textbox', { name: /name/i }).press('Enter');

  await expect(getCard(page, CARD_TITLE)).toBeVisible();
  await expect(getButton(page, 'Add idea')).toBeVisible();
});

test('a role change and a removal reach the open board, and the old link fails', async ({
  page,
  account,
  openApp,
  openDevice,
}) => {
  const boardId = await createBoard(account);
  const member = await TestAccount.create('Member');
  await account.addMember(boardId, member, 'editor');
  const linkUrl = await getLinkUrl(account, boardId);
  const memberPage = await openDevice(member);
  await openBoard(memberPage, TITLE);
  await openApp();
  await openShare(page, TITLE);

  await getButton(page, 'Role of Member: Editor').tap();
  await page.getByRole('radio', { name: /^Viewer/ }).tap();
  await expect(memberPage.getByText('View only')).toBeVisible();

  await getButton(page, 'Role of Member: Viewer').tap();
  await getButton(page, 'Remove from board').tap();
  await page.getByRole('dialog', { name: 'Remove Member?' }).getByText('Remove from board').tap();
  await getButton(page, 'Turn link off').tap();
  await expect(page.getByRole('radio', { name: 'Off' })).toBeChecked();
  await expect(getCard(memberPage, CARD_TITLE)).toBeHidden();

  await memberPage.goto(new URL(linkUrl).pathname);
  await expect(memberPage.getByText('This link no longer works')).toBeVisible();
});

test('a member leaves a board and joins it again with the link', async ({
  page,
  account,
  openApp,
}) => {
  const owner = await TestAccount.create();
  const boardId = await createBoard(owner);
  await owner.addMember(boardId, account, 'editor');
  await openApp();
  await openBoard(page, TITLE);

  await chooseMenuItem(page, 'Share');
  await getButton(page, 'Leave board').tap();
  await getButton(page, 'Leave').tap();
  await expect(page.getByText('Start your first idea')).toBeVisible();

  await joinWithLink(page, await getLinkUrl(owner, boardId));
  await expect(getCard(page, CARD_TITLE)).toBeVisible();
});
