import { randomBytes } from 'node:crypto';

import { type Database } from '../database/connection';
import { hashOf } from '../lib/hash';

export function generateKey(): string {
  return `balise_${randomBytes(32).toString('base64url')}`;
}

/** Stores the key's hash, and returns the number by which the key is listed and revoked. */
export async function saveKey(db: Database, departmentId: string, key: string): Promise<number> {
  await db
    .selectFrom('departments')
    .select('id')
    .where('id', '=', departmentId)
    .executeTakeFirstOrThrow(() => new Error(`No department has the id "${departmentId}".`));
  const { id } = await db
    .insertInto('hospital_keys')
    .values({ department_id: departmentId, key_hash: hashOf(key) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function departmentOfKey(db: Database, key: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('hospital_keys')
    .select('department_id')
    .where('key_hash', '=', hashOf(key))
    .executeTakeFirst();
  return row?.department_id;
}

export function listKeys(db: Database) {
  return db
    .selectFrom('hospital_keys')
    .select(['id', 'department_id', 'created_at'])
    .orderBy('id')
    .execute();
}

/** Takes a key's number, or the key itself if that is what leaked. */
export function revokeKey(db: Database, numberOrKey: string) {
  return db
    .deleteFrom('hospital_keys')
    .where((is) =>
      /^\d{1,9}$/.test(numberOrKey)
        ? is('id', '=', Number(numberOrKey))
        : is('key_hash', '=', hashOf(numberOrKey))
    )
    .returning(['id', 'department_id'])
    .executeTakeFirstOrThrow(() => new Error('No such key. "keys list" gives their numbers.'));
}
