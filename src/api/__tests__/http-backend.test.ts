import { once } from 'node:events';
import { createServer } from 'node:http';

import axios from 'axios';

import { createHttpBackend } from '../http-backend';

const DATE = 'Thu, 07 Jan 2027 02:00:00 GMT';
const PORTAL = '<html>Bienvenue sur le Wi-Fi</html>';

const server = createServer((request, response) => handle(request, response));
let handle, backend, times, urls;

function answerWith(status, body, headers = {}) {
  handle = (request, response) => {
    urls.push(new URL(request.url, 'http://localhost'));
    response.writeHead(status, { date: DATE, ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  };
}

const expectNoAnswer = (call) => expect(call).rejects.toMatchObject({ code: 'no_answer' });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());
beforeEach(() => {
  [times, urls] = [[], []];
  backend = createHttpBackend(`http://127.0.0.1:${server.address().port}/api/`);
  backend.onServerTime((time) => times.push(time));
});
afterEach(() => jest.restoreAllMocks());

test.each([
  [200, PORTAL],
  [200, { ok: true }],
  [404, 'Not Found'],
  [404, { code: 'not_found' }],
  [502, ''],
  [511, PORTAL],
])('takes a %i with %j for no answer, and not its time', async (status, body) => {
  answerWith(status, body);
  await expectNoAnswer(backend.listOccupancy());
  await expectNoAnswer(backend.announce({}, 'secret'));
  await expectNoAnswer(backend.cancelAnnouncement('id', 'secret'));
  await expectNoAnswer(backend.deleteDevice('id', 'secret'));
  expect(times).toEqual([]);
});

test('takes an empty reply to a cancel for no answer', async () => {
  answerWith(204, '');
  await expectNoAnswer(backend.cancelAnnouncement('id', 'secret'));
});

test('takes a cut connection or an abort for no answer, with no trace of the request', async () => {
  handle = (request) => request.destroy();
  const error = await backend.announce({ lastName: 'Müller' }, 'secret').catch((cause) => cause);
  expect({ ...error, cause: error.cause }).toEqual({ code: 'no_answer' });

  const controller = new AbortController();
  handle = () => controller.abort();
  await expectNoAnswer(backend.announce({}, 'secret', controller.signal));
});

test('gives axios ten seconds', async () => {
  const request = jest.spyOn(axios, 'request');
  answerWith(200, []);
  await backend.listDepartments();
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});

test('keeps typed text and ids as text in the address', async () => {
  answerWith(200, []);
  const typed = 'Rue de l’Île 3 & 5 + #2 ?q=%';
  await backend.findAddresses(typed);
  await backend.readHistory('a/b?c', 3);
  await backend.listTravelTimes({ lat: 46.123456789, lng: 1e-7 }, 'walk');
  expect([...urls[0].searchParams]).toEqual([['q', typed]]);
  expect(urls[1].pathname).toBe('/api/occupancy/a%2Fb%3Fc/history');
  expect(urls[2].searchParams.get('from')).toBe('46.12346,0.00000');
});

test('adds the time that a cache held the reply', async () => {
  answerWith(200, [], { age: '90' });
  await backend.listOccupancy();
  expect(times).toEqual([Date.parse(DATE) + 90_000]);
});

test('takes no time from a reply that waited for a suspended app', async () => {
  answerWith(200, []);
  const reply = backend.listOccupancy();
  const later = Date.now() + 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
  expect([await reply, times]).toEqual([[], []]);
});
