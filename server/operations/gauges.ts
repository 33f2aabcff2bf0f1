import { sql } from 'kysely';
import { Gauge } from 'prom-client';

import { type Board } from '../board/board';
import { type Context } from '../context';

function readOutbox({ db }: Context) {
  return db
    .selectFrom('departments')
    .leftJoin('outbox', 'outbox.department_id', 'departments.id')
    .select([
      'departments.id as department',
      sql<Date | null>`min(created_at) FILTER (WHERE NOT set_aside)`.as('oldest'),
      sql<number>`count(*) FILTER (WHERE NOT set_aside)::integer`.as('waiting'),
      sql<number>`count(*) FILTER (WHERE set_aside)::integer`.as('setAside'),
    ])
    .groupBy('departments.id')
    .execute();
}

/** Returns the function that brings the gauges up to date, to be called for each scrape. */
export function createGauges(context: Context, board: Board): () => Promise<void> {
  const registers = [context.metrics.registry];
  const gauge = (name: string, help: string, labelNames = ['department']) =>
    new Gauge({ name, help, labelNames, registers });
  const feedAge = gauge('balise_feed_age_seconds', 'Age of the latest wait');
  const accepting = gauge('balise_accepting', 'Whether the department takes notices');
  const outboxAge = gauge('balise_outbox_age_seconds', 'Age of the oldest undelivered message');
  const waiting = gauge('balise_outbox_waiting', 'Messages that await delivery');
  const setAside = gauge('balise_outbox_set_aside', 'Messages that the hospital kept refusing');
  const databaseUp = gauge('balise_database_up', 'Whether PostgreSQL answers', []);
  const memory = gauge('process_resident_memory_bytes', 'Memory, without the engine’s', []);
  const secondsSince = (time: number) => (context.now() - time) / 1000;

  return async () => {
    const queues = await readOutbox(context).catch(() => null);
    for (const each of [feedAge, accepting, outboxAge, waiting, setAside]) each.reset();
    databaseUp.set(queues ? 1 : 0);
    memory.set(process.memoryUsage.rss());
    for (const { departmentId, updatedAt } of board.readings) {
      feedAge.labels(departmentId).set(secondsSince(Date.parse(updatedAt)));
    }
    for (const { id, acceptsAnnouncements } of board.departments) {
      accepting.labels(id).set(Number(acceptsAnnouncements));
    }
    for (const { department, oldest, ...counts } of queues ?? []) {
      outboxAge.labels(department).set(oldest ? secondsSince(oldest.getTime()) : 0);
      waiting.labels(department).set(counts.waiting);
      setAside.labels(department).set(counts.setAside);
    }
  };
}
