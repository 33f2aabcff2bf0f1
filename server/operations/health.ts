import { sql } from 'kysely';
import * as z from 'zod';

import { type Context } from '../context';
import { type App } from '../http/app';
import { ProblemError } from '../http/problem';
import { routingHealthSchema } from '../routing/router';

const okSchema = z.object({ status: z.literal('ok') });
const OK = { status: 'ok' } as const;

interface HealthSources {
  isDraining(): boolean;
  routingHealth(): z.infer<typeof routingHealthSchema>;
}

export function serveHealth(app: App, { db }: Context, sources: HealthSources): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check the instance and its database',
        response: { 200: okSchema.extend({ routing: routingHealthSchema }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(db);
      return { ...OK, routing: sources.routingHealth() };
    }
  );

  const probe = (summary: string) =>
    ({ config: { rateLimit: false }, schema: { summary, response: { 200: okSchema } } }) as const;

  app.get('/health/live', probe('Check that the process answers'), () => OK);

  // Ready without the database too: waits are then still served, from memory.
  app.get('/health/ready', probe('Check that the instance wants traffic'), () => {
    if (sources.isDraining()) throw new ProblemError('unavailable', 'This instance is stopping.');
    return OK;
  });
}
