import { metersBetween } from '@balise/contract/distance';
import { genevaClock, HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import {
  createAccessLegs,
  createEgressLegs,
  createManeuverLegs,
  type Leg,
  sumLegs,
  WALKING_KMH,
} from './legs';
import { nextInstant, type Ride, rideOf } from './rides';
import type { FindPath } from './valhalla';

const MIN_TRANSFER_MS = 2 * MINUTE_MS;
// A search that finds nothing this close to midnight is retried on the next service day.
const NEXT_DAY_RETRY_WINDOW_MS = 3 * HOUR_MS;
const MAX_SEARCH_COUNT = 8;

export interface Journey {
  /** Empty if walking is fastest. */
  stages: { walk: Leg[]; ride: Ride }[];
  lastWalk: Leg[];
}

export function createTransitOptions(departAt: number) {
  const { date, time } = genevaClock(departAt);
  return {
    costing: 'multimodal',
    costing_options: {
      pedestrian: { walking_speed: WALKING_KMH },
      // 0.5 is neutral: the cost of a ride equals its duration, for every vehicle type.
      transit: { use_bus: 0.5, use_rail: 0.5, use_transfers: 1 },
    },
    date_time: { type: 1, value: `${date}T${time}` },
  };
}

/**
 * Valhalla has no minimum transfer time, and keeps the previous day's calendar after midnight. At
 * the first ride that departs too early or after midnight, the search restarts from that ride's
 * stop, and the earlier rides are kept.
 */
export function searchTransit(
  findPath: FindPath,
  from: Point,
  to: Point,
  departAt: number
): Promise<Journey | null> {
  const stages: Journey['stages'] = [];
  let walk: Leg[] = [];
  let searchCount = 0;

  function getEarliestBoardingTime(): number {
    const walkMs = sumLegs(walk, 'seconds') * 1000;
    const alightedAt = stages.at(-1)?.ride.arrivesAt;
    return alightedAt ? alightedAt + Math.max(walkMs, MIN_TRANSFER_MS) : departAt + walkMs;
  }

  async function searchFromPoint(start: Point, earliestTime: number): Promise<Journey | null> {
    searchCount += 1;
    if (searchCount > MAX_SEARCH_COUNT) return null;
    let currentTime = Math.ceil(earliestTime / MINUTE_MS) * MINUTE_MS;
    const midnight = nextInstant('00:00', currentTime + MINUTE_MS);
    const path = await findPath(start, to, createTransitOptions(currentTime));
    if (!path)
      return midnight - currentTime < NEXT_DAY_RETRY_WINDOW_MS
        ? searchFromPoint(start, midnight)
        : null;

    const previousLegCount = walk.length;
    walk.push(...createAccessLegs(start, path));
    for (const maneuver of path.maneuvers) {
      const ride = rideOf(maneuver, currentTime);
      if (!ride) {
        walk.push(...createManeuverLegs([maneuver], path.shape));
        continue;
      }
      // A search restarted at this stop includes a walk to the street and back, which is dropped.
      if (metersBetween(start, ride.from) < 1) walk.splice(previousLegCount);
      const boardingTime = getEarliestBoardingTime();
      if (ride.departsAt >= midnight)
        return searchFromPoint(ride.from, Math.max(boardingTime, midnight));
      if (ride.departsAt < boardingTime) return searchFromPoint(ride.from, boardingTime);
      stages.push({ walk, ride });
      walk = [];
      currentTime = ride.arrivesAt;
    }
    // A restarted search without a ride would be a walk with a detour through the stop.
    if (stages.length === 0 && start !== from) return null;
    return { stages, lastWalk: [...walk, ...createEgressLegs(path, to)] };
  }

  return searchFromPoint(from, departAt);
}
