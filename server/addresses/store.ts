import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Place } from './places';
import { coreWords, slipKeys, wordsOf } from './words';

const BATCH_PLACES = 500;
const TABLES = ['address_places', 'address_keys', 'address_houses', 'address_sources'] as const;

const coreOf = (place: Place) => coreWords(wordsOf(place.street ?? place.locality));

// People drop a name's first words: « Rue Gabrielle-Perret-Gentil » is also « rue Perret-Gentil ».
function keysOf(place: Place): string[] {
  const core = coreOf(place);
  const keys = core.flatMap((_, start) => slipKeys(core.slice(start).join('')));
  if (!place.street && place.postcode) keys.push(String(Number(place.postcode)));
  return keys;
}

/** Call it in a transaction: searches see the old addresses until that commits. */
export async function replaceAddresses(db: Database, places: Place[], sources: string[]) {
  const insert = (table: (typeof TABLES)[number], rows: object[]) =>
    sql`
      INSERT INTO ${sql.table(table)}
      SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})
      ON CONFLICT DO NOTHING
    `.execute(db);

  // TRUNCATE would block searches for the length of the import.
  for (const table of TABLES) await sql`DELETE FROM ${sql.table(table)}`.execute(db);
  await insert(
    'address_sources',
    sources.map((file) => ({ file }))
  );
  for (let start = 0; start < places.length; start += BATCH_PLACES) {
    const batch = places
      .slice(start, start + BATCH_PLACES)
      .map((place, index) => ({ ...place, id: start + index }));
    await insert(
      'address_places',
      batch.map((place) => ({ ...place, houses: undefined, search_text: coreOf(place).join(' ') }))
    );
    await insert(
      'address_keys',
      batch.flatMap((place) => keysOf(place).map((key) => ({ key, place_id: place.id })))
    );
    await insert(
      'address_houses',
      batch.flatMap(({ id, houses }) => houses.map((house) => ({ ...house, place_id: id })))
    );
  }
  // For the letters that have no plain form in Unicode, such as ß, æ and ø.
  await sql`
    UPDATE address_places SET search_text = unaccent(search_text) WHERE search_text <> unaccent(search_text)
  `.execute(db);
  await sql`ANALYZE ${sql.join(TABLES.map((table) => sql.table(table)))}`.execute(db);
}
