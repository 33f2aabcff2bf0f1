import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { writeSchematicRoads } from '../../dev/geodata/write-schematic';
import { expectNoticesAndWaitsServed, startGeodataServer } from './geodata-server';

let server;
beforeEach(async () => {
  // Child processes then fail to load Valhalla's addon, as they do on Windows and Intel Macs.
  jest.replaceProperty(process, 'env', { ...process.env, NODE_OPTIONS: '--no-addons' });
  server = await startGeodataServer();
});
afterEach(async () => {
  await server.close();
  jest.restoreAllMocks();
});

function runNode(...args) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, GEODATA_DIR: server.geodataDir };
  return promisify(execFile)(process.execPath, ['--require=tsx/cjs', ...args], { env });
}

test('the demo set-up succeeds with addresses only', async () => {
  const target = JSON.stringify({ databaseUrl: server.databaseUrl, geodataDir: server.geodataDir });
  await runNode('--eval', `require('./dev/geodata/ensure').ensureDemoGeodata(${target})`);
  expect(await server.searchLabels('Annemasse')).toEqual(['74100 Annemasse']);
  expect((await server.getRoutingHealth()).engine).toBe('no_data');
});

test('an import of roads fails with the cause', async () => {
  const osmFile = server.getTempPath('roads.osm');
  await writeSchematicRoads(osmFile);
  await expect(runNode('server/admin.ts', 'geodata', 'import', '--osm', osmFile)).rejects.toThrow(
    'Valhalla does not load on this machine'
  );
});

test('with tiles from another machine, only routes are unavailable', async () => {
  const manifest = { build: 'network-1', roads: { source: 'roads.osm' } };
  await mkdir(server.geodataDir);
  await writeFile(path.join(server.geodataDir, 'current.json'), JSON.stringify(manifest));
  expect((await server.getRoute()).body).toMatchObject({
    status: 503,
    detail: expect.stringContaining('routing engine'),
  });
  await expectNoticesAndWaitsServed(server.call);
});
