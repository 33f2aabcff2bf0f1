import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { type Context } from '../context';
import { type Caller } from '../http/credentials';
import {
  assertQuotaLeft,
  type Quota,
  refuseOverQuota,
  spendQuotas,
  toJsonb,
} from '../limits/quota';
import { changeNotice, noSuchNotice } from './announcements';
import { onEvent } from './changes';
import { isUuid, ofPhone, withId } from './lookup';
import { generateReference } from './reference';

/** Takes the place of the notice, which then finds itself stored already, and cancelled. */
async function rememberCancel(context: Context, clientId: string, caller: Caller): Promise<void> {
  const now = new Date(context.now());
  const quota: Quota = {
    key: `cancels:${caller.sender}`,
    allowed: context.settings.EARLY_CANCELS_PER_HOUR_PER_ADDRESS,
    description: 'cancels of unknown notices an hour from one address',
  };
  await assertQuotaLeft(context, [quota]);
  await sql`
    WITH created AS (
      INSERT INTO announcements (id, client_id, secret_hash, reference, state, revision, sent_at,
        expected_at, expires_at, ended_at)
      SELECT ${randomUUID()}, ${clientId}, ${caller.secretHash}, ${generateReference()},
        'cancelled', 1, ${now}, ${now}, ${now}, ${now}
      WHERE NOT EXISTS (
        SELECT FROM announcements WHERE ${withId(clientId)} AND department_id IS NOT NULL
      )
      ON CONFLICT (client_id, secret_hash) DO NOTHING
      RETURNING ${toJsonb([quota])} AS quotas
    ) ${spendQuotas(now.getTime())}`
    .execute(context.db)
    .catch((error) => refuseOverQuota(context, [quota], error));
}

/** Takes the server's id or the phone's, and returns the department to tell. */
export async function cancelNotice(context: Context, id: string, caller: Caller): Promise<string> {
  const cancelStored = () =>
    changeNotice(context, ofPhone(id, caller.secretHash), onEvent('cancel'));
  let rows = await cancelStored();
  if (rows.length === 0 && isUuid(id)) {
    await rememberCancel(context, id, caller);
    // The notice may have won the race for its key in the meantime.
    rows = await cancelStored();
  }
  const departmentId = rows.find((row) => row.department_id)?.department_id;
  if (!departmentId) throw noSuchNotice();
  return departmentId;
}
