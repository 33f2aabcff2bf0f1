import { type Department } from '@balise/contract/department';
import { describeSchedule } from '@balise/contract/opening-hours';

import { type Context } from '../context';
import { type Database } from '../database/connection';
import { isAccepting } from '../intake/stall';
import { type DepartmentRecord } from './department-file';

export async function listDepartments(context: Context): Promise<Department[]> {
  const rows = await context.db
    .selectFrom('departments')
    .select(['id', 'name', 'kind', 'lat', 'lng', 'address', 'phone', 'schedule'])
    .select(isAccepting(context).as('acceptsAnnouncements'))
    .where('withdrawn', '=', false)
    .orderBy('id')
    .execute();
  return rows.map(({ schedule, ...department }) => ({
    ...department,
    openHours: describeSchedule(schedule ?? undefined),
    schedule: schedule ?? undefined,
  }));
}

/** All or nothing. A record without `intake` keeps the one it has, so no link is cut by omission. */
export async function saveDepartments(db: Database, records: DepartmentRecord[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const { openHours, acceptsAnnouncements, schedule = null, ...columns } of records) {
      const row = { ...columns, schedule, accepts_announcements: acceptsAnnouncements };
      await transaction
        .insertInto('departments')
        .values({ ...row, intake: row.intake ?? { channel: 'json' } })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    }
  });
}
