import { type Migration, sql } from 'kysely';

export const addresses: Migration = {
  async up(db) {
    await sql`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE EXTENSION IF NOT EXISTS unaccent;

      -- A street within one postcode or, without a street, a locality or one of its postcodes.
      CREATE TABLE address_places (
        id integer PRIMARY KEY,
        street text,
        postcode text,
        locality text NOT NULL,
        commune text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        size integer NOT NULL,
        search_text text NOT NULL
      );
      CREATE INDEX ON address_places USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

      CREATE TABLE address_keys (
        key text COLLATE "C",
        place_id integer,
        PRIMARY KEY (key, place_id)
      );

      CREATE TABLE address_houses (
        place_id integer,
        number integer,
        suffix text,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        PRIMARY KEY (place_id, number, suffix)
      );

      CREATE TABLE address_sources (file text NOT NULL);
    `.execute(db);
  },
};
