import { getRandomValues, randomUUID } from 'expo-crypto';

import { type Random } from '../random';

const SECRET_BYTES = 24;

export function createRandom(): Random {
  return {
    uuid: () => randomUUID(),
    // Not `getRandomBytes`, which falls back on Math.random in development builds.
    secret: () => btoa(String.fromCharCode(...getRandomValues(new Uint8Array(SECRET_BYTES)))),
  };
}
