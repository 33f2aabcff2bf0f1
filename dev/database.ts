import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

// A stock PostgreSQL lets its local user in over the socket, and asks for a password over TCP.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function localServerUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ??
    SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgres:///?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`;
}

/** The address of database `name` on the server at `DATABASE_URL`, or else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? localServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Wraps `cause` in a one-line error that gives the required DATABASE_URL. */
export function createSetupError(cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Cannot use PostgreSQL (${message || code}): start it, and set DATABASE_URL to ` +
      'postgres://ROLE:PASSWORD@localhost/balise_dev with a role that may create databases.'
  );
}

export async function createDatabase(name: string): Promise<void> {
  try {
    await queryOnce(
      databaseUrl('postgres'),
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`
    );
  } catch (error) {
    throw createSetupError(error);
  }
}
