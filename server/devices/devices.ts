import { DAY_MS } from '@balise/contract/geneva-time';
import { sql } from 'kysely';

import { type Context } from '../context';
import { type Caller } from '../http/credentials';
import { ProblemError } from '../http/problem';
import {
  assertQuotaLeft,
  type Quota,
  refuseOverQuota,
  spendQuotas,
  toJsonb,
} from '../limits/quota';

const TOKEN_KEPT_MS = 90 * DAY_MS;

const noSuchDevice = () => new ProblemError('not_found', 'No such device.');

/** The first secret that registers an install owns it. */
export async function saveDevice(
  context: Context,
  installId: string,
  pushToken: string,
  { secretHash, sender }: Caller
): Promise<void> {
  const { db, now, settings } = context;
  const quota: Quota = {
    key: `devices:${sender}`,
    allowed: settings.DEVICES_PER_HOUR_PER_ADDRESS,
    description: 'new devices an hour from one address',
  };
  const token = { push_token: pushToken, updated_at: new Date(now()) };
  const update = db
    .updateTable('devices')
    .set(token)
    .where('install_id', '=', installId)
    .where('secret_hash', '=', secretHash)
    .returning('install_id');
  if (await update.executeTakeFirst()) return;

  await assertQuotaLeft(context, [quota]);
  const insert = db
    .insertInto('devices')
    .values({ install_id: installId, secret_hash: secretHash, ...token })
    .onConflict((conflict) => conflict.doNothing())
    .returning(toJsonb([quota]).as('quotas'));
  await sql`WITH created AS (${insert}) ${spendQuotas(now())}`
    .execute(db)
    .catch((error) => refuseOverQuota(context, [quota], error));
  // Matches no row if the install belongs to another secret.
  await update.executeTakeFirstOrThrow(noSuchDevice);
}

/** Safe to repeat. */
export async function deleteDevice({ db }: Context, installId: string, { secretHash }: Caller) {
  await db
    .deleteFrom('devices')
    .where('install_id', '=', installId)
    .where('secret_hash', '=', secretHash)
    .execute();
  const someoneElses = await db
    .selectFrom('devices')
    .select('install_id')
    .where('install_id', '=', installId)
    .executeTakeFirst();
  if (someoneElses) throw noSuchDevice();
}

export async function forgetOldDevices({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('devices')
    .where('updated_at', '<=', new Date(now() - TOKEN_KEPT_MS))
    .execute();
}
