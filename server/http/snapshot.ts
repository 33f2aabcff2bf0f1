import { type FastifyReply, type FastifyRequest } from 'fastify';

import { hashOf } from '../lib/hash';
import { SECURITY_HEADERS } from './security-headers';

function prepareResponse(json: string) {
  const body = Buffer.from(json);
  const etag = `"${hashOf(json).toString('base64url', 0, 12)}"`;
  const notModifiedHeaders = { ...SECURITY_HEADERS, etag, 'cache-control': 'no-cache' };
  const headers = {
    ...notModifiedHeaders,
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
  };
  return { etag, body, headers, notModifiedHeaders };
}

/** A list that is serialised when it is stored, instead of for each of its many readers. */
export function createSnapshot<Item>() {
  let current = prepareResponse('[]');
  return {
    store(items: Item[]): void {
      current = prepareResponse(JSON.stringify(items));
    },
    serve(request: FastifyRequest, reply: FastifyReply): void {
      // The response is complete, so Fastify's reply pipeline would only add cost.
      const response = reply.hijack().raw;
      if (request.headers['if-none-match']?.includes(current.etag)) {
        response.writeHead(304, current.notModifiedHeaders).end();
      } else {
        response.writeHead(200, current.headers).end(current.body);
      }
    },
  };
}
