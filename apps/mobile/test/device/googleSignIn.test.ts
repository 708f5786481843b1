import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';

import { platformSignIn } from '../../src/native/device/platformSignIn.android';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signOut: jest.fn(async () => null),
    signIn: jest.fn(),
  } satisfies Partial<typeof GoogleSignin>,
}));

const { configure, hasPlayServices, signIn, signOut } = jest.mocked(GoogleSignin);

function buildResponse(idToken: string | null): SignInResponse {
  const names = { name: null, familyName: null, givenName: null };
  const user = { id: '1', email: 'ada@example.com', photo: null, ...names };
  return { type: 'success', data: { user, scopes: [], idToken, serverAuthCode: null } };
}

beforeEach(() => {
  jest.clearAllMocks();
  signIn.mockResolvedValue(buildResponse('id'));
});

it('returns a token issued to the server’s client id', async () => {
  expect(await platformSignIn.requestCredential('client')).toEqual({ idToken: 'id' });
  expect(configure).toHaveBeenCalledWith({ webClientId: 'client' });
});

it('signs out first, so that Google shows its account chooser', async () => {
  await platformSignIn.requestCredential('client');

  expect(signOut.mock.invocationCallOrder[0]).toBeLessThan(signIn.mock.invocationCallOrder[0]!);
});

it('returns null when the user cancels', async () => {
  signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await platformSignIn.requestCredential('client')).toBeNull();
});

it('rejects a response without a token', async () => {
  signIn.mockResolvedValue(buildResponse(null));

  await expect(platformSignIn.requestCredential('client')).rejects.toThrow('no idToken');
});

it('rejects on a device without Play services', async () => {
  hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));

  await expect(platformSignIn.requestCredential('client')).rejects.toThrow('Play services');
});
