import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { type Context } from '../context';
import { openDatabase } from '../database/connection';
import { startJob } from '../lib/job';
import { BATCH_TIME_MS, type Courier, startCourier } from './courier';
import { createFhirSender } from './fhir/fhir-sender';
import { createMllpSender } from './hl7/mllp-sender';
import { type Intake } from './intake-schema';
import { isDue } from './outbox';
import { collectsNotices } from './stall';

const POLL_MS = 1000;
const POLLS_PER_LINK_CHECK = 5;
// A courier holds one connection while it sends, and none otherwise.
const MAX_CONNECTIONS = 20;
const TRANSACTION_MARGIN_MS = 5000;

function listLinks({ db, now }: Context) {
  const due = sql<boolean>`NOT ${collectsNotices} AND (
    SELECT true FROM outbox WHERE department_id = departments.id AND ${isDue(now())} LIMIT 1)`;
  return db
    .selectFrom('departments')
    .select(['id', 'intake', 'failing_since', due.as('due')])
    .execute();
}

/**
 * Keeps a courier for each department that takes MLLP or FHIR. The instance that commits a message
 * wakes its own courier, since NOTIFY would serialise the commits. The poll finds the rest: retries,
 * expiries and what a dead instance left.
 */
export async function startDelivery(shared: Context) {
  const { settings, log } = shared;
  // A pool apart, so that a hospital that hangs takes no connection from the phones.
  const database = openDatabase(settings.DATABASE_URL, {
    max: MAX_CONNECTIONS,
    // Frees the claim of a frozen instance. A batch ends, at worst, with one send and one probe.
    idle_in_transaction_session_timeout:
      BATCH_TIME_MS + 2 * settings.INTAKE_TIMEOUT_SECONDS * 1000 + TRANSACTION_MARGIN_MS,
  });
  const context = { ...shared, ...database };
  const links = new Map<string, { intake: Intake; courier: Courier }>();
  let polls = 0;

  async function courierFor(departmentId: string, intake: Intake): Promise<Courier | undefined> {
    const link = links.get(departmentId);
    if (isDeepStrictEqual(link?.intake, intake)) return link?.courier;
    links.delete(departmentId);
    await link?.courier.stop();
    if (intake.channel === 'json') return undefined;
    const sender = intake.channel === 'mllp' ? createMllpSender(intake) : createFhirSender(intake);
    const courier = startCourier(context, departmentId, sender);
    links.set(departmentId, { intake, courier });
    return courier;
  }

  const polling = startJob({ name: 'outbox', log, everyMs: POLL_MS }, async () => {
    polls += 1;
    for (const { id, intake, failing_since, due } of await listLinks(shared)) {
      const courier = await courierFor(id, intake);
      if (due) courier?.deliver();
      else if (failing_since && polls % POLLS_PER_LINK_CHECK === 0) courier?.checkLink();
    }
  });
  await polling.run();

  return {
    deliverTo: (departmentId: string) => links.get(departmentId)?.courier.deliver(),
    async stop(): Promise<void> {
      await polling.stop();
      await Promise.all([...links.values()].map(({ courier }) => courier.stop()));
      await database.pool.end();
    },
  };
}
