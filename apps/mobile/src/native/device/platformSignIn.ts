import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { AppleCredential, PlatformSignIn } from '../platformSignIn';

async function requestAppleCredential(): Promise<AppleCredential> {
  // The library generates the nonce, sends Apple its SHA-256 and returns the raw value.
  const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  if (identityToken === null || authorizationCode === null) {
    throw new Error('Apple returned no identityToken or no authorizationCode');
  }
  return {
    idToken: identityToken,
    nonce,
    authorizationCode,
    displayName: fullName?.givenName ?? null,
  };
}

/** The iOS implementation. Metro picks platformSignIn.android.ts for Android. */
export const platformSignIn: PlatformSignIn = {
  provider: 'apple',
  requestCredential: () =>
    requestAppleCredential().catch((error: { code?: string }) => {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }),
};
