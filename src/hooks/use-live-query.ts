import { type QueryKey, type skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useStored } from './use-stored';

const REFRESH_MS = 60_000;

/** Server data that refreshes each minute, while its screen is in front and the phone online. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  queryFn: (() => Promise<Data>) | typeof skipToken
) {
  const inFront = useIsFocused();
  const awake = useStored('device', (device) => device.online && device.foreground);
  return useQuery({ queryKey, queryFn, enabled: inFront && awake, refetchInterval: REFRESH_MS });
}
