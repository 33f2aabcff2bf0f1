import { writeFileSync } from 'node:fs';

import { MINUTE_MS } from '@balise/contract/geneva-time';
import { validateResource } from '@medplum/core';
import { Fhir } from 'fhir';

import { startFhirHospital } from '../../dev/hospital/fhir-hospital';
import { waitUntil } from '../support/wait-until';
import {
  AWKWARD_NOTE,
  isAccepting,
  linkedTo,
  phoneOf,
  scratchFolder,
  SUMMARY,
  untilAccepting,
  untilDelivery,
} from './support';

const stored = ({ store }, resourceType) => store.searchResources({ resourceType });
const untilStored = (hospital, resourceType, fields) =>
  waitUntil(async () => expect(await stored(hospital, resourceType)).toMatchObject([fields]));

async function deliverOne(options, fields) {
  const { hospital, server } = await linkedTo(startFhirHospital(options));
  const phone = phoneOf(server, fields);
  const { body: sent } = await phone.send();
  await untilDelivery(phone, 'delivered');
  return { hospital, phone, sent };
}

test.each([
  ['with a note and a summary', { note: AWKWARD_NOTE, summary: SUMMARY }],
  ['with neither', {}],
])('two independent validators accept the bundle %s', async (_, fields) => {
  const { hospital } = await deliverOne({}, fields);
  const bundle = JSON.parse(hospital.received[0].body);
  const errorsIn = (resource) =>
    new Fhir()
      .validate(resource, { errorOnUnexpected: true })
      .messages.filter(({ severity }) => ['fatal', 'error'].includes(severity));

  for (const resource of [bundle, ...bundle.entry.map((entry) => entry.resource)]) {
    expect(errorsIn(resource)).toEqual([]);
    expect(() => validateResource(resource)).not.toThrow();
  }
  const { class: required, ...broken } = bundle.entry[1].resource;
  expect(errorsIn(broken)).not.toEqual([]);
  expect(() => validateResource(broken)).toThrow();
});

test('the hospital stores the notice whole, and a replay makes no duplicate', async () => {
  const { hospital, sent } = await deliverOne({}, { note: AWKWARD_NOTE, summary: SUMMARY });
  const replay = await fetch(hospital.intake.url, {
    method: 'POST',
    body: hospital.received[0].body,
  });
  expect((await replay.json()).entry).toMatchObject(Array(4).fill({ response: { status: '200' } }));

  const patients = await stored(hospital, 'Patient');
  expect(patients).toMatchObject([
    {
      identifier: [{ value: sent.reference }],
      name: [{ family: 'O’Brien-Müller', given: ['Zoé'] }],
      birthDate: '1990-02-15',
      telecom: [{ value: '+41791234567' }],
    },
  ]);
  const subject = { reference: `Patient/${patients[0].id}` };
  await untilStored(hospital, 'Encounter', { subject, period: { start: sent.expectedAt } });
  await untilStored(hospital, 'Task', { for: subject, note: [{ text: AWKWARD_NOTE }] });
  await untilStored(hospital, 'QuestionnaireResponse', {
    item: expect.arrayContaining([
      {
        linkId: 'PAIN',
        text: 'Douleur de 0 à 10 (auto-évaluation)',
        answer: [{ valueDecimal: 8 }],
      },
    ]),
  });
});

test('a new ETA moves the encounter, and a cancel ends it and its task', async () => {
  const { hospital, phone } = await deliverOne();
  const { expectedAt } = (await phone.delay(45)).body;
  await untilStored(hospital, 'Encounter', { status: 'planned', period: { start: expectedAt } });
  await phone.cancel();
  await untilStored(hospital, 'Encounter', { status: 'cancelled' });
  await untilStored(hospital, 'Task', { status: 'cancelled' });
});

test('a cancel never overwrites a check-in, even one made as it is sent', async () => {
  const { hospital, phone } = await deliverOne({
    async react({ method, url }) {
      if (method !== 'PUT' || !url.includes('Encounter')) return;
      const [encounter] = await stored(hospital, 'Encounter');
      await hospital.store.updateResource({ ...encounter, status: 'arrived' });
    },
  });
  await phone.cancel();
  await untilStored(hospital, 'Task', { status: 'cancelled' });
  await untilStored(hospital, 'Encounter', { status: 'arrived' });
});

test('a bundle that the hospital keeps refusing is set aside', async () => {
  const { server } = await linkedTo(startFhirHospital({ react: () => 422 }), {
    INTAKE_MAX_REFUSALS: 2,
  });
  const phone = phoneOf(server);
  await phone.send();
  await untilDelivery(phone, 'rejected');
});

test.each([401, 503, 200])('a bare %i is an outage, which the notice waits out', async (status) => {
  const tokenFile = `${scratchFolder()}/token`;
  writeFileSync(tokenFile, 'old\n');
  const react = ({ headers }) => (headers.authorization === 'Bearer new' ? undefined : status);
  const { server } = await linkedTo(startFhirHospital({ react }), {
    intake: { tokenFile },
    INTAKE_MAX_REFUSALS: 1,
  });
  const phone = phoneOf(server);
  await phone.send();
  await waitUntil(async () => {
    server.advanceClock(MINUTE_MS);
    expect(await isAccepting(server)).toBe(false);
  });

  writeFileSync(tokenFile, 'new\n');
  await untilDelivery(phone, 'delivered');
  await untilAccepting(server, true);
});
