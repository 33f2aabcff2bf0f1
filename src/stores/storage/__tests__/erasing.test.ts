import { aDraft, anAssessment, PERSON } from '../../../../test/support/test-records';
import { install, launch, wait } from '../../__tests__/launch';
import { DIRECTORY } from '../directory';

const LONG_DRAFT = aDraft({ note: '"'.repeat(300) });

const storedKeys = ({ storage }) =>
  new Set([...storage.secure.keys(), ...storage.local.keys()].map((key) => key.split('.')[0]));

async function launchWithEverything() {
  const app = await launch({ locationPermission: 'granted' });
  app.assessments.hold(anAssessment('saved'));
  await app.assessments.save('saved');
  app.assessments.hold(anAssessment('held'));
  await app.profile.save(PERSON);
  app.settings.setTravelMode('walk');
  app.waits.keepOccupancy(await app.backend.listOccupancy());
  await app.position.refresh();
  await app.announcement.send(LONG_DRAFT);
  await wait();
  return app;
}

function expectEmpty(app) {
  expect(app.assessments).toMatchObject({ saved: [], unsaved: null });
  expect([app.profile.profile, app.announcement.current]).toEqual([null, null]);
  expect([app.settings.travelMode, app.waits.occupancy]).toEqual(['car', []]);
  expect(app.everythingStored()).not.toMatch(/Brien|belly|hug-adult|push-token|patient/);
}

test('every record is in the directory, and in the storage that it names', async () => {
  const app = await launchWithEverything();
  expect(storedKeys(app)).toEqual(new Set(Object.keys(DIRECTORY)));
  expect(new Set(app.storage.local.keys())).toEqual(
    new Set(['assessments', 'settings', 'waits', 'clock'])
  );
});

describe('Delete all', () => {
  test('wipes the phone, renews its key and id, and tells the server', async () => {
    const app = await launchWithEverything();
    await app.services.notifications.remind({ title: '', body: '' }, 60);
    app.backend.acknowledge();
    await wait();
    const former = [app.storage.encryptionKey, app.stored('device').installId];

    expect(await app.stores.deleteAll()).toBe(true);
    expectEmpty(app);
    await wait();

    former.forEach((value) => expect(app.everythingStored()).not.toContain(value));
    expect(app.stored('storageKey')).toBe(app.storage.encryptionKey);
    expect(storedKeys(app)).toEqual(new Set(['storageKey', 'device', 'clock']));
    expect(app.backend.notices[0].status.state).toBe('cancelled');
    expect([app.backend.devices.size, app.push.token, app.position.point]).toEqual([0, null, null]);
    expect(app.phone).toMatchObject({ notifications: [], reminder: null });
  });

  test('offline keeps only the notice’s id and secret, until the cancel is accepted', async () => {
    const app = await launchWithEverything();
    const { id, secret } = app.announcement.current;
    app.setOnline(false);
    await app.stores.deleteAll();
    await app.stores.deleteAll();
    await app.relaunch();
    expectEmpty(app);
    expect(app.stored('ledger')).toEqual({ current: null, owedCancel: { id, secret } });
    expect(app.announcement.cancelPending).toBe(true);

    app.setOnline(true);
    await wait();
    expect(app.backend.cancels).toEqual([id]);
    expect([app.announcement.cancelPending, storedKeys(app).has('ledger')]).toEqual([false, false]);
  });

  test('offline removes the push token from the server once it can', async () => {
    const app = await launchWithEverything();
    app.setOnline(false);
    await app.stores.deleteAll();
    await wait(60_000);
    app.setOnline(true);
    await wait();
    expect(app.backend.devices.size).toBe(0);
  });

  test('ignores late replies and pushes', async () => {
    const app = await launch({ backend: { delayMs: 5000 } });
    await app.announcement.send(aDraft());
    await wait(1000);
    await app.stores.deleteAll();
    app.backend.acknowledge();
    await wait(60_000);
    expectEmpty(app);
    expect(app.phone.notifications).toEqual([]);
    expect(app.backend.notices[0].status.state).toBe('cancelled');
  });

  test('cancels a notice whose record can no longer be read', async () => {
    const app = await launchWithEverything();
    app.storage.secure.set('ledger', '?');
    await app.stores.deleteAll();
    await wait();
    expect(app.backend.notices[0].status.state).toBe('cancelled');
  });

  test('says when it failed, and shows what is left', async () => {
    const app = await launchWithEverything();
    app.storage.writesLeft = 0;
    expect(await app.stores.deleteAll()).toBe(false);
    expect([app.profile.profile, app.announcement.current.state]).toEqual([PERSON, 'sent']);
  });
});

test('a reinstall cancels the notice found in the keychain, and clears it', async () => {
  const app = await launchWithEverything();
  const { installId } = app.stored('device');
  app.storage.uninstall();
  await app.relaunch();
  expectEmpty(app);
  expect(app.stored('device').installId).not.toBe(installId);
  expect(app.backend.notices[0].status.state).toBe('cancelled');
});

describe('death after any write', () => {
  /** Repeats the story with one more write each time, until the app outlives it. */
  async function dieAtEachWrite(prepare, act, check) {
    for (let writes = 1, survived = false; !survived; writes += 1) {
      const app = await prepare();
      app.backend.settings.offline = true;
      app.storage.writesLeft = writes;
      await act(app);
      await wait();
      app.quit();
      survived = app.storage.writesLeft > 0;
      app.storage.writesLeft = Infinity;
      app.backend.settings.offline = false;
      await app.start();
      expect(app.device.storageFailed).toBe(false);
      check(app);
    }
  }

  function expectErased(app) {
    expectEmpty(app);
    expect(app.backend.notices[0].status.state).toBe('cancelled');
  }

  test('of a first launch leaves a working app', () =>
    dieAtEachWrite(
      install,
      (app) => app.start(),
      (app) => expect(storedKeys(app)).toEqual(new Set(['storageKey', 'device']))
    ));

  test('of Delete all is finished by the next launch', () =>
    dieAtEachWrite(launchWithEverything, (app) => app.stores.deleteAll(), expectErased));

  test('of a reinstall is finished by the next launch', () =>
    dieAtEachWrite(
      launchWithEverything,
      (app) => (app.storage.uninstall(), app.relaunch()),
      expectErased
    ));

  test('of a cancel leaves no part of the patient’s details', () =>
    dieAtEachWrite(
      launchWithEverything,
      (app) => app.announcement.cancel(),
      (app) => {
        expect(storedKeys(app)).not.toContain('patient');
        expect(app.backend.notices[0].status.state).toBe('cancelled');
      }
    ));

  test('of an edit never gives a notice another’s patient', () => {
    const edited = aDraft({ firstName: 'Léo', note: '\\'.repeat(300) }, { etaMinutes: 45 });
    return dieAtEachWrite(
      async () => {
        const app = await launch({ backend: { refusal: 'unavailable' } });
        await app.announcement.send(LONG_DRAFT);
        await wait();
        return app;
      },
      (app) => app.announcement.send(edited),
      (app) => {
        const { current } = app.announcement;
        if (current) expect(current).toMatchObject({ patient: edited.patient, etaMinutes: 45 });
        else expect(storedKeys(app)).not.toContain('patient');
      }
    );
  });
});
