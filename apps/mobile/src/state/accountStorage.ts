import type { AppServices } from '../native/services';

/** Prefix of every storage key and file path that belongs to the account `userId`. */
export function getAccountPrefix(userId: string): string {
  return `accounts/${userId}/`;
}

export async function deleteAccountStorage(services: AppServices, userId: string): Promise<void> {
  const prefix = getAccountPrefix(userId);
  const keys = await services.keyValueStorage.getAllKeys();
  await services.keyValueStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
  await services.fileStorage.deletePath(prefix);
}
