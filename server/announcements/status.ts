import { type AnnouncementStatus } from '@balise/contract/announcement';
import { sql } from 'kysely';

import { type Context } from '../context';
import { type AnnouncementRow } from '../database/tables';
import { stallCutoff } from '../intake/stall';

type Delivery = AnnouncementStatus['delivery'];

/** Read from what is left in the outbox. Staff who acknowledged a notice evidently have it. */
export function deliveryColumn(context: Context) {
  return sql<Delivery>`(
    SELECT CASE
      WHEN bool_or(set_aside) THEN 'rejected'
      WHEN min(least(created_at, failing_since)) <= ${stallCutoff(context)} THEN 'stuck'
      WHEN bool_or(outbox.kind = 'notice') OR announcements.department_id IS NULL THEN 'pending'
      ELSE 'delivered'
    END
    FROM outbox JOIN departments ON departments.id = outbox.department_id
    WHERE announcement_id = announcements.id
      AND (outbox.kind <> 'notice' OR announcements.received_at IS NULL)
  )`.as('delivery');
}

export function toStatus(row: AnnouncementRow & { delivery: Delivery }): AnnouncementStatus {
  return {
    serverId: row.id,
    reference: row.reference,
    state: row.state,
    revision: row.revision,
    expectedAt: row.expected_at.toISOString(),
    expiresAt: row.expires_at.toISOString(),
    sentAt: row.sent_at.toISOString(),
    receivedAt: row.received_at?.toISOString() ?? null,
    endedAt: row.ended_at?.toISOString() ?? null,
    delivery: row.delivery,
  };
}
