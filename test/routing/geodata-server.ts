import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ensureDemoGeodata } from '../../dev/geodata/ensure';
import { withMigratedDatabase } from '../../server/database/migrate';
import { importGeodata } from '../../server/geodata/import-geodata';
import { readNetwork } from '../../server/geodata/network';
import { canLoadEngine } from '../../server/routing/engine-support';
import { aNotice, aSecret, startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

export const MEYRIN = '46.2335,6.08';
export const HUG = '46.1926,6.147';
export const LAUSANNE = '46.5197,6.6323';
export const NYON = '46.3833,6.2396';

/** `describe`, skipped with a warning on a platform where Valhalla does not load. */
export function describeWithEngine(title, defineTests) {
  if (canLoadEngine()) return describe(title, defineTests);
  // Jest drops the console output of a file whose tests are all skipped.
  process.stderr.write(
    `Skipping "${title}": Valhalla does not load on ${process.platform} ${process.arch}.\n`
  );
  return describe.skip(title, defineTests);
}

export const getRides = (route) => route.steps.flatMap((step) => step.transit ?? []);

export const getInstructions = (route) =>
  route.steps.map((step) => step.instruction.replaceAll('\u00a0', ' '));

export async function expectNoticesAndWaitsServed(call) {
  const announcement = await call('POST', '/announcements', { bearer: aSecret(), body: aNotice() });
  expect(announcement.status).toBe(201);
  expect((await call('GET', '/occupancy')).status).toBe(200);
}

/** The test server with an empty GEODATA_DIR, and a temporary directory for input files. */
export async function startGeodataServer() {
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'balise-geodata-'));
  const geodataDir = path.join(tempDirectory, 'geodata');
  const server = await startTestServer({ GEODATA_DIR: geodataDir });
  const get = (urlPath, query) => server.call('GET', `${urlPath}?${new URLSearchParams(query)}`);
  const getRoute = (query) => get('/route', { from: MEYRIN, to: HUG, mode: 'car', ...query });

  async function waitUntilLatestBuildIsServed() {
    const network = await readNetwork(geodataDir);
    if (!network) return;
    await waitUntil(async () => {
      expect((await getRoute()).status).not.toBe(503);
      expect(server.logLines.join()).toContain(network.build);
    });
  }

  return {
    ...server,
    geodataDir,
    get,
    getRoute,
    getTempPath: (name) => path.join(tempDirectory, name),
    searchLabels: async (q) => (await get('/addresses', { q })).body.map(({ label }) => label),
    getRoutingHealth: async () => (await get('/health')).body.routing,
    /** Returns the progress messages. */
    async importFiles(files) {
      const messages = [];
      await withMigratedDatabase(server.databaseUrl, (db) =>
        importGeodata(db, geodataDir, files, (message) => messages.push(message))
      );
      await waitUntilLatestBuildIsServed();
      return messages;
    },
    async ensureSchematic() {
      await ensureDemoGeodata({ databaseUrl: server.databaseUrl, geodataDir });
      await waitUntilLatestBuildIsServed();
    },
    async close() {
      await server.close();
      await rm(tempDirectory, { recursive: true });
    },
  };
}
