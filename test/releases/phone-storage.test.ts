import { departmentSchema } from '@balise/contract/department';

import { install, START, wait } from '@/stores/__tests__/launch';
import { guidanceFor } from '@/triage/guidance';

import inUse from './phone-format-1.json';
import afterDeleteAll from './phone-format-1-deleted.json';

// The samples are what a release wrote. Never edit one: add a sample for each new format.
async function openOffline({ secure, local }) {
  const app = install();
  Object.assign(app.storage, {
    secure: new Map(Object.entries(secure)),
    local: new Map(Object.entries(local)),
    encryptionKey: JSON.parse(secure.storageKey).data,
  });
  app.setOnline(false);
  await app.start();
  expect(app.device.storageFailed).toBe(false);
  return app;
}

async function expectCancelOnceOnline(app) {
  const cancel = jest.spyOn(app.backend, 'cancelAnnouncement');
  expect(app.announcement.cancelPending).toBe(true);
  app.setOnline(true);
  await wait();
  expect(cancel.mock.calls).toEqual([
    ['c5aa8d98-7070-44df-a45e-1ea39874026a', 'sample-secret-3-----------------'],
  ]);
}

describe('format 1', () => {
  const person = {
    firstName: 'Zoé',
    lastName: 'O’Brien-Müller',
    birthDate: '1990-02-15',
    phone: '+41791234567',
  };

  test('opens with its profile, settings, waits and installation', async () => {
    const app = await openOffline(inUse);
    expect(app.profile.profile).toEqual(person);
    expect(app.settings).toMatchObject({ notificationsOn: true, travelMode: 'transit' });
    expect(departmentSchema.array().parse(app.waits.departments)).toHaveLength(2);
    expect(app.waits.occupancy).toMatchObject([{ departmentId: 'hug-adult', waitMinutes: 45 }]);
    expect(app.clock.atLeast()).toBe(START);
    expect(app.stored('device').installId).toBe('1bbd6061-ab2f-4148-8a67-58c808b59f58');
  });

  test('opens with its assessments, each of which still has its advice', async () => {
    const { saved } = (await openOffline(inUse)).assessments;
    expect(saved).toMatchObject([
      { level: 2, painScore: 9, feverC: 38.4, reasons: ['Douleur forte, à 9 sur 10'] },
      { level: 1, ageBand: '1-5', answers: [{ questionId: 'unconscious', value: true }] },
    ]);
    saved.forEach((assessment) => expect(guidanceFor(assessment).advice.doText).toMatch(/\w/));
  });

  test('opens with its notice, which can still be cancelled', async () => {
    const app = await openOffline(inUse);
    expect(app.announcement.current).toMatchObject({
      state: 'received',
      department: { name: 'HUG Urgences adultes' },
      patient: { ...person, note: 'Besoin d’un fauteuil roulant', summary: { level: 2 } },
      status: { reference: 'TEST0001', expectedAt: '2027-01-07T02:20:00.000Z' },
    });
    await app.announcement.cancel();
    await expectCancelOnceOnline(app);
  });

  test('sends the cancel that an offline Delete all left', async () => {
    await expectCancelOnceOnline(await openOffline(afterDeleteAll));
  });
});
