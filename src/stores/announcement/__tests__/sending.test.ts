import { DAY_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { aDraft, PERSON } from '../../../../test/support/test-records';
import { launch, wait } from '../../__tests__/launch';

let app;
beforeEach(async () => (app = await launch()));

const current = () => app.announcement.current;
const serverStates = () => app.backend.notices.map(({ status }) => status.state);

async function send(draft = aDraft()) {
  const outcome = await app.announcement.send(draft);
  await wait();
  return outcome;
}

/** The phone believes that it is online, and nothing gets through. */
async function sendIntoTheVoid() {
  app.backend.settings.offline = true;
  await send();
  app.backend.settings.offline = false;
}

async function timeOutAfterAcceptance() {
  app.backend.settings.delayMs = DAY_MS;
  await send();
  await wait(10_000);
  app.backend.settings.delayMs = 0;
}

describe('send', () => {
  test('stores the notice, then sends it', async () => {
    const announce = app.backend.announce;
    let storedFirst;
    app.backend.announce = (...args) => {
      storedFirst = app.stored('ledger').current.state;
      return announce(...args);
    };
    expect(await send()).toBe('started');
    expect(storedFirst).toBe('sending');
    expect(current()).toMatchObject({ state: 'sent', status: app.backend.notices[0].status });
    expect(app.backend.notices[0].request).toMatchObject({
      ...PERSON,
      id: current().id,
      installId: app.stored('device').installId,
      departmentId: 'hug-adult',
      etaMinutes: 20,
    });
  });

  test('makes one notice of a double tap, and blocks another while it is active', async () => {
    expect(await Promise.all([send(), send()])).toEqual(['started', 'started']);
    expect(await send()).toBe('blocked');
    expect(serverStates()).toEqual(['sent']);
  });

  test('blocks a sibling’s notice while the first is on its way', async () => {
    app.backend.settings.delayMs = 5000;
    await send();
    expect(await send(aDraft({ firstName: 'Léo' }))).toBe('blocked');
  });

  test('queues nothing offline', async () => {
    app.setOnline(false);
    expect(await send()).toBe('offline');
    app.setOnline(true);
    await wait(MINUTE_MS);
    expect([current(), serverStates()]).toEqual([null, []]);
    expect(jest.spyOn(console, 'log')).not.toHaveBeenCalled();
  });

  test.each([0, 1])('sends and keeps nothing if storage fails after %i writes', async (writes) => {
    app.storage.writesLeft = writes;
    expect(await send()).toBe('storage_failed');
    app.storage.writesLeft = Infinity;
    await wait(20_000);
    expect([current(), serverStates()]).toEqual([null, []]);
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
  });

  test('fails with the reason for a refusal', async () => {
    app.backend.settings.refusal = 'department_not_accepting';
    await send();
    expect(current()).toMatchObject({ state: 'failed', failure: 'department_not_accepting' });
  });

  test('fails after ten seconds of silence, and still takes a late acceptance', async () => {
    app.backend.settings.delayMs = 15_000;
    await send();
    await wait(9999);
    expect(current().state).toBe('sending');
    await wait(1);
    expect(current()).toMatchObject({ state: 'failed', failure: 'no_answer' });
    await wait(5000);
    expect(current()).toMatchObject({ state: 'sent', failure: null });
  });
});

describe('a failed notice', () => {
  test('is never resent without a tap', async () => {
    await sendIntoTheVoid();
    await app.relaunch();
    await wait(5 * MINUTE_MS);
    expect([current().state, serverStates()]).toEqual(['failed', []]);
  });

  test('makes no second notice on Retry if the server had accepted it', async () => {
    await timeOutAfterAcceptance();
    await Promise.all([app.announcement.retry(), app.announcement.retry(), wait()]);
    expect([current().state, serverStates()]).toEqual(['sent', ['sent']]);
  });

  test('turns out sent at the next poll if the server had accepted it', async () => {
    await timeOutAfterAcceptance();
    await wait(10_000);
    expect(current().state).toBe('sent');
  });

  test('is cancelled before the notice that replaces it leaves', async () => {
    await timeOutAfterAcceptance();
    await send(aDraft({ note: 'Corrigée' }));
    expect([current().patient.note, serverStates()]).toEqual(['Corrigée', ['cancelled', 'sent']]);
  });

  test('is what an app that died while sending reopens on', async () => {
    jest.spyOn(app.backend, 'announce').mockReturnValueOnce(new Promise(jest.fn()));
    await send();
    await app.relaunch();
    expect(current()).toMatchObject({ state: 'failed', patient: aDraft().patient });
    await app.announcement.retry();
    await wait();
    expect(current().state).toBe('sent');
  });

  test.each([
    [0, 20],
    [12, 8],
    [45, 20],
  ])('retried after %i minutes of a 20-minute trip announces %i', async (elapsed, etaMinutes) => {
    await sendIntoTheVoid();
    await wait(elapsed * MINUTE_MS);
    await app.announcement.retry();
    await wait();
    expect(app.backend.notices[0].request.etaMinutes).toBe(etaMinutes);
  });

  test('is erased when it would have expired', async () => {
    await sendIntoTheVoid();
    await app.relaunch(139 * MINUTE_MS);
    expect(current().state).toBe('failed');
    await app.relaunch(MINUTE_MS);
    expect(app.announcement).toMatchObject({ current: null, cancelPending: false });
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
  });

  test('is erased on time even if the phone’s clock was a year ahead', async () => {
    app.shiftClock(365 * DAY_MS);
    await sendIntoTheVoid();
    await wait(139 * MINUTE_MS);
    expect(current().state).toBe('failed');
    await wait(2 * MINUTE_MS);
    expect(current()).toBeNull();
  });
});

describe('cancel', () => {
  test('erases the patient’s details and the secret', async () => {
    await send();
    const { secret } = current();
    await app.announcement.cancel();
    await wait();
    expect(app.announcement).toMatchObject({
      current: { state: 'cancelled', patient: null },
      cancelPending: false,
    });
    expect(serverStates()).toEqual(['cancelled']);
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
    expect(app.everythingStored()).not.toContain(secret);
  });

  test('made offline stays pending across a restart, and goes with the network', async () => {
    await send();
    app.setOnline(false);
    await app.announcement.cancel();
    await app.announcement.dismiss();
    await app.relaunch();
    expect([app.announcement.cancelPending, serverStates()]).toEqual([true, ['sent']]);
    app.setOnline(true);
    await wait();
    expect([app.announcement.cancelPending, serverStates()]).toEqual([false, ['cancelled']]);
  });

  test('that the server has not accepted holds back the next notice', async () => {
    await send();
    const cancel = jest.spyOn(app.backend, 'cancelAnnouncement').mockRejectedValue(new Error());
    await app.announcement.cancel();
    await send();
    expect([current().state, serverStates()]).toEqual(['failed', ['sent']]);
    cancel.mockRestore();
    await wait(MINUTE_MS);
    expect([current().state, serverStates()]).toEqual(['failed', ['cancelled']]);
  });

  test('in flight is not undone by the acceptance that follows', async () => {
    app.backend.settings.delayMs = 5000;
    await send();
    await wait(1000);
    await app.announcement.cancel();
    await wait(4500);
    expect(app.announcement).toMatchObject({
      current: { state: 'cancelled' },
      cancelPending: true,
    });
    await wait(500);
    expect([app.announcement.cancelPending, serverStates()]).toEqual([false, ['cancelled']]);
  });

  test('that comes after the check-in ends as arrived', async () => {
    app = await launch({ withPush: false });
    await send();
    app.backend.checkIn();
    await app.announcement.cancel();
    await wait();
    expect(app.announcement).toMatchObject({ current: { state: 'arrived' }, cancelPending: false });
  });

  test('reaches the server even if storage fails, and is stored once it works', async () => {
    await send();
    app.storage.locked = true;
    await app.announcement.cancel();
    await wait();
    expect(serverStates()).toEqual(['cancelled']);
    app.storage.locked = false;
    await wait(20_000);
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
  });
});
