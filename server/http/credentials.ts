import { SECRET_MIN_LENGTH } from '@balise/contract/announcement';
import { normalizeIP } from '@fastify/rate-limit';
import { type FastifyRequest } from 'fastify';

import { hashOf } from '../lib/hash';
import { ProblemError } from './problem';

export function unauthorized(detail: string): ProblemError {
  return new ProblemError('unauthorized', detail, { 'www-authenticate': 'Bearer' });
}

export function bearerOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** The IPv4 address or IPv6 /64 that limits apply to. `ip` is undefined after a disconnection. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip ?? '');
}

/** All that the server knows of the phone that calls. */
export interface Caller {
  /** Of the secret that it made for one notice, or for its install. */
  secretHash: Buffer;
  /** Stands for its address, or its IPv6 /64, so that the address itself is not stored. */
  sender: string;
}

export function callerOf(request: FastifyRequest): Caller {
  const secret = bearerOf(request);
  if (secret.length < SECRET_MIN_LENGTH) {
    throw unauthorized(
      `Send a secret of at least ${SECRET_MIN_LENGTH} characters as "Authorization: Bearer SECRET".`
    );
  }
  // A client that has already hung up has no address.
  const sender = hashOf(getClientAddress(request)).toString('hex', 0, 4);
  return { secretHash: hashOf(secret), sender };
}
