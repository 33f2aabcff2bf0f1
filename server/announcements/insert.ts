import DataLoader from 'dataloader';
import { sql } from 'kysely';

import { type Context } from '../context';
import { isOutage } from '../database/connection';
import { type AnnouncementRow } from '../database/tables';
import { isAccepting } from '../intake/stall';
import { type Quota, refuseOverQuota, selectExhaustedQuotas, spendQuotas } from '../limits/quota';

const DEADLOCK_SQLSTATE = '40P01';

interface Candidate {
  row: AnnouncementRow;
  sender: string;
  quotas: Quota[];
}

/** Resolves to false if the department is not accepting, a quota is used up or a key conflicts. */
export type InsertNotice = (candidate: Candidate) => Promise<boolean>;

/**
 * Inserts the notices, spends their quotas and queues their outbox messages in one statement.
 * Returns whether each of `candidates` was inserted.
 */
async function insertBatch(context: Context, candidates: readonly Candidate[]): Promise<boolean[]> {
  const records = candidates.map(({ row, sender, quotas }) => ({
    ...row,
    secret_hash: row.secret_hash.toString('hex'),
    sender,
    quotas,
  }));
  const statement = sql`
    WITH candidates AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(records)}) AS (
        id uuid, client_id uuid, secret_hash text, reference text, department_id text,
        install_id uuid, details jsonb, state text, revision integer, sent_at timestamptz,
        expected_at timestamptz, expires_at timestamptz, sender text, quotas jsonb)
    ), inserted AS (
      INSERT INTO announcements (id, client_id, secret_hash, reference, department_id, install_id,
        details, state, revision, sent_at, expected_at, expires_at)
      SELECT id, client_id, decode(secret_hash, 'hex'), reference, department_id, install_id,
        details, state, revision, sent_at, expected_at, expires_at
      FROM candidates
      WHERE department_id IN (SELECT id FROM departments WHERE ${isAccepting(context)})
        -- A scalar subquery is one lookup for each row, where NOT EXISTS may be planned as a scan.
        AND (SELECT true FROM retired_references WHERE reference = candidates.reference) IS NULL
        AND NOT EXISTS (${selectExhaustedQuotas(sql`candidates.quotas`, context.now())})
      ON CONFLICT DO NOTHING
      RETURNING id
    ), created AS (
      SELECT * FROM candidates JOIN inserted USING (id)
    ), spent AS (${spendQuotas(context.now())})
    INSERT INTO outbox (announcement_id, revision, department_id, expected_at, created_at,
      next_attempt_at, kind, sender)
    SELECT id, revision, department_id, expected_at, sent_at, sent_at, 'notice', sender FROM created
    RETURNING announcement_id AS id`.compile(context.db);
  const { rows } = await context.pool.query<{ id: string }>({
    name: 'insert-notices',
    text: statement.sql,
    values: [...statement.parameters],
  });
  const insertedIds = new Set(rows.map(({ id }) => id));
  return candidates.map(({ row }) => insertedIds.has(row.id));
}

/** Notices received in the same event-loop iteration share one statement and one commit. */
export function createNoticeInserter(context: Context): InsertNotice {
  const batcher = new DataLoader<Candidate, boolean>((batch) => insertBatch(context, batch), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  async function insertAlone(candidate: Candidate): Promise<boolean> {
    const [isInserted = false] = await insertBatch(context, [candidate]).catch((error) =>
      refuseOverQuota(context, candidate.quotas, error)
    );
    return isInserted;
  }

  return (candidate) =>
    batcher.load(candidate).catch((error) => {
      if (isOutage(error) && error.code !== DEADLOCK_SQLSTATE) throw error;
      // Candidates that together exceed a quota fail the whole batch, so each is retried alone.
      return insertAlone(candidate);
    });
}
