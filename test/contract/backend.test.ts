import { randomUUID } from 'node:crypto';

import { announcementStatusSchema } from '@balise/contract/announcement';
import { MINUTE_MS } from '@balise/contract/geneva-time';

import { createHttpBackend } from '@/api/http-backend';

import { createStandInBackend } from '../../dev/stand-ins/stand-in-backend';
import { aDepartment, aNotice, aSecret, startTestServer } from '../support/test-server';

const departments = [aDepartment(), aDepartment({ id: 'closed', acceptsAnnouncements: false })];
const reading = { waitMinutes: 45, patientsWaiting: 12, level: 'moderate' };

async function standIn() {
  let shift = 0;
  const backend = createStandInBackend({
    departments,
    readings: [{ departmentId: 'hug-adult', ...reading }],
    now: () => Date.now() + shift,
  });
  return {
    backend,
    hospital: { received: backend.acknowledge, arrived: backend.checkIn },
    advanceClock: (ms) => (shift += ms),
  };
}

async function realServer() {
  const server = await startTestServer({ departments });
  const hospital = server.hospital('hug-adult');
  await hospital.putOccupancy(reading);
  return { ...server, backend: createHttpBackend(server.url), hospital };
}

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const minutesBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);

describe.each([
  ['the stand-in', standIn],
  ['the real server', realServer],
])('%s', (_name, start) => {
  let world, backend, notice, secret;

  beforeAll(async () => {
    world = await start();
    backend = world.backend;
  });
  afterAll(() => world.close?.());
  beforeEach(() => {
    notice = aNotice();
    secret = aSecret();
  });

  test('lists the departments', async () => {
    const listed = await backend.listDepartments();
    expect(new Set(listed)).toEqual(new Set(departments));
  });

  test('gives a wait and a history only where there is a reading', async () => {
    const expected = { departmentId: 'hug-adult', ...reading, updatedAt: expect.any(String) };
    expect(await backend.listOccupancy()).toEqual([expected]);
    expect((await backend.readHistory('hug-adult', 3)).at(-1)).toEqual(expected);
    expect(await backend.readHistory('closed', 3)).toEqual([]);
    await refused(backend.readHistory('nowhere', 3), 'not_found');
  });

  test('tells the time with a reply and with a refusal', async () => {
    const times = [];
    const before = Date.now();
    const stop = backend.onServerTime((time) => times.push(time));
    await backend.listOccupancy();
    await refused(backend.readAnnouncement(randomUUID(), secret), 'not_found');
    stop();
    await backend.listOccupancy();
    expect(times).toHaveLength(2);
    expect(Math.min(...times)).toBeGreaterThan(before - MINUTE_MS);
    expect(Math.max(...times)).toBeLessThanOrEqual(Date.now());
  });

  test('accepts a notice, due at its ETA and expiring two hours later', async () => {
    const status = await backend.announce(notice, secret);
    expect(announcementStatusSchema.strict().parse(status)).toMatchObject({
      state: 'sent',
      delivery: 'pending',
      reference: expect.stringMatching(/^\w{8}$/),
      receivedAt: null,
      endedAt: null,
    });
    expect(minutesBetween(status.sentAt, status.expectedAt)).toBe(20);
    expect(minutesBetween(status.expectedAt, status.expiresAt)).toBe(120);
    expect(await backend.readAnnouncement(status.serverId, secret)).toEqual(status);
    expect(await backend.readAnnouncement(notice.id, secret)).toEqual(status);
  });

  test('answers a repeat with the stored notice, whatever its state', async () => {
    const status = await backend.announce(notice, secret);
    expect(await backend.announce({ ...notice, etaMinutes: 5 }, secret)).toEqual(status);
    const cancelled = await backend.cancelAnnouncement(status.serverId, secret);
    expect(await backend.announce(notice, secret)).toEqual(cancelled);
  });

  test('refuses a second notice from an install until the first has ended', async () => {
    await backend.announce(notice, secret);
    const second = aNotice({ installId: notice.installId });
    await refused(backend.announce(second, secret), 'active_announcement_exists');
    await backend.cancelAnnouncement(notice.id, secret);
    expect(await backend.announce(second, secret)).toMatchObject({ state: 'sent' });
  });

  test.each([
    [{ departmentId: 'nowhere' }, 'unknown_department'],
    [{ departmentId: 'closed' }, 'department_not_accepting'],
    [{ birthDate: '2999-01-01' }, 'invalid_request'],
    [{ patientType: 'child' }, 'invalid_request'],
    [{ phone: '079' }, 'invalid_request'],
    [{ etaMinutes: 241 }, 'invalid_request'],
  ])('refuses %j as %s', (fields, code) =>
    refused(backend.announce(aNotice(fields), secret), code)
  );

  test('follows the staff through received and arrived, a revision each', async () => {
    const { serverId, revision } = await backend.announce(notice, secret);
    await world.hospital.received(serverId);
    expect(await backend.readAnnouncement(serverId, secret)).toMatchObject({
      state: 'received',
      delivery: 'delivered',
      revision: revision + 1,
    });
    await world.hospital.arrived(serverId);
    expect(await backend.cancelAnnouncement(serverId, secret)).toMatchObject({
      state: 'arrived',
      revision: revision + 2,
    });
  });

  test('counts a check-in as an acknowledgement', async () => {
    const { serverId } = await backend.announce(notice, secret);
    await world.hospital.arrived(serverId);
    const { state, receivedAt } = await backend.readAnnouncement(serverId, secret);
    expect([state, receivedAt]).toEqual(['arrived', expect.any(String)]);
  });

  test('delays a notice until it has ended', async () => {
    const { serverId, sentAt, revision } = await backend.announce(notice, secret);
    const delayed = await backend.delayAnnouncement(serverId, secret, 60);
    expect(delayed.revision).toBe(revision + 1);
    expect(minutesBetween(sentAt, delayed.expiresAt)).toBe(180);
    await backend.cancelAnnouncement(serverId, secret);
    await refused(backend.delayAnnouncement(serverId, secret, 90), 'announcement_ended');
  });

  test('cancels once, however often it is asked', async () => {
    await backend.announce(notice, secret);
    const cancelled = await backend.cancelAnnouncement(notice.id, secret);
    expect(cancelled).toMatchObject({ state: 'cancelled', endedAt: expect.any(String) });
    expect(await backend.cancelAnnouncement(cancelled.serverId, secret)).toEqual(cancelled);
  });

  test('remembers a cancel that overtakes its notice, for that secret alone', async () => {
    const other = aNotice();
    await refused(backend.cancelAnnouncement(notice.id, secret), 'not_found');
    await refused(backend.cancelAnnouncement(other.id, aSecret()), 'not_found');
    expect(await backend.announce(notice, secret)).toMatchObject({ state: 'cancelled' });
    expect(await backend.announce(other, secret)).toMatchObject({ state: 'sent' });
  });

  test('reads and changes nothing for a wrong secret', async () => {
    const status = await backend.announce(notice, secret);
    const wrong = aSecret();
    await refused(backend.announce(notice, wrong), 'not_found');
    await refused(backend.readAnnouncement(status.serverId, wrong), 'not_found');
    await refused(backend.delayAnnouncement(status.serverId, wrong, 60), 'not_found');
    await refused(backend.cancelAnnouncement(notice.id, wrong), 'not_found');
    expect(await backend.readAnnouncement(status.serverId, secret)).toEqual(status);
  });

  test('keeps a push token under its install’s secret', async () => {
    const { installId } = notice;
    await backend.putDevice(installId, secret, 'first');
    await backend.putDevice(installId, secret, 'second');
    await refused(backend.putDevice(installId, aSecret(), 'third'), 'not_found');
    await refused(backend.deleteDevice(installId, aSecret()), 'not_found');
    await backend.deleteDevice(installId, secret);
    await expect(backend.deleteDevice(installId, aSecret())).resolves.toBeUndefined();
  });

  test('expires a notice two hours after its ETA', async () => {
    const { serverId } = await backend.announce(notice, secret);
    world.advanceClock(135 * MINUTE_MS);
    expect(await backend.readAnnouncement(serverId, secret)).toMatchObject({ state: 'sent' });
    world.advanceClock(5 * MINUTE_MS);
    expect(await backend.readAnnouncement(serverId, secret)).toMatchObject({ state: 'expired' });
  });
});
