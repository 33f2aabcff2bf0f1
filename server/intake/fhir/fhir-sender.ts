import * as z from 'zod';

import { type FhirIntake } from '../intake-schema';
import { type Message, type Sender } from '../sender';
import { bundleOf, identifierQuery } from './bundle';
import { createFhirClient, StatusError } from './client';

// These judge the message. Any other failure may be the link's, the token's or the server's.
const REFUSALS = [400, 405, 409, 410, 412, 413, 422];
const GONE = 410;
const OPEN_STATUSES = {
  Encounter: ['planned'],
  Task: ['requested', 'received', 'accepted', 'ready'],
};

const transactionReplySchema = z.object({
  resourceType: z.literal('Bundle'),
  entry: z.array(z.object({ response: z.object({ status: z.string() }) })).default([]),
});

const resourceSchema = z.looseObject({
  resourceType: z.string(),
  id: z.string().optional(),
  meta: z.looseObject({ versionId: z.string().optional() }).optional(),
  identifier: z.array(z.looseObject({})).optional(),
  status: z.string().optional(),
});
const searchReplySchema = z.object({
  resourceType: z.literal('Bundle'),
  entry: z.array(z.object({ resource: resourceSchema })).default([]),
});

export function createFhirSender(site: FhirIntake): Sender {
  const { call, close } = createFhirClient(site);
  const system = site.identifierSystem;

  /** Checks the identifier itself, since a server may ignore a search parameter. */
  async function find(type: string, reference: string, signal: AbortSignal) {
    const reply = await call('GET', `/${type}?${identifierQuery(system, reference)}`, { signal });
    return searchReplySchema
      .parse(reply)
      .entry.map(({ resource }) => resource)
      .find(
        ({ resourceType, identifier }) =>
          resourceType === type &&
          identifier?.some((id) => id.system === system && id.value === reference)
      );
  }

  async function create(message: Message, signal: AbortSignal): Promise<void> {
    const reply = await call('POST', '', { signal, body: bundleOf(message, system) });
    for (const { response } of transactionReplySchema.parse(reply).entry) {
      if (!response.status.startsWith('2')) throw new StatusError(parseInt(response.status));
    }
  }

  /** Leaves alone what staff have moved on, and `If-Match` what they move on meanwhile. */
  async function amend(
    type: keyof typeof OPEN_STATUSES,
    reference: string,
    changes: object,
    signal: AbortSignal
  ): Promise<void> {
    const resource = await find(type, reference, signal);
    if (!resource?.id) throw new StatusError(GONE);
    if (!OPEN_STATUSES[type].includes(resource.status ?? '')) return;
    await call('PUT', `/${type}/${encodeURIComponent(resource.id)}`, {
      signal,
      body: { ...resource, ...changes },
      headers: { 'if-match': `W/"${resource.meta?.versionId}"` },
    });
  }

  return {
    async send(message, deadline) {
      const { kind, reference, expectedAt } = message;
      try {
        if (kind === 'notice') {
          await create(message, deadline);
        } else if (kind === 'update') {
          await amend('Encounter', reference, { period: { start: expectedAt } }, deadline);
        } else {
          await amend('Encounter', reference, { status: 'cancelled' }, deadline);
          await amend('Task', reference, { status: 'cancelled' }, deadline);
        }
        return { accepted: true, code: 'HTTP_2XX' };
      } catch (error) {
        if (!(error instanceof StatusError && REFUSALS.includes(error.status))) throw error;
        return { accepted: false, code: error.code };
      }
    },
    async probe(deadline) {
      await find('Encounter', 'PROBE', deadline);
    },
    close,
  };
}
