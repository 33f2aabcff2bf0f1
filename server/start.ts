import { setTimeout } from 'node:timers/promises';

import { serveAddresses } from './addresses/routes';
import { serveAnnouncements } from './announcements/routes';
import { serveBoard } from './board/board';
import { type Context } from './context';
import { openDatabase } from './database/connection';
import { withMigratedDatabase } from './database/migrate';
import { serveDevices } from './devices/routes';
import { type App, createApp } from './http/app';
import { type LogStream } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { startDelivery } from './intake/delivery';
import { serveHospitalNotices } from './intake/routes';
import { limitConcurrency } from './limits/concurrency';
import { serveOccupancy } from './occupancy/routes';
import { serveHealth } from './operations/health';
import { createMetrics } from './operations/metrics';
import { serveMetrics } from './operations/metrics-listener';
import { startSweeps } from './operations/sweeps';
import { serveRouting } from './routing/routes';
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

  const app = await createApp(settings, logStream);
  const database = openDatabase(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 2 * STATEMENT_TIMEOUT_MS,
  });
  app.addHook('onClose', () => database.pool.end());
  const context: Context = { ...database, settings, now, log: app.log, metrics: createMetrics() };
  let draining = false;

  async function close(): Promise<void> {
    draining = true;
    await setTimeout(settings.SHUTDOWN_DRAIN_SECONDS * 1000);
    await app.close();
  }

  try {
    await serveOpenApi(app);
    // Added before the metrics: timing these in-memory reads would cost a tenth of their throughput.
    const board = await serveBoard(app, context);
    const metricsUrl = await serveMetrics(app, context, board);
    const delivery = await startDelivery(context);
    app.addHook('onClose', delivery.stop);
    app.addHook('onClose', startSweeps(context));

    await app.register(async (scope: App) => {
      limitConcurrency(scope);
      serveOccupancy(scope, context, board);
      serveAnnouncements(scope, context, delivery.deliverTo);
      serveHospitalNotices(scope, context);
      serveDevices(scope, context);
    });
    serveAddresses(app, context);
    const routingHealth = await serveRouting(app, context, board);
    serveHealth(app, context, { routingHealth, isDraining: () => draining });

    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, metricsUrl, log: app.log, close };
  } catch (error) {
    await app.close();
    throw error;
  }
}
