import { MINUTE_MS } from '@balise/contract/geneva-time';

import { queryOnce } from '../../dev/database';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { withMigratedDatabase } from '../../server/database/migrate';
import { createScratchDatabase } from '../support/scratch-database';
import { waitUntil } from '../support/wait-until';
import { afterTest, linkedTo, phoneOf, READING, serverWith, spawnServer } from './support';

test('instances that start together migrate an empty database', async () => {
  const { url, drop } = await createScratchDatabase();
  afterTest(drop);
  const start = () =>
    withMigratedDatabase(url, (db) => db.selectFrom('outbox').selectAll().execute());
  expect(await Promise.all([start(), start(), start(), start()])).toEqual([[], [], [], []]);
});

test('on SIGTERM the server turns unready, finishes its delivery and exits cleanly', async () => {
  let acknowledge;
  const react = () => new Promise((resolve) => (acknowledge = resolve));
  const { hospital, server } = await linkedTo(startMllpHospital({ react }));
  await server.stopFirstInstance();
  const instance = await spawnServer({
    DATABASE_URL: server.databaseUrl,
    SHUTDOWN_DRAIN_SECONDS: '3',
    INTAKE_TIMEOUT_SECONDS: '100',
  });
  await phoneOf(instance).send();
  await waitUntil(() => expect(hospital.received).toHaveLength(1));

  const exited = instance.kill('SIGTERM');
  await waitUntil(async () =>
    expect((await instance.call('GET', '/health/ready')).status).toBe(503)
  );
  await waitUntil(() => expect(instance.call('GET', '/health/live')).rejects.toThrow());
  acknowledge('AA');
  expect(await exited).toEqual([0, null]);
  expect(await queryOnce(server.databaseUrl, 'SELECT * FROM outbox')).toEqual([]);
});

test('metrics give feed age, outbox age and latencies, on a loopback port of their own', async () => {
  const server = await serverWith();
  await server.hospital('hug-adult').putOccupancy(READING);
  const phone = phoneOf(server);
  await phone.send();
  await phone.status();
  server.advanceClock(100 * MINUTE_MS);

  const metrics = await (await fetch(server.metricsUrl)).text();
  expect(metrics).toMatch(/balise_feed_age_seconds{department="hug-adult"} 6\d{3}/);
  expect(metrics).toMatch(/balise_outbox_age_seconds{department="hug-adult"} 6\d{3}/);
  expect(metrics).toMatch('balise_outbox_waiting{department="la-tour-adult"} 0');
  expect(metrics).toMatch('_count{method="GET",route="/announcements/:serverId",status="200"} 1');
  expect(new URL(server.metricsUrl).hostname).toBe('127.0.0.1');
  expect((await server.call('GET', '/metrics')).status).toBe(404);
});

test('OpenAPI describes the calls, their credentials and their problems', async () => {
  const { paths } = (await (await serverWith()).call('GET', '/openapi.json')).body;
  const { requestBody, responses, security } = paths['/announcements'].post;
  expect(requestBody.content['application/json'].schema.required).toContain('birthDate');
  expect(Object.keys(responses.default.content)).toEqual(['application/problem+json']);
  expect(security).toEqual([{ secret: [] }]);
  expect(paths['/hospital/occupancy'].put.security).toEqual([{ hospitalKey: [] }]);
});
