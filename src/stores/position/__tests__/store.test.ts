import { MINUTE_MS } from '@balise/contract/geneva-time';

import { launch, wait } from '../../__tests__/launch';

const EARLIER = { lat: 46.2, lng: 6.1 };

async function launchIndoors(lastFixAgeMs) {
  const app = await launch({ locationPermission: 'granted' });
  const { location } = app.services;
  location.readLastFix = async () => ({ point: EARLIER, ageMs: lastFixAgeMs });
  location.locate = jest.fn(() => new Promise((resolve) => (app.findFix = resolve)));
  void app.position.refresh();
  void app.position.refresh();
  await wait();
  return app;
}

test('only a request prompts, and the position is never stored', async () => {
  const app = await launch();
  expect(app.position.permission).toBeNull();
  await app.position.refresh();
  expect([app.position.permission, app.phone.prompts]).toEqual(['undetermined', []]);
  await app.position.request();
  expect(app.position).toMatchObject({ permission: 'granted', point: app.phone.position });
  expect(app.everythingStored()).not.toContain('lng');
});

test('shows a recent fix at once, then a fresh one', async () => {
  const app = await launchIndoors(MINUTE_MS);
  expect(app.position).toMatchObject({ point: EARLIER, locating: true });
  app.findFix(app.phone.position);
  await wait();
  expect(app.position).toMatchObject({ point: app.phone.position, locating: false });
  expect(app.services.location.locate).toHaveBeenCalledTimes(1);
});

test('ignores an old fix, gives up after ten seconds, and still takes a late one', async () => {
  const app = await launchIndoors(6 * MINUTE_MS);
  await wait(10_000);
  expect(app.position).toMatchObject({ point: null, locating: false });
  app.findFix(app.phone.position);
  await wait();
  expect(app.position.point).toEqual(app.phone.position);
});

test('drops its own fix once that is old and no other comes', async () => {
  const app = await launch({ locationPermission: 'granted', position: EARLIER });
  await app.position.refresh();
  app.phone.position = null;
  await app.position.refresh();
  expect(app.position.point).toEqual(EARLIER);
  await wait(6 * MINUTE_MS);
  await app.position.refresh();
  expect(app.position).toMatchObject({ point: null, locating: false });
});

test('forgets the position when the permission is withdrawn', async () => {
  const app = await launchIndoors(0);
  app.phone.locationPermission = 'denied';
  await app.position.refresh();
  app.findFix(app.phone.position);
  await wait();
  expect(app.position).toMatchObject({ permission: 'denied', point: null, locating: false });
});
