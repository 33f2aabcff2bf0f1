import { type FastifyBaseLogger } from 'fastify';

export interface Job {
  /** Resolves after a run that began after this call. It never rejects: a failure is logged. */
  run(): Promise<void>;
  /** Waits for the run under way, and allows no other. */
  stop(): Promise<void>;
}

interface JobOptions {
  name: string;
  log: FastifyBaseLogger;
  everyMs?: number;
}

/** Background work that never overlaps itself: calls made during a run share the next one. */
export function startJob({ name, log, everyMs }: JobOptions, work: () => Promise<unknown>): Job {
  let latest = Promise.resolve();
  let queued = false;
  let stopped = false;
  let failing = false;

  async function runOnce(): Promise<void> {
    queued = false;
    if (stopped) return;
    try {
      await work();
      if (failing) log.info({ job: name }, 'job recovered');
      failing = false;
    } catch (error) {
      if (!failing) log.error({ job: name, err: error }, 'job failing');
      failing = true;
    }
  }

  function run(): Promise<void> {
    if (!queued) latest = latest.then(runOnce);
    queued = true;
    return latest;
  }

  const timer = everyMs === undefined ? undefined : setInterval(run, everyMs);
  return {
    run,
    stop() {
      stopped = true;
      clearInterval(timer);
      return latest;
    },
  };
}
