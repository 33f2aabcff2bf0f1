import { MINUTE_MS } from '@balise/contract/geneva-time';
import { type Point } from '@balise/contract/travel';
import { createStore } from 'zustand/vanilla';

import { type Fix, type Location, type LocationPermission } from '@/services/location';

import { withDeadline } from '../deadline';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const LOCATE_TIMEOUT_MS = 10_000;

interface PositionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  point: Point | null;
  locating: boolean;
  /** Never prompts. */
  refresh(): Promise<void>;
  request(): Promise<void>;
}

/** In memory only: a position is never stored. */
export function createPositionStore(location: Location) {
  return createStore<PositionState>((set, get) => {
    let fixedAt = 0;
    let search: Promise<void> | null = null;

    function take({ point, ageMs }: Fix) {
      const { permission, point: known } = get();
      if (permission !== 'granted' || Math.abs(ageMs) > MAX_FIX_AGE_MS) return;
      fixedAt = Date.now() - ageMs;
      if (known?.lat !== point.lat || known.lng !== point.lng) set({ point });
    }

    async function locate() {
      if (Math.abs(Date.now() - fixedAt) > MAX_FIX_AGE_MS) set({ point: null });
      await withDeadline(LOCATE_TIMEOUT_MS, async () => {
        const last = get().point ? null : await location.readLastFix().catch(() => null);
        if (last) take(last);
        take({ point: await location.locate(), ageMs: 0 });
      }).catch(() => undefined);
      search = null;
      set({ locating: false });
    }

    async function follow(answer: Promise<LocationPermission>) {
      const permission = await answer.catch(() => 'denied' as const);
      if (permission !== 'granted') return set({ permission, point: null });
      // In one step, or a screen would flash "no position" between the two.
      set({ permission, locating: true });
      await (search ??= locate());
    }

    return {
      permission: null,
      point: null,
      locating: false,
      refresh: () => follow(location.readPermission()),
      request: () => follow(location.requestPermission()),
    };
  });
}
