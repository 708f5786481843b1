export type IdentityProvider = 'apple' | 'google';

export interface PlatformCredential {
  idToken: string;
  nonce: string | null;
  /** Apple only; the server exchanges it for the token that account deletion revokes. */
  authorizationCode: string | null;
  /** Apple sends the name on the first sign-in only. */
  displayName: string | null;
}

export interface PlatformSignIn {
  provider: IdentityProvider;
  /** Resolves to null when the user cancels. Google issues the token to the server's `clientId`. */
  requestCredential(clientId?: string): Promise<PlatformCredential | null>;
}
