import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { valhallaConfig } from '../routing/valhalla-config';
import { roadsFile } from './network';
import type { OsmElement } from './osm/read-osm';
import { writeOsm } from './osm/write-osm';
import { REGION } from './region';

// Each thread holds a copy of the timetable, and a server may be running on the same cores.
const THREADS = '1';
const KEPT_OUTPUT_CHARACTERS = 400;

// Without a country around its roads, the engine drives on the left.
function countryBoundary(): OsmElement[] {
  const { south, west, north, east } = REGION;
  return [
    { type: 'node', id: 1, lat: south - 1, lon: west - 1 },
    { type: 'node', id: 2, lat: south - 1, lon: east + 1 },
    { type: 'node', id: 3, lat: north + 1, lon: east + 1 },
    { type: 'node', id: 4, lat: north + 1, lon: west - 1 },
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1, role: 'outer' }],
      tags: {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '2',
        name: 'Switzerland',
        'ISO3166-1': 'CH',
      },
    },
  ];
}

// The package's own launcher reports a crashed tool as a success, so it only tells where they are.
async function findTools(): Promise<string> {
  const launcher = path.join(require.resolve('@valhallajs/valhallajs'), '../bin/valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [launcher, 'print_bin_path']);
  return stdout.trim();
}

async function runTool(tool: string, args: string[]): Promise<void> {
  const child = spawn(tool, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  let output = '';
  child.stderr.on('data', (chunk) => (output = (output + chunk).slice(-KEPT_OUTPUT_CHARACTERS)));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) {
    const lastLine = output.trim().split('\n').at(-1)?.trim();
    throw new Error(`${path.basename(tool)} failed (${signal ?? `code ${code}`}): ${lastLine}`);
  }
}

export async function buildTiles(buildDir: string, withTimetable: boolean) {
  const config = { ...valhallaConfig(buildDir), logging: { type: 'std_err', color: false } };
  const configFile = path.join(buildDir, 'valhalla.json');
  const tools = await findTools();
  const run = (tool: string, ...args: string[]) =>
    runTool(path.join(tools, `valhalla_${tool}`), ['--config', configFile, ...args]);

  const boundaryFile = path.join(buildDir, 'country.osm');
  await writeFile(configFile, JSON.stringify(config));
  await writeOsm(boundaryFile, countryBoundary());
  await copyFile(path.join(__dirname, 'time-zone.sqlite'), config.mjolnir.timezone);

  await run('build_admins', boundaryFile);
  if (withTimetable) {
    await run('ingest_transit', '--concurrency', THREADS);
    await run('convert_transit', '--concurrency', THREADS);
  }
  await run('build_tiles', '--concurrency', THREADS, roadsFile(buildDir));
  await rm(config.mjolnir.transit_dir, { recursive: true, force: true });
}
