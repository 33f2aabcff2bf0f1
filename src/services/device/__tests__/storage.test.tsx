import { getRandomValues, randomUUID } from 'node:crypto';

import { SECRET_MIN_LENGTH } from '@balise/contract/announcement';

import { createStores } from '@/stores/create-stores';

import { aDraft, anAssessment, PERSON } from '../../../../test/support/test-records';
import { createTestServices } from '../../../../test/support/test-services';
import { fakeNativeModule } from './native-module';

const THIS_DEVICE_ONLY = 6;
const MAX_KEY_BYTES = { 'AES-128': 16, 'AES-256': 32 };

const keychain = new Map();
let file;

/** A longer key would be cut short, or refused. */
function cipherOf(key, type = 'AES-128') {
  if (Buffer.byteLength(key) > MAX_KEY_BYTES[type]) throw new Error('The key is too long');
  return `${type} ${key}`;
}

const mockMmkvFactory = {
  getBaseDirectory: () => 'mmkv',
  getAppGroupDirectory: () => undefined,
  initializeMMKV: () => undefined,
  existsMMKV: () => file !== null,
  createMMKV({ encryptionKey, encryptionType }) {
    const cipher = cipherOf(encryptionKey, encryptionType);
    // A wrong key raises no error: the file just reads as empty.
    if (file?.cipher !== cipher) file = { cipher, values: new Map() };
    return {
      getString: (key) => file.values.get(key),
      set: (key, value) => file.values.set(key, value),
      clearAll: () => file.values.clear(),
      encrypt: (key, type) => (file.cipher = cipherOf(key, type)),
    };
  },
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockMmkvFactory },
}));

const secureStore = fakeNativeModule('ExpoSecureStore', {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY,
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: jest.fn(async (key) => keychain.delete(key)),
});
fakeNativeModule('ExpoCrypto', { getRandomValues, randomUUID });

const { createLocalStorage } = require('../local-storage');
const { createRandom } = require('../random');
const { createSecureStorage } = require('../secure-storage');

async function launch() {
  const stores = createStores({
    ...createTestServices().services,
    localStorage: createLocalStorage(),
    secureStorage: createSecureStorage(),
    random: createRandom(),
  });
  await stores.announcement.getState().dismiss();
  return stores;
}

async function launchAndFill() {
  const stores = await launch();
  stores.assessments.getState().hold(anAssessment('kept'));
  expect(await stores.assessments.getState().save('kept')).toBe(true);
  expect(await stores.profile.getState().save(PERSON)).toBe(true);
  expect(await stores.announcement.getState().send(aDraft())).toBe('started');
  await new Promise((resolve) => setTimeout(resolve));
  return stores;
}

const contents = ({ assessments, profile }) => [
  assessments.getState().saved.length,
  profile.getState().profile,
];

beforeEach(() => {
  // Under Jest, MMKV's JavaScript would otherwise skip its native module.
  jest.replaceProperty(process, 'env', { ...process.env, JEST_WORKER_ID: undefined });
  keychain.clear();
  file = null;
});

test('what is stored opens at the next launch, under keys that secure-store allows', async () => {
  await launchAndFill();
  expect(contents(await launch())).toEqual([1, PERSON]);
});

test('keychain values stay on this device and ask for no Face ID', async () => {
  await launchAndFill();
  expect([...keychain.values()].map(({ options }) => options)).toEqual(
    Array(5).fill({ keychainAccessible: THIS_DEVICE_ONLY })
  );
});

test('MMKV has a full AES-256 key from the keychain, which Delete all renews', async () => {
  const storedKey = () => JSON.parse(keychain.get('storageKey').value).data;
  const stores = await launchAndFill();
  const firstKey = storedKey();
  expect([file.cipher, firstKey.length]).toEqual([`AES-256 ${firstKey}`, 32]);

  expect(await stores.deleteAll()).toBe(true);
  expect(storedKey()).not.toBe(firstKey);
  expect([file.cipher, file.values.has('assessments')]).toEqual([`AES-256 ${storedKey()}`, false]);
});

test('a keychain that outlived the app is cleared', async () => {
  await launchAndFill();
  file = null;
  expect(contents(await launch())).toEqual([0, null]);
});

test('a deletion that the keychain silently refused counts as failed', async () => {
  const storage = createSecureStorage();
  await storage.set('profile', 'Zoé');
  secureStore.deleteValueWithKeyAsync.mockResolvedValueOnce();
  await expect(storage.remove('profile')).rejects.toThrow('kept the value');
});

test('secrets are long enough for the server, and never come from Math.random', () => {
  const weak = jest.spyOn(Math, 'random');
  const secrets = Array.from({ length: 100 }, createRandom().secret);
  expect(weak).not.toHaveBeenCalled();
  expect(new Set(secrets).size).toBe(100);
  secrets.forEach((secret) => expect(secret).toHaveLength(SECRET_MIN_LENGTH));
});
