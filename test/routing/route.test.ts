import { DAY_MS, MINUTE_MS, shiftDate } from '@balise/contract/geneva-time';
import { routeSchema, TRAVEL_MODES } from '@balise/contract/travel';
import { decode } from '@googlemaps/polyline-codec';

import { section } from '../../dev/geodata/schematic';
import { createGenevaTimestamp, formatGenevaTime, getDateInDays, WEDNESDAY } from './dates';
import {
  describeWithEngine,
  getInstructions,
  getRides,
  HUG,
  LAUSANNE,
  MEYRIN,
  NYON,
  startGeodataServer,
} from './geodata-server';

const ANNEMASSE = '46.1934,6.2338';
const BACHET = '46.1748,6.1298';
const CERN = '46.2335,6.055';
const CORNAVIN = '46.2098,6.1425';
const LAKE = '46.24,6.17';
const NATIONS = '46.222,6.1395';
const ONEX = '46.1835,6.1';

let server;
beforeAll(async () => {
  server = await startGeodataServer();
});
afterAll(() => server.close());

async function getRouteAt(time, query) {
  return (await server.getRoute({ departAt: createGenevaTimestamp(time), ...query })).body;
}

test.each([
  { from: '46.2' },
  { from: ',' },
  { to: '91,6' },
  { mode: 'bike' },
  { departAt: '07:30' },
])('/route rejects %j', async (query) => {
  expect((await server.getRoute(query)).body.code).toBe('invalid_request');
});

describe('without imported roads', () => {
  test.each(['/route', '/travel-times'])('%s responds with 503', async (urlPath) => {
    const response = await server.get(urlPath, { from: MEYRIN, to: HUG, mode: 'car' });
    expect(response.body).toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('/health reports the missing data', async () => {
    expect(await server.getRoutingHealth()).toEqual({ engine: 'no_data', timetable: 'none' });
  });
});

describeWithEngine('routes on the schematic network', () => {
  beforeAll(() => server.ensureSchematic());

  describe.each(TRAVEL_MODES)('by %s', (mode) => {
    test('the polyline runs from the origin to the destination', async () => {
      const points = decode((await getRouteAt('07:30', { mode })).polyline).map(String);
      expect([points[0], points.at(-1)]).toEqual([MEYRIN, HUG]);
    });

    test('the steps and the allowance sum to the totals', async () => {
      const route = routeSchema.parse(await getRouteAt('07:30', { mode }));
      const sumSteps = (field) => route.steps.reduce((sum, step) => sum + step[field], 0);
      expect(sumSteps('meters')).toBe(route.meters);
      expect(sumSteps('minutes') + (route.allowanceMinutes ?? 0)).toBe(route.minutes);
    });

    test('/travel-times agrees with /route', async () => {
      const query = { from: ONEX, mode, departAt: createGenevaTimestamp('08:00') };
      const expected = [];
      for (const { id, lat, lng } of (await server.get('/departments')).body) {
        const { minutes, meters } = (await server.getRoute({ ...query, to: `${lat},${lng}` })).body;
        expected.push({ departmentId: id, minutes, meters });
      }
      expect((await server.get('/travel-times', query)).body).toEqual(expected);
    });

    test.each([LAUSANNE, NYON, LAKE, '0,0'])('%s, off the network, has no route', async (from) => {
      expect((await server.getRoute({ from, mode })).body).toMatchObject({
        status: 404,
        code: 'no_route',
      });
    });

    test('/travel-times omits unreachable departments', async () => {
      expect((await server.get('/travel-times', { from: NYON, mode })).body).toEqual([]);
    });

    test('every demo address reaches the three departments', async () => {
      for (const { name, value } of section('addresses')) {
        const { body } = await server.get('/travel-times', { from: value.replace(' ', ','), mode });
        expect({ name, departmentCount: body.length }).toEqual({ name, departmentCount: 3 });
      }
    });
  });

  test('the steps of a car route are French sentences', async () => {
    expect(getInstructions(await getRouteAt('07:30')).slice(0, 3)).toEqual([
      'Rejoignez l’avenue de Vaudagne.',
      'Partez vers le sud par l’avenue de Vaudagne.',
      'Tournez à gauche sur la route de Meyrin.',
    ]);
  });

  test.each([
    { period: 'a weekday peak', date: WEDNESDAY, time: '07:30', expected: 16 },
    { period: 'the daytime', date: WEDNESDAY, time: '14:00', expected: 11 },
    { period: 'the night', date: WEDNESDAY, time: '03:00', expected: 7 },
    { period: 'a Saturday morning', date: shiftDate(WEDNESDAY, 3), time: '07:30', expected: 11 },
  ])('the car allowance in $period is $expected minutes', async ({ date, time, expected }) => {
    const { body } = await server.getRoute({ departAt: createGenevaTimestamp(time, date) });
    expect(body).toMatchObject({ allowanceMinutes: expected, minutes: 13 + expected });
  });

  test('a ride names its line, direction, stops and departure time', async () => {
    const route = await getRouteAt('07:32', { mode: 'transit', from: ANNEMASSE });
    expect(getInstructions(route)).toContain(
      'À 07:40, prenez le tram 17 à l’arrêt « Annemasse », direction « Étoile ». ' +
        "Descendez à l’arrêt « Pont-d'Arve », 13 arrêts plus loin."
    );
  });

  test('the wait at a stop is a step with its duration', async () => {
    const route = await getRouteAt('07:32', { mode: 'transit', from: ANNEMASSE });
    expect(getInstructions(route)[1]).toBe('Attendez à l’arrêt « Annemasse » jusqu’à 07:40.');
    expect(route.steps[0].minutes + route.steps[1].minutes).toBe(8);
  });

  test('a route that starts at a stop boards there', async () => {
    const route = await getRouteAt('10:02', { mode: 'transit', from: CORNAVIN });
    expect(getRides(route)[0].fromStop).toBe('Cornavin');
  });

  test('every transfer lasts at least two minutes', async () => {
    const queries = [ANNEMASSE, MEYRIN, BACHET, NATIONS, CERN].flatMap((terminus) => [
      { from: ONEX, to: terminus },
      { from: terminus, to: ONEX },
    ]);
    const transfersMs = [];
    for (const query of queries) {
      const rides = getRides(await getRouteAt('10:00', { mode: 'transit', ...query }));
      transfersMs.push(
        ...rides
          .slice(1)
          .map((ride, index) => Date.parse(ride.departsAt) - Date.parse(rides[index].arrivesAt))
      );
    }
    expect(transfersMs.length).toBeGreaterThan(5);
    expect(Math.min(...transfersMs)).toBeGreaterThanOrEqual(2 * MINUTE_MS);
  });

  test('at 03:00 the transit route is the walk, with advice to take a taxi', async () => {
    const [advice, ...instructions] = getInstructions(
      await getRouteAt('03:00', { mode: 'transit' })
    );
    expect(advice).toMatch(/aucun transport public n’est plus rapide.*taxi/);
    expect(instructions).toEqual(getInstructions(await getRouteAt('03:00', { mode: 'walk' })));
  });

  // Walking to line 12's first tram arrives at 05:31, eleven minutes before Annemasse's own.
  test('the first tram is offered when it beats the walk', async () => {
    const route = await getRouteAt('04:10', { mode: 'transit', from: ANNEMASSE });
    const walk = await getRouteAt('04:10', { mode: 'walk', from: ANNEMASSE });
    const [{ line, fromStop, departsAt }] = getRides(route);
    expect([line, fromStop, formatGenevaTime(departsAt)]).toEqual(['12', 'Moillesulaz', '05:00']);
    expect(route.minutes).toBe(81);
    expect(walk.minutes).toBeGreaterThan(route.minutes);
  });

  test('the log contains no coordinates and no address', async () => {
    await server.getRoute();
    await server.searchLabels('Rue de Carouge 12');
    expect(server.logLines.join()).not.toMatch(/46\.2335|46\.1926|Carouge/);
  });

  test.each([
    { dayCount: 0, expected: 'ok' },
    { dayCount: 45, expected: 'ending' },
    { dayCount: 60, expected: 'ended' },
  ])(
    '$dayCount days after the import, /health reports the timetable as $expected',
    async ({ dayCount, expected }) => {
      server.advanceClock(dayCount * DAY_MS);
      const { timetable } = await server.getRoutingHealth();
      server.advanceClock(-dayCount * DAY_MS);
      expect(timetable).toBe(expected);
    }
  );

  test('after the timetable’s last date, only transit is unavailable', async () => {
    const departAt = createGenevaTimestamp('12:00', getDateInDays(60));
    expect((await server.getRoute({ departAt, mode: 'transit' })).status).toBe(503);
    expect((await server.getRoute({ departAt, mode: 'car' })).status).toBe(200);
  });
});
