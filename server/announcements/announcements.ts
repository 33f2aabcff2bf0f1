import { sql } from 'kysely';

import { type Context } from '../context';
import { type Database } from '../database/connection';
import { type AnnouncementRow } from '../database/tables';
import { ProblemError } from '../http/problem';
import { type Change, expireIfOverdue, isOverdue, type Rule } from './changes';
import { type Lookup } from './lookup';
import { deliveryColumn, toStatus } from './status';

const EXPIRY_BATCH = 100;

/** The same for a wrong secret or another department's key, which thus learn nothing. */
export const noSuchNotice = () => new ProblemError('not_found', 'No such notice.');

async function save(transaction: Database, row: AnnouncementRow, change: Change, now: number) {
  const { id, revision, department_id, expected_at } = await transaction
    .updateTable('announcements')
    .set({ ...change.columns, revision: row.revision + 1 })
    .where('id', '=', row.id)
    .returning(['id', 'revision', 'department_id', 'expected_at'])
    .executeTakeFirstOrThrow();
  if (!change.message || !department_id) return;
  const times = { expected_at, created_at: new Date(now), next_attempt_at: new Date(now) };
  await transaction
    .insertInto('outbox')
    .values({ announcement_id: id, revision, department_id, kind: change.message, ...times })
    .execute();
}

/** Applies `rule` under the notice's lock, unless the notice turns out to have expired first. */
export async function changeNotice({ db, now }: Context, lookup: Lookup, rule: Rule) {
  return db.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom('announcements')
      .selectAll()
      .where(lookup)
      .forNoKeyUpdate()
      .execute();
    for (const row of rows) {
      const change = expireIfOverdue(row, now()) ?? rule(row, now());
      if (change) await save(transaction, row, change, now());
    }
    return rows;
  });
}

/** Instances that sweep together share the work. */
export async function expireOverdue(context: Context, among: Lookup = sql`true`): Promise<void> {
  const batch: Lookup = sql`id = ANY(ARRAY(
    SELECT id FROM announcements
    WHERE ended_at IS NULL AND expires_at <= ${new Date(context.now())} AND ${among}
    ORDER BY expires_at LIMIT ${EXPIRY_BATCH} FOR NO KEY UPDATE SKIP LOCKED
  ))`;
  let expired;
  do expired = await changeNotice(context, batch, expireIfOverdue);
  while (expired.length === EXPIRY_BATCH);
}

/** Expires the notice if its time has passed, so that the answer is right between sweeps. */
export async function findNotice(context: Context, lookup: Lookup) {
  const query = context.db
    .selectFrom('announcements')
    .selectAll()
    .select(deliveryColumn(context))
    .where(lookup);
  const row = await query.executeTakeFirst();
  if (!row || !isOverdue(row, context.now())) return row;
  await changeNotice(context, lookup, expireIfOverdue);
  return query.executeTakeFirst();
}

export async function readStatus(context: Context, lookup: Lookup) {
  const row = await findNotice(context, lookup);
  if (!row) throw noSuchNotice();
  return toStatus(row);
}
