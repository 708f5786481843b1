import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../support/renderApp';
import { requestSignInEmail } from '../support/session';

it('returns from the code to the typed email address', async () => {
  const email = `${randomUUID()}@example.com`;
  await renderApp();
  await requestSignInEmail(email);

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(email);
});
