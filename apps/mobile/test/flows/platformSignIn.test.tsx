import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton, renderApp } from '../support/renderApp';

const { provider, label, credential } =
  Platform.OS === 'ios'
    ? ({
        provider: 'apple',
        label: 'Continue with Apple',
        credential: { idToken: 'id', nonce: 'nonce', authorizationCode: 'code', displayName: null },
      } as const)
    : ({
        provider: 'google',
        label: 'Continue with Google',
        credential: { idToken: 'id' },
      } as const);

let server: Server;
let receivedCredential: unknown;

// The test server has no identity provider, so a mock answers these two routes.
beforeEach(async () => {
  const { api, token } = await TestAccount.create();
  const account = (await api.get('/account')).data;
  server = createServer(async (request, response) => {
    if (request.url === '/api/v1/auth/providers') {
      response.end(JSON.stringify({ isAppleEnabled: true, googleClientId: 'client' }));
    } else if (request.url === `/api/v1/auth/${provider}`) {
      receivedCredential = await json(request);
      response.end(JSON.stringify({ token, account }));
    } else {
      response.writeHead(503).end();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => server.close());

function renderWithProvider(requestCredential: () => Promise<typeof credential>) {
  const services = createFakeServices(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return renderApp({ services: { ...services, platformSignIn: { provider, requestCredential } } });
}

it('signs in with the credential of the platform', async () => {
  await renderWithProvider(async () => credential);

  await pressButton(label);

  expect(await screen.findByText('Boards')).toBeOnTheScreen();
  expect(receivedCredential).toEqual(credential);
});

it('points to email when the platform fails', async () => {
  await renderWithProvider(() => Promise.reject(new Error('provider is unavailable')));

  await pressButton(label);

  expect(await screen.findByText(/Try again, or use your email/)).toBeOnTheScreen();
});
