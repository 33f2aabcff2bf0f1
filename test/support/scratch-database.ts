import { randomBytes } from 'node:crypto';

import { createDatabase, databaseUrl, queryOnce } from '../../dev/database';

/** An empty database of the caller's own, so that test files run side by side. */
export async function createScratchDatabase() {
  const name = `balise_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: databaseUrl(name),
    drop: () => queryOnce(databaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
