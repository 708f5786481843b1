import { listKeys } from '../native/keyValueStorage';
import type { AppServices } from '../native/services';

/** Prefix of every storage key and file path that belongs to the account `userId`. */
export function getAccountPrefix(userId: string): string {
  return `accounts/${userId}/`;
}

export async function deleteAccountStorage(services: AppServices, userId: string): Promise<void> {
  const prefix = getAccountPrefix(userId);
  await services.keyValueStorage.removeMany(await listKeys(services.keyValueStorage, prefix));
  await services.fileStorage.deletePath(prefix);
}
