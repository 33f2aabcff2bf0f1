import { metersBetween } from '@balise/contract/distance';
import { DAY_MS, genevaClock, HOUR_MS } from '@balise/contract/geneva-time';
import type { Point } from '@balise/contract/travel';

import type { Leg } from './legs';
import type { FindPath, Maneuver } from './valhalla';

// A way by road that is longer than this, against the straight line, is not the vehicle's.
const MAX_DETOUR = 1.6;

const VEHICLES: Record<string, string> = {
  tram: 'le tram',
  metro: 'le métro',
  rail: 'le train',
  bus: 'le bus',
  ferry: 'le bateau',
  gondola: 'le téléphérique',
  funicular: 'le funiculaire',
};

type Stop = Point & { name: string };

export interface Ride {
  vehicle: string;
  line: string;
  direction: string;
  from: Stop;
  to: Stop;
  /** Every stop after `from`. */
  stops: Stop[];
  departsAt: number;
  arrivesAt: number;
}

/** The first instant from `earliest` at which Geneva's clocks show `time`. */
export function nextInstant(time: string, earliest: number): number {
  for (let day = Date.parse(`${genevaClock(earliest).date}T${time}Z`); ; day += DAY_MS) {
    const [summer, winter] = [day - 2 * HOUR_MS, day - HOUR_MS];
    const shown = [summer, winter].filter((instant) => genevaClock(instant).time === time);
    // No clock shows the hour that is skipped in spring: its runs keep winter time.
    const instant = (shown.length > 0 ? shown : [winter]).find((at) => at >= earliest);
    if (instant !== undefined) return instant;
  }
}

// Only the time of day is read: the engine's dates and offsets are wrong after midnight.
function timeOfDay(dateTime: string | undefined): string {
  if (!dateTime) throw new Error('The engine gave a ride without its times.');
  return dateTime.slice(11, 16);
}

export function rideOf(
  { transit_info: info, travel_type }: Maneuver,
  earliest: number
): Ride | undefined {
  const calls = info?.transit_stops ?? [];
  const [from, ...stops] = calls.map(({ name, lat, lon }) => ({ name, lat, lng: lon }));
  const to = stops.at(-1);
  if (!info || !from || !to) return undefined;
  const departsAt = nextInstant(timeOfDay(calls[0]?.departure_date_time), earliest);
  return {
    vehicle: travel_type,
    line: info.short_name ?? '',
    direction: info.headsign ?? to.name,
    from,
    to,
    stops,
    departsAt,
    arrivesAt: nextInstant(timeOfDay(calls.at(-1)?.arrival_date_time), departsAt),
  };
}

const lengthOf = (shape: Point[]) =>
  shape.reduce((sum, point, index) => sum + metersBetween(shape[index - 1] ?? point, point), 0);

// One entry for each pair of neighbouring stops. A process serves a single network.
const hopShapes = new Map<string, Point[]>();

// The Swiss timetable has no shapes, so a tram or a bus is drawn along the roads between its stops.
async function hopShape(findPath: FindPath, from: Point, to: Point): Promise<Point[]> {
  const key = [from.lat, from.lng, to.lat, to.lng].join();
  let shape = hopShapes.get(key);
  if (!shape) {
    const path = await findPath(from, to, {
      costing: 'pedestrian',
      costing_options: { pedestrian: { shortest: true } },
    });
    shape = [from, ...(path?.shape ?? []), to];
    if (lengthOf(shape) > MAX_DETOUR * metersBetween(from, to)) shape = [from, to];
    hopShapes.set(key, shape);
  }
  return shape;
}

export const stopName = (stop: Stop) => `l’arrêt «\u00a0${stop.name}\u00a0»`;

export async function rideLeg(findPath: FindPath, ride: Ride): Promise<Leg> {
  const { vehicle, line, direction, from, to, stops, departsAt, arrivesAt } = ride;
  const isOnRoads = vehicle === 'tram' || vehicle === 'bus';
  const shape: Point[] = [from];
  for (const [index, stop] of stops.entries()) {
    shape.push(...(isOnRoads ? await hopShape(findPath, stops[index - 1] ?? from, stop) : [stop]));
  }
  const service = `${VEHICLES[vehicle] ?? 'la ligne'} ${line}`.trim();
  const distance = stops.length === 1 ? 'le suivant' : `${stops.length}\u00a0arrêts plus loin`;
  return {
    instruction:
      `À ${genevaClock(departsAt).time}, prenez ${service} à ${stopName(from)}, ` +
      `direction «\u00a0${direction}\u00a0». Descendez à ${stopName(to)}, ${distance}.`,
    seconds: (arrivesAt - departsAt) / 1000,
    meters: lengthOf(shape),
    shape,
    transit: {
      line,
      direction,
      fromStop: from.name,
      toStop: to.name,
      stopCount: stops.length,
      departsAt: new Date(departsAt).toISOString(),
      arrivesAt: new Date(arrivesAt).toISOString(),
    },
  };
}
