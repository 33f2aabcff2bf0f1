import { type FastifyServerOptions, LogController } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * A URL holds positions and typed addresses, and an error's message or detail may quote a row. So
 * a request is logged by its route's pattern, and an error by its type, code and stack frames.
 */
export function loggingOptions(level: string, stream?: LogStream) {
  return {
    logger: {
      level,
      stream,
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
        err: ({ name, code, message, stack = '' }) => ({
          type: name,
          message: code ?? '',
          stack:
            stack
              .replace(message, '')
              .match(/^ +at .*$/gm)
              ?.join('\n') ?? '',
        }),
      },
    },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
  } satisfies FastifyServerOptions;
}
