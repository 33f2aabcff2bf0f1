import { setTimeout } from 'node:timers/promises';

import { serveAnnouncements } from './announcements/routes';
import { serveBoard } from './board/board';
import { type Context } from './context';
import { openDatabase } from './database/connection';
import { withMigratedDatabase } from './database/migrate';
import { serveDevices } from './devices/routes';
import { createApp } from './http/app';
import { type LogStream } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { serveHospitalNotices } from './intake/routes';
import { limitRequestRate } from './limits/request-rate';
import { serveOccupancy } from './occupancy/routes';
import { serveHealth } from './operations/health';
import { startSweeps } from './operations/sweeps';
import { type Settings } from './settings';

// Under the phone's 10 s, so that it hears a refusal instead of nothing.
const STATEMENT_TIMEOUT_MS = 5000;

export interface Surroundings {
  now?: () => number;
  logStream?: LogStream;
}

/** Migrates, then listens. On closing, the parts stop in the reverse of the order below. */
export async function startServer(
  settings: Settings,
  { now = Date.now, logStream }: Surroundings = {}
) {
  await withMigratedDatabase(settings.DATABASE_URL, async () => undefined);

  const app = createApp(settings, logStream);
  const database = openDatabase(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 2 * STATEMENT_TIMEOUT_MS,
  });
  app.addHook('onClose', () => database.pool.end());
  const context: Context = { ...database, settings, now, log: app.log };
  let draining = false;

  async function close(): Promise<void> {
    draining = true;
    await setTimeout(settings.SHUTDOWN_DRAIN_SECONDS * 1000);
    await app.close();
  }

  try {
    await limitRequestRate(app, settings.REQUESTS_PER_MINUTE_PER_ADDRESS);
    await serveOpenApi(app);
    const board = await serveBoard(app, context);
    app.addHook('onClose', startSweeps(context));

    serveOccupancy(app, context, board);
    serveAnnouncements(app, context, () => undefined);
    serveHospitalNotices(app, context);
    serveDevices(app, context);
    serveHealth(app, context, { isDraining: () => draining });

    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, log: app.log, close };
  } catch (error) {
    await app.close();
    throw error;
  }
}
