import type { Address } from '@balise/contract/travel';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Place } from './places';
import { rankPlaces } from './ranking';
import { getLookupKeys, parseTypedAddress, type TypedAddress } from './typed-address';

const MAX_CANDIDATES = 40;
const NEIGHBOURING_NUMBERS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
// One slip, with a word or two such as « rue de » left out.
const CONVINCING_COST = 1.15;

async function findPlaces(db: Database, typed: TypedAddress, condition: RawBuilder<unknown>) {
  const numbers = typed.numerals.flatMap(({ number }) =>
    NEIGHBOURING_NUMBERS.map((gap) => number + gap)
  );
  const text = [...typed.spellings[1], ...typed.numerals.map(({ number }) => number)].join(' ');
  const { rows } = await sql<Place & { id: number }>`
    SELECT place.*, (
      SELECT coalesce(json_agg(house), '[]') FROM address_houses house
      WHERE place_id = place.id AND number = ANY(${numbers})
    ) AS houses
    FROM (
      SELECT * FROM address_places WHERE ${condition}
      ORDER BY
        similarity(search_text, ${typed.core.join(' ')})
          + similarity(concat_ws(' ', street, postcode, locality), ${text}) DESC,
        id
      LIMIT ${MAX_CANDIDATES}
    ) place
  `.execute(db);
  return rows;
}

/**
 * Names within one slip come from an index of keys, which is as quick whatever its size and also
 * finds names too short for trigrams. Trigrams then serve what is unfinished or further off.
 */
export async function searchAddresses(db: Database, text: string): Promise<Address[]> {
  const typed = parseTypedAddress(text);
  const close = await findPlaces(
    db,
    typed,
    sql`id = ANY(ARRAY(SELECT place_id FROM address_keys WHERE key = ANY(${getLookupKeys(typed)})))`
  );
  let ranked = rankPlaces(typed, close);

  const isSettled = typed.numerals.length > 0 && (ranked[0]?.cost ?? Infinity) <= CONVINCING_COST;
  if (!isSettled && typed.core.length > 0) {
    const name = sql`unaccent(${typed.core.join(' ')})`;
    const similar = await findPlaces(
      db,
      typed,
      sql`(search_text % ${name} OR search_text %> ${name}) AND id <> ALL(${close.map(({ id }) => id)})`
    );
    ranked = rankPlaces(typed, [...close, ...similar]);
  }
  return ranked.map(({ address }) => address);
}
