import path from 'node:path';

import { withFeed } from '../../server/geodata/gtfs/feed';
import { readOsm } from '../../server/geodata/osm/read-osm';

export function getSamplePath(name) {
  if (!process.env.GEODATA_SAMPLES)
    throw new Error('Set GEODATA_SAMPLES to the directory of sample geodata.');
  return path.resolve(process.env.GEODATA_SAMPLES, name);
}

/** Converts a polyline to `[start, end]` pairs. */
export const getSegments = (points) => points.slice(1).map((end, index) => [points[index], end]);

export async function readSampleRoads(name) {
  const nodes = new Map();
  const roads = [];
  await readOsm(getSamplePath(name), ({ type, id, lat, lon, refs, tags }) => {
    if (type === 'node') nodes.set(id, { lat, lng: lon });
    if (type === 'way' && tags?.highway) {
      roads.push({ tags, segments: getSegments(refs.flatMap((ref) => nodes.get(ref) ?? [])) });
    }
  });
  return roads;
}

/** The trips as published, bypassing the importer. Each stop time is `STOP_NAME HH:MM`. */
export function readSampleTrips() {
  return withFeed(
    getSamplePath('trams.gtfs.zip'),
    () => {},
    async (feed) => {
      const stopNames = new Map();
      const trips = new Map();
      await feed.readTable('stops.txt', ['stop_id'], (row) =>
        stopNames.set(row('stop_id'), row('stop_name'))
      );
      await feed.readTable('trips.txt', ['trip_id'], (row) => {
        trips.set(row('trip_id'), {
          routeId: row('route_id'),
          headsign: row('trip_headsign'),
          departures: [],
          arrivals: [],
        });
      });
      await feed.readTable('stop_times.txt', ['trip_id'], (row) => {
        const formatStopTime = (column) =>
          `${stopNames.get(row('stop_id'))} ${row(column).slice(0, 5)}`;
        const trip = trips.get(row('trip_id'));
        trip.departures.push(formatStopTime('departure_time'));
        trip.arrivals.push(formatStopTime('arrival_time'));
      });
      return [...trips.values()];
    }
  );
}
