import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import { readReference } from './reference';

/** A condition on `announcements`. */
export type Lookup = RawBuilder<boolean>;

const uuidSchema = z.guid();
export const isUuid = (text: string) => uuidSchema.safeParse(text).success;

/** Takes the server's id or the phone's. */
export function withId(id: string): Lookup {
  return isUuid(id) ? sql`(id = ${id} OR client_id = ${id})` : sql`false`;
}

export function ofPhone(id: string, secretHash: Buffer): Lookup {
  return sql`${withId(id)} AND secret_hash = ${secretHash}`;
}

export function ofDepartment(departmentId: string): Lookup {
  return sql`department_id = ${departmentId}`;
}

export function atDesk(departmentId: string, idOrReference: string): Lookup {
  const named = isUuid(idOrReference)
    ? sql`id = ${idOrReference}`
    : sql`reference = ${readReference(idOrReference)}`;
  return sql`${named} AND ${ofDepartment(departmentId)}`;
}
