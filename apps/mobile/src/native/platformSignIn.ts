export interface AppleCredential {
  idToken: string;
  /** The raw value; `idToken` holds its SHA-256. */
  nonce: string;
  /** The server exchanges it for the token that account deletion revokes. */
  authorizationCode: string;
  /** Apple sends the name on the first sign-in only. */
  displayName: string | null;
}

export interface GoogleCredential {
  idToken: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Resolves to null when the user cancels. Google issues the token to the server's `clientId`. */
  requestCredential(clientId?: string): Promise<AppleCredential | GoogleCredential | null>;
}
