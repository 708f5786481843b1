import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';
import { signOut } from '../support/session';

async function renderWithBoard() {
  const account = await TestAccount.create();
  await account.createBoard('Coffee bike', [buildCard({ kind: 'sticky', title: 'Who pays?' })]);
  return renderApp({ account });
}

async function renderWithReminders() {
  const { notifications } = await renderWithBoard();
  await pressButton('Remind me');
  await waitFor(() => expect(notifications.scheduledNotifications).toHaveLength(3));
  return notifications;
}

it('schedules reminders that quote an open question', async () => {
  const notifications = await renderWithReminders();

  expect(notifications.scheduledNotifications[0]?.body).toBe(
    'Still open on Coffee bike: “Who pays?”'
  );
});

it('opens the card of a pressed reminder', async () => {
  const notifications = await renderWithReminders();

  act(() => notifications.pressNotification(notifications.scheduledNotifications[0]!));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Who pays?');
});

it('cancels reminders when they are turned off', async () => {
  const notifications = await renderWithReminders();

  await pressButton('Settings');
  await pressButton('Reminders', 'switch');

  await waitFor(() => expect(notifications.scheduledNotifications).toEqual([]));
});

it('cancels reminders on sign-out', async () => {
  const notifications = await renderWithReminders();

  await signOut();
  expect(notifications.scheduledNotifications).toEqual([]);
});

it('does not repeat a declined offer after a restart', async () => {
  const services = await renderWithBoard();
  await pressButton('No thanks');

  screen.unmount();
  await renderApp({ services });

  await screen.findByText('Coffee bike');
  expect(screen.queryByText('Remind me')).toBeNull();
});

it('does not repeat an accepted offer after reminders are turned off', async () => {
  await renderWithReminders();

  await pressButton('Settings');
  await pressButton('Reminders', 'switch');
  await screen.findByRole('switch', { name: 'Reminders', checked: false });
  await pressButton('Back');

  await screen.findByText('Coffee bike');
  expect(screen.queryByText('Remind me')).toBeNull();
});
