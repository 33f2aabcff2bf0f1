import { type FastifyBaseLogger } from 'fastify';
import { type Pool } from 'pg';

import { type Database } from './database/connection';
import { type Metrics } from './operations/metrics';
import { type Settings } from './settings';

/** What every part of a running instance shares. */
export interface Context {
  settings: Settings;
  db: Database;
  /** The connections under `db`, for the one statement that is worth preparing. */
  pool: Pool;
  log: FastifyBaseLogger;
  metrics: Metrics;
  /** Epoch milliseconds. */
  now: () => number;
}
