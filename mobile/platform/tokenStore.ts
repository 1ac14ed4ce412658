import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'voicematch.session';
/** The iOS keychain outlives an uninstall and this mark does not, so it tells a reinstall. */
const WRITTEN_HERE = 'voicematch.hasSession';

/** Readable during a call on a locked phone, and left out of backups. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  /** Rejects if the keychain can't be read just now, which is not the same as being empty. */
  async read(): Promise<string | null> {
    if (!(await AsyncStorage.getItem(WRITTEN_HERE))) return null;
    return SecureStore.getItemAsync(KEY, options);
  },
  async write(value: string): Promise<void> {
    await SecureStore.setItemAsync(KEY, value, options);
    await AsyncStorage.setItem(WRITTEN_HERE, 'yes');
  },
  async erase(): Promise<void> {
    await AsyncStorage.removeItem(WRITTEN_HERE);
    await SecureStore.deleteItemAsync(KEY, options);
  },
};
