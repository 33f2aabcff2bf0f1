import { DAY_MS, HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';

import { launch, START, wait } from '../../__tests__/launch';

let app;
const elapsed = () => app.clock.now() - START;

async function hearFromServer() {
  await app.backend.listOccupancy();
  await wait();
}

beforeEach(async () => (app = await launch()));

test('follows the phone until the server has spoken', () => {
  app.shiftClock(DAY_MS);
  expect([elapsed(), app.clock.atLeast()]).toEqual([DAY_MS, 0]);
  app.shiftClock(-DAY_MS);
  expect(elapsed()).toBe(0);
});

test.each([DAY_MS, -DAY_MS])('corrects a phone that is %i ms off, across launches', async (off) => {
  app.shiftClock(off);
  await hearFromServer();
  await app.relaunch(5 * MINUTE_MS);
  expect([app.clock.offset, elapsed()]).toEqual([-off, 5 * MINUTE_MS]);
});

test('counts the time that the phone slept, without being sure of it', async () => {
  await hearFromServer();
  jest.setSystemTime(START + HOUR_MS);
  expect([elapsed(), app.clock.atLeast()]).toEqual([HOUR_MS, START]);
});

test('is not rewound by a clock set back', async () => {
  await hearFromServer();
  await wait(HOUR_MS);
  app.shiftClock(-HOUR_MS);
  expect(elapsed()).toBeGreaterThanOrEqual(HOUR_MS);
});

test('is not rewound by a clock set back between two launches', async () => {
  await hearFromServer();
  await app.relaunch(HOUR_MS);
  app.setForeground(false);
  await wait();
  app.quit();
  app.shiftClock(-HOUR_MS);
  await app.start();
  expect(elapsed()).toBeGreaterThanOrEqual(HOUR_MS);
});

test('outdates every wait when a clock set back hides how long the app was closed', async () => {
  await hearFromServer();
  app.quit();
  await wait(3 * HOUR_MS);
  app.shiftClock(-DAY_MS);
  await app.start();
  expect(elapsed()).toBeGreaterThan(15 * MINUTE_MS);
  await hearFromServer();
  expect(elapsed()).toBe(3 * HOUR_MS);
});

test('comes back from a clock set forward as soon as the server speaks', async () => {
  await hearFromServer();
  app.shiftClock(DAY_MS);
  expect([elapsed(), app.clock.atLeast()]).toEqual([DAY_MS, START]);
  await hearFromServer();
  expect(elapsed()).toBe(0);
});
