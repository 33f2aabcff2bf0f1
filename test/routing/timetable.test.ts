import { writeGtfs } from '../../dev/geodata/file-formats';
import { writeSchematicRoads } from '../../dev/geodata/write-schematic';
import { WEEKDAYS } from '../../server/geodata/gtfs/calendar';
import { formatGtfsDate } from '../../server/geodata/gtfs/write-feed';
import {
  createGenevaTimestamp,
  formatGenevaTime,
  getDateInDays,
  THURSDAY,
  WEDNESDAY,
} from './dates';
import {
  describeWithEngine,
  getInstructions,
  getRides,
  startGeodataServer,
} from './geodata-server';

const AIRPORT = '46.2298,6.11';

function createStop(stop_id, stop_name, stop_lat, stop_lon, fields) {
  return {
    stop_id,
    stop_name,
    stop_lat,
    stop_lon,
    location_type: '',
    parent_station: '',
    ...fields,
  };
}

// `times` is indexed by stop_id: Lausanne, the airport, Cornavin, Plainpalais.
const TRIPS = [
  {
    trip_id: 'shuttle',
    service_id: 'daily',
    route_id: 'tram',
    times: ['00:00', '00:45', '00:55', '01:00'],
  },
  {
    trip_id: 'noon',
    service_id: 'not-wednesday',
    route_id: 'train',
    times: ['11:30', '12:10', '12:17', '12:20'],
  },
  {
    trip_id: 'night',
    service_id: 'wednesday-only',
    route_id: 'bus',
    times: ['23:30', '24:20', '24:30', '24:35'],
  },
  {
    trip_id: 'no-airport-pickup',
    service_id: 'daily',
    route_id: 'train',
    times: ['13:30', '14:10', '14:17', '14:20'],
    // A dataframe library writes an integer column that has empty cells as decimals.
    airportPickupType: '1.0',
  },
  {
    trip_id: 'by-reservation',
    service_id: 'daily',
    route_id: 'bus',
    times: ['14:30', '15:10', '15:17', '15:20'],
    airportPickupType: '2',
  },
];

/** A small feed that uses the GTFS features of the Swiss national one. */
function createNationalFeed(lastDate = getDateInDays(300)) {
  const stopTimes = TRIPS.flatMap(({ trip_id, times, airportPickupType }) =>
    times.map((time, stop_id) => ({
      trip_id,
      arrival_time: `${time}:00`,
      departure_time: `${time}:00`,
      stop_id,
      stop_sequence: 5 * stop_id,
      pickup_type: stop_id === 1 ? airportPickupType : '',
    }))
  );
  return {
    stops: [
      createStop('Parent1', 'Genève-Aéroport', 46.23, 6.11, { location_type: 1 }),
      createStop('0', 'Lausanne', 46.5168, 6.6291),
      createStop('1', 'Genève-Aéroport', 46.23, 6.1101, { parent_station: 'Parent1' }),
      createStop('2', 'Genève, gare "Cornavin"', 46.2098, 6.1425),
      createStop('3', 'Genève, Plainpalais', 46.1985, 6.1428),
      createStop('node', '', '', '', { location_type: 3, parent_station: 'Parent1' }),
    ],
    routes: [
      { route_id: 'tram', route_short_name: '15', route_type: 900 },
      { route_id: 'train', route_short_name: 'IR90', route_type: 103 },
      { route_id: 'bus', route_short_name: 'N1', route_type: 705 },
    ],
    trips: TRIPS.map(({ trip_id, service_id, route_id }) => ({ trip_id, service_id, route_id })),
    stop_times: stopTimes.reverse(),
    frequencies: [
      { trip_id: 'shuttle', start_time: '06:00:00', end_time: '09:00:00', headway_secs: 300 },
      { trip_id: 'shuttle', start_time: '17:00:00', end_time: '18:00:00', headway_secs: 1200 },
      { trip_id: 'shuttle', start_time: '20:00:30', end_time: '20:10:00', headway_secs: 1200 },
    ],
    calendar: ['daily', 'not-wednesday'].map((service_id) => ({
      service_id,
      ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
      start_date: 20200101,
      end_date: formatGtfsDate(lastDate),
    })),
    calendar_dates: [
      { service_id: 'not-wednesday', date: formatGtfsDate(WEDNESDAY), exception_type: 2 },
      { service_id: 'wednesday-only', date: formatGtfsDate(WEDNESDAY), exception_type: 1 },
    ],
    transfers: [{ from_stop_id: 0, to_stop_id: 0, transfer_type: 2, min_transfer_time: 240 }],
  };
}

/** Returns `feed` with `fields` replaced in the second row of `table`. */
function editSecondRow(table, fields, feed = createNationalFeed()) {
  return { ...feed, [table]: feed[table].with(1, { ...feed[table][1], ...fields }) };
}

describeWithEngine('the import of a national timetable', () => {
  let server;

  async function importFeed(tables) {
    await writeGtfs(server.getTempPath('feed.zip'), tables);
    await server.importFiles({ gtfs: server.getTempPath('feed.zip') });
  }

  async function getRouteFromAirport(time, date) {
    const departAt = createGenevaTimestamp(time, date);
    return (await server.getRoute({ from: AIRPORT, mode: 'transit', departAt })).body;
  }

  beforeAll(async () => {
    server = await startGeodataServer();
    await writeSchematicRoads(server.getTempPath('roads.osm'));
    await server.importFiles({ osm: server.getTempPath('roads.osm') });
    await importFeed(createNationalFeed());
  });
  afterAll(() => server.close());

  test.each([
    ['a frequency counts from a first stop outside the region', '06:30', WEDNESDAY, ['15 06:45']],
    ['a trip’s second frequency applies', '17:50', WEDNESDAY, ['15 18:05']],
    ['a departure at 20:45:30 is reported as 20:45', '20:30', WEDNESDAY, ['15 20:45']],
    ['a weekly service runs', '12:00', THURSDAY, ['IR90 12:10']],
    ['a service does not run on a removed date', '12:00', WEDNESDAY, []],
    ['a stop without pickup is not boarded', '14:00', WEDNESDAY, []],
    ['a bus that needs a reservation is not boarded', '15:00', WEDNESDAY, []],
    ['a run after 24:00 is found before midnight', '23:50', WEDNESDAY, ['N1 00:20']],
    ['a run after 24:00 is found after midnight', '00:05', THURSDAY, ['N1 00:20']],
    ['a run after 24:00 is not repeated the next night', '23:50', THURSDAY, []],
  ])('%s', async (_title, time, date, expected) => {
    const rides = getRides(await getRouteFromAirport(time, date));
    expect(rides.map((ride) => `${ride.line} ${formatGenevaTime(ride.departsAt)}`)).toEqual(
      expected
    );
  });

  test('an extended route type names the vehicle', async () => {
    expect(getInstructions(await getRouteFromAirport('12:00', THURSDAY))).toContain(
      'À 12:10, prenez le train IR90 à l’arrêt « Genève-Aéroport », direction « Genève, Plainpalais ». ' +
        'Descendez à l’arrêt « Genève, Plainpalais », 2 arrêts plus loin.'
    );
  });

  const { stops, ...feedWithoutStops } = createNationalFeed();
  const distantFeed = {
    ...feedWithoutStops,
    stops: stops.map((stop) => ({ ...stop, stop_lon: 8 })),
  };
  const expiredFeed = editSecondRow(
    'calendar_dates',
    { date: 20200101 },
    createNationalFeed(getDateInDays(-3))
  );

  test.each([
    ['feed.zip: stops.txt is missing', feedWithoutStops],
    ['no trip serves the Geneva region', distantFeed],
    ['Is it out of date?', expiredFeed],
    [
      'stop_times.txt, line 3: arrival_time "noon" is not a time',
      editSecondRow('stop_times', { arrival_time: 'noon' }),
    ],
    ['stop_id "9" is not in stops.txt', editSecondRow('stop_times', { stop_id: 9 })],
    ['goes back in time', editSecondRow('stop_times', { departure_time: '23:55:00' })],
    ['stop_name is empty', editSecondRow('stops', { stop_name: '' })],
    ['route_id "boat" is not in routes.txt', editSecondRow('trips', { route_id: 'boat' })],
    ['service_id "winter" is in neither', editSecondRow('trips', { service_id: 'winter' })],
    ['service_id is empty', editSecondRow('calendar_dates', { service_id: '' })],
    ['end_date "01/02/2099" is not a date', editSecondRow('calendar', { end_date: '01/02/2099' })],
    [
      'headway_secs "1,200" is not an integer',
      editSecondRow('frequencies', { headway_secs: '1,200' }),
    ],
    ['route_type "1.000" is not an integer', editSecondRow('routes', { route_type: '1.000' })],
  ])(
    'an invalid feed fails with “%s”, and the timetable in service stays',
    async (expectedMessage, feed) => {
      await expect(importFeed(feed)).rejects.toThrow(expectedMessage);
      expect(getRides(await getRouteFromAirport('06:30'))).toHaveLength(1);
    }
  );

  test('/health reports a feed that ends within two weeks', async () => {
    const lastDate = getDateInDays(10);
    await importFeed(createNationalFeed(lastDate));
    expect(await server.getRoutingHealth()).toMatchObject({
      timetable: 'ending',
      timetableLastDate: lastDate,
    });
  });
});
