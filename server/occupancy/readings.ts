import { DAY_MS, HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';
import { type Occupancy } from '@balise/contract/occupancy';
import { sql } from 'kysely';

import { type Context } from '../context';
import { type Database } from '../database/connection';
import { type ReadingRow } from '../database/tables';

const HISTORY_KEPT_MS = 7 * DAY_MS;
const FULL_RESOLUTION_MS = 5 * MINUTE_MS;

function toOccupancy(row: ReadingRow): Occupancy {
  return {
    departmentId: row.department_id,
    waitMinutes: row.wait_minutes,
    patientsWaiting: row.patients_waiting,
    level: row.level,
    updatedAt: row.updated_at.toISOString(),
  };
}

export async function saveReading(db: Database, reading: Occupancy): Promise<void> {
  const figures = {
    wait_minutes: reading.waitMinutes,
    patients_waiting: reading.patientsWaiting,
    level: reading.level,
  };
  const key = { department_id: reading.departmentId, updated_at: new Date(reading.updatedAt) };
  await db
    .insertInto('occupancy')
    .values({ ...key, ...figures })
    .onConflict((conflict) =>
      conflict.columns(['department_id', 'updated_at']).doUpdateSet(figures)
    )
    .execute();
}

const withLatestReading = sql`departments CROSS JOIN LATERAL (
  SELECT * FROM occupancy WHERE department_id = departments.id ORDER BY updated_at DESC LIMIT 1
) AS latest`;

export async function listLatestReadings(db: Database): Promise<Occupancy[]> {
  const { rows } = await sql<ReadingRow>`
    SELECT latest.* FROM ${withLatestReading} WHERE NOT withdrawn ORDER BY id`.execute(db);
  return rows.map(toOccupancy);
}

/**
 * Oldest first: the last reading of each minute, then every reading of the last `FULL_RESOLUTION_MS`. One
 * index lookup a minute keeps the cost independent of the feed's frequency.
 */
export async function readHistory({ db, now }: Context, departmentId: string, hours: number) {
  const start = sql`${new Date(now() - hours * HOUR_MS)}::timestamptz`;
  const downsampledUntil = sql`${new Date(now() - FULL_RESOLUTION_MS)}::timestamptz`;
  const readings = sql`
    SELECT * FROM occupancy WHERE department_id = ${departmentId} AND updated_at >= ${start}`;
  const { rows } = await sql<ReadingRow>`
    SELECT last_reading.*
    FROM generate_series(date_trunc('minute', ${start}), ${downsampledUntil}, '1 minute') AS slot,
      LATERAL (
        ${readings} AND updated_at <= ${downsampledUntil}
          AND updated_at >= slot AND updated_at < slot + interval '1 minute'
        ORDER BY updated_at DESC LIMIT 1
      ) AS last_reading
    UNION ALL ${readings} AND updated_at > ${downsampledUntil}
    ORDER BY updated_at`.execute(db);
  return rows.map(toOccupancy);
}

/** A department's last reading stays, however old, so that a dead feed shows its true age. */
export async function forgetOldReadings({ db, now }: Context): Promise<void> {
  const { rows } = await sql<ReadingRow>`SELECT latest.* FROM ${withLatestReading}`.execute(db);
  for (const latest of rows) {
    const cutoff = new Date(Math.min(now() - HISTORY_KEPT_MS, latest.updated_at.getTime()));
    await db
      .deleteFrom('occupancy')
      .where('department_id', '=', latest.department_id)
      .where('updated_at', '<', cutoff)
      .execute();
  }
}
