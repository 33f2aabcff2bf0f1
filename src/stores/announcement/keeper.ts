import { isFinal } from '@balise/contract/announcement-state';

import { type Ledger } from '@/models/announcement';

import { type Vault } from '../storage/vault';
import { EMPTY_LEDGER, type LedgerEvent, reduce, withoutNotice } from './reducer';

export type Keeper = ReturnType<typeof createKeeper>;

/**
 * Holds the ledger, and stores each change before it shows. The patient's details are written
 * before the ledger names their notice and erased after it has ended, so that a live notice has
 * them whenever the app dies.
 */
export function createKeeper(vault: Vault, now: () => string, show: (ledger: Ledger) => void) {
  let ledger = EMPTY_LEDGER;
  let stored = EMPTY_LEDGER;
  let detailsMayRemain = true;

  function hold(next: Ledger) {
    if (next === ledger) return;
    ledger = next;
    show(ledger);
  }

  const write = vault.attach({
    async load(read) {
      stored = (await read('ledger')) ?? EMPTY_LEDGER;
      const { current, owedCancel } = stored;
      if (!current || isFinal(current.state)) return hold(stored);
      stored = { current: { ...current, patient: await read('patient') }, owedCancel };
      // Still `sending` means that the app died before any answer.
      hold(reduce(stored, { type: 'failed', id: current.id, failure: 'no_answer' }, now()));
    },
    forget: () => hold(withoutNotice(ledger)),
    ledger: () => ledger,
  });

  async function store(next: Ledger) {
    if (next !== stored) {
      const current = next.current && { ...next.current, patient: null };
      const record = current || next.owedCancel ? { ...next, current } : null;
      if (!(await write('ledger', record))) return false;
      stored = next;
    }
    if (detailsMayRemain && !next.current?.patient) {
      detailsMayRemain = !(await write('patient', null));
    }
    return true;
  }

  return {
    /** Waits for earlier changes, and catches up on any write that failed. */
    read: () => vault.run(async () => ({ isStored: await store(ledger), ...ledger })),

    /** True if the event changed anything. It holds even if storage fails. */
    record: (event: LedgerEvent) =>
      vault.run(async () => {
        const next = reduce(ledger, event, now());
        if (next === ledger) return false;
        await store(next);
        hold(next);
        return true;
      }),

    /** For use inside `vault.run`. False if the notice could not be stored. */
    async replace(notice: NonNullable<Ledger['current']>) {
      const cleared = ledger.current ? withoutNotice(ledger) : ledger;
      if (!(await store(cleared))) return false;
      detailsMayRemain = true;
      const next = { ...cleared, current: notice };
      const kept = (await write('patient', notice.patient)) && (await store(next));
      hold(kept ? next : cleared);
      return kept;
    },
  };
}
