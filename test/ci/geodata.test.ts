import { execFile, spawn } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { metersBetween } from '@balise/contract/distance';
import { TRAVEL_MODES } from '@balise/contract/travel';
import { decode } from '@googlemaps/polyline-codec';

import { stopProcess } from '../../dev/processes';
import { createGenevaTimestamp, formatGenevaTime } from '../routing/dates';
import {
  getRides,
  HUG,
  LAUSANNE,
  MEYRIN,
  NYON,
  startGeodataServer,
} from '../routing/geodata-server';
import { clientOf } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { getSamplePath, getSegments, readSampleRoads, readSampleTrips } from './geodata-samples';

const BERNEX = '46.1785,6.075';
const MOILLESULAZ = '46.1925,6.2055';
const PAQUIS = { lat: 46.211, lng: 6.145 };

function interpolatePoint([start, end], fraction) {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

function isOnSegment(point, [start, end]) {
  const latitudeGap = start.lat - point.lat;
  if (latitudeGap > 0.005 || latitudeGap < -0.005) return false;
  return metersBetween(start, point) + metersBetween(point, end) < metersBetween(start, end) + 0.5;
}

function isRideOfTrip(ride, { routeId, headsign, departures, arrivals }) {
  if (routeId !== `L${ride.line}` || headsign !== ride.direction) return false;
  const boardingIndex = departures.indexOf(`${ride.fromStop} ${formatGenevaTime(ride.departsAt)}`);
  return (
    boardingIndex >= 0 &&
    arrivals[boardingIndex + ride.stopCount] ===
      `${ride.toStop} ${formatGenevaTime(ride.arrivesAt)}`
  );
}

let server;
beforeAll(async () => {
  server = await startGeodataServer();
});
afterAll(() => server.close());

describe('the canton, imported and served under TZ=UTC', () => {
  let utcServer, callUtcServer, roadSegments, trips;

  async function getRoute(query) {
    const search = new URLSearchParams({
      from: MEYRIN,
      to: HUG,
      departAt: createGenevaTimestamp('07:30'),
      ...query,
    });
    return (await callUtcServer('GET', `/route?${search}`)).body;
  }

  beforeAll(async () => {
    roadSegments = (await readSampleRoads('canton-roads.osm.pbf')).flatMap((road) => road.segments);
    trips = await readSampleTrips();

    const env = {
      ...process.env,
      TZ: 'UTC',
      PORT: '0',
      DATABASE_URL: server.databaseUrl,
      GEODATA_DIR: server.geodataDir,
    };
    const importOptions = [
      `--osm=${getSamplePath('canton-roads.osm.pbf')}`,
      `--gtfs=${getSamplePath('trams.gtfs.zip')}`,
      `--addresses=${getSamplePath('addresses.csv')}`,
    ];
    await promisify(execFile)(
      process.execPath,
      ['--import=tsx', 'server/admin.ts', 'geodata', 'import', ...importOptions],
      { env }
    );

    utcServer = spawn(process.execPath, ['--import=tsx', 'server/main.ts'], { env });
    let log = '';
    utcServer.stdout.on('data', (chunk) => (log += chunk));
    callUtcServer = clientOf(await waitUntil(() => /listening at (http[^"]+)/.exec(log)[1]));
    await waitUntil(async () => expect(await getRoute({ mode: 'car' })).toHaveProperty('steps'));
  });
  afterAll(() => utcServer && stopProcess(utcServer));

  // Tram tracks sometimes leave the road.
  test.each([
    { mode: 'car', minShare: 0.99 },
    { mode: 'walk', minShare: 0.99 },
    { mode: 'transit', minShare: 0.9 },
  ])('Meyrin to the HUG follows roads by $mode', async ({ mode, minShare }) => {
    const route = await getRoute({ mode });
    const points = decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));
    let metersOnRoads = 0;
    for (const segment of getSegments(points)) {
      const midpoint = interpolatePoint(segment, 0.5);
      if (roadSegments.some((roadSegment) => isOnSegment(midpoint, roadSegment))) {
        metersOnRoads += metersBetween(...segment);
      }
    }
    expect(route.meters).toBeGreaterThan(7000);
    expect(route.meters).toBeLessThan(11_000);
    expect(metersOnRoads / route.meters).toBeGreaterThan(minShare);
  });

  describe.each(Object.entries({ MEYRIN, BERNEX, MOILLESULAZ }))('from %s', (_name, from) => {
    test.each(['07:00', '07:11', '07:23', '07:30', '07:44', '07:58'])(
      'the rides after %s match the timetable',
      async (time) => {
        const departAt = createGenevaTimestamp(time);
        const rides = getRides(await getRoute({ from, mode: 'transit', departAt }));
        const unknownRides = rides.filter(
          (ride) => !trips.some((trip) => isRideOfTrip(ride, trip))
        );
        expect(Date.parse(rides[0].departsAt)).toBeGreaterThanOrEqual(Date.parse(departAt));
        expect(unknownRides).toEqual([]);
      }
    );
  });

  describe.each(Object.entries({ LAUSANNE, NYON }))('from %s', (_name, from) => {
    test.each(TRAVEL_MODES)('there is no route by %s', async (mode) => {
      expect(await getRoute({ from, mode })).toMatchObject({ status: 404, code: 'no_route' });
    });
  });
});

describe('the centre, from OpenStreetMap', () => {
  beforeAll(() => server.importFiles({ osm: getSamplePath('geneva-centre.osm.pbf') }));

  async function getDrivingMeters(from, to) {
    const { body } = await server.getRoute({
      from: `${from.lat},${from.lng}`,
      to: `${to.lat},${to.lng}`,
    });
    return body.meters;
  }

  test('a car drives a one-way street directly in its direction only', async () => {
    const oneWaySegments = (await readSampleRoads('geneva-centre.osm.pbf'))
      .filter(({ tags }) => tags.oneway === 'yes' && tags.highway === 'residential')
      .flatMap((road) => road.segments)
      .filter(
        ([start, end]) => metersBetween(start, end) > 80 && metersBetween(start, PAQUIS) < 600
      );
    expect(oneWaySegments.length).toBeGreaterThan(2);

    for (const segment of oneWaySegments) {
      const upstream = interpolatePoint(segment, 0.25);
      const downstream = interpolatePoint(segment, 0.75);
      const directMeters = metersBetween(upstream, downstream);
      expect(await getDrivingMeters(upstream, downstream)).toBeCloseTo(directMeters, -1);
      expect(await getDrivingMeters(downstream, upstream)).toBeGreaterThan(3 * directMeters);
    }
  });

  test('a truncated extract is rejected', async () => {
    const osm = server.getTempPath('truncated.osm.pbf');
    await writeFile(osm, (await readFile(getSamplePath('geneva-centre.osm.pbf'))).subarray(0, 1e6));
    await expect(server.importFiles({ osm })).rejects.toThrow(
      'is not a valid OpenStreetMap PBF file'
    );
  });
});
