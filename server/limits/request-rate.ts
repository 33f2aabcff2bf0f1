import { MINUTE_MS } from '@balise/contract/geneva-time';
import rateLimit from '@fastify/rate-limit';
import { type FastifyInstance } from 'fastify';

import { ProblemError } from '../http/problem';

const REMEMBERED_ADDRESSES = 20_000;

/** Counts in this instance's memory, so it holds while the database is down. */
export async function limitRequestRate(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE_MS,
    cache: REMEMBERED_ADDRESSES,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max }) =>
      new ProblemError('rate_limited', `At most ${max} requests a minute from one address.`),
  });
}
