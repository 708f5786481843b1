import type { Account } from '../api/accountApi';
import type { KeyValueStorage } from '../native/keyValueStorage';

/** Holds the account that the stored token belongs to, so that the app can open offline. */
const ACCOUNT_KEY = 'session/account';

export async function readCachedAccount(storage: KeyValueStorage): Promise<Account | null> {
  return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null;
}

export function writeCachedAccount(storage: KeyValueStorage, account: Account): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteCachedAccount(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(ACCOUNT_KEY);
}
