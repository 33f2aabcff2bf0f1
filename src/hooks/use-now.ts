import { useSyncExternalStore } from 'react';

import { useStored } from './use-stored';

const TICK_MS = 10_000;

function everyTick(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The server's time, ticking, so that data ages on screen even when nothing new arrives. */
export function useNow(): number {
  const clock = useStored('clock', (state) => state);
  return useSyncExternalStore(everyTick, () => Math.floor(clock.now() / TICK_MS) * TICK_MS);
}
