import { randomUUID } from 'node:crypto';
import { TestAccount } from '../scripts/testAccount';
import {
  choosePerspective,
  giveConsent,
  openInterview,
  openPerspectivePicker,
} from './support/assistant';
import { chooseMenuItem, getButton, getCard, listSavedRecords, openBoard } from './support/canvas';
import { expect } from './support/fixtures';
import { test } from './support/restartableServer';
import { enterCode, requestSignInEmail } from './support/signIn';

const ANSWER = 'A stall at the Saturday market';
const CHALLENGE = 'What happens when it rains?';

test('a drafted board and an accepted challenge survive a restart of server and app', async ({
  page,
  server,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await enterCode(page, (await requestSignInEmail(page, email)).code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
  await getButton(page, 'Continue').tap();

  await openInterview(page);
  await page.getByRole('textbox', { name: 'Your idea' }).fill('I want to open a sourdough bakery.');
  await getButton(page, 'Next').tap();
  await giveConsent(page);
  await page.getByLabel('Your answer').fill('Nobody nearby bakes it.');
  await getButton(page, 'Next').tap();
  await expect(page.getByText('Question 2 of 2')).toBeVisible();
  await page.getByLabel('Your answer').fill(ANSWER);
  await getButton(page, 'Build board').tap();

  await openPerspectivePicker(page, ANSWER);
  await choosePerspective(page, 'Sceptic');
  await getButton(page, `Accept suggestion: ${CHALLENGE}`).tap();
  await expect(getCard(page, CHALLENGE)).toBeVisible();
  await expect(page.getByText('Saved')).toBeVisible();

  await page.goto('about:blank');
  await server.stop();
  await server.start();
  await page.goto('/');

  await openBoard(page, 'Sourdough bakery');
  await expect(getCard(page, ANSWER)).toBeVisible();
  await expect(getCard(page, CHALLENGE)).toBeVisible();
  await chooseMenuItem(page, 'Decision log');
  await expect(page.getByRole('button', { name: /Accepted.*Sceptic/ })).toBeVisible();
  // The app may have shown its cache, so the server is asked as well.
  const account = await TestAccount.create('Owner', email);
  const [board] = (await account.api.get('/boards')).data.boards;
  await expect.poll(() => listSavedRecords(account, board.id, 'cards')).toHaveLength(18);
});
