import { genevaClock } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import {
  createAccessLegs,
  createEgressLegs,
  createManeuverLegs,
  type Leg,
  WALKING_KMH,
} from './legs';
import type { FindPath } from './valhalla';

const PARKING_MINUTES = 5;

export const BY_CAR = { costing: 'auto' };
export const ON_FOOT = {
  costing: 'pedestrian',
  costing_options: { pedestrian: { walking_speed: WALKING_KMH } },
};

export async function roadLegs(
  findPath: FindPath,
  from: Point,
  to: Point,
  costing: typeof BY_CAR
): Promise<Leg[] | null> {
  const path = await findPath(from, to, costing);
  if (!path) return null;
  return [
    ...createAccessLegs(from, path),
    ...createManeuverLegs(path.maneuvers, path.shape),
    ...createEgressLegs(path, to),
  ];
}

function trafficShare(departAt: number): number {
  const { date, time } = genevaClock(departAt);
  const between = (start: string, end: string) => time >= start && time < end;
  const isWeekday = new Date(date).getUTCDay() % 6 !== 0;
  if (isWeekday && (between('06:30', '09:00') || between('16:00', '19:00'))) return 1;
  return between('06:00', '22:00') ? 0.5 : 0.2;
}

/** The engine times a car on empty roads, and to the kerb. */
export function carAllowanceMinutes(drivingMinutes: number, departAt: number): number {
  return Math.round(drivingMinutes * trafficShare(departAt)) + PARKING_MINUTES;
}
