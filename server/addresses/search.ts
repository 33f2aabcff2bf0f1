import type { Address } from '@balise/contract/travel';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Place } from './places';
import { rankPlaces } from './ranking';
import { getLookupKeys, parseTypedAddress, type TypedAddress } from './typed-address';

const MAX_CANDIDATES = 40;
const MAX_PREFIX_KEYS = 1000;
const HOUSE_NUMBER_OFFSETS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
// One edit, plus one or two omitted words such as « rue de ».
const MAX_GOOD_MATCH_COST = 1.15;

/** Matches the names that are at most one edit from the query, or that start with it. */
function createKeyCondition(typed: TypedAddress) {
  const prefix = typed.core.join('') || null;
  return sql`id = ANY(ARRAY(
    SELECT place_id FROM address_keys WHERE key = ANY(${getLookupKeys(typed)})
    UNION ALL
    (SELECT place_id FROM address_keys WHERE key LIKE ${prefix} || '%' ORDER BY key LIMIT ${MAX_PREFIX_KEYS})
  ))`;
}

function createTrigramCondition(typed: TypedAddress, excludedIds: number[]) {
  const name = sql`unaccent(${typed.core.join(' ')})`;
  return sql`(search_text % ${name} OR search_text %> ${name}) AND id <> ALL(${excludedIds})`;
}

async function findPlaces(db: Database, typed: TypedAddress, condition: RawBuilder<unknown>) {
  const numbers = typed.numerals.map(({ number }) => number);
  const houseNumbers = numbers.flatMap((number) =>
    HOUSE_NUMBER_OFFSETS.map((offset) => number + offset)
  );
  const fullText = [...typed.spellings[1], ...numbers].join(' ');
  const { rows } = await sql<Place & { id: number }>`
    SELECT place.*, (
      SELECT coalesce(json_agg(house), '[]') FROM address_houses house
      WHERE place_id = place.id AND number = ANY(${houseNumbers})
    ) AS houses
    FROM (
      SELECT * FROM address_places WHERE ${condition}
      ORDER BY
        similarity(search_text, ${typed.core.join(' ')})
          + similarity(concat_ws(' ', street, postcode, locality), ${fullText}) DESC,
        id
      LIMIT ${MAX_CANDIDATES}
    ) place
  `.execute(db);
  return rows;
}

/**
 * Tries the B-tree of keys first: its cost barely grows with the data, and it finds names that are
 * too short for trigrams. The trigram index is the fallback for a query with several errors.
 */
export async function searchAddresses(db: Database, query: string): Promise<Address[]> {
  const typed = parseTypedAddress(query);
  const keyMatches = await findPlaces(db, typed, createKeyCondition(typed));
  let candidates = rankPlaces(typed, keyMatches);

  const hasGoodMatch = candidates.some(({ cost }) => cost <= MAX_GOOD_MATCH_COST);
  if (!hasGoodMatch && typed.core.length > 0) {
    const excludedIds = keyMatches.map(({ id }) => id);
    const trigramMatches = await findPlaces(db, typed, createTrigramCondition(typed, excludedIds));
    candidates = rankPlaces(typed, [...keyMatches, ...trigramMatches]);
  }
  return candidates.map(({ address }) => address);
}
