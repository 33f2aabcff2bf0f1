import { readFile } from 'node:fs/promises';

import { Command } from 'commander';

import { withMigratedDatabase } from '../database/migrate';
import { readSettings } from '../settings';
import { readDepartmentFile } from './department-file';
import { saveDepartments } from './departments';

export const departmentsCommand = new Command('departments').description('emergency departments');

departmentsCommand
  .command('import')
  .description('add or update departments, all or nothing')
  .argument('<file>', 'a JSON array of departments')
  .action(async (file: string) => {
    const { DATABASE_URL } = readSettings(process.env);
    await withMigratedDatabase(DATABASE_URL, async (db) => {
      const records = readDepartmentFile(await readFile(file));
      await saveDepartments(db, records);
      console.log(`Departments imported: ${records.length}.`);
    });
  });
