import { randomUUID } from 'node:crypto';

import { birthDateProblem } from '@balise/contract/age';
import { type AnnouncementRequest } from '@balise/contract/announcement';
import { expiryOf } from '@balise/contract/announcement-state';
import { genevaClock, MINUTE_MS } from '@balise/contract/geneva-time';
import { sql } from 'kysely';

import { type Context } from '../context';
import { type AnnouncementRow } from '../database/tables';
import { type Caller } from '../http/credentials';
import { ProblemError } from '../http/problem';
import { isAccepting } from '../intake/stall';
import { assertQuotaLeft, type Quota } from '../limits/quota';
import { type Settings } from '../settings';
import { findNotice, noSuchNotice } from './announcements';
import { type InsertNotice } from './insert';
import { generateReference } from './reference';
import { toStatus } from './status';

// An insert is tried again if its reference was taken, or the notice in its way has just ended.
const MAX_TRIES = 3;

let genevaDateCache = { minute: NaN, date: '' };

/** Cached for each minute, because `genevaClock` makes a slow `Intl` call. */
function getGenevaDate(now: number): string {
  const minute = Math.floor(now / MINUTE_MS);
  if (genevaDateCache.minute !== minute) genevaDateCache = { minute, date: genevaClock(now).date };
  return genevaDateCache.date;
}

function newRow(request: AnnouncementRequest, secretHash: Buffer, now: number): AnnouncementRow {
  const { id, installId, departmentId, ...details } = request;
  const expectedAt = now + request.etaMinutes * MINUTE_MS;
  return {
    id: randomUUID(),
    client_id: id,
    secret_hash: secretHash,
    reference: generateReference(),
    department_id: departmentId,
    install_id: installId.toLowerCase(),
    details,
    state: 'sent',
    revision: 1,
    sent_at: new Date(now),
    expected_at: new Date(expectedAt),
    expires_at: new Date(expiryOf(now, expectedAt)),
    received_at: null,
    ended_at: null,
  };
}

function getQuotas(settings: Settings, row: AnnouncementRow, sender: string): Quota[] {
  return [
    {
      key: `notices:${row.install_id}`,
      allowed: settings.NOTICES_PER_HOUR_PER_INSTALL,
      description: 'notices an hour from one install',
    },
    {
      key: `notices:${sender}`,
      allowed: settings.NOTICES_PER_HOUR_PER_ADDRESS,
      description: 'notices an hour from one address',
    },
  ];
}

async function refuseIfBlocked(context: Context, request: AnnouncementRequest): Promise<void> {
  const department = await context.db
    .selectFrom('departments')
    .select(isAccepting(context).as('accepting'))
    .where('id', '=', request.departmentId)
    .executeTakeFirst();
  if (!department) throw new ProblemError('unknown_department', 'No such department.');
  if (!department.accepting) {
    throw new ProblemError(
      'department_not_accepting',
      'This department takes no notices at the moment. Call it instead.'
    );
  }
  const active = await findNotice(
    context,
    sql`install_id = ${request.installId} AND ended_at IS NULL AND client_id <> ${request.id}`
  );
  if (active) {
    throw new ProblemError(
      'active_announcement_exists',
      'This install already has an active notice. Cancel it first.'
    );
  }
}

/** The notice that this request repeats, or the cancel that overtook it. */
async function findRepeated(context: Context, clientId: string, secretHash: Buffer) {
  const withSecret = sql`secret_hash = ${secretHash}`;
  const own = await findNotice(context, sql`client_id = ${clientId} AND ${withSecret}`);
  if (own) return own;
  const someoneElses = sql<boolean>`
    client_id = ${clientId} AND NOT ${withSecret} AND department_id IS NOT NULL`;
  if (await findNotice(context, someoneElses)) throw noSuchNotice();
  return undefined;
}

/** A repeat gets the stored notice, ahead of any reason to refuse a new one. */
export async function acceptNotice(
  context: Context,
  insertNotice: InsertNotice,
  request: AnnouncementRequest,
  caller: Caller
) {
  const { birthDate, patientType, summary } = request;
  const today = getGenevaDate(context.now());
  const fault = birthDateProblem(birthDate, today, { patientType, ageBand: summary?.ageBand });

  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const row = newRow(request, caller.secretHash, context.now());
    const quotas = getQuotas(context.settings, row, caller.sender);
    if (!fault && (await insertNotice({ row, sender: caller.sender, quotas }))) {
      return { created: true, status: toStatus({ ...row, delivery: 'pending' }) };
    }
    const repeated = await findRepeated(context, request.id, caller.secretHash);
    if (repeated) return { created: false, status: toStatus(repeated) };
    if (fault) throw new ProblemError('invalid_request', `body/birthDate ${fault}`);
    await refuseIfBlocked(context, request);
    await assertQuotaLeft(context, quotas);
  }
  throw new ProblemError('unavailable', 'The notice could not be stored. Try again.');
}
