import { createHttpBackend } from '@/api/http-backend';
import { createStores } from '@/stores/create-stores';

import { aDraft, anAssessment, PERSON } from '../support/test-records';
import { startTestServer } from '../support/test-server';
import { createTestServices } from '../support/test-services';

const PERSONAL = /Zoé|Brien|1990-02-15|791234567|fauteuil|46\.2171|6\.1313/;

const until = (store, condition) =>
  new Promise((resolve) => store.subscribe((state) => condition(state) && resolve()));

let server, stop;
beforeAll(async () => (server = await startTestServer({ LOG_LEVEL: 'trace' })));
afterAll(() => {
  stop();
  return server.close();
});

test('a full journey leaves nothing personal in a log, a notification or MMKV', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const { services, storage, phone } = createTestServices({
    position: { lat: 46.2171, lng: 6.1313 },
  });
  const localWrites = jest.spyOn(services.localStorage, 'set');
  const backend = createHttpBackend(server.url);
  const stores = createStores({ ...services, backend });
  const notice = () => stores.announcement.getState();
  stop = stores.start();

  stores.assessments.getState().hold(anAssessment());
  await stores.assessments.getState().save(anAssessment().id);
  stores.waits.getState().keepDepartments(await backend.listDepartments());
  await stores.position.getState().request();
  await backend.listTravelTimes(stores.position.getState().point, 'car').catch(() => []);

  // A native error may quote the value that it could not write.
  jest.spyOn(services.secureStorage, 'set').mockRejectedValueOnce(new Error(PERSON.lastName));
  expect(await stores.profile.getState().save(PERSON)).toBe(false);
  expect(await stores.profile.getState().save(PERSON)).toBe(true);

  await notice().send(aDraft());
  await until(stores.announcement, ({ current }) => current.state === 'sent');
  const { secret, status } = notice().current;
  await server.hospital('hug-adult').received(status.serverId);
  await notice().delay(45);
  await server.hospital('hug-adult').arrived(status.serverId);
  await notice().refresh();

  expect(notice().current).toMatchObject({ state: 'arrived', patient: null });
  expect(phone.notifications).toHaveLength(2);
  expect(log).toHaveBeenCalledTimes(1);
  const { profile, ...restOfKeychain } = Object.fromEntries(storage.secure);
  expect(profile).toMatch(PERSONAL);
  const traces = JSON.stringify([
    log.mock.calls,
    server.logLines,
    phone.notifications,
    localWrites.mock.calls,
    restOfKeychain,
  ]);
  expect(traces).not.toMatch(PERSONAL);
  expect(traces).not.toContain(secret);
});
