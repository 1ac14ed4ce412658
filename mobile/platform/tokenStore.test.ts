// expo-secure-store's own JavaScript runs here. Only its native module is stood in for.
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.unmock('expo-secure-store');

/** The value in the library's SecureStoreAccessible.swift. */
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const keychain = new Map<string, { value: string; keychainAccessible?: number }>();
let locked = false;

globalThis.expo.modules.ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key: string) {
    if (locked) throw new Error('User interaction is not allowed');
    return keychain.get(key)?.value ?? null;
  },
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
};

// Loaded only now, because the library looks for its native module as it is imported.
const { tokenStore } = jest.requireActual<typeof import('./tokenStore')>('./tokenStore');

beforeEach(async () => {
  locked = false;
  await tokenStore.write('secret');
});

test('the token is in the keychain alone, stays on this device, and goes at sign-out', async () => {
  expect(await tokenStore.read()).toBe('secret');
  expect([...keychain.values()]).toEqual([
    { value: 'secret', keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toContain('secret');
  await tokenStore.erase();
  expect(keychain.size).toBe(0);
  expect(await tokenStore.read()).toBeNull();
});

test('a locked keychain is an error, and loses nothing', async () => {
  locked = true;
  await expect(tokenStore.read()).rejects.toThrow();
  locked = false;
  expect(await tokenStore.read()).toBe('secret');
});

test('a token that outlived an uninstall is ignored', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
});
