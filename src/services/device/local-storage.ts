import { createMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import { type LocalStorage } from '../storage';

const ID = 'balise';
const CIPHER = 'AES-256';

export function createLocalStorage(): LocalStorage {
  let database: MMKV | undefined;

  function open(encryptionKey: string) {
    database ??= createMMKV({
      id: ID,
      encryptionKey,
      encryptionType: CIPHER,
      // By default one torn write would discard the whole file.
      recoveryStrategy: 'recover-on-error',
    });
    return database;
  }

  function opened() {
    if (!database) throw new Error('Local storage is not open');
    return database;
  }

  return {
    exists: () => existsMMKV(ID),
    open,
    // In place: `deleteMMKV` would free an instance that the library's own listeners still use.
    reset(encryptionKey) {
      open(encryptionKey).clearAll();
      opened().encrypt(encryptionKey, CIPHER);
    },
    get: (key) => opened().getString(key) ?? null,
    set: (key, value) => opened().set(key, value),
    remove: (key) => opened().remove(key),
  };
}
