import { Kysely, PostgresDialect } from 'kysely';
import { type ClientConfig, Pool, type PoolConfig } from 'pg';

import { type Tables } from './tables';

export type Database = Kysely<Tables>;

export function connectionOptions(url: string): ClientConfig {
  return {
    connectionString: url,
    application_name: 'balise',
    connectionTimeoutMillis: 3000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

// A broken connection also fails its query and leaves the pool, so its event needs no answer.
const ignore = () => undefined;

export function openDatabase(url: string, options: PoolConfig = {}) {
  const pool = new Pool({ ...connectionOptions(url), ...options });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return { db, pool };
}

// SQLSTATE: connection, read-only standby, rollback, resources, not accepting, shutdown, time-out.
const PASSING_STATE = /^(08...|25006|40...|53...|55000|57...)$/;
// pg gives its own connection errors no code.
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

/** Whether the same query may well succeed a little later. */
export function isOutage(error: NodeJS.ErrnoException): boolean {
  return (
    error instanceof AggregateError ||
    error.syscall !== undefined ||
    PASSING_STATE.test(error.code ?? '') ||
    LOST_CONNECTION.test(error.message)
  );
}
