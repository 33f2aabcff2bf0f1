import type { Point } from '@balise/contract/travel';

import { isInRegion } from '../region';
import { numberCell, type Row, textCell } from '../table';
import type { Feed } from './feed';

const NOT_AVAILABLE = '1';

export interface Stop extends Point {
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

export function timeCell(row: Row, column: string): number {
  const parts = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(row(column));
  if (!parts) throw new Error(`${column} "${row(column)}" is not a time such as 08:05:00.`);
  return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0);
}

/** Every platform, as null if it is outside the region. Stations and entrances are left out. */
async function readStops(feed: Feed) {
  const stops = new Map<string, Stop | null>();
  await feed.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    if (Number(row('location_type')) > 0) return;
    const point = { lat: numberCell(row, 'stop_lat'), lng: numberCell(row, 'stop_lon') };
    stops.set(
      row('stop_id'),
      isInRegion(point) ? { ...point, id: stops.size, name: textCell(row, 'stop_name') } : null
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
  await feed.read(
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
        sequence: numberCell(row, 'stop_sequence'),
        arrival: timeCell(row, row('arrival_time') ? 'arrival_time' : 'departure_time'),
        departure: timeCell(row, row('departure_time') ? 'departure_time' : 'arrival_time'),
        picksUp: row('pickup_type') !== NOT_AVAILABLE,
        setsDown: row('drop_off_type') !== NOT_AVAILABLE,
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
