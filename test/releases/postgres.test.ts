import { readFileSync } from 'node:fs';

import { departmentSchema } from '@balise/contract/department';

import { queryOnce } from '../../dev/database';
import { startFhirHospital } from '../../dev/hospital/fhir-hospital';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { afterTest } from '../server/support';
import { createScratchDatabase } from '../support/scratch-database';
import { aNotice, clientOf } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

// Never edit a sample: add one for each release that changes what is stored.
const SAMPLE_TIME = Date.parse('2027-01-07T10:02:00Z');
const AS_PHONE = { bearer: 'sample-secret-of-at-least-32-characters' };
const AS_HOSPITAL = { bearer: 'sample-hospital-key' };
const RECEIVED_NOTICE_ID = '00000000-0000-4000-8000-000000000001';
const EARLY_CANCEL_ID = '00000000-0000-4000-8000-000000000004';
const ERASED_NOTICE_ID = '00000000-0000-4000-8000-000000000005';
const INSTALL_ID = '00000000-0000-4000-8000-000000000007';

/** Starts a hospital stand-in, and points the stored intake of the same channel at it. */
async function attachHospital(databaseUrl, startHospital) {
  const hospital = await startHospital();
  afterTest(hospital.stop);
  await queryOnce(
    databaseUrl,
    "UPDATE departments SET intake = intake || $1 WHERE intake->>'channel' = $2",
    [hospital.intake, hospital.intake.channel]
  );
  return hospital;
}

async function startServerOnSample(fileName) {
  const database = await createScratchDatabase();
  afterTest(database.drop);
  await queryOnce(database.url, readFileSync(`${__dirname}/${fileName}`, 'utf8'));
  const mllpHospital = await attachHospital(database.url, startMllpHospital);
  const fhirHospital = await attachHospital(database.url, startFhirHospital);
  const settings = readSettings({ DATABASE_URL: database.url, PORT: 0, GEODATA_DIR: 'no-geodata' });
  const server = await startServer({ ...settings, LOG_LEVEL: 'error' }, { now: () => SAMPLE_TIME });
  afterTest(server.close);
  return { call: clientOf(server.url), mllpHospital, fhirHospital };
}

describe('on the database of release 1.0.0', () => {
  let server;
  beforeEach(async () => {
    server = await startServerOnSample('postgres-1.0.0.sql');
  });

  test('departments keep their schedules', async () => {
    const { body } = await server.call('GET', '/departments');
    expect(departmentSchema.array().parse(body)).toMatchObject([
      { id: 'hug-adult', openHours: '24h/24' },
      { id: 'hug-maternity', openHours: '24h/24' },
      { schedule: { weekly: { mon: ['08:00-19:00'] }, exceptions: [{ date: '2027-12-25' }] } },
    ]);
  });

  test('waits keep their history', async () => {
    const { body } = await server.call('GET', '/occupancy/hug-adult/history');
    expect(body).toMatchObject([
      { waitMinutes: 30, updatedAt: '2027-01-07T09:30:00.000Z' },
      { waitMinutes: 45, updatedAt: '2027-01-07T10:00:00.000Z' },
    ]);
  });

  test('a hospital key lists its notices', async () => {
    const { body } = await server.call('GET', '/hospital/announcements', AS_HOSPITAL);
    expect(body).toMatchObject([
      { lastName: 'O’Brien-Müller', birthDate: '1990-02-15', summary: { level: 2, feverC: 39.2 } },
    ]);
  });

  test('a phone cancels its active notice', async () => {
    const path = `/announcements/${RECEIVED_NOTICE_ID}/cancel`;
    const { body } = await server.call('POST', path, AS_PHONE);
    expect(body).toMatchObject({ state: 'cancelled', revision: 3 });
  });

  test('a phone reads the status of an erased notice', async () => {
    const { body } = await server.call('GET', `/announcements/${ERASED_NOTICE_ID}`, AS_PHONE);
    expect(body.state).toBe('arrived');
  });

  test('an early cancel applies to its notice', async () => {
    const request = { ...AS_PHONE, body: aNotice({ id: EARLY_CANCEL_ID }) };
    const { body } = await server.call('POST', '/announcements', request);
    expect(body.state).toBe('cancelled');
  });

  test('queued HL7 messages are delivered in order', () =>
    waitUntil(() =>
      expect(server.mllpHospital.received).toMatchObject([{ event: 'A05' }, { event: 'A38' }])
    ));

  test('a queued FHIR bundle is delivered', () =>
    waitUntil(async () => {
      const { store } = server.fhirHospital;
      const encounters = await store.searchResources({ resourceType: 'Encounter' });
      expect(encounters).toMatchObject([{ status: 'planned' }]);
    }));

  test('a device stays bound to its secret', async () => {
    const path = `/devices/${INSTALL_ID}`;
    expect((await server.call('DELETE', path, { bearer: 'x'.repeat(32) })).status).toBe(404);
    expect((await server.call('DELETE', path, AS_PHONE)).status).toBe(204);
  });

  test('an imported address is found', async () => {
    const { body } = await server.call('GET', '/addresses?q=rue+de+carouge+10');
    expect(body[0].label).toBe('Rue de Carouge 10, 1205 Genève');
  });
});
