import { metersBetween } from '@balise/contract/distance';
import { genevaClock } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import { getWalkingSeconds, type Leg, mergeShortFirstLegs, sumLegs } from './legs';
import { type Ride, rideLeg, stopName } from './rides';
import { ON_FOOT, roadLegs } from './road-routes';
import { type Journey, searchTransit } from './transit-search';
import type { FindPath } from './valhalla';

const MIN_WALK_METERS = 30;
const MIN_WAIT_SECONDS = 60;
const MAX_NAMED_STREETS = 3;
const TAXI_ADVICE_SECONDS = 30 * 60;

const listFormat = new Intl.ListFormat('fr');

function getTaxiAdvice(seconds: number): string {
  if (seconds <= TAXI_ADVICE_SECONDS) return '';
  return ' Si vous le pouvez, prenez plutôt un taxi ou faites-vous conduire.';
}

/** The streets of the longest legs of `walk`, in walking order. */
function getMainStreets(walk: Leg[]): string[] {
  const longestLegs = walk
    .filter((leg) => leg.street && leg.meters >= MIN_WALK_METERS)
    .sort((a, b) => b.meters - a.meters)
    .slice(0, MAX_NAMED_STREETS);
  const streets = walk
    .filter((leg) => longestLegs.includes(leg))
    .flatMap((leg) => leg.street ?? []);
  return [...new Set(streets)];
}

/** Merges `walk` into one leg. Returns undefined if it is shorter than MIN_WALK_METERS. */
function createWalkToStopLeg(walk: Leg[], { from }: Ride): Leg | undefined {
  const meters = sumLegs(walk, 'meters');
  if (meters < MIN_WALK_METERS) return undefined;
  const streets = getMainStreets(walk);
  const via = streets.length > 0 ? ` par ${listFormat.format(streets)}` : '';
  return {
    instruction: `Marchez jusqu’à ${stopName(from)}${via}.`,
    seconds: sumLegs(walk, 'seconds'),
    meters,
    shape: walk.flatMap((leg) => leg.shape),
  };
}

function createWaitLeg(seconds: number, { from, departsAt }: Ride): Leg {
  const instruction = `Attendez à ${stopName(from)} jusqu’à ${genevaClock(departsAt).time}.`;
  return { instruction: instruction + getTaxiAdvice(seconds), seconds, meters: 0, shape: [] };
}

function prependWalkAdvice(walk: Leg[]): Leg[] {
  const instruction =
    'À cette heure, aucun transport public n’est plus rapide que la marche.' +
    getTaxiAdvice(sumLegs(walk, 'seconds'));
  return [{ instruction, seconds: 0, meters: 0, shape: [] }, ...walk];
}

async function createJourneyLegs(
  findPath: FindPath,
  { stages, lastWalk }: Journey,
  departAt: number
) {
  const legs: Leg[] = [];
  for (const { walk, ride } of stages) {
    const walkLeg = createWalkToStopLeg(walk, ride);
    if (walkLeg) legs.push(walkLeg);
    const waitSeconds = (ride.departsAt - departAt) / 1000 - sumLegs(legs, 'seconds');
    if (walkLeg && waitSeconds < MIN_WAIT_SECONDS) walkLeg.seconds += waitSeconds;
    else if (waitSeconds > 0) legs.push(createWaitLeg(waitSeconds, ride));
    legs.push(await rideLeg(findPath, ride));
  }
  return [...legs, ...mergeShortFirstLegs(lastWalk)];
}

/** Durations count from `departAt` and include waits. Returns a walk if no ride arrives sooner. */
export async function findTransitLegs(
  findPath: FindPath,
  from: Point,
  to: Point,
  departAt: number
): Promise<Leg[] | null> {
  const journey = await searchTransit(findPath, from, to, departAt);
  if (journey?.stages.length === 0) return prependWalkAdvice(journey.lastWalk);

  const journeyLegs = journey && (await createJourneyLegs(findPath, journey, departAt));
  const journeySeconds = journeyLegs ? sumLegs(journeyLegs, 'seconds') : Infinity;
  // No walk is faster than the straight line, so the pedestrian search can often be skipped.
  if (journeySeconds < getWalkingSeconds(metersBetween(from, to))) return journeyLegs;

  const walk = await roadLegs(findPath, from, to, ON_FOOT);
  return walk && sumLegs(walk, 'seconds') <= journeySeconds ? prependWalkAdvice(walk) : journeyLegs;
}
