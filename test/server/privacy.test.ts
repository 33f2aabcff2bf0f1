import { DAY_MS, HOUR_MS } from '@balise/contract/geneva-time';

import { queryOnce } from '../../dev/database';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { waitUntil } from '../support/wait-until';
import { linkedTo, phoneOf, serverWith, SUMMARY, untilDelivery } from './support';

const ADDRESS = '192.0.2.77';
const PERSONAL =
  /Zoé|Brien|1990-?02-?15|791234567|Allergique|ventre|192\.0\.2\.77|46\.2345|Servette/;
const DETAILS = { note: 'Allergique', summary: SUMMARY };

async function everyRow({ databaseUrl }) {
  const [{ xml }] = await queryOnce(databaseUrl, "SELECT database_to_xml(false, false, '') AS xml");
  return xml;
}

test('logs and metrics hold nothing personal, even when the hospital or the database objects', async () => {
  const { server } = await linkedTo(startMllpHospital({ react: () => 'AE' }), {
    LOG_LEVEL: 'trace',
    TRUSTED_PROXIES: '127.0.0.1',
    INTAKE_MAX_REFUSALS: 1,
  });
  const phone = phoneOf(server, DETAILS, ADDRESS);
  const { body: sent } = await phone.send();
  await untilDelivery(phone, 'rejected');
  await phone.delay(30);
  await server.hospital('hug-adult').list();
  await server.hospital('hug-adult').arrived(sent.reference);
  await server.call('POST', '/announcements', { body: JSON.stringify(phone.body).slice(0, -1) });
  for (const path of [
    '/travel-times?from=46.2345,6.1&mode=car',
    '/addresses?q=Servette',
    '/Brien',
  ]) {
    await server.call('GET', path, { headers: { 'x-forwarded-for': ADDRESS } });
  }
  // PostgreSQL quotes the value in the first error's message, and the row in the second's detail.
  for (const check of ["b CHECK ((details->>'lastName')::integer > 0)", 'a CHECK (false)']) {
    const alter = `ALTER TABLE announcements ADD CONSTRAINT ${check} NOT VALID`;
    await queryOnce(server.databaseUrl, alter);
    const reply = await phoneOf(server, DETAILS, ADDRESS).send();
    expect(reply.body.code).toBe('internal_error');
  }

  const log = server.logLines.join('');
  expect(log).toMatch(/message refused[^]*22P02[^]*23514/);
  expect(log + (await (await fetch(server.metricsUrl)).text())).not.toMatch(PERSONAL);
  expect(log + (await everyRow(server))).not.toMatch(
    new RegExp([phone.bearer, server.hospital('hug-adult').key, ADDRESS].join('|'))
  );
});

test('a day after its end a notice names nobody in any table, delivered or not', async () => {
  const server = await serverWith();
  await server.startInstance();
  const [arrived, cancelled, expired] = ['hug-adult', 'la-tour-adult', 'la-tour-adult'].map(
    (departmentId) => phoneOf(server, { ...DETAILS, departmentId, etaMinutes: 0 })
  );
  const { body: sent } = await arrived.send();
  await Promise.all([cancelled.send(), expired.send()]);
  await cancelled.cancel();
  await server.hospital('hug-adult').arrived(sent.serverId);

  server.advanceClock(23 * HOUR_MS);
  expect(await server.hospital('hug-adult').list()).toHaveLength(1);
  expect(await everyRow(server)).toMatch(PERSONAL);

  server.advanceClock(3 * HOUR_MS);
  expect(await server.hospital('hug-adult').list()).toEqual([]);
  await waitUntil(async () => {
    const rows = await everyRow(server);
    expect(rows).not.toMatch(PERSONAL);
    expect(rows).not.toMatch(expired.body.installId);
  });
  expect(await queryOnce(server.databaseUrl, 'SELECT * FROM outbox')).toEqual([]);
  expect(await expired.send()).toMatchObject({
    status: 200,
    body: { state: 'expired', revision: 2 },
  });
});

test('early cancels last a day, statuses thirty, and push tokens ninety', async () => {
  const server = await serverWith();
  const phone = phoneOf(server);
  const { body: sent } = await phone.send();
  await phone.cancel();
  await phoneOf(server).cancel();
  const device = { bearer: phone.bearer, body: { pushToken: 'token' } };
  await server.call('PUT', `/devices/${phone.body.installId}`, device);

  const rowsOf = (table) => queryOnce(server.databaseUrl, `SELECT * FROM ${table}`);
  for (const [days, notices, devices] of [
    [0.9, 2, 1],
    [0.1, 1, 1],
    [29, 0, 1],
    [60, 0, 0],
  ]) {
    server.advanceClock(days * DAY_MS);
    await waitUntil(async () => {
      expect(await rowsOf('announcements')).toHaveLength(notices);
      expect(await rowsOf('devices')).toHaveLength(devices);
    });
  }
  expect(await rowsOf('retired_references')).toEqual([{ reference: sent.reference }]);
});

test('a response that holds identities forbids caching, sniffing and framing', async () => {
  const server = await serverWith();
  const bearer = server.hospital('hug-adult').key;
  const { headers } = await server.call('GET', '/hospital/announcements', { bearer });
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  });
});
