import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';

import { weekdayOf, WEEKDAYS } from './calendar';
import type { Trip } from './trips';

export const formatGtfsDate = (date = '') => date.replaceAll('-', '');

export function formatGtfsTime(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

// Valhalla rounds seconds up, so it would report a departure at 08:32:01 as 08:33.
const formatFlooredTime = (seconds: number) => formatGtfsTime(seconds - (seconds % 60));

// Valhalla copies a service's exceptions for each stop time, so their count is minimised.
function createCalendarRows(service_id: string, dates: Set<string>, span: string[]) {
  const calendar: Record<string, string | number> = {
    service_id,
    start_date: formatGtfsDate(span[0]),
    end_date: formatGtfsDate(span.at(-1)),
  };
  const exceptions = WEEKDAYS.flatMap((weekday) => {
    const days = span.filter((date) => weekdayOf(date) === weekday);
    const usuallyRuns = days.filter((date) => dates.has(date)).length > days.length / 2;
    calendar[weekday] = Number(usuallyRuns);
    return days
      .filter((date) => dates.has(date) !== usuallyRuns)
      .map((date) => ({
        service_id,
        date: formatGtfsDate(date),
        exception_type: usuallyRuns ? 2 : 1,
      }));
  });
  return { calendar, exceptions };
}

/** Writes the subset of GTFS that Valhalla reads correctly. */
export async function writeFeed(
  outputDirectory: string,
  trips: Trip[],
  serviceDates: Map<string, Set<string>>,
  span: string[]
) {
  await mkdir(outputDirectory, { recursive: true });
  const writeTable = (name: string, rows: Iterable<object>) =>
    pipeline(
      rows,
      stringify({ header: true }),
      createWriteStream(path.join(outputDirectory, name))
    );
  const runs = trips.flatMap((trip) => trip.offsets.map((offset) => ({ ...trip, offset })));
  const lines = new Set(trips.map((trip) => trip.line));
  const stops = new Set(trips.flatMap((trip) => trip.calls.map((call) => call.stop)));
  const services = [...serviceDates]
    .filter(([, dates]) => dates.size > 0)
    .map(([id, dates]) => createCalendarRows(id, dates, span));
  const exceptions = services.flatMap((service) => service.exceptions);

  function* generateStopTimes() {
    for (const [trip_id, { calls, offset }] of runs.entries()) {
      yield* calls.map((call, stop_sequence) => ({
        trip_id,
        arrival_time: formatFlooredTime(call.arrival + offset),
        departure_time: formatFlooredTime(call.departure + offset),
        stop_id: call.stop.id,
        stop_sequence,
      }));
    }
  }

  // A single agency, because Valhalla penalises a transfer between two operators.
  await writeTable('agency.txt', [
    {
      agency_id: 1,
      agency_name: 'region',
      agency_url: 'about:blank',
      agency_timezone: 'Europe/Zurich',
    },
  ]);
  await writeTable(
    'routes.txt',
    [...lines].map(({ id, name, type }) => ({
      route_id: id,
      agency_id: 1,
      route_short_name: name,
      route_long_name: name,
      route_type: type,
    }))
  );
  await writeTable(
    'stops.txt',
    [...stops].map(({ id, name, lat, lng }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lng,
    }))
  );
  await writeTable(
    'trips.txt',
    runs.map(({ line, serviceId, headsign }, trip_id) => ({
      route_id: line.id,
      service_id: serviceId,
      trip_id,
      trip_headsign: headsign,
    }))
  );
  await writeTable('stop_times.txt', generateStopTimes());
  await writeTable(
    'calendar.txt',
    services.map((service) => service.calendar)
  );
  if (exceptions.length > 0) await writeTable('calendar_dates.txt', exceptions);
}
