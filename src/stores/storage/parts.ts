import { type SecureStorage } from '@/services/storage';

// 500 characters of up to four bytes stay under the keychain's 2 KB.
const PART = /[^]{1,500}/gu;

/**
 * Spreads a long value over `key.0`, `key.1`… Parts are written upward and removed downward, so
 * whatever an interruption leaves is found again from part 0.
 */
export function inParts(storage: SecureStorage): SecureStorage {
  async function readParts(key: string) {
    const parts: string[] = [];
    for (;;) {
      const part = await storage.get(`${key}.${parts.length}`);
      if (part === null) return parts;
      parts.push(part);
    }
  }

  async function remove(key: string) {
    const { length } = await readParts(key);
    for (let index = length - 1; index >= 0; index -= 1) await storage.remove(`${key}.${index}`);
  }

  return {
    remove,
    get: async (key) => (await readParts(key)).join('') || null,
    async set(key, value) {
      await remove(key);
      for (const [index, part] of (value.match(PART) ?? []).entries()) {
        await storage.set(`${key}.${index}`, part);
      }
    },
  };
}
