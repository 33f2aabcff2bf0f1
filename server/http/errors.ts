import { type Socket } from 'node:net';

import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { isOutage } from '../database/connection';
import { PROBLEM_MEDIA_TYPE, ProblemError } from './problem';

function asProblem(error: FastifyError | ProblemError, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ProblemError('body_too_large', `A body holds at most ${bodyLimit} bytes.`);
  }
  if (statusCode === 415) {
    return new ProblemError('unsupported_media_type', 'Send the body as application/json.');
  }
  if (statusCode < 500) return new ProblemError('invalid_request', error.message);
  if (isOutage(error)) {
    return new ProblemError('unavailable', 'The database is out of reach. Try again shortly.', {
      'retry-after': 2,
    });
  }
  request.log.error({ err: error, req: request }, 'request failed');
  return new ProblemError('internal_error', 'The server failed. Its log has the cause.');
}

export function replyWithProblem(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { document, headers } = asProblem(error, request);
  reply
    .code(document.status)
    .headers(headers)
    .type(PROBLEM_MEDIA_TYPE)
    .send(JSON.stringify(document));
}

/** Answers what Node's parser refuses, for which Fastify has no reply to fill. */
export function refuseBrokenHttp(error: NodeJS.ErrnoException, socket: Socket): void {
  const { document } = new ProblemError('invalid_request', `Unreadable request: ${error.code}.`);
  const body = JSON.stringify(document);
  const head = [
    `HTTP/1.1 ${document.status} ${document.title}`,
    `Date: ${new Date().toUTCString()}`,
    `Content-Type: ${PROBLEM_MEDIA_TYPE}`,
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
