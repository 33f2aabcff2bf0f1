import { HOUR_MS } from '@balise/contract/geneva-time';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';

import { type Context } from '../context';
import { ProblemError } from '../http/problem';

/** A count of stored things that all instances share. Its hour starts at its first use. */
export interface Quota {
  key: string;
  allowed: number;
  /** Completes "At most 10 …". */
  wording: string;
}

/**
 * A statement that spends one of each quota if the query named `created` has a row. Past a quota it
 * fails, which also undoes what was created.
 */
export function spendQuotas(quotas: Quota[], now: number) {
  const rows = quotas.map(({ key, allowed }) => sql`(${key}, ${allowed}::integer)`);
  const running = sql`quotas.started_at > excluded.started_at - interval '1 hour'`;
  return sql`
    INSERT INTO quotas (key, allowed, used, started_at)
    SELECT quota.*, 1, ${new Date(now)} FROM created, (VALUES ${sql.join(rows)}) AS quota
    ON CONFLICT (key) DO UPDATE SET
      allowed = excluded.allowed,
      used = CASE WHEN ${running} THEN quotas.used + 1 ELSE 1 END,
      started_at = CASE WHEN ${running} THEN quotas.started_at ELSE excluded.started_at END`;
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
    .map(({ allowed, wording }) => `${allowed} ${wording}`);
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
