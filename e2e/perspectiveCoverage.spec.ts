import { randomUUID } from 'node:crypto';
import { buildCard, buildConnection } from '../scripts/testAccount';
import { giveConsent } from './support/assistant';
import { chooseMenuItem, getButton, openBoard } from './support/canvas';
import { expect, test } from './support/fixtures';

test('challenging a decided card covers it and its cluster', async ({ page, account, openApp }) => {
  const [clusterId, cardId] = [randomUUID(), randomUUID()];
  await account.createBoard('Coffee bike', [
    buildCard({ kind: 'cluster', title: 'Where' }, clusterId),
    buildCard({ title: 'Station exit', status: 'decided', y: 160 }, cardId),
    buildConnection(clusterId, cardId),
  ]);
  await openApp();
  await openBoard(page, 'Coffee bike');
  await chooseMenuItem(page, 'Blind spots');
  await expect(page.getByText('0 of 4')).toBeVisible();

  await getButton(page, 'Challenge Station exit').tap();
  await giveConsent(page);
  await expect(page.getByRole('button', { name: /^Accept suggestion/ })).toBeVisible();
  await chooseMenuItem(page, 'Blind spots');

  await expect(page.getByRole('img', { name: 'Sceptic has seen Where' })).toBeVisible();
  await expect(getButton(page, 'Ask Investor about Where')).toBeVisible();
  await expect(page.getByText('Decided, never challenged')).toBeHidden();
});
