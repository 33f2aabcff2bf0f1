import type { Point } from '@balise/contract/travel';

import { assertNotEmpty, readDecimal, readInteger, readText } from '../cells';
import { isInRegion } from '../region';
import type { Row } from '../table';
import type { Feed } from './feed';

// Values of location_type, and of pickup_type and drop_off_type.
const PLATFORM = 0;
const NOT_AVAILABLE = 1;
const BY_RESERVATION = 2;

interface Stop extends Point {
  id: number;
  name: string;
}

/** A vehicle's halt at a stop, in seconds from the start of its service day. */
export interface Call {
  stop: Stop;
  sequence: number;
  arrival: number;
  departure: number;
  picksUp: boolean;
  setsDown: boolean;
}

export function readTime(row: Row, column: string): number {
  const parts = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(row(column));
  if (!parts) throw new Error(`${column} "${row(column)}" is not a time such as 08:05:00.`);
  return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0);
}

/** In GTFS, an empty enum cell means 0. */
function readEnum(row: Row, column: string): number {
  return row(column) ? readInteger(row, column) : 0;
}

function isServed(row: Row, column: 'pickup_type' | 'drop_off_type'): boolean {
  return ![NOT_AVAILABLE, BY_RESERVATION].includes(readEnum(row, column));
}

/** Every platform, as null if it is outside the region. Stations and entrances are left out. */
async function readStops(feed: Feed) {
  const stops = new Map<string, Stop | null>();
  await feed.readTable('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    if (readEnum(row, 'location_type') !== PLATFORM) return;
    assertNotEmpty(row, 'stop_name');
    const point = { lat: readDecimal(row, 'stop_lat'), lng: readDecimal(row, 'stop_lon') };
    stops.set(
      row('stop_id'),
      isInRegion(point) ? { ...point, id: stops.size, name: readText(row, 'stop_name') } : null
    );
  });
  return stops;
}

// The engine lets people on and off at every call, so one that forbids either has to go.
function usableCalls(calls: Call[]): Call[] {
  calls.sort((a, b) => a.sequence - b.sequence);
  const first = calls.findIndex((call) => call.picksUp);
  const last = calls.findLastIndex((call) => call.setsDown);
  if (first < 0 || first >= last) return [];
  return calls.filter(
    (call, index) => index === first || index === last || (call.picksUp && call.setsDown)
  );
}

/** The calls inside the region, in order, of each trip that makes at least two. */
export async function readCalls(feed: Feed): Promise<Map<string, Call[]>> {
  const stops = await readStops(feed);
  const trips = new Map<string, Call[]>();
  await feed.readTable(
    'stop_times.txt',
    ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
    (row) => {
      const stop = stops.get(row('stop_id'));
      if (stop === undefined) throw new Error(`stop_id "${row('stop_id')}" is not in stops.txt.`);
      // A call without a published time cannot be promised to anyone.
      if (!stop || !(row('arrival_time') || row('departure_time'))) return;
      const calls = trips.get(row('trip_id')) ?? [];
      trips.set(row('trip_id'), calls);
      calls.push({
        stop,
        sequence: readInteger(row, 'stop_sequence'),
        arrival: readTime(row, row('arrival_time') ? 'arrival_time' : 'departure_time'),
        departure: readTime(row, row('departure_time') ? 'departure_time' : 'arrival_time'),
        picksUp: isServed(row, 'pickup_type'),
        setsDown: isServed(row, 'drop_off_type'),
      });
    }
  );

  for (const [id, allCalls] of trips) {
    const calls = usableCalls(allCalls);
    const times = calls.flatMap((call) => [call.arrival, call.departure]);
    if (times.some((time, index) => time < (times[index - 1] ?? 0))) {
      throw new Error(`trip "${id}" goes back in time. Write times after midnight as 24:05:00.`);
    }
    if (calls.length > 0) trips.set(id, calls);
    else trips.delete(id);
  }
  return trips;
}
