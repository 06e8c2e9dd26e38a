import { setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './tokenStore';

const mockCredentialsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockCredentialsByService.set(service, { username, password });
    return { service };
  }),
  getGenericPassword: async ({ service }) =>
    mockCredentialsByService.get(service) ?? false,
  resetGenericPassword: async ({ service }) =>
    mockCredentialsByService.delete(service),
}));

beforeEach(() => mockCredentialsByService.clear());

test('reads null from an empty keychain', async () => {
  expect(await tokenStore.readToken()).toBeNull();
});

test('reads the written token', async () => {
  await tokenStore.writeToken('token');
  expect(await tokenStore.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
  await tokenStore.writeToken('token');
  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test('stores the token for this device only, without a biometric prompt', async () => {
  await tokenStore.writeToken('token');
  expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses the write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(tokenStore.writeToken('token')).rejects.toThrow('failed');
});
