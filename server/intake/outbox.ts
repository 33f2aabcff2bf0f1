import { type NotNull, type RawBuilder, sql } from 'kysely';

import { type Context } from '../context';
import { type Database } from '../database/connection';
import { markWorking } from './stall';

export const BATCH_SIZE = 32;
const MAX_BACKOFF_FACTOR = 15;

/** A condition on `outbox`. A notice's next message waits until this one is gone or set aside. */
export function isDue(now: number) {
  return sql<boolean>`NOT outbox.set_aside AND outbox.next_attempt_at <= ${new Date(now)}
    AND outbox.revision = (
      SELECT min(revision) FILTER (WHERE NOT set_aside) FROM outbox AS sibling
      WHERE sibling.announcement_id = outbox.announcement_id
    )`;
}

/** The claim is the transaction's lock, so it ends with an instance that dies. */
export function claimMessages(transaction: Database, departmentId: string, now: number) {
  return transaction
    .selectFrom('outbox')
    .innerJoin('announcements', 'announcements.id', 'announcement_id')
    .select(['announcement_id as id', 'outbox.revision', 'attempts', 'sender'])
    .select(['kind', 'reference', 'state', 'details', 'outbox.department_id as departmentId'])
    .select(['created_at as createdAt', 'outbox.expected_at as expectedAt'])
    .select(sql<boolean>`outbox.revision = announcements.revision`.as('isLatest'))
    .where('outbox.department_id', '=', departmentId)
    .where(isDue(now))
    .orderBy('attempts')
    .orderBy('next_attempt_at')
    .limit(BATCH_SIZE)
    .forUpdate('outbox')
    .skipLocked()
    .$narrowType<{ details: NotNull }>()
    .execute();
}
export type Claimed = Awaited<ReturnType<typeof claimMessages>>[number];

function isAmong(messages: Claimed[]) {
  const keys = messages.map(({ id, revision }) => sql`(${id}, ${revision})`);
  if (keys.length === 0) return sql<boolean>`false`;
  return sql<boolean>`(announcement_id, revision) IN (${sql.join(keys)})`;
}

/** A condition on `outbox` that never waits for another instance. */
export function unclaimed(departmentId: string, condition: RawBuilder<unknown>) {
  return sql<boolean>`(announcement_id, revision) IN (
    SELECT announcement_id, revision FROM outbox
    WHERE department_id = ${departmentId} AND NOT set_aside AND ${condition}
    FOR UPDATE SKIP LOCKED)`;
}

/** With `unanswered` the hospital was within reach, so the fault may be its own or the message's. */
export type Failure = 'refused' | 'unanswered' | 'unreachable';

/** Only refusals are bounded: a message waits out an outage of any length. */
export async function postpone(
  { settings, now }: Context,
  transaction: Database,
  message: Claimed,
  failure: Failure
): Promise<void> {
  const factor = Math.min(2 ** message.attempts, MAX_BACKOFF_FACTOR);
  const refusals = sql<number>`refusals + ${failure === 'refused' ? 1 : 0}`;
  await transaction
    .updateTable('outbox')
    .set({
      attempts: message.attempts + 1,
      next_attempt_at: new Date(now() + factor * settings.INTAKE_RETRY_SECONDS * 1000),
      unanswered: failure === 'unanswered',
      refusals,
      set_aside: sql`${refusals} >= ${settings.INTAKE_MAX_REFUSALS}`,
    })
    .where(isAmong([message]))
    .execute();
}

/**
 * Deletes the `delivered` messages and marks the department as working. Since the hospital responds,
 * each earlier timeout now counts as a rejection of its message.
 */
export async function recordResponses(
  { settings }: Context,
  transaction: Database,
  departmentId: string,
  delivered: Claimed[]
): Promise<void> {
  await transaction
    .with('removed', (query) => query.deleteFrom('outbox').where(isAmong(delivered)))
    .with('recovered', () => markWorking(transaction, departmentId))
    .updateTable('outbox')
    .set({
      unanswered: false,
      refusals: sql`refusals + 1`,
      set_aside: sql`refusals + 1 >= ${settings.INTAKE_MAX_REFUSALS}`,
    })
    // If one statement both updates and deletes a row, PostgreSQL skips the delete.
    .where(unclaimed(departmentId, sql`unanswered AND NOT ${isAmong(delivered)}`))
    .execute();
}

/** Each of this sender's other notices may cost a time-out too, so other people's go first. */
export async function demoteSender(transaction: Database, { departmentId, sender }: Claimed) {
  await transaction
    .updateTable('outbox')
    .set({ attempts: 1 })
    .where(unclaimed(departmentId, sql`attempts = 0 AND sender = ${sender}`))
    .execute();
}

/** One sender's unanswered notices prove nothing against the hospital; two senders' do. */
export async function ignoresSeveralSenders(db: Database, departmentId: string): Promise<boolean> {
  const senders = await db
    .selectFrom('outbox')
    .innerJoin('announcements', 'announcements.id', 'announcement_id')
    .select('sender')
    .distinct()
    .where('outbox.department_id', '=', departmentId)
    .where(sql<boolean>`unanswered AND NOT set_aside AND kind = 'notice' AND ended_at IS NULL`)
    .limit(2)
    .execute();
  return senders.length > 1;
}
