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

/** A route, or null, for each destination. Travel times come from here too, so the two agree. */
export async function plan(findPath: FindPath, request: PlanRequest): Promise<(Route | null)[]> {
  const routes = [];
  for (const to of request.destinations) routes.push(await planRoute(findPath, request, to));
  return routes;
}
