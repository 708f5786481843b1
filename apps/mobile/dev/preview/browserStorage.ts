import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/native/keyValueStorage';
import type { TokenStorage } from '../../src/native/tokenStorage';

export function createBrowserTokenStorage(key: string): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

// IndexedDB, because a large board exceeds the 5 MB quota of localStorage.
const store = createStore('holt-values', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => delMany([key], store),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, store);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries), store),
  removeMany: removedKeys => delMany(removedKeys, store),
  getAllKeys: () => keys<string>(store),
};
