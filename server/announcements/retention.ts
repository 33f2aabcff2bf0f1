import { DAY_MS } from '@balise/contract/geneva-time';
import { type RawBuilder, sql } from 'kysely';

import { type Context } from '../context';
import { type Database } from '../database/connection';
import { type Lookup } from './lookup';

export const IDENTITY_KEPT_MS = DAY_MS;
const EARLY_CANCEL_KEPT_MS = DAY_MS;
// Long enough for a phone that was left off to learn how its notice ended, and not send it anew.
const STATUS_KEPT_MS = 30 * DAY_MS;
const BATCH = 1000;

function batchOf(lookup: Lookup, endedBefore: number): Lookup {
  return sql`id = ANY(ARRAY(
    SELECT id FROM announcements WHERE ${lookup} AND ended_at <= ${new Date(endedBefore)}
    ORDER BY ended_at LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED
  ))`;
}

async function repeatUntilDone(db: Database, statement: RawBuilder<unknown>): Promise<void> {
  let result;
  do result = await statement.execute(db);
  while (Number(result.numAffectedRows) === BATCH);
}

export async function eraseIdentities({ db, now }: Context): Promise<void> {
  await repeatUntilDone(
    db,
    sql`
      WITH due AS (
        SELECT id FROM announcements
        WHERE ${batchOf(sql`details IS NOT NULL`, now() - IDENTITY_KEPT_MS)}
      ), undelivered AS (DELETE FROM outbox WHERE announcement_id IN (SELECT id FROM due))
      UPDATE announcements SET details = NULL, install_id = NULL WHERE id IN (SELECT id FROM due)`
  );
}

/** Hospitals file a patient under the reference, so none is ever given out twice. */
export async function forgetOldNotices({ db, now }: Context): Promise<void> {
  const earlyCancels = batchOf(sql`department_id IS NULL`, now() - EARLY_CANCEL_KEPT_MS);
  await repeatUntilDone(db, sql`DELETE FROM announcements WHERE ${earlyCancels}`);
  const erased = batchOf(sql`details IS NULL`, now() - STATUS_KEPT_MS);
  await repeatUntilDone(
    db,
    sql`
      WITH forgotten AS (DELETE FROM announcements WHERE ${erased} RETURNING reference)
      INSERT INTO retired_references SELECT reference FROM forgotten ON CONFLICT DO NOTHING`
  );
}
