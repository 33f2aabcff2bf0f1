import { createStores } from '@/stores/create-stores';

import { createTestServices } from '../support/test-services';

/** The stores wait only on services in memory, so they are idle by the next turn of the loop. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** The real stores, in an app that can die at any storage write and be launched again. */
export function createMortalPhone(backend) {
  const { services, storage, setOnline } = createTestServices({ withPush: false });
  let life = null;
  let stop;

  const isDead = () => storage.writesLeft <= 0;

  function launch() {
    const own = (life = {});
    const whileAlive = (service) =>
      new Proxy(service, {
        get(target, name) {
          if (life !== own || isDead()) throw new Error('The app is dead');
          return target[name];
        },
      });
    stop?.();
    storage.writesLeft = Infinity;
    phone.stores = createStores({
      ...services,
      backend: whileAlive(backend),
      localStorage: whileAlive(services.localStorage),
      secureStorage: whileAlive(services.secureStorage),
    });
    stop = phone.stores.start();
    return idle();
  }

  const phone = {
    stores: null,
    storage,
    setOnline,
    launch,
    isDead,
    notice: () => phone.stores.announcement.getState(),
    stop: () => stop(),
  };
  return phone;
}
