import { type Migration, Migrator } from 'kysely';

import { type Database, openDatabase } from './connection';
import { core } from './migrations/001-core';
import { addresses } from './migrations/002-addresses';

const MIGRATIONS: Record<string, Migration> = { '001-core': core, '002-addresses': addresses };

/** The migrator holds a lock, so instances may start together. */
async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Migrates, then runs `work` on connections whose statements may take as long as they need. */
export async function withMigratedDatabase<Result>(
  url: string,
  work: (db: Database) => Promise<Result>
): Promise<Result> {
  const { db, pool } = openDatabase(url, { connectionTimeoutMillis: 10_000 });
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await pool.end();
  }
}
