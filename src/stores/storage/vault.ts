import { succeeds } from '@/lib/logger';
import { type Ledger } from '@/models/announcement';
import { type DeviceServices } from '@/services/services';

import { createQueue } from '../queue';
import { type Stored, type StoredKey } from './directory';
import { openInstallation, renewInstallation } from './installation';
import { createRecords, type Records } from './records';

interface Owner {
  /** Fills the store. If it rejects, it is tried again before the next task. */
  load(read: Records['read']): Promise<void>;
  /** Empties the store, on Delete all. */
  forget?(): void;
  /** Lets Delete all cancel a notice even if its record can no longer be read. */
  ledger?(): Ledger;
}

export type Vault = ReturnType<typeof createVault>;

/** The stores' one way to storage: tasks take turns, and none runs before loading was tried. */
export function createVault(services: DeviceServices, onOpened: (failed: boolean) => void) {
  const records = createRecords(services);
  const enqueue = createQueue();
  const owners: Owner[] = [];
  const unloaded = new Set<Owner>();
  let opened = false;

  const heldLedger = () => owners.find((owner) => owner.ledger)?.ledger?.() ?? null;

  async function load(owner: Owner) {
    if (await succeeds('read a record', owner.load(records.read))) unloaded.delete(owner);
  }

  async function open() {
    if (unloaded.size === 0) return;
    opened ||= await succeeds('open storage', openInstallation(services, records));
    if (opened) await Promise.all([...unloaded].map(load));
    onOpened(unloaded.size > 0);
  }

  return {
    open: () => enqueue(open),

    run: <T>(task: () => T | Promise<T>) => enqueue(() => open().then(task)),

    /** Returns a write for use inside `run`. It refuses to replace what could not be read. */
    attach(owner: Owner) {
      owners.push(owner);
      unloaded.add(owner);
      return async <Key extends StoredKey>(key: Key, data: Stored[Key] | null) =>
        !unloaded.has(owner) && succeeds(`store ${key}`, records.write(key, data));
    },

    /** Takes unreadable records too. If it fails, whatever is left is loaded again. */
    erase: () =>
      enqueue(async () => {
        await open();
        const ledger = await records.read('ledger').catch(heldLedger);
        for (const owner of owners) {
          unloaded.add(owner);
          owner.forget?.();
        }
        const erased = await succeeds('erase', renewInstallation(services, records, ledger));
        opened = erased;
        await open();
        return erased;
      }),
  };
}
