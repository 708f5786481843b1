import { fireEvent, screen, within } from '@testing-library/react-native';

import { getSignInMessage } from '../../../../scripts/testInbox';
import { pressButton, typeText } from './renderApp';

export async function requestSignInEmail(email: string) {
  await typeText('Email address', email);
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your email');
  return getSignInMessage(email);
}

export async function signInWithCode(email: string) {
  await typeText('Six-digit code', (await requestSignInEmail(email)).code);
}

/** Starts on Boards, with nothing unsent. */
export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  const dialog = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Email address');
}
