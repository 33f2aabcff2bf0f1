import { type FastifyReply, type FastifyRequest } from 'fastify';

import { hashOf } from '../lib/hash';

function prepare(body: string) {
  const etag = `"${hashOf(body).toString('base64url', 0, 12)}"`;
  const headers = { etag, 'cache-control': 'no-cache' };
  return {
    etag,
    bytes: Buffer.from(body),
    unchangedHeaders: headers,
    headers: { ...headers, 'content-type': 'application/json; charset=utf-8' },
  };
}

/** A list that is serialised when it is stored, instead of for each of its many readers. */
export function createSnapshot<Item>() {
  let current = prepare('[]');
  return {
    store(items: Item[]): void {
      current = prepare(JSON.stringify(items));
    },
    serve(request: FastifyRequest, reply: FastifyReply): void {
      if (request.headers['if-none-match']?.includes(current.etag)) {
        reply.code(304).headers(current.unchangedHeaders).send();
      } else {
        reply.headers(current.headers).send(current.bytes);
      }
    },
  };
}
