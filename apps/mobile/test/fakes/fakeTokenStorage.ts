import type { TokenStorage } from '../../src/native/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
