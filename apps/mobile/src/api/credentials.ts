/** The session token that HTTP requests and the socket share. It is kept out of the store. */
export interface Credentials {
  getToken(): string | null;
  setToken(token: string | null): void;
  /** Reports that the server refused `token`. Ignored when `token` is no longer the current one. */
  reportRefusal(token: string): void;
}

export function createCredentials(onRefusal: () => void): Credentials {
  let currentToken: string | null = null;

  return {
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    reportRefusal(token) {
      if (token === currentToken) {
        currentToken = null;
        onRefusal();
      }
    },
  };
}
