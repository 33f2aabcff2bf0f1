import { metersBetween } from '@balise/contract/distance';
import type { Point, Route, RouteStep } from '@balise/contract/travel';
import { encode } from '@googlemaps/polyline-codec';

import { describeManeuver, streetOf } from './instructions';
import type { Maneuver, Path } from './valhalla';

/** Below the engine's 5.1: the walker is unwell, or carries a child. */
export const WALKING_KMH = 4.5;
// A door is rarely on the road's centre line: a shorter distance than this is not worth a step.
const NOTICEABLE_METERS = 60;

/** A step before rounding, with its part of the line on the map. */
export interface Leg extends Pick<RouteStep, 'instruction' | 'transit'> {
  seconds: number;
  meters: number;
  shape: Point[];
  street?: string;
  isOffRoad?: boolean;
}

export const walkingSeconds = (meters: number) => (meters * 3.6) / WALKING_KMH;

export const total = (legs: Leg[], measure: 'seconds' | 'meters') =>
  legs.reduce((sum, leg) => sum + leg[measure], 0);

export function maneuverLegs(maneuvers: Maneuver[], line: Point[]): Leg[] {
  return maneuvers
    .filter((maneuver) => maneuver.length > 0)
    .map((maneuver) => {
      const shape = line.slice(maneuver.begin_shape_index, maneuver.end_shape_index + 1);
      return {
        instruction: describeManeuver(maneuver, shape),
        street: streetOf(maneuver),
        seconds: maneuver.time,
        meters: maneuver.length * 1000,
        shape,
      };
    });
}

// The engine starts and ends on the nearest road, and counts nothing for the way there.
function offRoad(instruction: string, from: Point, to: Point): Leg[] {
  const meters = metersBetween(from, to);
  if (meters < NOTICEABLE_METERS) return [];
  return [
    { instruction, meters, seconds: walkingSeconds(meters), shape: [from, to], isOffRoad: true },
  ];
}

export function joinRoad(from: Point, { maneuvers: [first], shape }: Path): Leg[] {
  const street = (first && streetOf(first)) ?? 'la rue la plus proche';
  return offRoad(`Rejoignez ${street}.`, from, shape[0] ?? from);
}

export function leaveRoad({ shape }: Path, to: Point): Leg[] {
  return offRoad('Continuez à pied jusqu’à l’entrée.', shape.at(-1) ?? to, to);
}

export function toRoute(legs: Leg[], from: Point, to: Point): Route {
  // The running sum is rounded rather than each step, so that the steps add up to the whole.
  const sum = { seconds: 0, minutes: 0, meters: 0 };
  const steps = legs.map(({ instruction, transit, seconds, meters }) => {
    sum.seconds += seconds;
    const step = {
      instruction,
      minutes: Math.ceil(Math.round(sum.seconds) / 60) - sum.minutes,
      meters: Math.round(meters),
      transit,
    };
    sum.minutes += step.minutes;
    sum.meters += step.meters;
    return step;
  });
  return {
    polyline: encode([from, ...legs.flatMap((leg) => leg.shape), to]),
    minutes: sum.minutes,
    meters: sum.meters,
    steps: [...steps, { instruction: 'Vous êtes à destination.', minutes: 0, meters: 0 }],
  };
}
