import { assertNotEmpty, readInteger, readText } from '../cells';
import { type Call, readCalls, readTime } from './calls';
import type { Feed } from './feed';

const MIN_HEADWAY_SECONDS = 60;
const [TRAM, METRO, RAIL, BUS, FERRY, AERIAL_LIFT, FUNICULAR] = [0, 1, 2, 3, 4, 6, 7];

// The engine knows only the basic route types. The Swiss feed uses extended ones, by hundreds.
const BASIC_TYPE_BY_HUNDRED: Record<number, number> = {
  1: RAIL,
  3: RAIL,
  4: METRO,
  9: TRAM,
  10: FERRY,
  12: FERRY,
  13: AERIAL_LIFT,
  14: FUNICULAR,
};

interface Line {
  id: number;
  name: string;
  type: number;
}

export interface Trip {
  line: Line;
  serviceId: string;
  headsign: string;
  calls: Call[];
  /** Seconds to add to the calls' times, once for each run of the trip in a day. */
  offsets: number[];
}

async function readLines(feed: Feed) {
  const lines = new Map<string, Line>();
  await feed.readTable('routes.txt', ['route_id', 'route_type'], (row) => {
    const type = readInteger(row, 'route_type');
    lines.set(row('route_id'), {
      id: lines.size,
      name: readText(row, 'route_short_name') || readText(row, 'route_long_name'),
      type: type <= FUNICULAR ? type : (BASIC_TYPE_BY_HUNDRED[Math.floor(type / 100)] ?? BUS),
    });
  });
  return lines;
}

// The engine reads only a trip's first frequency, so every run is written out.
async function readOffsets(feed: Feed, callsByTrip: Map<string, Call[]>) {
  const starts = new Map<string, number[]>();
  if (!feed.hasTable('frequencies.txt')) return starts;
  await feed.readTable(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    (row) => {
      assertNotEmpty(row, 'trip_id');
      if (!callsByTrip.has(row('trip_id'))) return;
      const headway = readInteger(row, 'headway_secs');
      if (headway === 0) throw new Error('headway_secs is 0.');
      const step = headway * Math.ceil(MIN_HEADWAY_SECONDS / headway);
      const times = starts.get(row('trip_id')) ?? [];
      starts.set(row('trip_id'), times);
      const end = readTime(row, 'end_time');
      for (let time = readTime(row, 'start_time'); time < end; time += step) times.push(time);
    }
  );
  if (starts.size === 0) return starts;

  // A run's start is its departure from the trip's first stop, which may be outside the region.
  const firstDepartures = new Map<string, number>();
  await feed.readTable('stop_times.txt', ['trip_id'], (row) => {
    const id = row('trip_id');
    if (!starts.has(id) || !row('departure_time')) return;
    const departure = readTime(row, 'departure_time');
    firstDepartures.set(id, Math.min(departure, firstDepartures.get(id) ?? Infinity));
  });
  return new Map(
    [...starts].map(([id, times]) => [
      id,
      times.map((time) => time - (firstDepartures.get(id) ?? 0)),
    ])
  );
}

export async function readTrips(feed: Feed): Promise<Trip[]> {
  const lines = await readLines(feed);
  const callsByTrip = await readCalls(feed);
  const offsets = await readOffsets(feed, callsByTrip);
  const trips: Trip[] = [];
  await feed.readTable('trips.txt', ['trip_id', 'route_id', 'service_id'], (row) => {
    const calls = callsByTrip.get(row('trip_id'));
    if (!calls) return;
    callsByTrip.delete(row('trip_id'));
    const line = lines.get(row('route_id'));
    if (!line) throw new Error(`route_id "${row('route_id')}" is not in routes.txt.`);
    trips.push({
      line,
      serviceId: row('service_id'),
      headsign: readText(row, 'trip_headsign') || (calls.at(-1)?.stop.name ?? ''),
      calls,
      offsets: offsets.get(row('trip_id')) ?? [0],
    });
  });
  const [unknownTrip] = callsByTrip.keys();
  if (unknownTrip !== undefined) throw new Error(`trip_id "${unknownTrip}" is not in trips.txt.`);
  return trips;
}
