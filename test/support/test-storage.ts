import { type LocalStorage, type SecureStorage } from '@/services/storage';

const KEYCHAIN_MAX_BYTES = 2048;

/** Both storages in memory, as strict as the real ones, with their contents and faults at hand. */
export function createTestStorage() {
  const storage = {
    local: new Map<string, string>(),
    secure: new Map<string, string>(),
    /** The local database's key; null while there is no database. */
    encryptionKey: null as string | null,
    locked: false,
    /** Writes fail once this many more have been made: 0 is a full disk. */
    writesLeft: Infinity,
    /** As on iOS, where the keychain stays. */
    uninstall() {
      storage.local.clear();
      storage.encryptionKey = null;
    },
  };

  function write(change: () => unknown) {
    if (storage.writesLeft <= 0) throw new Error('The disk is full');
    storage.writesLeft -= 1;
    change();
  }

  function keychain() {
    if (storage.locked) throw new Error('The keychain is locked');
    return storage.secure;
  }

  const localStorage: LocalStorage = {
    exists: () => storage.encryptionKey !== null,
    open(key) {
      if (key !== storage.encryptionKey) throw new Error('Wrong encryption key');
    },
    reset: (key) =>
      write(() => {
        storage.local.clear();
        storage.encryptionKey = key;
      }),
    get: (key) => storage.local.get(key) ?? null,
    set: (key, value) => write(() => storage.local.set(key, value)),
    remove: (key) => write(() => storage.local.delete(key)),
  };

  const secureStorage: SecureStorage = {
    get: async (key) => keychain().get(key) ?? null,
    async set(key, value) {
      const bytes = Buffer.from(value);
      if (bytes.length > KEYCHAIN_MAX_BYTES) throw new Error('The value is too large');
      write(() => keychain().set(key, bytes.toString()));
    },
    remove: async (key) => write(() => keychain().delete(key)),
  };

  return { storage, localStorage, secureStorage };
}
