import Fastify from 'fastify';

import { type Board } from '../board/board';
import { type Context } from '../context';
import { type App } from '../http/app';
import { createGauges } from './gauges';

/**
 * Times the routes that are added to `app` after this call, and serves the metrics on loopback
 * regardless of `HOST`. Returns their URL.
 */
export async function serveMetrics(app: App, context: Context, board: Board): Promise<string> {
  const { metrics, settings, log } = context;
  app.addHook('onRoute', (route) => {
    route.onResponse = (request, reply, done) => {
      metrics.observeRequest(request.method, route.url, reply.statusCode, reply.elapsedTime);
      done();
    };
  });

  const updateGauges = createGauges(context, board);
  const listener = Fastify({ forceCloseConnections: true });
  listener.get('/metrics', async (_request, reply) => {
    await updateGauges();
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
  app.addHook('onClose', () => listener.close());
  const origin = await listener.listen({ host: '127.0.0.1', port: settings.METRICS_PORT });
  app.addHook('onListen', async () => log.info(`Metrics at ${origin}/metrics`));
  return `${origin}/metrics`;
}
