import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { valhallaConfig } from '../routing/valhalla-config';
import { readStopPoints } from './gtfs/stop-points';
import { feedFolder, roadsFile } from './network';
import { linkStops } from './osm/link-stops';
import type { OsmElement } from './osm/read-osm';
import { writeOsm } from './osm/write-osm';
import { REGION } from './region';

// Each thread holds a copy of the timetable, and a server may be running on the same cores.
const THREAD_COUNT = '1';
const STDERR_TAIL_LENGTH = 400;

// Valhalla assumes left-hand traffic on roads that no country boundary contains.
function createCountryBoundary(): OsmElement[] {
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

// The package's launcher exits with 0 when a tool crashes, so it is used only to locate the tools.
async function findToolDirectory(): Promise<string> {
  const launcher = path.join(require.resolve('@valhallajs/valhallajs'), '../bin/valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [launcher, 'print_bin_path']);
  return stdout.trim();
}

async function runTool(tool: string, args: string[]): Promise<void> {
  const child = spawn(tool, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  let stderrTail = '';
  child.stderr.on(
    'data',
    (chunk) => (stderrTail = (stderrTail + chunk).slice(-STDERR_TAIL_LENGTH))
  );
  const [code, signal] = await once(child, 'close');
  if (code !== 0) {
    const lastLine = stderrTail.trim().split('\n').at(-1)?.trim();
    throw new Error(`${path.basename(tool)} failed (${signal ?? `code ${code}`}): ${lastLine}`);
  }
}

export async function buildTiles(buildDir: string, hasTimetable: boolean) {
  const config = { ...valhallaConfig(buildDir), logging: { type: 'std_err', color: false } };
  const configFile = path.join(buildDir, 'valhalla.json');
  const toolDirectory = await findToolDirectory();
  const runStage = (tool: string, ...args: string[]) =>
    runTool(path.join(toolDirectory, `valhalla_${tool}`), ['--config', configFile, ...args]);

  const boundaryFile = path.join(buildDir, 'country.osm');
  await writeFile(configFile, JSON.stringify(config));
  await writeOsm(boundaryFile, createCountryBoundary());
  await copyFile(path.join(__dirname, 'time-zone.sqlite'), config.mjolnir.timezone);

  const linkedRoadsFile = path.join(buildDir, 'linked-roads.osm');
  const stops = hasTimetable ? await readStopPoints(feedFolder(buildDir)) : [];
  await linkStops(roadsFile(buildDir), stops, linkedRoadsFile);

  await runStage('build_admins', boundaryFile);
  if (hasTimetable) {
    await runStage('ingest_transit', '--concurrency', THREAD_COUNT);
    await runStage('convert_transit', '--concurrency', THREAD_COUNT);
  }
  await runStage('build_tiles', '--concurrency', THREAD_COUNT, linkedRoadsFile);
  await rm(linkedRoadsFile);
  await rm(config.mjolnir.transit_dir, { recursive: true, force: true });
}
