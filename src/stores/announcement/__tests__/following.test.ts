import { DAY_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { t } from '@/lib/i18n';

import { aDraft, PERSON } from '../../../../test/support/test-records';
import { install, launch, START, wait } from '../../__tests__/launch';

let app;

const current = () => app.announcement.current;
const titles = () => app.phone.notifications.map(({ title }) => title);
const titlesOf = (...news) => news.map((key) => t(`notifications.${key}.title`));

async function announce(options) {
  app = await launch(options);
  await app.announcement.send(aDraft());
  await wait();
}

describe('the status', () => {
  test('is polled every 20 seconds, and no more once the notice has ended', async () => {
    await announce({ withPush: false });
    const read = jest.spyOn(app.backend, 'readAnnouncement');
    app.backend.acknowledge();
    await wait(19_999);
    expect(current().state).toBe('sent');
    await wait(1);
    expect(current().state).toBe('received');
    app.backend.checkIn();
    await wait(5 * MINUTE_MS);
    expect(current().state).toBe('arrived');
    expect(read).toHaveBeenCalledTimes(2);
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
  });

  test('is read on return to the foreground', async () => {
    await announce({ withPush: false });
    app.setForeground(false);
    app.backend.acknowledge();
    app.setForeground(true);
    await wait();
    expect(current().state).toBe('received');
  });

  test('follows only a higher revision, and never reopens', async () => {
    await announce();
    const { status } = current();
    const push = async (change) => {
      app.push.emit({ ...status, ...change });
      await wait();
      return current().state;
    };
    expect(await push({ serverId: 'another', state: 'arrived', revision: 9 })).toBe('sent');
    expect(await push({ state: 'received' })).toBe('sent');
    expect(await push({ state: 'received', revision: 3 })).toBe('received');
    expect(await push({ state: 'sent', revision: 2 })).toBe('received');
    expect(await push({ state: 'arrived', revision: 4 })).toBe('arrived');
    expect(await push({ state: 'received', revision: 5 })).toBe('arrived');
  });

  test('takes a new arrival time, or says that it could not', async () => {
    await announce({ withPush: false });
    expect(await app.announcement.delay(50)).toBe(true);
    expect(Date.parse(current().status.expectedAt)).toBe(START + 50 * MINUTE_MS);
    app.setOnline(false);
    expect(await app.announcement.delay(70)).toBe(false);
    app.setOnline(true);
    await wait();
    app.backend.checkIn();
    expect(await app.announcement.delay(90)).toBe(false);
    expect(current()).toMatchObject({ state: 'arrived', etaMinutes: 50 });
  });

  test('can be dismissed only once it has ended', async () => {
    await announce();
    await app.announcement.dismiss();
    expect(current().state).toBe('sent');
    app.backend.checkIn();
    await wait();
    await app.announcement.dismiss();
    expect([current(), app.storage.secure.has('ledger')]).toEqual([null, false]);
  });
});

describe('expiry', () => {
  test.each([true, false])('comes 120 minutes after the ETA (online: %s)', async (online) => {
    await announce();
    app.setOnline(online);
    await wait(139 * MINUTE_MS);
    expect(current().state).toBe('sent');
    await wait(MINUTE_MS);
    expect(app.announcement).toMatchObject({ current: { state: 'expired' }, cancelPending: false });
    expect(app.everythingStored()).not.toContain(PERSON.lastName);
    app.setOnline(true);
    await wait();
    expect(titles()).toEqual(titlesOf('expired'));
  });

  test('is not brought on by a clock set forward offline', async () => {
    await announce();
    app.setOnline(false);
    app.shiftClock(DAY_MS);
    await wait(MINUTE_MS);
    app.setForeground(false);
    await app.relaunch();
    await wait(MINUTE_MS);
    expect(current().state).toBe('sent');
  });

  test('offline also ends a notice that the server had extended unbeknown', async () => {
    await announce();
    await app.backend.delayAnnouncement(current().id, current().secret, 200);
    app.setOnline(false);
    await wait(140 * MINUTE_MS);
    app.setOnline(true);
    await wait();
    expect(app.backend.notices[0].status.state).toBe('cancelled');
  });

  test('is assumed for a notice that the server no longer knows', async () => {
    await announce();
    app.backend.notices.pop();
    await wait(20_000);
    expect(current().state).toBe('expired');
  });
});

describe('notifications', () => {
  test('tell each change once, whether pushed or polled', async () => {
    await announce();
    const { setDelivery, acknowledge, checkIn } = app.backend;
    const changes = [
      () => setDelivery('stuck'),
      () => setDelivery('rejected'),
      acknowledge,
      checkIn,
    ];
    for (const change of changes) {
      change();
      await wait(MINUTE_MS);
      await app.relaunch();
    }
    expect(titles()).toEqual(titlesOf('undelivered', 'received', 'arrived'));
  });

  test('keep a stuck notice stuck when an older reply comes late', async () => {
    await announce();
    const { status } = current();
    app.backend.setDelivery('stuck');
    app.push.emit(status);
    await wait();
    expect(current().status.delivery).toBe('stuck');
  });

  test('stay silent when the setting is off', async () => {
    await announce();
    await app.settings.setNotifications(false);
    app.backend.acknowledge();
    await wait();
    expect([current().state, titles()]).toEqual(['received', []]);
  });

  test('are asked for at the first accepted notice, which does not wait for them', async () => {
    app = install();
    const ask = jest.spyOn(app.services.notifications, 'requestPermission');
    ask.mockReturnValue(new Promise(jest.fn()));
    await app.start();
    expect(ask).not.toHaveBeenCalled();
    await app.announcement.send(aDraft());
    await wait();
    expect([current().state, ask.mock.calls.length]).toEqual(['sent', 1]);
  });

  test('are turned off by a refusal', async () => {
    await announce({ allowsNotifications: false });
    expect(app.settings.notificationsOn).toBe(false);
    expect(await app.settings.setNotifications(true)).toBe(false);
    expect(app.settings.notificationsOn).toBe(false);
  });
});

test('the push token is stored and registered for a notice, until the server has it', async () => {
  app = await launch();
  expect(app.push.token).toBeNull();
  const put = jest.spyOn(app.backend, 'putDevice').mockRejectedValueOnce(new Error());
  await app.announcement.send(aDraft());
  await wait(5 * MINUTE_MS);
  const { installId, secret, pushToken } = app.stored('device');
  expect(pushToken).toBe(app.push.token);
  expect([...app.backend.devices]).toEqual([[installId, { secret, pushToken }]]);
  expect(put).toHaveBeenCalledTimes(2);
});
