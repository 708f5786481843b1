import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

/** `service` names the keychain item. */
export function createTokenStorage(service: string): TokenStorage {
  return {
    async readToken() {
      const item = await getGenericPassword({ service });
      return item ? item.password : null;
    },
    async writeToken(token) {
      const result = await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`keychain item ${service} was not written`);
      }
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}
