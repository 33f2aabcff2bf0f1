import { seedDemoHospitals } from '../../dev/hospital/seed';
import { startSimulator } from '../../dev/hospital/simulator';
import { waitUntil } from '../support/wait-until';
import { afterTest, phoneOf, serverWith } from './support';

test('the simulator posts a history, outlasts a restart, acknowledges and checks in', async () => {
  const server = await serverWith({ departments: [] });
  await seedDemoHospitals(server.databaseUrl);
  await seedDemoHospitals(server.databaseUrl);
  afterTest((await startSimulator(server.url)).stop);
  const { body: history } = await server.call('GET', '/occupancy/hug-adult/history?hours=3');
  expect(history.length).toBeGreaterThanOrEqual(35);

  await server.stopFirstInstance();
  const restarted = await server.startInstance({ PORT: new URL(server.url).port });
  const [near, far] = [0, 60].map((etaMinutes) => phoneOf(restarted, { etaMinutes }));
  await waitUntil(() => Promise.all([near.send(), far.send()]));
  await waitUntil(async () => {
    expect(await near.status()).toMatchObject({ state: 'arrived' });
    expect(await far.status()).toMatchObject({ state: 'received' });
  });
});
