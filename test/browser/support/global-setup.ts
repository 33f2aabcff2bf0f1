import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRandomPort } from 'get-port-please';

import { startDemoServer } from '../../../dev/demo-server';
import { startSimulator } from '../../../dev/hospital/simulator';
import { stopProcess } from '../../../dev/processes';
import { exportSite, serveSite } from '../../../dev/static-site';
import { createScratchDatabase } from '../../support/scratch-database';

const SITE_DIRECTORY = path.join(__dirname, '../../../dev/dist');

/** Serves the dev entry at APP_URL, backed by the real server on a scratch database. */
export default async function startTestEnvironment() {
  await exportSite(SITE_DIRECTORY);
  const database = await createScratchDatabase();
  const geodataDir = await mkdtemp(path.join(tmpdir(), 'balise-geodata-'));
  const port = await getRandomPort('127.0.0.1');
  const { url, server } = await startDemoServer({ databaseUrl: database.url, geodataDir, port });
  // The simulator only seeds the occupancy history: the tests make the other hospital calls.
  const simulator = await startSimulator(url);
  await simulator.stop();
  const site = await serveSite(SITE_DIRECTORY, url);
  process.env.APP_URL = site.url;

  return async function stopTestEnvironment() {
    site.close();
    await stopProcess(server);
    await Promise.all([database.drop(), rm(geodataDir, { recursive: true })]);
  };
}
