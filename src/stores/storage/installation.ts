import { type Ledger } from '@/models/announcement';
import { type DeviceServices } from '@/services/services';

import { EMPTY_LEDGER, withoutNotice } from '../announcement/reducer';
import { DIRECTORY, type StoredKey } from './directory';
import { FormatError, type Records } from './records';

/**
 * Erases everything but the cancel that `ledger` still owes. The storage key goes first and comes
 * back last: a launch that finds none takes up an interrupted erasure.
 */
export async function renewInstallation(
  { localStorage, random }: DeviceServices,
  records: Records,
  ledger: Ledger | null
) {
  await records.write('storageKey', null);
  for (const key of Object.keys(DIRECTORY) as StoredKey[]) {
    if (DIRECTORY[key].secure && key !== 'ledger') await records.write(key, null);
  }
  const remainder = withoutNotice(ledger ?? EMPTY_LEDGER);
  await records.write('ledger', remainder.owedCancel ? remainder : null);
  const storageKey = random.secret();
  localStorage.reset(storageKey);
  const device = { installId: random.uuid(), secret: random.secret(), pushToken: null };
  await records.write('device', device);
  await records.write('storageKey', storageKey);
}

/** A keychain without a database is what an earlier installation left behind on iOS. */
export async function openInstallation(services: DeviceServices, records: Records) {
  const storageKey = services.localStorage.exists() ? await records.read('storageKey') : null;
  if (storageKey) return services.localStorage.open(storageKey);

  const leftBehind = await records
    .read('ledger')
    .catch((error) => (error instanceof FormatError ? null : Promise.reject(error)));
  await renewInstallation(services, records, leftBehind);
}
