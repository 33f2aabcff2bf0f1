import { DatabaseError } from 'pg';

import { createDatabase, createSetupError, databaseUrl, queryOnce } from './database';

const INVALID_CATALOG_NAME = '3D000';

async function ensureDatabase(name: string): Promise<void> {
  try {
    await queryOnce(databaseUrl(name), 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME))
      throw createSetupError(error);
    await createDatabase(name);
  }
}

/** Creates the demo database if it is missing, and returns its URL. */
export async function openDemoDatabase(): Promise<string> {
  const configuredName = decodeURIComponent(
    URL.parse(process.env.DATABASE_URL ?? '')?.pathname.slice(1) ?? ''
  );
  // `postgres` is the maintenance database, so such a URL only identifies the server.
  const name = configuredName && configuredName !== 'postgres' ? configuredName : 'balise_dev';
  await ensureDatabase(name);

  const url = databaseUrl(name);
  const [{ isProduction }] = await queryOnce(
    url,
    `SELECT to_regclass('departments') IS NOT NULL AND to_regclass('demo_marker') IS NULL AS "isProduction"`
  );
  if (isProduction) {
    throw new Error(
      `Database ${name} was not created by npm run dev and must not receive demo data or test keys: set DATABASE_URL to a new database name.`
    );
  }
  await queryOnce(url, 'CREATE TABLE IF NOT EXISTS demo_marker ()');
  return url;
}
