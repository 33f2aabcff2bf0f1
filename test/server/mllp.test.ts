import { HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { queryOnce } from '../../dev/database';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { aDepartment } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { afterTest, linkedTo, phoneOf, serverWith, untilAccepting, untilDelivery } from './support';

const eventsOf = (hospital, reference = '') =>
  hospital.received.filter(({ text }) => text.includes(reference)).map(({ event }) => event);
const untilEvents = (hospital, events) =>
  waitUntil(() => expect(eventsOf(hospital)).toEqual(events));
const untilRow = (server, query) =>
  waitUntil(async () => expect(await queryOnce(server.databaseUrl, query)).not.toEqual([]));
const FAILING = 'SELECT id FROM departments WHERE failing_since IS NOT NULL';

test('a notice, its new ETA and its expiry go out in order; delivered is not received', async () => {
  const { hospital, server } = await linkedTo(startMllpHospital());
  const phone = phoneOf(server);
  const { reference } = (await phone.send()).body;
  await untilDelivery(phone, 'delivered');
  expect(await phone.status()).toMatchObject({ state: 'sent' });
  await phone.delay(30);
  server.advanceClock(3 * HOUR_MS);

  await untilEvents(hospital, ['A05', 'A08', 'A38']);
  expect(hospital.received.map(({ controlId }) => controlId)).toEqual(
    [1, 2, 3].map((revision) => `${reference}-${revision}`)
  );
  expect(hospital.received[2].text).toMatch(/\rEVN\|.*\|EXP\r/);
});

test('two instances deliver each message once, and no cancel ahead of its notice', async () => {
  const { hospital, server } = await linkedTo(startMllpHospital({ react: () => 'CA' }));
  const other = await server.startInstance();
  const references = await Promise.all(
    Array.from({ length: 40 }, async () => {
      const phone = phoneOf(server);
      await phone.send();
      return (await phone.cancel(other)).body.reference;
    })
  );
  await waitUntil(() => expect(hospital.received).toHaveLength(80));
  for (const reference of references) expect(eventsOf(hospital, reference)).toEqual(['A05', 'A38']);
});

test('a hospital that was down gets every notice, and accepts again', async () => {
  const { hospital, server } = await linkedTo(startMllpHospital(), { INTAKE_MAX_REFUSALS: 1 });
  await hospital.stop();
  const [kept, cancelled] = [phoneOf(server), phoneOf(server)];
  await Promise.all([kept.send(), cancelled.send()]);
  const { reference } = (await cancelled.cancel()).body;
  await untilRow(server, FAILING);
  server.advanceClock(5 * MINUTE_MS);
  await server.hospital('hug-adult').list();
  await untilAccepting(server, false);
  expect(await kept.status()).toMatchObject({ delivery: 'stuck' });

  await hospital.restart();
  await untilDelivery(kept, 'delivered');
  await waitUntil(() => expect(eventsOf(hospital, reference)).toEqual(['A05', 'A38']));
  await untilAccepting(server, true);
});

test('a department recovers though nothing is left to send it', async () => {
  const { hospital, server } = await linkedTo(startMllpHospital());
  await hospital.stop();
  await phoneOf(server).send();
  await untilRow(server, FAILING);
  server.advanceClock(30 * HOUR_MS);
  await untilRow(server, 'SELECT id FROM announcements WHERE details IS NULL');
  await untilAccepting(server, false);

  await hospital.restart();
  await untilAccepting(server, true);
  expect(hospital.received).toEqual([]);
});

test.each(['AE', 'AR'])('a message that keeps getting %s is set aside', async (code) => {
  const react = (text) => (text.includes('poison') ? code : 'AA');
  const { hospital, server } = await linkedTo(startMllpHospital({ react }), {
    INTAKE_MAX_REFUSALS: 3,
  });
  const poison = phoneOf(server, { note: 'poison' });
  await poison.send();
  await untilDelivery(poison, 'rejected');
  expect(hospital.received).toEqual(Array(3).fill(hospital.received[0]));

  server.advanceClock(6 * MINUTE_MS);
  const next = phoneOf(server);
  await next.send();
  await untilDelivery(next, 'delivered');
  expect(hospital.received).toHaveLength(4);
});

test('a message that waits for its retry holds back its own cancel and nothing else', async () => {
  const codes = ['AR'];
  const { hospital, server } = await linkedTo(
    startMllpHospital({ react: () => codes.shift() ?? 'AA' }),
    { INTAKE_RETRY_SECONDS: 200 }
  );
  const phone = phoneOf(server);
  await phone.send();
  const { reference } = (await phone.cancel()).body;
  const next = phoneOf(server);
  await next.send();
  await untilDelivery(next, 'delivered');
  expect(eventsOf(hospital, reference)).toEqual(['A05']);

  server.advanceClock(200_000);
  await waitUntil(() => expect(eventsOf(hospital, reference)).toEqual(['A05', 'A05', 'A38']));
});

test.each(['hang up', 'ignore'])(
  'one sender whose notices make the hospital %s closes it to nobody',
  async (reaction) => {
    const react = (text) => (text.includes('poison') ? reaction : 'AA');
    const { server } = await linkedTo(startMllpHospital({ react }), {
      INTAKE_TIMEOUT_SECONDS: 1,
      INTAKE_RETRY_SECONDS: 1000,
      INTAKE_MAX_REFUSALS: 1,
      TRUSTED_PROXIES: '127.0.0.1',
    });
    const flood = [1, 2].map(() => phoneOf(server, { note: 'poison' }, '192.0.2.1'));
    await Promise.all(flood.map((phone) => phone.send()));
    await untilRow(server, 'SELECT 1 FROM outbox HAVING bool_and(unanswered)');
    server.advanceClock(6 * MINUTE_MS);
    expect(await flood[0].status()).toMatchObject({ delivery: 'stuck' });

    const patient = phoneOf(server, {}, '192.0.2.2');
    expect((await patient.send()).status).toBe(201);
    await untilDelivery(patient, 'delivered');
    await untilDelivery(flood[0], 'rejected');
  }
);

test('a hospital that takes connections and answers nobody stops accepting', async () => {
  let reaction = 'ignore';
  const { server } = await linkedTo(startMllpHospital({ react: () => reaction }), {
    INTAKE_TIMEOUT_SECONDS: 0.5,
    TRUSTED_PROXIES: '127.0.0.1',
  });
  const phones = ['192.0.2.1', '192.0.2.2'].map((address) => phoneOf(server, {}, address));
  await Promise.all(phones.map((phone) => phone.send()));
  await untilRow(server, FAILING);
  server.advanceClock(5 * MINUTE_MS);
  await untilAccepting(server, false);

  reaction = 'AA';
  for (const phone of phones) await untilDelivery(phone, 'delivered');
  await untilAccepting(server, true);
});

test('a waiting notice follows a change of channel, which a later import leaves alone', async () => {
  const server = await serverWith();
  const hospital = await startMllpHospital();
  afterTest(hospital.stop);
  const phone = phoneOf(server);
  await phone.send();
  await server.importDepartments([aDepartment({ intake: { ...hospital.intake, event: 'A14' } })]);
  await server.importDepartments([aDepartment()]);
  await phone.cancel();
  await untilEvents(hospital, ['A14', 'A38']);
});

test('a message that is accepted after a lost connection is not sent a third time', async () => {
  const reactions = ['hang up'];
  const { hospital, server } = await linkedTo(
    startMllpHospital({ react: () => reactions.shift() ?? 'AA' })
  );
  const phone = phoneOf(server);
  await phone.send();
  await untilDelivery(phone, 'delivered');
  expect(eventsOf(hospital)).toEqual(['A05', 'A05']);
});
