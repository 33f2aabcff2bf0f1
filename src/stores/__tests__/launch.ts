import { createTestServices } from '../../../test/support/test-services';
import { createStores } from '../create-stores';

export const START = Date.parse('2027-01-07T02:00:00Z');

/** Lets time pass, and the stores finish whatever they can. */
export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.spyOn(console, 'log').mockImplementation();
});
afterEach(async () => {
  await wait();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

/** Test services and the stores on top of them. Getters give each store's present state. */
export function install(options = {}) {
  let clockError = 0;
  let stop;
  const kit = createTestServices(options);
  kit.backend.settings.now = () => Date.now() - clockError;

  const app = {
    ...kit,
    stores: createStores(kit.services),
    async start() {
      stop = app.stores.start();
      await wait();
      return app;
    },
    quit() {
      stop();
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      app.stores = createStores(kit.services);
    },
    async relaunch(afterMs = 0) {
      app.quit();
      await wait(afterMs);
      await app.start();
    },
    /** Moves the phone's clock alone. */
    shiftClock(ms) {
      clockError += ms;
      jest.setSystemTime(Date.now() + ms);
    },
    stored: (key) => JSON.parse(kit.storage.secure.get(key) ?? kit.storage.local.get(key)).data,
    everythingStored: () => JSON.stringify([...kit.storage.secure, ...kit.storage.local]),
  };
  for (const [name, store] of Object.entries(app.stores)) {
    if (store.getState)
      Object.defineProperty(app, name, { get: () => app.stores[name].getState() });
  }
  return app;
}

export const launch = (options) => install(options).start();
