import { type Point } from '@balise/contract/travel';
import { skipToken } from '@tanstack/react-query';

import { failureOf } from '@/api/backend';
import { straightLine } from '@/lib/straight-line';

import { useApp } from './use-app';
import { useLiveQuery } from './use-live-query';
import { useStored } from './use-stored';

/** The server's route, with a straight-line estimate until it comes or if it does not. */
export function useJourney(start: Point | null, destination: Point) {
  const { backend } = useApp().services;
  const mode = useStored('settings', (settings) => settings.travelMode);
  const {
    data: route,
    isLoading,
    error,
  } = useLiveQuery(
    ['route', start?.lat, start?.lng, destination.lat, destination.lng, mode],
    start ? () => backend.findRoute(start, destination, mode) : skipToken
  );
  if (!start) return null;
  if (route) return { start, route, travel: { ...route, estimated: false }, lack: null };

  const failure = failureOf(error) === 'no_route' ? 'noRoute' : 'unavailable';
  const lack = isLoading ? 'computing' : failure;
  return { start, route: null, travel: straightLine(start, destination, mode), lack } as const;
}

export type Journey = NonNullable<ReturnType<typeof useJourney>>;
