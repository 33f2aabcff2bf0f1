import { Command } from 'commander';

import { withMigratedDatabase } from '../database/migrate';
import { readSettings } from '../settings';
import { type GeodataFiles, importGeodata } from './import-geodata';

export const geodataCommand = new Command('geodata').description('roads, timetable and addresses');

geodataCommand
  .command('import')
  .description('replace the kinds of data given, all or nothing, and keep the others')
  .option('--osm <file>', 'an OpenStreetMap extract, .osm.pbf or .osm')
  .option('--gtfs <file>', 'a GTFS timetable, as a zip')
  .option('--addresses <files...>', 'CSV from swisstopo or from the Base Adresse Nationale')
  .action(async (files: GeodataFiles) => {
    const { DATABASE_URL, GEODATA_DIR } = readSettings(process.env);
    await withMigratedDatabase(DATABASE_URL, (db) =>
      importGeodata(db, GEODATA_DIR, files, console.log)
    );
    console.log('Geodata imported. Running servers use it within a second.');
  });
