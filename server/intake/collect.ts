import { announcementRequestSchema, announcementStatusSchema } from '@balise/contract/announcement';
import { type NotNull, sql } from 'kysely';
import type * as z from 'zod';

import { expireOverdue } from '../announcements/announcements';
import { ofDepartment } from '../announcements/lookup';
import { IDENTITY_KEPT_MS } from '../announcements/retention';
import { deliveryColumn, toStatus } from '../announcements/status';
import { type Context } from '../context';
import { unclaimed } from './outbox';
import { collectsNotices, markWorking } from './stall';

export const listedNoticeSchema = announcementStatusSchema.extend(
  announcementRequestSchema.omit({ id: true, installId: true }).shape
);

/** Being listed counts as delivery, unless the department's notices go by MLLP or FHIR. */
export async function collectNotices(
  context: Context,
  departmentId: string
): Promise<z.infer<typeof listedNoticeSchema>[]> {
  const { db, now } = context;
  await expireOverdue(context, ofDepartment(departmentId));
  const collects = sql<boolean>`(
    SELECT ${collectsNotices} FROM departments WHERE id = ${departmentId})`;
  // One statement sees one moment, so it takes from the outbox exactly what it lists.
  const rows = await db
    .with('delivered', () => db.deleteFrom('outbox').where(unclaimed(departmentId, collects)))
    .with('recovered', () => markWorking(db, departmentId).where(collectsNotices))
    .selectFrom('announcements')
    .selectAll()
    .select([deliveryColumn(context), collects.as('collected')])
    .where(ofDepartment(departmentId))
    .where('details', 'is not', null)
    .where(sql<boolean>`(ended_at IS NULL OR ended_at > ${new Date(now() - IDENTITY_KEPT_MS)})`)
    .orderBy('sent_at')
    .$narrowType<{ details: NotNull }>()
    .execute();
  return rows.map((row) => ({
    ...toStatus(row.collected ? { ...row, delivery: 'delivered' } : row),
    departmentId,
    ...row.details,
  }));
}
