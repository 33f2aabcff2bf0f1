import { HOUR_MS } from '@balise/contract/geneva-time';
import { type RawBuilder, sql } from 'kysely';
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

export function toJsonb(quotas: Quota[]) {
  return sql`${JSON.stringify(quotas)}::jsonb`;
}

/**
 * A statement that increments the jsonb `quotas` of each row of the CTE `created`. An exceeded quota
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

/** A query for those of `quotas`, a jsonb array, that are used up in their current window. */
export function selectExhaustedQuotas(quotas: RawBuilder<unknown>, now: number) {
  return sql<Quota & { started_at: Date }>`
    SELECT quota.*, counter.started_at
    FROM jsonb_to_recordset(${quotas}) AS quota (key text, allowed integer, description text),
      -- LIMIT forces one lookup for each key, where a join may be planned as a scan.
      LATERAL (SELECT used, started_at FROM quotas WHERE key = quota.key LIMIT 1) AS counter
    WHERE counter.used >= quota.allowed AND counter.started_at > ${new Date(now - HOUR_MS)}`;
}

/** Throws a 429 that names the limit if one of `quotas` is used up. */
export async function assertQuotaLeft({ db, now }: Context, quotas: Quota[]): Promise<void> {
  const query = selectExhaustedQuotas(toJsonb(quotas), now());
  const [exhausted] = (await query.execute(db)).rows;
  if (!exhausted) return;
  const remainingMs = exhausted.started_at.getTime() + HOUR_MS - now();
  throw new ProblemError('rate_limited', `At most ${exhausted.allowed} ${exhausted.description}.`, {
    'retry-after': Math.max(1, Math.ceil(remainingMs / 1000)),
  });
}

/** Handles a failure of `spendQuotas`, when concurrent requests raced for the last of a quota. */
export async function refuseOverQuota(
  context: Context,
  quotas: Quota[],
  error: unknown
): Promise<never> {
  if (!(error instanceof DatabaseError && error.constraint === 'within_quota')) throw error;
  await assertQuotaLeft(context, quotas);
  throw new ProblemError('unavailable', 'A quota window ended during the request. Try again.');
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
