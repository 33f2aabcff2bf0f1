import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { withMigratedDatabase } from '../../server/database/migrate';
import { type GeodataFiles, importGeodata } from '../../server/geodata/import-geodata';
import { feedFolder, readNetwork, roadsFile, timetableState } from '../../server/geodata/network';
import { canLoadEngine } from '../../server/routing/engine-support';
import { queryOnce } from '../database';
import { SCHEMATIC_TEXT } from './schematic';
import {
  writeSchematicAddresses,
  writeSchematicRoads,
  writeSchematicTimetable,
} from './write-schematic';

// The importer records its files' names, which is how the schematic and its version are known.
const NAME_PREFIX = 'schematic-geneva-';
const NAME = NAME_PREFIX + createHash('sha256').update(SCHEMATIC_TEXT).digest('hex').slice(0, 12);

const isSchematic = (source: string) => source.startsWith(NAME_PREFIX);
const isOutdated = (source: string) => isSchematic(source) && !source.startsWith(NAME);

async function needsAddresses(databaseUrl: string): Promise<boolean> {
  const sources = await queryOnce(databaseUrl, 'SELECT file FROM address_sources');
  return sources.every(({ file }) => isOutdated(file));
}

async function needsNetwork(geodataDir: string): Promise<boolean> {
  const network = await readNetwork(geodataDir);
  if (!network || isOutdated(network.roads.source)) return true;
  return isSchematic(network.roads.source) && timetableState(network, Date.now()) !== 'ok';
}

// Otherwise a later import of real roads alone would keep the invented trams, or the reverse.
async function forgetInputs(geodataDir: string): Promise<void> {
  const network = await readNetwork(geodataDir);
  if (!network || !isSchematic(network.roads.source)) return;
  for (const input of [roadsFile, feedFolder]) {
    await rm(input(path.join(geodataDir, network.build)), { recursive: true, force: true });
  }
}

interface Target {
  databaseUrl: string;
  geodataDir: string;
}

/** Imports the schematic Geneva wherever no other data is in place, and keeps it fresh. */
export async function ensureDemoGeodata({ databaseUrl, geodataDir }: Target): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'balise-schematic-'));
  const file = (extension: string) => path.join(folder, `${NAME}.${extension}`);
  const files: GeodataFiles = {};
  try {
    if (await needsAddresses(databaseUrl)) {
      files.addresses = [file('csv')];
      await writeSchematicAddresses(file('csv'));
    }
    if ((await needsNetwork(geodataDir)) && canLoadEngine()) {
      files.osm = file('osm');
      files.gtfs = file('zip');
      await Promise.all([writeSchematicRoads(files.osm), writeSchematicTimetable(files.gtfs)]);
    }
    if (!files.addresses && !files.osm) return;
    await withMigratedDatabase(databaseUrl, (db) => importGeodata(db, geodataDir, files, () => {}));
    await forgetInputs(geodataDir);
  } finally {
    await rm(folder, { recursive: true });
  }
}
