import { Command } from 'commander';

import { withMigratedDatabase } from '../database/migrate';
import { readSettings } from '../settings';
import { generateKey, listKeys, revokeKey, saveKey } from './keys';

const databaseUrl = () => readSettings(process.env).DATABASE_URL;

export const keysCommand = new Command('keys').description('the keys of hospitals’ systems');

keysCommand
  .command('create')
  .description('print a new key, alone on the last line')
  .argument('<department-id>')
  .action(async (departmentId: string) => {
    const key = generateKey();
    const id = await withMigratedDatabase(databaseUrl(), (db) => saveKey(db, departmentId, key));
    console.log(`Key ${id}, for ${departmentId}. It is shown only this once:\n${key}`);
  });

keysCommand
  .command('list')
  .description('list each key’s number, department and creation time')
  .action(async () => {
    for (const key of await withMigratedDatabase(databaseUrl(), listKeys)) {
      console.log([key.id, key.department_id, key.created_at.toISOString()].join('\t'));
    }
  });

keysCommand
  .command('revoke')
  .description('stop a key from working, at once')
  .argument('<number-or-key>', 'its number in "keys list", or the key itself')
  .action(async (numberOrKey: string) => {
    const key = await withMigratedDatabase(databaseUrl(), (db) => revokeKey(db, numberOrKey));
    console.log(`Key ${key.id}, for ${key.department_id}, is revoked.`);
  });
