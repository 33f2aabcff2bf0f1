import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import { genevaClock } from '@balise/contract/geneva-time';

import { clipTimetable } from './gtfs/clip-timetable';
import { feedFolder, type Network, readNetwork, roadsFile } from './network';
import { clipRoads } from './osm/clip-roads';
import type { Report } from './table';
import { tryNetwork } from './try-network';
import { buildTiles } from './valhalla-tools';

export interface NetworkFiles {
  osm?: string;
  gtfs?: string;
}

/** Builds in `buildDir`, taking from the build in service whichever input is not given. */
export async function buildNetwork(
  buildDir: string,
  { osm, gtfs }: NetworkFiles,
  report: Report
): Promise<Network> {
  const geodataDir = path.dirname(buildDir);
  const current = await readNetwork(geodataDir);

  async function carryOver(input: (dir: string) => string): Promise<Network | undefined> {
    const source = current && input(path.join(geodataDir, current.build));
    if (!source || !existsSync(source)) return undefined;
    await cp(source, input(buildDir), { recursive: true });
    return current;
  }

  async function takeRoads(): Promise<Network['roads'] | undefined> {
    if (!osm) return (await carryOver(roadsFile))?.roads;
    await clipRoads(osm, roadsFile(buildDir), report);
    return { source: path.basename(osm) };
  }

  async function takeTimetable(): Promise<Network['timetable']> {
    if (gtfs) {
      return {
        ...(await clipTimetable(gtfs, feedFolder(buildDir), report)),
        source: path.basename(gtfs),
      };
    }
    const today = genevaClock(Date.now()).date;
    const kept = (await carryOver(feedFolder))?.timetable;
    if (!kept || kept.lastDate < today) return undefined;
    return { ...kept, firstDate: kept.firstDate > today ? kept.firstDate : today };
  }

  const roads = await takeRoads();
  if (!roads) throw new Error('A timetable needs roads, and none were imported. Add --osm.');
  const timetable = await takeTimetable();
  if (!timetable) report('No timetable: add --gtfs for routes by public transport');

  report('Building the routing tiles');
  await buildTiles(buildDir, timetable !== undefined);
  report('Trying routes');
  await tryNetwork(buildDir, timetable);
  return { build: path.basename(buildDir), roads, timetable };
}
