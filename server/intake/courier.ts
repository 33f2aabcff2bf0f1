import { type Context } from '../context';
import { type Database } from '../database/connection';
import { startJob } from '../lib/job';
import * as outbox from './outbox';
import { type Sender } from './sender';
import { markFailing, markWorking } from './stall';

/** A batch starts no new message after this long, so that what was delivered gets committed. */
export const BATCH_TIME_MS = 1000;

interface Attempt {
  message: outbox.Claimed;
  outcome: 'delivered' | outbox.Failure;
}

const wasDelivered = ({ outcome }: Attempt) => outcome === 'delivered';
const wasAnswered = ({ outcome }: Attempt) => outcome === 'delivered' || outcome === 'refused';

/** Carries one department's messages to its hospital, so that a slow hospital delays no other. */
export function startCourier(context: Context, departmentId: string, sender: Sender) {
  const { db, log, metrics, now, settings } = context;
  const deadline = () => AbortSignal.timeout(Math.ceil(settings.INTAKE_TIMEOUT_SECONDS * 1000));
  let stopping = false;
  let checkWanted = false;

  const isReachable = () =>
    sender.probe(deadline()).then(
      () => true,
      () => false
    );

  async function send(message: outbox.Claimed): Promise<Attempt['outcome']> {
    const about = { departmentId, serverId: message.id, revision: message.revision };
    try {
      const { accepted, code } = await sender.send(message, deadline());
      if (accepted) metrics.observeDelivery(departmentId, now() - message.createdAt.getTime());
      else log.warn({ ...about, code }, 'message refused');
      return accepted ? 'delivered' : 'refused';
    } catch (error) {
      log.warn({ ...about, err: error }, 'message not answered');
      return (await isReachable()) ? 'unanswered' : 'unreachable';
    }
  }

  async function judgeLink(connection: Database, reachable: boolean): Promise<void> {
    if (reachable && !(await outbox.ignoresSeveralSenders(connection, departmentId))) {
      await markWorking(connection, departmentId).execute();
    } else {
      await markFailing(connection, departmentId, new Date(now()));
    }
  }

  async function record(transaction: Database, attempts: Attempt[]): Promise<void> {
    if (attempts.some(wasAnswered)) {
      const delivered = attempts.filter(wasDelivered).map(({ message }) => message);
      await outbox.recordResponses(context, transaction, departmentId, delivered);
    }
    for (const { message, outcome } of attempts) {
      if (outcome === 'delivered') continue;
      await outbox.postpone(context, transaction, message, outcome);
      if (outcome === 'unanswered') await outbox.demoteSender(transaction, message);
      if (outcome !== 'refused') await judgeLink(transaction, outcome === 'unanswered');
    }
  }

  /** Says whether another batch is worth trying at once. */
  async function deliverBatch(transaction: Database): Promise<boolean> {
    const startedAt = performance.now();
    const attempts: Attempt[] = [];
    const claimed = await outbox.claimMessages(transaction, departmentId, now());
    for (const message of claimed) {
      const attempt = { message, outcome: await send(message) };
      attempts.push(attempt);
      if (!wasAnswered(attempt) || performance.now() - startedAt > BATCH_TIME_MS) break;
    }
    await record(transaction, attempts);
    // A delivered message that is not its notice's latest may have unblocked the next one.
    const isDrained =
      claimed.length < outbox.BATCH_SIZE &&
      attempts.length === claimed.length &&
      attempts.every((attempt) => wasDelivered(attempt) && attempt.message.isLatest);
    return !isDrained && attempts.every(({ outcome }) => outcome !== 'unreachable');
  }

  const job = startJob({ name: `delivery to ${departmentId}`, log }, async () => {
    if (checkWanted) await judgeLink(db, await isReachable());
    checkWanted = false;
    let more = true;
    while (more && !stopping) more = await db.transaction().execute(deliverBatch);
  });

  return {
    deliver: () => void job.run(),
    /** Lets a failing department recover though it has no message left to prove itself with. */
    checkLink(): void {
      checkWanted = true;
      void job.run();
    },
    async stop(): Promise<void> {
      stopping = true;
      await job.stop();
      sender.close();
    },
  };
}
export type Courier = ReturnType<typeof startCourier>;
