import type { Point, Route, TravelMode } from '@balise/contract/travel';

import { isInRegion } from '../geodata/region';
import { buildRoute, sumLegs } from './legs';
import { BY_CAR, carAllowanceMinutes, ON_FOOT, roadLegs } from './road-routes';
import { findTransitLegs } from './transit-routes';
import type { FindPath } from './valhalla';

export interface PlanRequest {
  from: Point;
  destinations: Point[];
  mode: TravelMode;
  departAt: number;
}

async function planRoute(
  findPath: FindPath,
  { from, mode, departAt }: PlanRequest,
  to: Point
): Promise<Route | null> {
  if (!isInRegion(from) || !isInRegion(to)) return null;
  const legs = await (mode === 'transit'
    ? findTransitLegs(findPath, from, to, departAt)
    : roadLegs(findPath, from, to, mode === 'car' ? BY_CAR : ON_FOOT));
  if (!legs) return null;

  const route = buildRoute(legs, from, to);
  if (mode !== 'car') return route;
  const driving = legs.filter((leg) => !leg.isOffRoad);
  const allowanceMinutes = carAllowanceMinutes(sumLegs(driving, 'seconds') / 60, departAt);
  return { ...route, minutes: route.minutes + allowanceMinutes, allowanceMinutes };
}

/** Returns a route, or null, for each destination. `/route` and `/travel-times` both call it. */
export function planRoutes(findPath: FindPath, request: PlanRequest): Promise<(Route | null)[]> {
  // Departments of one hospital often have the same coordinates.
  const routesByDestination = new Map<string, Promise<Route | null>>();
  return Promise.all(
    request.destinations.map((to) => {
      const key = `${to.lat},${to.lng}`;
      const route = routesByDestination.get(key) ?? planRoute(findPath, request, to);
      routesByDestination.set(key, route);
      return route;
    })
  );
}
