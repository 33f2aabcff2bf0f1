import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { problemSchema } from '@balise/contract/problem';

import { aNotice } from '../support/test-server';
import { phoneOf, problem, READING, serverWith, SUMMARY } from './support';

const ODD_VALUES = [
  ...[null, true, -1, 0.5, 1e308, [], {}, '', ' ', 'a\u0000b', '\ud83d', "' OR 1=1 --"],
  ...['x'.repeat(5000), '0000-01-01', '2027-02-30', '0000-01-01T00:00:00+23:59'],
];
const ODD_BODIES = [
  '',
  '{',
  'null',
  '"x"',
  '{"__proto__":{}}',
  '['.repeat(9000) + ']'.repeat(9000),
];
const ODD_IN_URLS = ['%00', '%zz', '%ED%A0%BD', '%27', '-1', '1e999', 'x'.repeat(3000), ''];

function expectNoFailure({ status, headers, body }, input) {
  expect({ input, failed: status >= 500 }).toEqual({ input, failed: false });
  expect(headers.has('date')).toBe(true);
  if (status < 400) return;
  expect(headers.get('content-type')).toMatch('application/problem+json');
  expect(problemSchema.parse(body).status).toBe(status);
}

test('no odd field or body makes the server fail', async () => {
  const server = await serverWith({ NOTICES_PER_HOUR_PER_ADDRESS: 1000 });
  const { key, list } = server.hospital('hug-adult');
  const { body, bearer, send } = phoneOf(server);
  await send();
  const inSummary = (field) => aNotice({ summary: { ...SUMMARY, ...field } });
  const inReading = (field) => ({ ...READING, ...field });

  for (const [method, path, secret, fields, bodyWith = (field) => field] of [
    ['POST', '/announcements', bearer, [...Object.keys(body), 'summary'], aNotice],
    ['POST', '/announcements', bearer, Object.keys(SUMMARY), inSummary],
    ['PATCH', `/announcements/${body.id}`, bearer, ['etaMinutes']],
    ['PUT', `/devices/${body.installId}`, bearer, ['pushToken']],
    ['PUT', '/hospital/occupancy', key, [...Object.keys(READING), 'updatedAt'], inReading],
  ]) {
    const odd = fields.flatMap((name) => ODD_VALUES.map((value) => bodyWith({ [name]: value })));
    for (const each of [...ODD_BODIES, ...odd]) {
      expectNoFailure(await server.call(method, path, { bearer: secret, body: each }), each);
    }
  }
  expect(await list()).toContainEqual(expect.objectContaining({ lastName: "' OR 1=1 --" }));
});

test('no odd address makes the server fail', async () => {
  const server = await serverWith({ TRUSTED_PROXIES: '127.0.0.1' });
  const bearer = server.hospital('hug-adult').key;
  for (const odd of ODD_IN_URLS) {
    for (const [method, path] of [
      ['GET', `/${odd}`],
      ['GET', `/occupancy/${odd}/history`],
      ['GET', `/occupancy/hug-adult/history?hours=${odd}`],
      ['GET', `/announcements/${odd}`],
      ['POST', `/announcements/${odd}/cancel`],
      ['DELETE', `/devices/${odd}`],
      ['POST', `/hospital/announcements/${odd}/received`],
    ]) {
      expectNoFailure(await server.call(method, path, { bearer }), path);
    }
  }
  for (const address of [...ODD_IN_URLS, 'fe80::1%eth0', '::ffff:192.0.2.1', '::']) {
    expectNoFailure(await phoneOf(server, {}, address).send(), address);
  }
});

test('a body must be JSON, and an absent one may bear any label', async () => {
  const server = await serverWith();
  const { body, bearer, send } = phoneOf(server);
  const post = (path, type, content) =>
    server.call('POST', path, { bearer, body: content, headers: { 'content-type': type } });

  expect(await post('/announcements', 'text/plain', body)).toMatchObject(
    problem(415, 'unsupported_media_type')
  );
  await send();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect((await post(`/announcements/${body.id}/cancel`, type)).status).toBe(200);
  }
});

test('what is not HTTP gets a problem document too', async () => {
  const { hostname, port } = new URL((await serverWith()).url);
  const [head, body] = (await text(connect(port, hostname).end('BONJOUR\r\n\r\n'))).split(
    '\r\n\r\n'
  );
  expect(head).toMatch(/^HTTP\/1.1 400 .*\r\nDate: /);
  expect(JSON.parse(body).code).toBe('invalid_request');
});
