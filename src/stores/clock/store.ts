import { MINUTE_MS } from '@balise/contract/geneva-time';
import { createStore } from 'zustand/vanilla';

import { type Vault } from '../storage/vault';

const DRIFT_TOLERANCE_MS = MINUTE_MS;
// A clock that was set back hides how much time has passed: assume enough to outdate every wait.
const HIDDEN_GAP_MS = 20 * MINUTE_MS;

interface ClockState {
  /** The server's time less the phone's, as last learnt. */
  offset: number;
  /** The best estimate of the server's time. Setting the phone's clock back never rewinds it. */
  now(): number;
  /** A time that the server has surely reached, whatever the phone's clock says. */
  atLeast(): number;
  learn(serverTime: number): void;
  /** Stores how far time has come, for the next launch. */
  remember(): void;
}

export type ClockStore = ReturnType<typeof createClockStore>;

export function createClockStore(vault: Vault) {
  return createStore<ClockState>((set, get) => {
    // Uptime cannot be set, but it stops while the phone sleeps and restarts with the app.
    let anchor: { serverTime: number; uptime: number } | null = null;
    let offset = 0;
    let latest = 0;

    function adopt(reading: { offset: number; serverTime: number; latest: number }) {
      anchor = { serverTime: reading.serverTime, uptime: performance.now() };
      ({ offset, latest } = reading);
      set({ offset });
    }

    const write = vault.attach({
      async load(read) {
        const stored = await read('clock');
        if (stored && !anchor) adopt(stored);
      },
    });

    return {
      offset,
      atLeast: () =>
        anchor ? anchor.serverTime + Math.floor(performance.now() - anchor.uptime) : 0,
      now() {
        if (!anchor) return Date.now();
        const reached = Math.max(latest, get().atLeast());
        if (Date.now() + offset < reached - DRIFT_TOLERANCE_MS) {
          offset = reached + HIDDEN_GAP_MS - Date.now();
        }
        latest = Math.max(reached, Date.now() + offset);
        return latest;
      },
      learn(serverTime) {
        adopt({ offset: serverTime - Date.now(), serverTime, latest: serverTime });
        get().remember();
      },
      remember() {
        const { now, atLeast } = get();
        void vault.run(
          () => anchor && write('clock', { latest: now(), serverTime: atLeast(), offset })
        );
      },
    };
  });
}
