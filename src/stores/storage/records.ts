import { type DeviceServices } from '@/services/services';

import { DIRECTORY, FORMAT_VERSION, type Stored, type StoredKey } from './directory';
import { inParts } from './parts';

/** The record is damaged or from a later release: unlike a locked keychain, waiting won't help. */
export class FormatError extends Error {
  override name = 'FormatError';
}

function unwrap(text: string) {
  try {
    const { version, data } = JSON.parse(text);
    if (version === FORMAT_VERSION) return data;
  } catch {
    // The parser's own error would quote the record.
  }
  throw new FormatError();
}

export type Records = ReturnType<typeof createRecords>;

/** Reads and writes each record where the directory says, with its format version. */
export function createRecords({ localStorage, secureStorage }: DeviceServices) {
  function storageOf(key: StoredKey) {
    if (!DIRECTORY[key].secure) return localStorage;
    return DIRECTORY[key].inParts ? inParts(secureStorage) : secureStorage;
  }

  return {
    async read<Key extends StoredKey>(key: Key): Promise<Stored[Key] | null> {
      const text = await storageOf(key).get(key);
      return text === null ? null : unwrap(text);
    },
    /** Null removes the record. */
    async write<Key extends StoredKey>(key: Key, data: Stored[Key] | null): Promise<void> {
      if (data === null) await storageOf(key).remove(key);
      else await storageOf(key).set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
    },
  };
}
