import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { readAddressFile } from '../addresses/address-file';
import { placesOf } from '../addresses/places';
import { replaceAddresses } from '../addresses/store';
import type { Database } from '../database/connection';
import { canLoadEngine } from '../routing/engine-support';
import { buildNetwork, type NetworkFiles } from './build-network';
import { BUILD_PREFIX, putInService } from './network';
import type { Report } from './table';

export interface GeodataFiles extends NetworkFiles {
  addresses?: string[];
}

async function checkFiles({ osm, gtfs, addresses = [] }: GeodataFiles): Promise<void> {
  const files = [osm, gtfs, ...addresses].filter((file) => file !== undefined);
  if (files.length === 0) throw new Error('Give at least one of --osm, --gtfs and --addresses.');
  for (const file of files) {
    const entry = await stat(file).catch(() => undefined);
    if (!entry?.isFile()) throw new Error(`${file} is not a file.`);
    if (entry.size === 0) throw new Error(`${file} is empty.`);
  }
}

async function importAddresses(db: Database, files: string[], report: Report): Promise<void> {
  const rows = [];
  for (const file of files) rows.push(await readAddressFile(file, report));
  report('Storing the addresses');
  await replaceAddresses(
    db,
    placesOf(rows.flat()),
    files.map((file) => path.basename(file))
  );
}

/** Replaces the kinds of data that `files` gives. If any file is bad, nothing changes. */
export async function importGeodata(
  db: Database,
  geodataDir: string,
  files: GeodataFiles,
  report: Report
): Promise<void> {
  await checkFiles(files);
  const wantsNetwork = Boolean(files.osm ?? files.gtfs);
  const buildsNetwork = wantsNetwork && canLoadEngine();

  await db.transaction().execute(async (transaction) => {
    // Imports take turns, since each builds on the last and clears older builds away.
    await sql`SELECT pg_advisory_xact_lock(hashtext('geodata import'))`.execute(transaction);
    await sql`SET LOCAL idle_in_transaction_session_timeout = 0`.execute(transaction);
    if (files.addresses) await importAddresses(transaction, files.addresses, report);
    if (!buildsNetwork) return;

    const buildDir = path.resolve(geodataDir, `${BUILD_PREFIX}${Date.now()}`);
    await mkdir(buildDir, { recursive: true });
    try {
      await putInService(geodataDir, await buildNetwork(buildDir, files, report));
    } catch (error) {
      await rm(buildDir, { recursive: true });
      throw error;
    }
  });

  if (wantsNetwork && !buildsNetwork) {
    throw new Error(
      `Valhalla does not load on this machine (${process.platform}, ${process.arch}), so no routes were built.` +
        (files.addresses ? ' The addresses were imported.' : '')
    );
  }
}
