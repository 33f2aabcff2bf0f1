import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import { type SecureStorage } from '../storage';

export function createSecureStorage(): SecureStorage {
  return {
    get: (key) => getItemAsync(key),
    set: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    async remove(key) {
      await deleteItemAsync(key);
      // On iOS a deletion that the keychain refused resolves all the same.
      if ((await getItemAsync(key)) !== null) throw new Error('The keychain kept the value');
    },
  };
}
