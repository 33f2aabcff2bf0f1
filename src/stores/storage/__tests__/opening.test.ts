import { aDraft, anAssessment, PERSON } from '../../../../test/support/test-records';
import { install, launch, wait } from '../../__tests__/launch';

async function save(app, id) {
  app.assessments.hold(anAssessment(id));
  return app.assessments.save(id);
}
const savedIds = (app) => app.assessments.saved.map(({ id }) => id);

test('building the stores touches no storage', async () => {
  const app = install();
  await wait();
  expect([app.device.ready, app.everythingStored()]).toEqual([false, '[]']);
  await app.start();
  expect(app.device).toMatchObject({ ready: true, storageFailed: false });
});

test('a launch with no notice calls no server and asks for no permission', async () => {
  const app = install();
  const heard = jest.fn();
  app.backend.onServerTime(heard);
  await app.start();
  await wait(60_000);
  expect([heard.mock.calls, app.phone.prompts]).toEqual([[], []]);
});

test('actions taken before storage is open add to what it holds', async () => {
  const app = await launch();
  await save(app, 'older');
  await app.settings.setNotifications(false);
  app.waits.keepDepartments(await app.backend.listDepartments());
  await wait();
  app.quit();

  app.settings.setTravelMode('walk');
  app.waits.keepOccupancy([{ departmentId: 'hug-adult' }]);
  await Promise.all([save(app, 'newer'), app.start()]);
  await app.relaunch();

  expect(savedIds(app)).toEqual(['newer', 'older']);
  expect(app.settings).toMatchObject({ notificationsOn: false, travelMode: 'walk' });
  expect([app.waits.departments.length, app.waits.occupancy.length]).toEqual([6, 1]);
});

test('an assessment stays in memory until it is saved, also if saving fails', async () => {
  const app = await launch();
  app.storage.writesLeft = 0;
  expect(await save(app, 'held')).toBe(false);
  app.storage.writesLeft = Infinity;
  await wait(60_000);
  expect(app.assessments).toMatchObject({ saved: [], unsaved: { id: 'held' } });
  expect(app.everythingStored()).not.toContain('held');
  await Promise.all([app.assessments.save('held'), app.assessments.save('held')]);
  expect(app.assessments).toMatchObject({ saved: [{ id: 'held', saved: true }], unsaved: null });
});

test('a removal shows only once it is stored', async () => {
  const app = await launch();
  await Promise.all([save(app, 'saved'), app.profile.save(PERSON)]);
  app.assessments.hold(anAssessment('held'));
  const removeAll = () =>
    Promise.all([...['held', 'saved'].map(app.assessments.remove), app.profile.remove()]);

  app.storage.writesLeft = 0;
  expect(await removeAll()).toEqual([true, false, false]);
  expect([savedIds(app), app.profile.profile]).toEqual([['saved'], PERSON]);
  expect(app.assessments.unsaved).toBeNull();

  app.storage.writesLeft = Infinity;
  expect(await removeAll()).toEqual([true, true, true]);
  await app.relaunch();
  expect([savedIds(app), app.profile.profile]).toEqual([[], null]);
});

test('the profile keeps a person and no note', async () => {
  const app = await launch();
  await app.profile.save(aDraft().patient);
  expect(app.stored('profile')).toEqual(PERSON);
});

test('a locked keychain is no first launch, and opens on return to the foreground', async () => {
  const app = await launch();
  await Promise.all([save(app, 'kept'), app.announcement.send(aDraft()), wait()]);
  const before = app.everythingStored();
  app.storage.locked = true;
  await app.relaunch();

  expect(app.device).toMatchObject({ ready: true, storageFailed: true });
  expect(await save(app, 'refused')).toBe(false);
  expect(await app.announcement.send(aDraft())).toBe('storage_failed');
  expect(app.everythingStored()).toBe(before);

  app.storage.locked = false;
  app.setForeground(false);
  app.setForeground(true);
  await wait();
  expect(app.device.storageFailed).toBe(false);
  expect([savedIds(app), app.announcement.current.state]).toEqual([['kept'], 'sent']);
});

test.each(['{"version":2,"data":[]}', '{"version":1,"da'])(
  'the unreadable record %s is kept until Delete all, and blocks no other',
  async (text) => {
    const app = await launch();
    app.storage.local.set('assessments', text);
    await app.relaunch();
    expect(app.device.storageFailed).toBe(true);
    expect(await save(app, 'new')).toBe(false);
    expect(app.storage.local.get('assessments')).toBe(text);
    expect(await app.announcement.send(aDraft())).toBe('started');

    await app.stores.deleteAll();
    expect([app.device.storageFailed, await save(app, 'new')]).toEqual([false, true]);
  }
);

test('the largest notice that the contract allows fits the keychain and comes back whole', async () => {
  const emoji = (length) => '🤒'.repeat(length);
  const summary = {
    level: 2,
    ageBand: 'adult',
    complaintCode: emoji(50),
    complaint: emoji(100),
    reasons: Array(8).fill(emoji(160)),
    duration: emoji(60),
    assessedAt: '2027-01-07T02:00:00Z',
    contentVersion: emoji(30),
  };
  const patient = { firstName: emoji(50), lastName: emoji(50), note: emoji(300), summary };
  const department = { ...aDraft().department, id: 'd'.repeat(64), name: emoji(100) };
  const draft = aDraft(patient, { department, assessmentId: anAssessment().id });
  const app = await launch({ backend: { departments: [department] } });

  expect(await app.profile.save(draft.patient)).toBe(true);
  expect(await app.announcement.send(draft)).toBe('started');
  await wait();
  app.setOnline(false);
  await app.relaunch();

  expect(app.announcement.current).toMatchObject({ state: 'sent', patient: draft.patient });
  const sizes = [...app.storage.secure.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2048);
});
