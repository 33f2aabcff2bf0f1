import { randomUUID } from 'node:crypto';

import { queryOnce } from '../../dev/database';
import { aSecret } from '../support/test-server';
import { phoneOf, problem, READING, serverWith } from './support';

test('a wrong secret reads and changes nothing, and learns nothing', async () => {
  const server = await serverWith();
  const phone = phoneOf(server);
  const { body: sent } = await phone.send();
  const bearer = aSecret();
  const { body: unknown } = await server.call('GET', `/announcements/${randomUUID()}`, { bearer });

  for (const id of [sent.serverId, phone.body.id, sent.reference]) {
    for (const [method, path, body] of [
      ['POST', `/announcements/${id}/cancel`],
      ['GET', `/announcements/${id}`],
      ['PATCH', `/announcements/${id}`, { etaMinutes: 5 }],
      ['POST', '/announcements', phone.body],
    ]) {
      const reply = await server.call(method, path, { bearer, body });
      expect(reply).toMatchObject({ status: 404, body: unknown });
      expect((await server.call(method, path, { bearer: 'short', body })).status).toBe(401);
    }
  }
  expect(await phone.status()).toEqual(sent);
});

test('a key reaches its own department only', async () => {
  const server = await serverWith();
  const phone = phoneOf(server);
  const { body: sent } = await phone.send();
  const other = server.hospital('la-tour-adult');

  expect(await other.list()).toEqual([]);
  for (const id of [sent.serverId, sent.reference]) {
    expect(await other.received(id)).toMatchObject(problem(404, 'not_found'));
    expect(await other.arrived(id)).toMatchObject(problem(404, 'not_found'));
  }
  for (const bearer of [undefined, phone.bearer, `${other.key}x`]) {
    for (const [method, path, body] of [
      ['GET', '/hospital/announcements'],
      ['POST', `/hospital/announcements/${sent.serverId}/arrived`],
      ['PUT', '/hospital/occupancy', READING],
    ]) {
      const reply = await server.call(method, path, { bearer, body });
      expect(reply).toMatchObject(problem(401, 'unauthorized'));
    }
  }
  expect(await phone.status()).toEqual(sent);
  expect((await server.call('GET', '/occupancy')).body).toEqual([]);
});

test('a device belongs to the secret that registered it', async () => {
  const server = await serverWith();
  const path = `/devices/${randomUUID()}`;
  const [owner, stranger] = [aSecret(), aSecret()];
  const put = (bearer, pushToken) => server.call('PUT', path, { bearer, body: { pushToken } });
  const remove = (bearer) => server.call('DELETE', path, { bearer });
  const tokens = () => queryOnce(server.databaseUrl, 'SELECT push_token FROM devices');

  await put(owner, 'first');
  expect((await put(owner, 'second')).status).toBe(204);
  expect((await put(stranger, 'third')).status).toBe(404);
  expect((await remove(stranger)).status).toBe(404);
  expect(await tokens()).toEqual([{ push_token: 'second' }]);
  expect((await remove(owner)).status).toBe(204);
  expect((await remove(owner)).status).toBe(204);
  expect(await tokens()).toEqual([]);
});
