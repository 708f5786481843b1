import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const KEYCHAIN_ITEM = { service: 'holt.sessionToken' };

export const tokenStorage: TokenStorage = {
  async readToken() {
    const item = await getGenericPassword(KEYCHAIN_ITEM);
    return item ? item.password : null;
  },
  async writeToken(token) {
    await setGenericPassword('session', token, {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
