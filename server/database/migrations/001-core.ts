import { type Migration, sql } from 'kysely';

export const core: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE departments (
        id text PRIMARY KEY,
        name text NOT NULL,
        kind text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        address text NOT NULL,
        phone text NOT NULL,
        schedule jsonb,
        accepts_announcements boolean NOT NULL,
        intake jsonb NOT NULL,
        withdrawn boolean NOT NULL,
        failing_since timestamptz
      );

      CREATE TABLE hospital_keys (
        id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        department_id text NOT NULL REFERENCES departments,
        key_hash bytea NOT NULL UNIQUE,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE occupancy (
        department_id text NOT NULL REFERENCES departments,
        updated_at timestamptz NOT NULL,
        wait_minutes integer NOT NULL,
        patients_waiting integer NOT NULL,
        level text NOT NULL,
        PRIMARY KEY (department_id, updated_at)
      );

      CREATE FUNCTION notify_board_changed() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          NOTIFY board_changed;
          RETURN NULL;
        END
      $$;
      CREATE TRIGGER board_changed AFTER INSERT OR UPDATE ON departments
        FOR EACH ROW EXECUTE FUNCTION notify_board_changed();
      CREATE TRIGGER board_changed AFTER INSERT OR UPDATE ON occupancy
        FOR EACH ROW EXECUTE FUNCTION notify_board_changed();

      CREATE TABLE announcements (
        id uuid PRIMARY KEY,
        client_id uuid NOT NULL,
        secret_hash bytea NOT NULL,
        reference text COLLATE "C" NOT NULL UNIQUE,
        department_id text REFERENCES departments,
        install_id uuid,
        details jsonb,
        state text NOT NULL,
        revision integer NOT NULL,
        sent_at timestamptz NOT NULL,
        expected_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL,
        received_at timestamptz,
        ended_at timestamptz,
        -- A notice and the cancel that races it compete for this key.
        UNIQUE (client_id, secret_hash)
      );
      -- ANALYZE would keep sample values, out of reach of the erasure.
      ALTER TABLE announcements ALTER details SET STATISTICS 0;
      CREATE UNIQUE INDEX announcements_once ON announcements (client_id)
        WHERE department_id IS NOT NULL;
      CREATE UNIQUE INDEX announcements_one_active ON announcements (install_id)
        WHERE ended_at IS NULL;
      CREATE INDEX announcements_to_expire ON announcements (expires_at) WHERE ended_at IS NULL;
      CREATE INDEX announcements_to_list ON announcements (department_id, sent_at)
        WHERE details IS NOT NULL;
      CREATE INDEX announcements_to_erase ON announcements (ended_at)
        WHERE ended_at IS NOT NULL AND details IS NOT NULL;
      CREATE INDEX announcements_to_delete ON announcements (ended_at)
        WHERE details IS NULL;
      CREATE INDEX announcements_early_cancels ON announcements (ended_at)
        WHERE department_id IS NULL;

      CREATE TABLE retired_references (reference text COLLATE "C" PRIMARY KEY);

      CREATE TABLE outbox (
        announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
        revision integer NOT NULL,
        department_id text NOT NULL,
        kind text NOT NULL,
        expected_at timestamptz NOT NULL,
        created_at timestamptz NOT NULL,
        next_attempt_at timestamptz NOT NULL,
        sender text,
        attempts integer NOT NULL DEFAULT 0,
        refusals integer NOT NULL DEFAULT 0,
        unanswered boolean NOT NULL DEFAULT false,
        set_aside boolean NOT NULL DEFAULT false,
        PRIMARY KEY (announcement_id, revision)
      );
      CREATE INDEX outbox_queue ON outbox (department_id, attempts, next_attempt_at)
        WHERE NOT set_aside;
      CREATE INDEX outbox_unanswered ON outbox (department_id) WHERE unanswered;

      CREATE TABLE devices (
        install_id uuid PRIMARY KEY,
        secret_hash bytea NOT NULL,
        push_token text NOT NULL,
        updated_at timestamptz NOT NULL
      );
      CREATE INDEX devices_to_delete ON devices (updated_at);

      -- Unlogged: a crash may forget an hour's counts.
      CREATE UNLOGGED TABLE quotas (
        key text COLLATE "C" PRIMARY KEY,
        used integer NOT NULL,
        allowed integer NOT NULL,
        started_at timestamptz NOT NULL,
        CONSTRAINT within_quota CHECK (used <= allowed)
      );
    `.execute(db);
  },
};
