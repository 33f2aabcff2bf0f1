import { metersBetween } from '@balise/contract/distance';

import { WEEKDAYS } from '../../server/geodata/gtfs/calendar';
import { formatGtfsTime } from '../../server/geodata/gtfs/write-feed';
import type { OsmElement } from '../../server/geodata/osm/read-osm';
import { writeOsm } from '../../server/geodata/osm/write-osm';
import { writeGtfs, writeSwisstopoCsv } from './file-formats';
import { parsePoint, PLACES, placesNamed, section } from './schematic';

const TRAM_METERS_PER_MINUTE = 330;
// Stops lie beside the road, as in a real feed.
const STOP_OFFSET_DEGREES = 0.0001;
const SERVICE = { start_time: '05:00:00', end_time: '24:30:00', headway_secs: 600 };

export function writeSchematicRoads(file: string): Promise<void> {
  const nodes = PLACES.map(({ id, lat, lng }): OsmElement => ({ type: 'node', id, lat, lon: lng }));
  const ways = section('roads').map(({ name, value }, index): OsmElement => {
    const [highway = '', ...words] = name.split(' ');
    return {
      type: 'way',
      id: index + 1,
      refs: placesNamed(value).map((place) => place.id),
      tags: {
        highway,
        name: words.join(' '),
        maxspeed: highway === 'primary' ? '50' : '30',
        oneway: value.includes('>') ? 'yes' : 'no',
      },
    };
  });
  return writeOsm(file, [...nodes, ...ways]);
}

function createStopTimes(trip_id: string, stops: typeof PLACES) {
  let minutes = 0;
  return stops.map((stop, stop_sequence) => {
    minutes += Math.ceil(
      metersBetween(stops[stop_sequence - 1] ?? stop, stop) / TRAM_METERS_PER_MINUTE
    );
    const time = formatGtfsTime(minutes * 60);
    return { trip_id, arrival_time: time, departure_time: time, stop_id: stop.id, stop_sequence };
  });
}

export function writeSchematicTimetable(file: string): Promise<void> {
  const lines = section('trams');
  const trips = lines.flatMap(({ name: line, value }) =>
    [placesNamed(value), placesNamed(value).reverse()].map((stops, direction) => ({
      id: `${line}-${direction}`,
      line,
      stops,
    }))
  );
  const everyDay = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1]));
  return writeGtfs(file, {
    agency: [
      {
        agency_name: 'Schematic',
        agency_url: 'https://example.org',
        agency_timezone: 'Europe/Zurich',
      },
    ],
    calendar: [{ service_id: 'daily', ...everyDay, start_date: 20200101, end_date: 20991231 }],
    routes: lines.map(({ name }) => ({ route_id: name, route_short_name: name, route_type: 900 })),
    stops: PLACES.map(({ id, name, lat, lng }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat + STOP_OFFSET_DEGREES,
      stop_lon: lng + STOP_OFFSET_DEGREES,
    })),
    trips: trips.map(({ id, line, stops }) => ({
      route_id: line,
      service_id: 'daily',
      trip_id: id,
      trip_headsign: stops.at(-1)?.name,
    })),
    stop_times: trips.flatMap(({ id, stops }) => createStopTimes(id, stops)),
    frequencies: trips.map(({ id }) => ({ trip_id: id, ...SERVICE })),
  });
}

export function writeSchematicAddresses(file: string): Promise<void> {
  const addresses = section('addresses').map(({ name, value }) => ({
    label: name,
    ...parsePoint(value),
  }));
  return writeSwisstopoCsv(file, addresses);
}
