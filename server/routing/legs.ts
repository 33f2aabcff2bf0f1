import { metersBetween } from '@balise/contract/distance';
import type { Point, Route, RouteStep } from '@balise/contract/travel';
import { encode } from '@googlemaps/polyline-codec';

import { describeDeparture, describeManeuver, getStreetName } from './instructions';
import type { Maneuver, Path } from './valhalla';

/** Slower than Valhalla's default of 5.1, because the user is unwell or carries a child. */
export const WALKING_KMH = 4.5;
// An entrance is rarely on the road's centre line, so a shorter gap gets no step.
const MIN_OFF_ROAD_METERS = 60;
const MIN_FIRST_LEG_METERS = 25;

/** A route step before rounding, with its part of the polyline. */
export interface Leg extends Pick<RouteStep, 'instruction' | 'transit'> {
  seconds: number;
  meters: number;
  shape: Point[];
  street?: string;
  isOffRoad?: boolean;
}

export const getWalkingSeconds = (meters: number) => (meters * 3.6) / WALKING_KMH;

export const sumLegs = (legs: Leg[], field: 'seconds' | 'meters') =>
  legs.reduce((sum, leg) => sum + leg[field], 0);

export function createManeuverLegs(maneuvers: Maneuver[], pathShape: Point[]): Leg[] {
  return maneuvers
    .filter((maneuver) => maneuver.length > 0)
    .map((maneuver) => {
      const shape = pathShape.slice(maneuver.begin_shape_index, maneuver.end_shape_index + 1);
      return {
        instruction: describeManeuver(maneuver, shape),
        street: getStreetName(maneuver),
        seconds: maneuver.time,
        meters: maneuver.length * 1000,
        shape,
      };
    });
}

/** Merges the few metres between a stop and its street into the following leg. */
export function mergeShortFirstLegs(legs: Leg[]): Leg[] {
  const [first, second, ...rest] = legs;
  if (!first || !second || first.meters >= MIN_FIRST_LEG_METERS) return legs;
  const merged = {
    ...second,
    instruction: second.isOffRoad
      ? second.instruction
      : describeDeparture(second.street, second.shape),
    seconds: first.seconds + second.seconds,
    meters: first.meters + second.meters,
    shape: [...first.shape, ...second.shape],
  };
  return mergeShortFirstLegs([merged, ...rest]);
}

// Valhalla snaps both endpoints to the nearest road, and does not count the distance to it.
function createOffRoadLegs(instruction: string, from: Point, to: Point): Leg[] {
  const meters = metersBetween(from, to);
  if (meters < MIN_OFF_ROAD_METERS) return [];
  return [
    { instruction, meters, seconds: getWalkingSeconds(meters), shape: [from, to], isOffRoad: true },
  ];
}

/** The walk from `from` to the start of the path: one leg or none. */
export function createAccessLegs(from: Point, { maneuvers: [first], shape }: Path): Leg[] {
  const street = (first && getStreetName(first)) ?? 'la rue la plus proche';
  return createOffRoadLegs(`Rejoignez ${street}.`, from, shape[0] ?? from);
}

/** The walk from the end of the path to `to`: one leg or none. */
export function createEgressLegs({ shape }: Path, to: Point): Leg[] {
  return createOffRoadLegs('Continuez à pied jusqu’à l’entrée.', shape.at(-1) ?? to, to);
}

export function buildRoute(legs: Leg[], from: Point, to: Point): Route {
  // The running total is rounded instead of each step, so that the steps sum to `minutes`.
  const total = { seconds: 0, minutes: 0, meters: 0 };
  const steps = legs.map(({ instruction, transit, seconds, meters }) => {
    total.seconds += seconds;
    const step = {
      instruction,
      minutes: Math.ceil(Math.round(total.seconds) / 60) - total.minutes,
      meters: Math.round(meters),
      transit,
    };
    total.minutes += step.minutes;
    total.meters += step.meters;
    return step;
  });
  return {
    polyline: encode([from, ...legs.flatMap((leg) => leg.shape), to]),
    minutes: total.minutes,
    meters: total.meters,
    steps: [...steps, { instruction: 'Vous êtes à destination.', minutes: 0, meters: 0 }],
  };
}
