import { sql } from 'kysely';

import { type Context } from '../context';
import { type Database } from '../database/connection';

/** A department that has been failing since before this moment takes no new notice. */
export function stallCutoff({ now, settings }: Context): Date {
  return new Date(now() - settings.INTAKE_STALL_SECONDS * 1000);
}

/** A condition on `departments`: the effective `acceptsAnnouncements`. */
export function isAccepting(context: Context) {
  return sql<boolean>`(accepts_announcements AND NOT withdrawn
    AND (failing_since IS NULL OR failing_since > ${stallCutoff(context)}))`;
}

/** A condition on `departments`: its hospital collects notices, and none is sent to it. */
export const collectsNotices = sql<boolean>`(intake->>'channel' = 'json')`;

export async function markFailing(db: Database, departmentId: string, since: Date): Promise<void> {
  await db
    .updateTable('departments')
    .set({ failing_since: since })
    .where('id', '=', departmentId)
    .where('failing_since', 'is', null)
    .execute();
}

export function markWorking(db: Database, departmentId: string) {
  return db
    .updateTable('departments')
    .set({ failing_since: null })
    .where('id', '=', departmentId)
    .where('failing_since', 'is not', null);
}

/** The mark outlasts the notice, since a patient who gives up does not mend the hospital's system. */
export async function markUncollected(context: Context): Promise<void> {
  const cutoff = stallCutoff(context);
  await context.db
    .updateTable('departments')
    .set({ failing_since: cutoff })
    .where('failing_since', 'is', null)
    .where(collectsNotices)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('outbox')
          .innerJoin('announcements', 'announcements.id', 'announcement_id')
          .select('announcement_id')
          .whereRef('outbox.department_id', '=', 'departments.id')
          .where(sql<boolean>`NOT set_aside`)
          .where('outbox.kind', '=', 'notice')
          .where('created_at', '<=', cutoff)
          .where('state', '=', 'sent')
      )
    )
    .execute();
}
