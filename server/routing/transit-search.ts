import { genevaClock, HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import { joinRoad, leaveRoad, type Leg, maneuverLegs, total, WALKING_KMH } from './legs';
import { nextInstant, type Ride, rideOf } from './rides';
import type { FindPath } from './valhalla';

const MIN_CHANGE_MS = 2 * MINUTE_MS;
const LATE_EVENING_MS = 3 * HOUR_MS;
const MAX_SEARCHES = 8;

export interface Journey {
  stages: { walk: Leg[]; ride: Ride }[];
  lastWalk: Leg[];
}

function transitOptions(departAt: number) {
  const { date, time } = genevaClock(departAt);
  return {
    costing: 'multimodal',
    costing_options: {
      // A minute's walk weighs more than a minute's wait, and a minute's ride the same.
      pedestrian: { walking_speed: WALKING_KMH, mode_factor: 1.5 },
      transit: { use_bus: 0.5, use_rail: 0.5, use_transfers: 1 },
    },
    date_time: { type: 1, value: `${date}T${time}` },
  };
}

/**
 * The engine allows no time for a change, and after midnight it still reads the timetable of the
 * day before. So its rides are kept up to the first that could not be caught, or that leaves on
 * another day, and the rest is searched again from that ride's stop.
 */
export function searchTransit(
  findPath: FindPath,
  from: Point,
  to: Point,
  departAt: number
): Promise<Journey | null> {
  const stages: Journey['stages'] = [];
  let walk: Leg[] = [];
  let searches = 0;

  function readyToBoardAt(): number {
    const walkMs = total(walk, 'seconds') * 1000;
    const alightedAt = stages.at(-1)?.ride.arrivesAt;
    return alightedAt ? alightedAt + Math.max(walkMs, MIN_CHANGE_MS) : departAt + walkMs;
  }

  async function searchFrom(start: Point, earliest: number): Promise<Journey | null> {
    if (++searches > MAX_SEARCHES) return null;
    let clock = Math.ceil(earliest / MINUTE_MS) * MINUTE_MS;
    const midnight = nextInstant('00:00', clock + MINUTE_MS);
    const path = await findPath(start, to, transitOptions(clock));
    if (!path) return midnight - clock < LATE_EVENING_MS ? searchFrom(start, midnight) : null;

    walk.push(...joinRoad(start, path));
    for (const maneuver of path.maneuvers) {
      const ride = rideOf(maneuver, clock);
      if (!ride) {
        walk.push(...maneuverLegs([maneuver], path.shape));
        continue;
      }
      const readyAt = readyToBoardAt();
      if (ride.departsAt >= midnight) return searchFrom(ride.from, Math.max(readyAt, midnight));
      if (ride.departsAt < readyAt) return searchFrom(ride.from, readyAt);
      stages.push({ walk, ride });
      walk = [];
      clock = ride.arrivesAt;
    }
    return { stages, lastWalk: [...walk, ...leaveRoad(path, to)] };
  }

  return searchFrom(from, departAt);
}
