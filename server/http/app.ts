import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { limitRequestRate } from '../limits/request-rate';
import { type Settings } from '../settings';
import { refuseBrokenHttp, replyWithProblem } from './errors';
import { loggingOptions, type LogStream } from './logging';
import { ProblemError } from './problem';
import { SECURITY_HEADERS } from './security-headers';

/** A Fastify instance with validation, error handling, headers and limits, and no routes. */
export async function createApp(settings: Settings, logStream?: LogStream) {
  const app = Fastify({
    ...loggingOptions(settings.LOG_LEVEL, logStream),
    bodyLimit: settings.BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: replyWithProblem,
    clientErrorHandler: refuseBrokenHttp,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and feed OpenAPI. Stored data is not judged again on its way out.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(replyWithProblem);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    // Many clients label even an absent body, which Fastify would then refuse to parse.
    const { headers } = request.raw;
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      headers['content-type'] &&= undefined;
    }
    done();
  });
  app.removeContentTypeParser('text/plain');
  await limitRequestRate(app, settings.REQUESTS_PER_MINUTE_PER_ADDRESS);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new ProblemError('not_found', 'No such call. /openapi.json lists them.');
  });
  return app;
}

export type App = Awaited<ReturnType<typeof createApp>>;
