import { databaseUrl, queryOnce } from '../../dev/database';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { waitUntil } from '../support/wait-until';
import { linkedTo, phoneOf, problem, READING, spawnServer, untilDelivery } from './support';

test('after kill -9 in mid-delivery, every notice arrives, ahead of its cancel', async () => {
  let reaction = 'ignore';
  const { hospital, server } = await linkedTo(startMllpHospital({ react: () => reaction }));
  await server.stopFirstInstance();
  const doomed = await spawnServer({
    DATABASE_URL: server.databaseUrl,
    INTAKE_TIMEOUT_SECONDS: '100',
  });
  const references = [];
  for (let count = 0; count < 10; count += 1) {
    const phone = phoneOf(doomed);
    await phone.send();
    references.push((await phone.cancel()).body.reference);
  }
  await waitUntil(() => expect(hospital.received).toHaveLength(1));
  await doomed.kill('SIGKILL');

  const interrupted = hospital.received.pop();
  reaction = 'AA';
  await server.startInstance();
  await waitUntil(() => expect(hospital.received).toHaveLength(20));
  expect(hospital.received).toContainEqual(interrupted);
  for (const reference of references) {
    const own = hospital.received.filter(({ controlId }) => controlId.startsWith(reference));
    expect(own).toMatchObject([{ event: 'A05' }, { event: 'A38' }]);
  }
});

test('without its database the server still gives the waits, then recovers by itself', async () => {
  const { server } = await linkedTo(startMllpHospital());
  const { body: reading } = await server.hospital('hug-adult').putOccupancy(READING);
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const onCluster = (statement) => queryOnce(databaseUrl('postgres'), statement);
  const sessions = `FROM pg_stat_activity WHERE datname = '${name}' AND application_name = 'balise'`;

  await onCluster(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await waitUntil(async () => {
    expect(await onCluster(`SELECT pg_terminate_backend(pid) ${sessions}`)).toEqual([]);
  });
  await waitUntil(() => expect(server.logLines.join('')).toMatch(/"board".*job failing/));
  const phone = phoneOf(server);
  const unavailable = problem(503, 'unavailable');
  expect(await phone.send()).toMatchObject(unavailable);
  expect(await phone.cancel()).toMatchObject(unavailable);
  expect(await server.call('GET', '/health')).toMatchObject(unavailable);
  expect((await server.call('GET', '/health/ready')).status).toBe(200);
  expect((await server.call('GET', '/occupancy')).body).toEqual([reading]);
  expect(await (await fetch(server.metricsUrl)).text()).toMatch('balise_database_up 0');

  await onCluster(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect((await phone.send()).status).toBe(201);
  await untilDelivery(phone, 'delivered');
  await waitUntil(async () => {
    expect(await onCluster(`SELECT pid ${sessions} AND query LIKE 'LISTEN%'`)).toHaveLength(1);
  });
});
