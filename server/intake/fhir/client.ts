import { readFile } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

import { type FhirIntake } from '../intake-schema';
import { LinkError } from '../sender';
import { readTlsFiles } from '../tls';

const FHIR_JSON = 'application/fhir+json';
const MAX_REPLY_LENGTH = 1024 * 1024;
// Under the five seconds after which many servers drop an idle connection.
const IDLE_MS = 4000;

export class StatusError extends LinkError {
  constructor(readonly status: number) {
    super(`HTTP_${status}`);
  }
}

interface Call {
  signal: AbortSignal;
  body?: object;
  headers?: Record<string, string>;
}

async function readReply(response: IncomingMessage): Promise<unknown> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk;
    if (text.length > MAX_REPLY_LENGTH) throw new LinkError('FHIR_REPLY_TOO_LONG');
  }
  const { statusCode = 0 } = response;
  if (statusCode >= 300) throw new StatusError(statusCode);
  return text ? JSON.parse(text) : undefined;
}

/** On `node:https`, since `fetch` takes no client certificate. It follows no redirect. */
export function createFhirClient({ url, tls, tokenFile }: FhirIntake) {
  const transport = new URL(url).protocol === 'https:' ? https : http;
  const agent = new transport.Agent({ keepAlive: true, timeout: IDLE_MS });

  async function call(method: string, path: string, { signal, body, headers }: Call) {
    const token = tokenFile && (await readFile(tokenFile, 'utf8')).trim();
    const options = {
      ...(await readTlsFiles(tls)),
      method,
      agent,
      signal,
      headers: {
        accept: FHIR_JSON,
        // Some servers would otherwise answer a search with an earlier result.
        'cache-control': 'no-cache',
        ...(body && { 'content-type': `${FHIR_JSON}; charset=utf-8` }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      transport
        .request(url.replace(/\/$/, '') + path, options, resolve)
        .on('error', reject)
        .end(JSON.stringify(body));
    });
    return readReply(response);
  }

  return { call, close: () => agent.destroy() };
}
