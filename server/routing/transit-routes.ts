import { metersBetween } from '@balise/contract/distance';
import { genevaClock } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import { type Leg, total, walkingSeconds } from './legs';
import { type Ride, rideLeg, stopName } from './rides';
import { ON_FOOT, roadLegs } from './road-routes';
import { type Journey, searchTransit } from './transit-search';
import type { FindPath } from './valhalla';

const SAME_STOP_METERS = 30;
const NAMED_STREETS = 3;
const LONG_SECONDS = 30 * 60;
const GET_A_LIFT = ' Si vous le pouvez, prenez plutôt un taxi ou faites-vous conduire.';

const listFormat = new Intl.ListFormat('fr');

function note(instruction: string, seconds = 0): Leg {
  return { instruction, seconds, meters: 0, shape: [] };
}

function walkToStop(walk: Leg[], { from }: Ride): Leg | undefined {
  const meters = total(walk, 'meters');
  if (meters < SAME_STOP_METERS) return undefined;
  const longest = walk
    .filter((leg) => leg.street && leg.meters >= SAME_STOP_METERS)
    .sort((a, b) => b.meters - a.meters)
    .slice(0, NAMED_STREETS);
  const streets = new Set(walk.flatMap((leg) => (longest.includes(leg) && leg.street) || []));
  const way = streets.size > 0 ? ` par ${listFormat.format(streets)}` : '';
  return {
    instruction: `Marchez jusqu’à ${stopName(from)}${way}.`,
    seconds: total(walk, 'seconds'),
    meters,
    shape: walk.flatMap((leg) => leg.shape),
  };
}

function waitAtStop(seconds: number, { from, departsAt }: Ride): Leg {
  const advice = seconds > LONG_SECONDS ? GET_A_LIFT : '';
  return note(
    `Attendez à ${stopName(from)} jusqu’à ${genevaClock(departsAt).time}.${advice}`,
    seconds
  );
}

async function journeyLegs(findPath: FindPath, { stages, lastWalk }: Journey, departAt: number) {
  const legs: Leg[] = [];
  for (const { walk, ride } of stages) {
    const toStop = walkToStop(walk, ride);
    if (toStop) legs.push(toStop);
    const wait = (ride.departsAt - departAt) / 1000 - total(legs, 'seconds');
    if (toStop && wait < 60) toStop.seconds += wait;
    else if (wait > 0) legs.push(waitAtStop(wait, ride));
    legs.push(await rideLeg(findPath, ride));
  }
  return [...legs, ...lastWalk];
}

function walkInstead(walk: Leg[]): Leg[] {
  const advice = total(walk, 'seconds') > LONG_SECONDS ? GET_A_LIFT : '';
  return [
    note(`À cette heure, aucun transport public n’est plus rapide que la marche.${advice}`),
    ...walk,
  ];
}

/** Timed from `departAt`, waiting included. It is a walk when no ride arrives sooner. */
export async function transitLegs(
  findPath: FindPath,
  from: Point,
  to: Point,
  departAt: number
): Promise<Leg[] | null> {
  const journey = await searchTransit(findPath, from, to, departAt);
  const riding = journey?.stages.length ? await journeyLegs(findPath, journey, departAt) : null;
  const ridingSeconds = riding ? total(riding, 'seconds') : Infinity;
  if (ridingSeconds < walkingSeconds(metersBetween(from, to))) return riding;

  const walk = await roadLegs(findPath, from, to, ON_FOOT);
  return walk && total(walk, 'seconds') <= ridingSeconds ? walkInstead(walk) : riding;
}
