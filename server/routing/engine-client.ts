import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';

import type { Route } from '@balise/contract/travel';

import type { EngineJob, EngineMessage } from './engine-process';
import type { PlanRequest } from './plan';

// Each thread has its own cache of tiles.
const THREADS = 2;
// Under the phone's 10 s, so that it hears a refusal instead of nothing.
const DEADLINE_MS = 8000;
const START_TIMEOUT_MS = 60_000;

const ENTRY = path.join(__dirname, `engine-process${path.extname(__filename)}`);
const NODE_OPTIONS = [
  '--max-semi-space-size=4',
  '--max-old-space-size=96',
  ...(ENTRY.endsWith('.ts') ? ['--require', 'tsx/cjs'] : []),
];

/** Its message is safe to log. */
export class EngineError extends Error {}

interface PendingJob extends EngineJob {
  startedAt?: number;
  deadline: NodeJS.Timeout;
  resolve(routes: (Route | null)[]): void;
  reject(error: EngineError): void;
}

/** One life of the engine's process, on one build of the tiles. */
export class EngineClient {
  /** Resolves with the cause once the process is gone. */
  readonly ended: Promise<string>;
  readonly #child: ChildProcess;
  readonly #deadlineMs: number;
  readonly #jobs = new Map<number, PendingJob>();
  #lastId = 0;
  #isReady = false;
  #isClosing = false;

  constructor(buildDir: string, deadlineMs = DEADLINE_MS) {
    this.#deadlineMs = deadlineMs;
    this.#child = fork(ENTRY, [path.resolve(buildDir)], {
      cwd: __dirname,
      execArgv: NODE_OPTIONS,
      env: { ...process.env, UV_THREADPOOL_SIZE: String(THREADS) },
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const starting = setTimeout(() => this.#kill(), START_TIMEOUT_MS);
    this.#child.on('message', (message: EngineMessage) => {
      clearTimeout(starting);
      if (message === 'ready') this.#isReady = true;
      else this.#finish(message.id, message.routes ?? `failed with error ${message.errorCode}`);
      this.#advance();
    });
    this.ended = new Promise<string>((resolve) => {
      this.#child.on('exit', (code, signal) => resolve(`stopped with ${signal ?? `code ${code}`}`));
      this.#child.on('error', ({ code }: NodeJS.ErrnoException) => resolve(`was lost (${code})`));
    }).then((cause) => {
      clearTimeout(starting);
      this.#kill();
      for (const id of this.#jobs.keys()) this.#finish(id, cause);
      return cause;
    });
  }

  get pid() {
    return this.#child.pid;
  }

  plan(request: PlanRequest): Promise<(Route | null)[]> {
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => this.#expire(job), this.#deadlineMs);
      const job: PendingJob = { id: ++this.#lastId, request, deadline, resolve, reject };
      this.#jobs.set(job.id, job);
      this.#advance();
    });
  }

  /** Lets the jobs under way finish. */
  async close(): Promise<void> {
    this.#isClosing = true;
    this.#advance();
    await this.ended;
  }

  // Jobs wait here and not in the process, where one that has expired would still be worked on.
  #advance(): void {
    if (this.#isClosing && this.#jobs.size === 0) this.#kill();
    if (!this.#isReady) return;
    for (const job of [...this.#jobs.values()].slice(0, THREADS)) {
      if (job.startedAt !== undefined) continue;
      job.startedAt = performance.now();
      this.#child.send({ id: job.id, request: job.request } satisfies EngineJob);
    }
  }

  #expire(job: PendingJob): void {
    const cause = 'did not answer in time';
    job.reject(new EngineError(`The routing engine ${cause}.`));
    if (job.startedAt === undefined) this.#finish(job.id, cause);
    // A job that spent most of its time in the queue has not shown that the engine is stuck.
    else if (performance.now() - job.startedAt < this.#deadlineMs / 2) job.deadline.refresh();
    else this.#kill();
    this.#advance();
  }

  #finish(id: number, outcome: (Route | null)[] | string): void {
    const job = this.#jobs.get(id);
    this.#jobs.delete(id);
    clearTimeout(job?.deadline);
    if (typeof outcome === 'string') job?.reject(new EngineError(`The routing engine ${outcome}.`));
    else job?.resolve(outcome);
  }

  #kill(): void {
    this.#isReady = false;
    this.#child.kill('SIGKILL');
  }
}
