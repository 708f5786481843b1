import { appleAuth, type AppleRequestResponse } from '@invertase/react-native-apple-authentication';

import { platformSignIn } from '../../src/native/device/platformSignIn';

const performRequest = jest.spyOn(appleAuth, 'performRequest');

const RESPONSE: AppleRequestResponse = {
  user: 'user',
  identityToken: 'id',
  nonce: 'nonce',
  authorizationCode: 'code',
  email: null,
  fullName: null,
  state: null,
  authorizedScopes: [],
  realUserStatus: appleAuth.UserStatus.LIKELY_REAL,
};

it('returns the token, the raw nonce and the authorization code', async () => {
  performRequest.mockResolvedValueOnce(RESPONSE);

  expect(await platformSignIn.requestCredential()).toEqual({
    idToken: 'id',
    nonce: 'nonce',
    authorizationCode: 'code',
    displayName: null,
  });
});

it('returns the given name of a first sign-in', async () => {
  const fullName = {
    namePrefix: null,
    givenName: 'Ada',
    middleName: null,
    familyName: 'Lovelace',
    nameSuffix: null,
    nickname: null,
  };
  performRequest.mockResolvedValueOnce({ ...RESPONSE, fullName });

  expect(await platformSignIn.requestCredential()).toMatchObject({ displayName: 'Ada' });
});

it('returns null when the user cancels', async () => {
  performRequest.mockRejectedValueOnce({ code: appleAuth.Error.CANCELED });

  expect(await platformSignIn.requestCredential()).toBeNull();
});

it('rejects with any other error', async () => {
  performRequest.mockRejectedValueOnce({ code: appleAuth.Error.FAILED });

  await expect(platformSignIn.requestCredential()).rejects.toEqual({ code: '1004' });
});

it.each(['identityToken', 'authorizationCode'])('rejects a response without %s', async name => {
  performRequest.mockResolvedValueOnce({ ...RESPONSE, [name]: null });

  await expect(platformSignIn.requestCredential()).rejects.toThrow(name);
});
