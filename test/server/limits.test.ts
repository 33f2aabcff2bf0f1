import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@balise/contract/geneva-time';

import { aSecret } from '../support/test-server';
import { isAccepting, phoneOf, problem, serverWith } from './support';

const BEHIND_PROXY = { TRUSTED_PROXIES: '127.0.0.1' };
const RATE_LIMITED = problem(429, 'rate_limited');

test('an install sends ten notices an hour', async () => {
  const server = await serverWith();
  const installId = randomUUID();
  for (let count = 0; count < 10; count += 1) {
    const phone = phoneOf(server, { installId });
    expect((await phone.send()).status).toBe(201);
    await phone.send();
    await phone.cancel();
  }
  const eleventh = phoneOf(server, { installId: installId.toUpperCase() });
  const refusal = await eleventh.send();
  expect(refusal.body.detail).toBe('At most 10 notices an hour from one install.');
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(3000);
  expect(await server.hospital('hug-adult').list()).toHaveLength(10);

  server.advanceClock(HOUR_MS);
  expect((await eleventh.send()).status).toBe(201);
});

test('a flood over two instances gets sixty notices in, and shuts nobody else out', async () => {
  const server = await serverWith(BEHIND_PROXY);
  const instances = [server, await server.startInstance()];
  const statuses = [];
  for (let wave = 0; wave < 5; wave += 1) {
    const sends = Array.from({ length: 16 }, (_, index) =>
      phoneOf(instances[index % 2], {}, `2001:db8::${wave}:${index}`).send()
    );
    statuses.push(...(await Promise.all(sends)).map(({ status }) => status));
  }
  expect(statuses.sort()).toEqual([...Array(60).fill(201), ...Array(20).fill(429)]);
  expect(await isAccepting(server)).toBe(true);
  expect((await phoneOf(server, {}, '192.0.2.1').send()).status).toBe(201);
});

test('of two concurrent notices for the last of each quota, exactly one is accepted', async () => {
  const server = await serverWith({ ...BEHIND_PROXY, NOTICES_PER_HOUR_PER_ADDRESS: 1 });
  const sendPair = (_, index) =>
    Promise.all([1, 2].map(() => phoneOf(server, {}, `192.0.2.${index}`).send()));

  for (const responses of await Promise.all(Array.from({ length: 15 }, sendPair))) {
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 429]);
  }
});

test('an IPv4-mapped IPv6 address shares the quota of its IPv4 address', async () => {
  const server = await serverWith({ ...BEHIND_PROXY, NOTICES_PER_HOUR_PER_ADDRESS: 1 });
  await phoneOf(server, {}, '192.0.2.1').send();
  expect(await phoneOf(server, {}, '::ffff:192.0.2.1').send()).toMatchObject(RATE_LIMITED);
});

test('requests for unknown paths count toward the request limit', async () => {
  const server = await serverWith({ REQUESTS_PER_MINUTE_PER_ADDRESS: 1 });
  expect((await server.call('GET', '/unknown')).status).toBe(404);
  expect(await server.call('GET', '/occupancy')).toMatchObject(RATE_LIMITED);
});

test.each([
  ['with no trusted proxy', {}, '192.0.2.1', '192.0.2.2'],
  ['ahead of the proxy’s own entry', BEHIND_PROXY, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
])('an address that a client claims is ignored %s', async (_, settings, first, second) => {
  const server = await serverWith({ ...settings, NOTICES_PER_HOUR_PER_ADDRESS: 1 });
  expect((await phoneOf(server, {}, first).send()).status).toBe(201);
  expect(await phoneOf(server, {}, second).send()).toMatchObject(RATE_LIMITED);
});

test('with every limit reached, a notice can still be repeated and cancelled', async () => {
  const server = await serverWith({
    REQUESTS_PER_MINUTE_PER_ADDRESS: 1,
    NOTICES_PER_HOUR_PER_ADDRESS: 1,
    NOTICES_PER_HOUR_PER_INSTALL: 1,
    EARLY_CANCELS_PER_HOUR_PER_ADDRESS: 1,
  });
  const [phone, early] = [phoneOf(server), phoneOf(server)];
  await phone.send();
  await early.cancel();
  await server.call('GET', '/occupancy');
  expect(await server.call('GET', '/departments')).toMatchObject(RATE_LIMITED);
  expect(await phoneOf(server).send()).toMatchObject(RATE_LIMITED);
  expect(await phoneOf(server).cancel()).toMatchObject(RATE_LIMITED);

  expect((await early.cancel()).status).toBe(404);
  expect((await phone.send()).status).toBe(200);
  expect((await phone.cancel()).body.state).toBe('cancelled');
});

test('new devices and changes of ETA are bounded', async () => {
  const server = await serverWith({ DEVICES_PER_HOUR_PER_ADDRESS: 1 });
  const device = { bearer: aSecret(), body: { pushToken: 'token' } };
  const path = `/devices/${randomUUID()}`;
  await server.call('PUT', path, device);
  expect((await server.call('PUT', path, device)).status).toBe(204);
  expect(await server.call('PUT', `/devices/${randomUUID()}`, device)).toMatchObject(RATE_LIMITED);

  const phone = phoneOf(server);
  await phone.send();
  for (let eta = 1; eta < 50; eta += 1) expect((await phone.delay(eta)).status).toBe(200);
  expect(await phone.delay(50)).toMatchObject(RATE_LIMITED);
  expect((await phone.cancel()).body.state).toBe('cancelled');
});

test('a body holds 32 KB', async () => {
  const server = await serverWith();
  const { body, bearer } = phoneOf(server, { firstName: 'Ana', lastName: 'Rey' });
  const send = (bytes) =>
    server.call('POST', '/announcements', { bearer, body: JSON.stringify(body).padEnd(bytes) });
  expect((await send(32_769)).body).toMatchObject({
    code: 'body_too_large',
    detail: 'A body holds at most 32768 bytes.',
  });
  expect((await send(32_768)).status).toBe(201);
});
