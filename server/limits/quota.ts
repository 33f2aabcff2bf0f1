import { HOUR_MS } from '@balise/contract/geneva-time';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';

import { type Context } from '../context';
import { ProblemError } from '../http/problem';

/** A limit on inserted rows that all instances share. Its one-hour window starts at first use. */
export interface Quota {
  key: string;
  allowed: number;
  /** Completes "At most 10 …". */
  description: string;
}

/** The `quotas` column that `spendQuotas` reads. */
export function selectQuotas(quotas: Quota[]) {
  return sql`${JSON.stringify(quotas)}::jsonb`.as('quotas');
}

/**
 * A statement that increments the `quotas` of each row of the CTE `created`. An exceeded quota
 * violates `within_quota`, which rolls the CTE back. Keys are locked in order to avoid deadlocks.
 */
export function spendQuotas(now: number) {
  const isSameWindow = sql`quotas.started_at > excluded.started_at - interval '1 hour'`;
  return sql`
    INSERT INTO quotas (key, allowed, used, started_at)
    SELECT key, allowed, count(*), ${new Date(now)}
    FROM created, jsonb_to_recordset(created.quotas) AS (key text, allowed integer)
    GROUP BY key, allowed ORDER BY key
    ON CONFLICT (key) DO UPDATE SET
      allowed = excluded.allowed,
      used = excluded.used + CASE WHEN ${isSameWindow} THEN quotas.used ELSE 0 END,
      started_at = CASE WHEN ${isSameWindow} THEN quotas.started_at ELSE excluded.started_at END`;
}

function isQuotaExceeded(error: unknown): boolean {
  return error instanceof DatabaseError && error.constraint === 'within_quota';
}

/** Turns the failure of `spendQuotas` into a refusal that says which limit, and until when. */
export async function refuseOverQuota(
  { db, now }: Context,
  quotas: Quota[],
  error: unknown
): Promise<never> {
  if (!isQuotaExceeded(error)) throw error;
  const keys = quotas.map(({ key }) => key);
  const spent = await db
    .selectFrom('quotas')
    .select(['key', 'started_at'])
    .where('key', 'in', keys)
    .whereRef('used', '>=', 'allowed')
    .orderBy('started_at', 'desc')
    .executeTakeFirst();
  const limits = quotas
    .filter(({ key }) => !spent || key === spent.key)
    .map(({ allowed, description }) => `${allowed} ${description}`);
  const waitMs = Number(spent?.started_at ?? now()) + HOUR_MS - now();
  throw new ProblemError('rate_limited', `At most ${limits.join(' and ')}.`, {
    'retry-after': Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export async function forgetOldQuotas({ db, now }: Context): Promise<void> {
  const old = db
    .selectFrom('quotas')
    .select('key')
    .where('started_at', '<=', new Date(now() - HOUR_MS))
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('quotas').where('key', 'in', old).execute();
}
