import { type FastifyInstance } from 'fastify';
import fastq from 'fastq';

import { getClientAddress } from '../http/credentials';
import { ProblemError } from '../http/problem';

const MAX_RUNNING_PER_ADDRESS = 32;
const MAX_QUEUED_PER_ADDRESS = 1000;

type Task = () => unknown;

/** Returns a function that runs a task in its address's queue. A queue is deleted once empty. */
export function createAddressQueues() {
  const queues = new Map<string, fastq.queueAsPromised<Task>>();

  function createQueue(address: string) {
    const queue = fastq.promise(async (task: Task) => task(), MAX_RUNNING_PER_ADDRESS);
    queue.drain = () => queues.delete(address);
    queues.set(address, queue);
    return queue;
  }

  return async function enqueueTask(address: string, task: Task): Promise<unknown> {
    const queue = queues.get(address) ?? createQueue(address);
    if (queue.length() >= MAX_QUEUED_PER_ADDRESS) {
      const detail = `At most ${MAX_QUEUED_PER_ADDRESS} queued requests from one address.`;
      throw new ProblemError('unavailable', detail, { 'retry-after': 1 });
    }
    return queue.push(task);
  };
}

/**
 * Limits how many route handlers of `scope` run at once for each client address, so that a flood
 * waits in its own queue instead of exhausting the connection pool.
 */
export function limitConcurrency(scope: FastifyInstance): void {
  const enqueueTask = createAddressQueues();
  scope.addHook('onRoute', (route) => {
    const handleRequest = route.handler.bind(scope);
    route.handler = (request, reply) =>
      enqueueTask(getClientAddress(request), () => handleRequest(request, reply));
  });
}
