import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';

import { weekdayOf, WEEKDAYS } from './calendar';
import type { Trip } from './trips';

const compactDate = (date = '') => date.replaceAll('-', '');

export function gtfsTime(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

// The engine copies a service's exceptions for each of its calls, so the fewest are written.
function describeService(service_id: string, dates: Set<string>, span: string[]) {
  const calendar: Record<string, string | number> = {
    service_id,
    start_date: compactDate(span[0]),
    end_date: compactDate(span.at(-1)),
  };
  const exceptions = WEEKDAYS.flatMap((weekday) => {
    const days = span.filter((date) => weekdayOf(date) === weekday);
    const usuallyRuns = days.filter((date) => dates.has(date)).length > days.length / 2;
    calendar[weekday] = Number(usuallyRuns);
    return days
      .filter((date) => dates.has(date) !== usuallyRuns)
      .map((date) => ({
        service_id,
        date: compactDate(date),
        exception_type: usuallyRuns ? 2 : 1,
      }));
  });
  return { calendar, exceptions };
}

/** Writes the plain subset of GTFS that the engine reads correctly. */
export async function writeFeed(
  folder: string,
  trips: Trip[],
  serviceDates: Map<string, Set<string>>,
  span: string[]
) {
  await mkdir(folder, { recursive: true });
  const write = (name: string, rows: Iterable<object>) =>
    pipeline(rows, stringify({ header: true }), createWriteStream(path.join(folder, name)));
  const runs = trips.flatMap((trip) => trip.offsets.map((offset) => ({ ...trip, offset })));
  const lines = new Set(trips.map((trip) => trip.line));
  const stops = new Set(trips.flatMap((trip) => trip.calls.map((call) => call.stop)));
  const services = [...serviceDates]
    .filter(([, dates]) => dates.size > 0)
    .map(([id, dates]) => describeService(id, dates, span));
  const exceptions = services.flatMap((service) => service.exceptions);

  function* stopTimes() {
    for (const [trip_id, { calls, offset }] of runs.entries()) {
      yield* calls.map((call, stop_sequence) => ({
        trip_id,
        arrival_time: gtfsTime(call.arrival + offset),
        departure_time: gtfsTime(call.departure + offset),
        stop_id: call.stop.id,
        stop_sequence,
      }));
    }
  }

  // One agency for all, since the engine would avoid a change between two operators.
  await write('agency.txt', [
    {
      agency_id: 1,
      agency_name: 'region',
      agency_url: 'about:blank',
      agency_timezone: 'Europe/Zurich',
    },
  ]);
  await write(
    'routes.txt',
    [...lines].map(({ id, name, type }) => ({
      route_id: id,
      agency_id: 1,
      route_short_name: name,
      route_long_name: name,
      route_type: type,
    }))
  );
  await write(
    'stops.txt',
    [...stops].map(({ id, name, lat, lng }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lng,
    }))
  );
  await write(
    'trips.txt',
    runs.map(({ line, serviceId, headsign }, trip_id) => ({
      route_id: line.id,
      service_id: serviceId,
      trip_id,
      trip_headsign: headsign,
    }))
  );
  await write('stop_times.txt', stopTimes());
  await write(
    'calendar.txt',
    services.map((service) => service.calendar)
  );
  if (exceptions.length > 0) await write('calendar_dates.txt', exceptions);
}
