import { announcementStatusSchema } from '@balise/contract/announcement';
import { DAY_MS, genevaClock, HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { aDepartment, aSecret } from '../support/test-server';
import { AWKWARD_NOTE, phoneOf, problem, serverWith, SUMMARY } from './support';

const NO_SWEEPS = { SWEEP_SECONDS: 3600 };

test('a notice is sent, collected, acknowledged and checked in', async () => {
  const server = await serverWith();
  const hospital = server.hospital('hug-adult');
  const phone = phoneOf(server, { note: AWKWARD_NOTE, summary: SUMMARY });

  const { status, body: sent } = await phone.send();
  expect(status).toBe(201);
  expect(announcementStatusSchema.strict().parse(sent)).toMatchObject({
    state: 'sent',
    delivery: 'pending',
    reference: expect.stringMatching(/^[A-Z2-9]{8}$/),
  });
  expect(Date.parse(sent.expiresAt) - Date.parse(sent.sentAt)).toBe(140 * MINUTE_MS);
  expect(await phone.status()).toEqual(sent);

  const { id, installId, ...fields } = phone.body;
  expect(await hospital.list()).toEqual([{ ...sent, ...fields, delivery: 'delivered' }]);
  expect(await phone.status()).toEqual({ ...sent, delivery: 'delivered' });

  const asTyped = sent.reference.toLowerCase().replace(/.{4}/, '$&-');
  const received = await hospital.received(asTyped);
  expect(received.body).toMatchObject({ state: 'received', revision: 2 });
  expect((await hospital.received(sent.serverId)).body).toEqual(received.body);
  await hospital.arrived(sent.serverId);
  expect((await phone.cancel()).body).toMatchObject({ state: 'arrived', revision: 3 });
});

test('a check-in at the desk also acknowledges and delivers', async () => {
  const server = await serverWith();
  const { body: sent } = await phoneOf(server).send();
  const { body } = await server.hospital('hug-adult').arrived(sent.reference);
  expect(body).toMatchObject({ state: 'arrived', receivedAt: body.endedAt, delivery: 'delivered' });
});

test('a repeat gets the stored notice, whatever has changed since', async () => {
  const server = await serverWith({ NOTICES_PER_HOUR_PER_ADDRESS: 1 });
  const phone = phoneOf(server);
  const { body: sent } = await phone.send();
  await server.importDepartments([aDepartment({ acceptsAnnouncements: false })]);

  for (const changes of [{}, { departmentId: 'nowhere' }, { birthDate: '2999-01-01' }]) {
    Object.assign(phone.body, changes);
    expect(await phone.send()).toMatchObject({ status: 200, body: sent });
  }
  await phone.cancel();
  expect(await phone.send()).toMatchObject({ status: 200, body: { state: 'cancelled' } });
  expect(await server.hospital('hug-adult').list()).toMatchObject([{ birthDate: '1990-02-15' }]);
});

test('sends that race on two instances make one notice, and one active notice an install', async () => {
  const server = await serverWith();
  const other = await server.startInstance();
  const race = async (send) => {
    const replies = await Promise.all([server, other, server, other].map(send));
    return replies.map(({ status }) => status).sort();
  };
  const phone = phoneOf(server);
  expect(await race((to) => phone.send(to))).toEqual([200, 200, 200, 201]);

  const { installId } = phoneOf(server).body;
  expect(await race((to) => phoneOf(to, { installId }).send())).toEqual([201, 409, 409, 409]);
  expect(await server.hospital('hug-adult').list()).toHaveLength(2);
});

test('a cancel that overtakes its notice keeps it from the hospital', async () => {
  const server = await serverWith();
  const phone = phoneOf(server);
  expect(await phone.cancel()).toMatchObject(problem(404, 'not_found'));
  expect(await phone.cancel()).toMatchObject(problem(404, 'not_found'));
  expect(await phone.send()).toMatchObject({ status: 200, body: { state: 'cancelled' } });
  expect(await server.hospital('hug-adult').list()).toEqual([]);
  expect((await phoneOf(server, { installId: phone.body.installId }).send()).status).toBe(201);
});

test('an early cancel binds only its own secret', async () => {
  const server = await serverWith();
  const phone = phoneOf(server);
  await server.call('POST', `/announcements/${phone.body.id}/cancel`, { bearer: aSecret() });
  expect(await phone.send()).toMatchObject({ status: 201, body: { state: 'sent' } });
});

test('a notice and its cancel that race on two instances end cancelled', async () => {
  const server = await serverWith({ NOTICES_PER_HOUR_PER_ADDRESS: 1000 });
  const other = await server.startInstance();
  for (let round = 0; round < 150; round += 1) {
    const phone = phoneOf(server);
    const headStart = new Promise((resolve) => setTimeout(resolve, round % 8));
    await Promise.all([phone.cancel(other), headStart.then(() => phone.send())]);
    expect(await phone.status()).toMatchObject({ state: 'cancelled' });
  }
});

test('a new ETA counts from now, within a life of eight hours', async () => {
  const server = await serverWith();
  const phone = phoneOf(server, { etaMinutes: 240 });
  const sentAt = Date.parse((await phone.send()).body.sentAt);
  server.advanceClock(5 * HOUR_MS);

  expect(await phone.delay(240)).toMatchObject(problem(400, 'invalid_request'));
  const { body } = await phone.delay(120);
  expect(Math.floor((Date.parse(body.expectedAt) - sentAt) / HOUR_MS)).toBe(7);
  expect(Date.parse(body.expiresAt) - sentAt).toBe(8 * HOUR_MS);
  expect(await server.hospital('hug-adult').list()).toMatchObject([
    { revision: 2, etaMinutes: 120, expectedAt: body.expectedAt },
  ]);
});

test('every call sees an expiry that no sweep has noticed', async () => {
  const server = await serverWith(NO_SWEEPS);
  const hospital = server.hospital('hug-adult');
  const phones = Array.from({ length: 6 }, () => phoneOf(server));
  const sent = await Promise.all(phones.map((phone) => phone.send()));
  server.advanceClock(135 * MINUTE_MS);
  expect(await phones[0].status()).toMatchObject({ state: 'sent' });
  server.advanceClock(5 * MINUTE_MS);

  const expired = { state: 'expired', revision: 2 };
  expect(await phones[0].status()).toMatchObject({ ...expired, endedAt: sent[0].body.expiresAt });
  expect((await phones[1].cancel()).body).toMatchObject(expired);
  expect(await phones[2].delay(10)).toMatchObject(problem(409, 'announcement_ended'));
  expect((await hospital.arrived(sent[3].body.serverId)).body).toMatchObject(expired);
  expect((await phoneOf(server, { installId: phones[4].body.installId }).send()).status).toBe(201);
  expect(await hospital.list()).toMatchObject([...phones.map(() => expired), { state: 'sent' }]);
});

test('a notice needs a department that accepts it, and a birth date that fits', async () => {
  const server = await serverWith();
  await server.importDepartments([aDepartment({ id: 'closed', acceptsAnnouncements: false })]);
  const send = (fields) => phoneOf(server, fields).send();
  const today = genevaClock(Date.now()).date;

  expect(await send({ departmentId: 'nowhere' })).toMatchObject(problem(422, 'unknown_department'));
  expect(await send({ departmentId: 'closed' })).toMatchObject(
    problem(422, 'department_not_accepting')
  );
  for (const [fields, fault] of [
    [{ birthDate: '2999-01-01' }, 'birth_date_future'],
    [{ birthDate: '1850-01-01' }, 'birth_date_too_old'],
    [{ patientType: 'child' }, 'birth_date_outside_band'],
    [{ summary: { ...SUMMARY, ageBand: '1-5' } }, 'birth_date_outside_band'],
  ]) {
    expect((await send(fields)).body).toMatchObject({ detail: `body/birthDate ${fault}` });
  }
  expect((await send({ patientType: 'child', birthDate: today })).status).toBe(201);
});

test('a birth date is checked against the current day, not the day of an earlier notice', async () => {
  const server = await serverWith();
  const birthDate = genevaClock(server.now() + 2 * DAY_MS).date;
  const phone = phoneOf(server, { patientType: 'child', birthDate });
  expect((await phone.send()).status).toBe(400);
  server.advanceClock(2 * DAY_MS);
  expect((await phone.send()).status).toBe(201);
});
