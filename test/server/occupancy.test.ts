import { departmentSchema } from '@balise/contract/department';
import { DAY_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { queryOnce } from '../../dev/database';
import { aDepartment } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { phoneOf, problem, READING, serverWith } from './support';

const minutesAgo = (minutes) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();
const waitsAt = async (server, path) =>
  (await server.call('GET', path)).body.map(({ waitMinutes }) => waitMinutes);

test('a reading shows at once on its instance, then on the others', async () => {
  const server = await serverWith();
  const other = await server.startInstance();
  for (let waitMinutes = 0; waitMinutes <= 20; waitMinutes += 1) {
    await server.hospital('hug-adult').putOccupancy({ ...READING, waitMinutes });
    expect(await waitsAt(server, '/occupancy')).toEqual([waitMinutes]);
  }
  await waitUntil(async () => expect(await waitsAt(other, '/occupancy')).toEqual([20]));
});

test('an older reading joins the history and replaces nothing', async () => {
  const server = await serverWith();
  for (const age of [10, 200, 100]) {
    const reading = { ...READING, waitMinutes: age, updatedAt: minutesAgo(age) };
    await server.hospital('hug-adult').putOccupancy(reading);
  }
  expect(await waitsAt(server, '/occupancy')).toEqual([10]);
  expect(await waitsAt(server, '/occupancy/hug-adult/history')).toEqual([100, 10]);
  expect(await waitsAt(server, '/occupancy/hug-adult/history?hours=4')).toEqual([200, 100, 10]);
  expect(await waitsAt(server, '/occupancy/hug-paediatric/history')).toEqual([]);
  expect((await server.call('GET', '/occupancy/nowhere/history')).status).toBe(404);
});

test('a busy feed’s history keeps the last reading of each minute', async () => {
  const server = await serverWith();
  const minute = minutesAgo(30).slice(0, 17);
  for (const second of [10, 30, 20]) {
    const reading = { ...READING, waitMinutes: second, updatedAt: `${minute}${second}Z` };
    await server.hospital('hug-adult').putOccupancy(reading);
  }
  expect(await waitsAt(server, '/occupancy/hug-adult/history')).toEqual([30]);
});

test('the history keeps every reading of the last five minutes', async () => {
  const server = await serverWith();
  const minute = minutesAgo(2).slice(0, 17);
  for (const second of [10, 20]) {
    const reading = { ...READING, waitMinutes: second, updatedAt: `${minute}${second}Z` };
    await server.hospital('hug-adult').putOccupancy(reading);
  }
  expect(await waitsAt(server, '/occupancy/hug-adult/history')).toEqual([10, 20]);
});

test('absurd readings are refused', async () => {
  const server = await serverWith();
  for (const fault of [
    { waitMinutes: 1441 },
    { patientsWaiting: -1 },
    { updatedAt: minutesAgo(-5) },
    { updatedAt: '0000-01-01T00:00:00+02:00' },
    { updatedAt: '2027-01-07T10:00:00' },
    { updated_at: minutesAgo(90) },
    { departmentId: 'hug-paediatric' },
  ]) {
    const reply = await server.hospital('hug-adult').putOccupancy({ ...READING, ...fault });
    expect(reply).toMatchObject(problem(400, 'invalid_request'));
  }
  expect(await waitsAt(server, '/occupancy')).toEqual([]);
});

test('an ETag holds on every instance until the list changes', async () => {
  const server = await serverWith();
  const other = await server.startInstance();
  const etag = (await other.call('GET', '/occupancy')).headers.get('etag');
  const ask = () => server.call('GET', '/occupancy', { headers: { 'if-none-match': `W/${etag}` } });

  const unchanged = await ask();
  expect(unchanged.status).toBe(304);
  expect(Object.fromEntries(unchanged.headers)).toMatchObject({
    date: expect.stringMatching(/GMT$/),
    'cache-control': 'no-cache',
    'x-content-type-options': 'nosniff',
  });
  await server.hospital('hug-adult').putOccupancy(READING);
  expect(await ask()).toMatchObject({ status: 200, body: [READING] });
});

test('old history is purged, but never a department’s last reading', async () => {
  const server = await serverWith();
  const hospital = server.hospital('hug-adult');
  await hospital.putOccupancy({ ...READING, waitMinutes: 1, updatedAt: minutesAgo(5) });
  await hospital.putOccupancy(READING);
  server.advanceClock(8 * DAY_MS);
  await waitUntil(async () => {
    const rows = await queryOnce(server.databaseUrl, 'SELECT wait_minutes FROM occupancy');
    expect(rows).toEqual([{ wait_minutes: 45 }]);
  });
});

test('a department is listed without its intake settings, until it is withdrawn', async () => {
  const server = await serverWith({ departments: [aDepartment({ intake: { channel: 'json' } })] });
  const { body } = await server.call('GET', '/departments');
  expect(body).toEqual([departmentSchema.parse(aDepartment())]);
  const phone = phoneOf(server);
  await phone.send();
  await server.hospital('hug-adult').putOccupancy(READING);

  await server.importDepartments([aDepartment({ withdrawn: true })]);
  await waitUntil(async () => expect(await waitsAt(server, '/occupancy')).toEqual([]));
  await waitUntil(async () => expect((await server.call('GET', '/departments')).body).toEqual([]));
  expect((await phoneOf(server).send()).status).toBe(422);
  expect((await phone.cancel()).body.state).toBe('cancelled');
});
