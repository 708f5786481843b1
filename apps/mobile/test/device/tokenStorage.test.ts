import type * as Keychain from 'react-native-keychain';
import { setGenericPassword } from 'react-native-keychain';

import { createTokenStorage } from '../../src/native/device/tokenStorage';

const mockItems = new Map<string | undefined, Keychain.UserCredentials>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  ...({
    getGenericPassword: async options => mockItems.get(options?.service) ?? false,
    resetGenericPassword: async options => mockItems.delete(options?.service),
    setGenericPassword: jest.fn(async (username, password, options) => {
      const result = { service: options?.service ?? '', storage: options!.storage! };
      mockItems.set(options?.service, { ...result, username, password });
      return result;
    }),
  } satisfies Partial<typeof Keychain>),
}));

const storage = createTokenStorage('session');

beforeEach(() => mockItems.clear());

it('reads the token that it wrote', async () => {
  await storage.writeToken('token');

  expect(await storage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await storage.writeToken('token');

  await storage.deleteToken();

  expect(await storage.readToken()).toBeNull();
});

it('leaves the item of another service alone', async () => {
  await storage.writeToken('token');

  await createTokenStorage('other').deleteToken();

  expect(await storage.readToken()).toBe('token');
});

it('stores the token for this device only, with no biometric prompt', async () => {
  await storage.writeToken('token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(storage.writeToken('token')).rejects.toThrow('session was not written');
});
