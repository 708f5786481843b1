import { randomUUID } from 'node:crypto';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { requestAnswer } from '../../src/assistant/requests';
import { sessionStarted } from '../../src/auth/sessionSlice';
import { scheduleReminders } from '../../src/reminders/scheduleReminders';
import { stopSync } from '../../src/sync/lifecycle';
import { startClient, stopClients } from '../sync/serverFixtures';

afterEach(stopClients);

async function startWithBoard() {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ kind: 'sticky', title: 'Who pays?' }),
  ]);
  const client = await startClient(account);
  await client.waitUntilIdle();
  const switchAccount = () =>
    client.store.dispatch(sessionStarted({ ...client.account, id: randomUUID() }));
  return { account, boardId, client, switchAccount };
}

it('drops an answer that arrives after another account has signed in', async () => {
  const { boardId, client, switchAccount } = await startWithBoard();
  const attempt = { requestId: randomUUID(), signal: new AbortController().signal };

  const answer = client.store.dispatch(requestAnswer(boardId, 'Who pays?', attempt));
  await client.flushWrites();
  switchAccount();

  await expect(answer).rejects.toThrow(/ended before/);
});

it('schedules no reminder that arrives after another account has signed in', async () => {
  const { account, client, switchAccount } = await startWithBoard();
  await account.api.patch('/account', { remindersOn: true });
  client.services.notifications.isPermissionGranted = true;

  const scheduling = client.store.dispatch(scheduleReminders());
  switchAccount();
  await scheduling;

  expect(client.services.notifications.scheduledNotifications).toEqual([]);
});

it('makes a second stop wait for the writes of the first', async () => {
  const { client } = await startWithBoard();
  const stopOrder: number[] = [];

  await Promise.all(
    [1, 2].map(index => client.store.dispatch(stopSync()).then(() => stopOrder.push(index)))
  );

  expect(stopOrder).toEqual([1, 2]);
});
